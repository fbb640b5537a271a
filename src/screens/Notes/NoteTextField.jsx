import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../../functions/shared/limits';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getNoteLength } from './noteSchema';

/** The note's text and its counter. It sets no `maxLength`, which would silently cut pasted text. */
export function NoteTextField({ value, error, onChangeText }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = t('notes.form.text');
  const length = getNoteLength(value);
  const isTooLong = length > MAX_NOTE_LENGTH;

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="secondaryStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="secondary" color={isTooLong ? colors.danger : undefined}>
          {`${formatNumber(length)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
        </AppText>
      </View>
      <TextField
        multiline
        isLabelHidden
        label={label}
        placeholder={t('notes.form.textPlaceholder')}
        value={value}
        error={isTooLong ? t('notes.errors.textTooLong') : error}
        onChangeText={onChangeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
});
