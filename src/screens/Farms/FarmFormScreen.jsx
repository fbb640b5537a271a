import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { useTranslatedForm } from '../../hooks/useTranslatedForm';
import { useActions, useUserStore } from '../../hooks/useUserStore';
import { farmSchema } from '../../utils/farmSchemas';
import { AREA_UNITS } from '../../utils/geometry/units';
import { DeletedFarmScreen } from './DeletedFarmScreen';
import { useDeletion } from './useDeletion';

export function FarmFormScreen({ navigation, route }) {
  const farmId = route.params?.farmId;
  const { t } = useTranslation();
  const { createId, haptics } = useServices();
  const { showToast } = useOverlays();
  const { saveFarm } = useActions();
  const { confirmAndDeleteFarm } = useDeletion();
  const [runTask, isBusy] = useExclusiveTask();
  const farm = useUserStore((state) => state.farms.get(farmId));
  const [id] = useState(() => farmId ?? createId());
  const isDeleted = Boolean(farmId) && !farm;

  const form = useTranslatedForm({
    initialValues: { name: farm?.name ?? '', region: farm?.region ?? '', unit: farm?.unit ?? 'ha' },
    validationSchema: farmSchema,
    onSubmit: (values) => runTask(() => submitFarm(values)),
  });
  const allowLeaving = useDiscardGuard(form.dirty && !isDeleted);

  async function submitFarm(values) {
    const { name, region, unit } = farmSchema.cast(values);
    await saveFarm({ id, name, region: region || null, unit });
    haptics.playSuccess();
    showToast({ message: t('farms.form.saved') });
    allowLeaving();
    navigation.goBack();
  }

  async function deleteFarm() {
    if (!(await confirmAndDeleteFarm(farm))) return;
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Farms', params: { screen: 'FarmList', pop: true } });
  }

  if (isDeleted && !isBusy) return <DeletedFarmScreen />;

  return (
    <Screen
      title={t(farmId ? 'farms.form.editTitle' : 'farms.form.newTitle')}
      onBack={navigation.goBack}
      footer={<Button label={t('farms.form.save')} disabled={isBusy} onPress={form.submitForm} />}
    >
      <TextField
        label={t('farms.form.name')}
        placeholder={t('farms.form.namePlaceholder')}
        autoFocus={!farmId}
        {...form.getTextProps('name')}
      />
      <TextField
        label={t('farms.form.region')}
        placeholder={t('farms.form.regionPlaceholder')}
        autoCapitalize="words"
        {...form.getTextProps('region')}
      />
      <FormField label={t('farms.form.unit')} hint={t('farms.form.unitHint')}>
        <SegmentedControl
          label={t('farms.form.unit')}
          options={AREA_UNITS.map((unit) => ({ value: unit, label: t(`farms.units.${unit}`) }))}
          value={form.values.unit}
          onChange={(unit) => form.setFieldValue('unit', unit)}
        />
      </FormField>
      {farmId && (
        <Button
          variant="dangerLink"
          icon="trash-outline"
          label={t('farms.deleteFarm.action')}
          onPress={() => runTask(deleteFarm)}
        />
      )}
    </Screen>
  );
}
