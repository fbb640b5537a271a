import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { EmptyState } from '../../components/EmptyState';
import { FirstSyncState } from '../../components/FirstSyncState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAreaFormat } from '../../hooks/useAreaFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useToday } from '../../hooks/useToday';
import { useUserStore } from '../../hooks/useUserStore';
import { sumAreaM2, summariseFarms } from '../../store/selectors/farmSummaries';
import { CardList } from './CardList';
import { FarmCard } from './FarmCard';
import { FieldDraftCards } from './FieldDraftCards';
import { ScanPromptCard } from './ScanPromptCard';

const selectRecords = ({ farms, fields, scans, notes }) => ({ farms, fields, scans, notes });

export function FarmsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const isCompact = useIsCompact();
  const records = useUserStore(useShallow(selectRecords));
  const summaries = useMemo(() => summariseFarms(records, today), [records, today]);

  const mappedFarms = summaries.filter(({ fields }) => fields.length > 0);
  const isInAcres = mappedFarms.every(({ farm }) => farm.unit === 'acre');
  const { formatArea } = useAreaFormat(isInAcres ? 'acre' : 'ha');
  const addFarm = () => navigation.navigate('FarmForm');

  if (summaries.length === 0) {
    // On a short screen the main action comes first, so that it needs no scrolling.
    return (
      <Screen title={t('common.tabs.farms')}>
        <FieldDraftCards />
        {!isCompact && <ScanPromptCard />}
        <FirstSyncState>
          <EmptyState
            icon="map"
            title={t('farms.empty.title')}
            message={t('farms.empty.message')}
            action={{ icon: 'add', label: t('farms.empty.action'), onPress: addFarm }}
          />
        </FirstSyncState>
        {isCompact && <ScanPromptCard />}
      </Screen>
    );
  }

  const totals = [t('farms.farmCount', { count: summaries.length })];
  if (mappedFarms.length > 0) {
    totals.push(formatArea(sumAreaM2(mappedFarms.flatMap(({ fields }) => fields))));
  }

  return (
    <Screen
      isScrollable={false}
      title={t('common.tabs.farms')}
      subtitle={totals.join(' · ')}
      action={
        <IconButton variant="primary" icon="add" label={t('farms.addFarm')} onPress={addFarm} />
      }
    >
      <CardList
        header={
          <>
            <FieldDraftCards />
            <ScanPromptCard crop={mappedFarms[0]?.crops[0]} />
          </>
        }
        data={summaries}
        keyExtractor={({ farm }) => farm.id}
        renderItem={({ item }) => <FarmCard summary={item} today={today} />}
      />
    </Screen>
  );
}
