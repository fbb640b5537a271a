import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CROPS } from '../../../functions/shared/crops';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { CropIcon } from '../../components/CropIcon';
import { DateSheet } from '../../components/DateSheet';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePickerState } from '../../hooks/usePickerState';
import { useToday } from '../../hooks/useToday';
import { FarmChoice } from './FarmChoice';

const CHIP_GAP = 6;
const MIN_CHIP_PITCH = 108;
const CUT_CHIP_FRACTION = 0.4;
const SELECTED_CHIP_OFFSET = 48;

/** Returns a width at which the screen's edge cuts a chip, which shows that the row scrolls. */
function getChipWidth(windowWidth) {
  const rowWidth = windowWidth - spacing.lg;
  const wholeChipCount = Math.floor(rowWidth / MIN_CHIP_PITCH - CUT_CHIP_FRACTION);
  return rowWidth / (wholeChipCount + CUT_CHIP_FRACTION) - CHIP_GAP;
}

function CropChips({ value, onChange }) {
  const chipWidth = getChipWidth(useWindowDimensions().width);
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const [initialValue] = useState(value);

  function revealChip({ nativeEvent: { layout } }) {
    const x = Math.max(0, layout.x - SELECTED_CHIP_OFFSET);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('fields.form.crop')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {CROPS.map((crop) => (
        <Chip
          key={crop}
          label={t(`common.crops.${crop}`)}
          leading={<CropIcon crop={crop} />}
          isSelected={crop === value}
          style={[styles.chip, { minWidth: chipWidth }]}
          onPress={() => onChange(crop)}
          onLayout={crop === initialValue && crop === value ? revealChip : undefined}
        />
      ))}
    </ScrollView>
  );
}

function PlantingDate({ value, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { isPickerOpen, openPicker, closePicker } = usePickerState();
  const label = value
    ? t('fields.form.plantedOn', { date: formatDate(value, today) })
    : t('fields.form.addPlantingDate');

  return (
    <View style={styles.dateRow}>
      <Button
        variant="link"
        icon="calendar-outline"
        label={label}
        onPress={openPicker}
        style={styles.dateButton}
      />
      {value && (
        <IconButton
          icon="close-circle-outline"
          label={t('fields.form.removePlantingDate')}
          onPress={() => onChange(null)}
          style={styles.removeButton}
        />
      )}
      {isPickerOpen && (
        <DateSheet
          title={t('fields.form.plantingDate')}
          value={value}
          onSelect={onChange}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

/** The field's name, crop and planting date, and its farm when the route names none. */
export function FieldDetails({ form }) {
  const { t } = useTranslation();
  const nameLabel = t('fields.form.name');
  return (
    <>
      <TextField
        isLabelHidden={!form.canChooseFarm}
        label={nameLabel}
        placeholder={form.canChooseFarm ? undefined : nameLabel}
        {...form.getTextProps('name')}
      />
      {form.canChooseFarm && <FarmChoice form={form} />}
      <FormField error={form.getError('crop')}>
        <CropChips value={form.values.crop} onChange={(crop) => form.setFieldValue('crop', crop)} />
      </FormField>
      <PlantingDate
        value={form.values.plantedOn}
        onChange={(date) => form.setFieldValue('plantedOn', date)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -spacing.lg },
  chips: { gap: CHIP_GAP, paddingHorizontal: spacing.lg },
  chip: {
    justifyContent: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  dateRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
  },
  dateButton: { flexShrink: 1 },
  removeButton: { marginRight: -spacing.sm },
});
