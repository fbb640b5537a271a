import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { useAreaFormat } from '../../hooks/useAreaFormat';
import { useFarmFields } from '../../hooks/useFarmFields';
import { useUserStore } from '../../hooks/useUserStore';
import { findLatestScans, sumAreaM2 } from '../../store/selectors/farmSummaries';
import { CardList } from './CardList';
import { DeletedFarmScreen } from './DeletedFarmScreen';
import { FarmMap } from './FarmMap';
import { FieldCard } from './FieldCard';
import { FieldSheet } from './FieldSheet';
import { useFieldDescription } from './useFieldDescription';
import { WeatherStrip } from './WeatherStrip';

function FarmFields({ farm, fields, onAddField }) {
  const { t } = useTranslation();
  const { formatArea } = useAreaFormat(farm.unit);
  const describeField = useFieldDescription(farm.unit);
  const scans = useUserStore((state) => state.scans);
  const latestScans = useMemo(() => findLatestScans(scans), [scans]);
  const [selectedFieldId, setSelectedFieldId] = useState(null);
  const selectedField = fields.find((field) => field.id === selectedFieldId);

  const header = (
    <>
      <FarmMap fields={fields} onFieldPress={setSelectedFieldId} />
      <WeatherStrip farm={farm} />
      <View style={styles.sectionHeader}>
        <AppText role="heading" variant="section" style={styles.sectionTitle}>
          {t('farms.detail.fields')} · {formatArea(sumAreaM2(fields))}
        </AppText>
        <Button variant="link" icon="add" label={t('farms.detail.addField')} onPress={onAddField} />
      </View>
    </>
  );

  return (
    <>
      <CardList
        header={header}
        data={fields}
        renderItem={({ item: field }) => (
          <FieldCard
            field={field}
            description={describeField(field)}
            latestScan={latestScans.get(field.id)}
            onPress={() => setSelectedFieldId(field.id)}
          />
        )}
      />
      {selectedField && (
        <FieldSheet
          field={selectedField}
          description={describeField(selectedField)}
          onClose={() => setSelectedFieldId(null)}
        />
      )}
    </>
  );
}

export function FarmDetailScreen({ navigation, route }) {
  const { farmId } = route.params;
  const { t } = useTranslation();
  const farm = useUserStore((state) => state.farms.get(farmId));
  const fields = useFarmFields(farmId);
  if (!farm) return <DeletedFarmScreen />;

  const addField = () => navigation.navigate('FieldEditor', { farmId });

  return (
    <Screen
      isScrollable={fields.length === 0}
      title={farm.name}
      subtitle={farm.region}
      onBack={navigation.goBack}
      action={
        <IconButton
          icon="create-outline"
          label={t('farms.form.editTitle')}
          onPress={() => navigation.navigate('FarmForm', { farmId })}
        />
      }
    >
      {fields.length > 0 ? (
        <FarmFields farm={farm} fields={fields} onAddField={addField} />
      ) : (
        <EmptyState
          icon="footsteps"
          title={t('farms.detail.empty.title')}
          message={t('farms.detail.empty.message')}
          action={{ icon: 'add', label: t('farms.detail.empty.action'), onPress: addField }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  sectionTitle: { flex: 1, paddingVertical: spacing.sm },
});
