import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { colors } from '../constants/theme';

/** An inline calendar on iOS; on Android a dialog, which calls `onChange` or `onDismiss` once. */
export function DatePicker({ label, language, value, onChange, onDismiss }) {
  // Android reopens the dialog, resetting the selected date, whenever a callback prop changes.
  const callbacks = useRef(null);
  useEffect(() => {
    callbacks.current = { onChange, onDismiss };
  });
  const handleValueChange = useCallback((event, date) => callbacks.current.onChange(date), []);
  const handleDismiss = useCallback(() => callbacks.current.onDismiss?.(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accessibilityLabel={label}
      locale={language}
      accentColor={colors.primary}
      themeVariant="light"
      value={value}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
