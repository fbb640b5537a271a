import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormField } from '../../components/FormField';
import { IconTile } from '../../components/IconTile';
import { OptionSheet } from '../../components/OptionSheet';
import { SelectCard } from '../../components/SelectCard';
import { TextField } from '../../components/TextField';
import { useUserStore } from '../../hooks/useUserStore';
import { compareByName } from '../../utils/text';

/** Selects the field's farm, or names the user's first farm. */
export function FarmChoice({ form }) {
  const { t } = useTranslation();
  const farms = useUserStore((state) => state.farms);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  if (farms.size === 0) {
    return (
      <TextField
        label={t('fields.form.farmName')}
        placeholder={t('farms.form.namePlaceholder')}
        {...form.getTextProps('farmName')}
      />
    );
  }
  return (
    <FormField error={form.getError('farmId')}>
      <SelectCard
        icon="map-outline"
        label={t('fields.form.farm')}
        value={farms.get(form.values.farmId)?.name ?? t('fields.form.chooseFarm')}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('fields.form.chooseFarm')}
          options={[...farms.values()].sort(compareByName).map(({ id, name, region }) => ({
            value: id,
            label: name,
            subtitle: region,
            leading: <IconTile size={44} icon="map-outline" />,
          }))}
          value={form.values.farmId}
          onSelect={(farmId) => form.setFieldValue('farmId', farmId)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FormField>
  );
}
