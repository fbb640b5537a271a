import { colors, radius, spacing } from '../../src/constants/theme';
import { parseDate, toDateString } from '../../src/utils/dates';

export function BrowserDatePicker({ label, value, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={toDateString(value)}
      onChange={({ target }) => target.value && onChange(parseDate(target.value))}
      style={inputStyle}
    />
  );
}

const inputStyle = {
  padding: spacing.lg,
  border: `1.5px solid ${colors.inputBorder}`,
  borderRadius: radius.input,
  font: '18px Roboto, system-ui',
};
