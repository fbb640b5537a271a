import { useTranslation } from 'react-i18next';
import { colors } from '../constants/theme';
import { useUserStore } from '../hooks/useUserStore';
import { groupFieldsByFarm } from '../store/selectors/fieldChoices';
import { AppText } from './AppText';
import { Button } from './Button';
import { CropIcon } from './CropIcon';
import { IconTile } from './IconTile';
import { OptionSheet } from './OptionSheet';

/**
 * Selects a field, grouped by farm with the fields of `preferredCrop` first. `noFieldLabel` adds an
 * option whose value is `null`, and `onAddField` a button that creates a field.
 */
export function FieldPickerSheet({ preferredCrop, noFieldLabel, onAddField, ...sheetProps }) {
  const { t } = useTranslation();
  const farms = useUserStore((state) => state.farms);
  const fields = useUserStore((state) => state.fields);

  const options = groupFieldsByFarm(farms, fields, preferredCrop).flatMap((group) =>
    group.fields.map((field) => ({
      value: field.id,
      label: field.name,
      subtitle: t(`common.crops.${field.crop}`),
      group: group.farm.name,
      leading: (
        <IconTile size={44}>
          <CropIcon crop={field.crop} size={30} />
        </IconTile>
      ),
    })),
  );
  if (noFieldLabel) {
    const leading = <IconTile size={44} icon="remove" tone="neutral" />;
    options.unshift({ value: null, label: noFieldLabel, leading });
  }

  const footer = (
    <>
      {fields.size === 0 && (
        <AppText color={colors.textSecondary}>{t('common.noFieldsYet')}</AppText>
      )}
      {onAddField && (
        <Button
          variant={fields.size === 0 ? 'primary' : 'secondary'}
          icon="add"
          label={t('common.addField')}
          onPress={() => {
            sheetProps.onClose();
            onAddField();
          }}
        />
      )}
    </>
  );

  return (
    <OptionSheet
      title={t('common.chooseField')}
      options={options}
      footer={footer}
      {...sheetProps}
    />
  );
}
