import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FirstSyncState } from '../../components/FirstSyncState';
import { RecordList } from '../../components/RecordList';
import { CONTENT_PADDING, Screen } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { useUserStore } from '../../hooks/useUserStore';
import { filterEntries, indexScans, listScansByDay } from '../../store/selectors/history';
import { FilterBar } from './FilterBar';
import { ScanRow } from './ScanRow';
import { useHistoryFilters } from './useHistoryFilters';

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const scans = useUserStore((state) => state.scans);
  const fields = useUserStore((state) => state.fields);
  const { filters, isFiltered, setFilter, clearFilters } = useHistoryFilters();

  const entries = useMemo(() => indexScans(scans, fields), [scans, fields]);
  const matches = useMemo(() => filterEntries(entries, filters), [entries, filters]);
  const items = useMemo(() => listScansByDay(matches), [matches]);

  if (scans.size === 0) {
    return (
      <Screen title={t('common.tabs.history')}>
        <FirstSyncState>
          <EmptyState
            icon="time-outline"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{
              label: t('history.empty.action'),
              icon: 'scan',
              onPress: () => navigation.navigate('Scan'),
            }}
          />
        </FirstSyncState>
      </Screen>
    );
  }

  const counts = { count: scans.size, matchCount: matches.length };
  return (
    <Screen
      isScrollable={false}
      title={t('common.tabs.history')}
      subtitle={t(isFiltered ? 'history.matchCount' : 'history.scanCount', counts)}
      action={
        isFiltered && (
          <Button
            variant="link"
            icon="close-circle"
            label={t('history.clear')}
            aria-label={t('history.clearFilters')}
            onPress={clearFilters}
          />
        )
      }
    >
      <FilterBar filters={filters} onChange={setFilter} />
      {matches.length > 0 ? (
        <RecordList
          // New filters start a new list, scrolled to its top.
          key={JSON.stringify(filters)}
          items={items}
          formatHeading={(date) => formatDay(date, today, { isLong: true })}
          renderRecord={(scan) => <ScanRow scan={scan} />}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.noMatches}>
          <EmptyState
            icon="funnel-outline"
            title={t('history.noMatches.title')}
            message={t('history.noMatches.message')}
            action={{ label: t('history.noMatches.action'), onPress: clearFilters }}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ noMatches: { ...CONTENT_PADDING, flexGrow: 1 } });
