import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { DateSheet } from '../../components/DateSheet';
import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePickerState } from '../../hooks/usePickerState';
import { useToday } from '../../hooks/useToday';
import { addDays } from '../../utils/dates';

const QUICK_DAY_COUNTS = { today: 0, tomorrow: 1, inThreeDays: 3, inOneWeek: 7 };

/** Chooses a `YYYY-MM-DD` due date or `null`, from quick choices or the date picker. */
export function DueDateField({ value, onChange }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const { isPickerOpen, openPicker, closePicker } = usePickerState();

  const label = t('notes.due.label');
  const choices = [
    { name: 'none', date: null },
    ...Object.entries(QUICK_DAY_COUNTS).map(([name, dayCount]) => ({
      name,
      date: addDays(today, dayCount),
    })),
  ];
  const isOtherDate = choices.every(({ date }) => date !== value);

  return (
    <FormField label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {choices.map(({ name, date }) => (
          <Chip
            key={name}
            label={t(`notes.due.${name}`)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          label={isOtherDate ? formatDay(value, today) : t('notes.due.pick')}
          leading={<Icon name="calendar-outline" size={18} color={colors.primary} />}
          isSelected={isOtherDate}
          onPress={openPicker}
        />
      </View>
      {isPickerOpen && (
        <DateSheet title={label} value={value} onSelect={onChange} onClose={closePicker} />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
