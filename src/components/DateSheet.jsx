import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '../hooks/useServices';
import { useToday } from '../hooks/useToday';
import { parseDate, toDateString } from '../utils/dates';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** The platform's date picker, shown while it is mounted. Dates are `YYYY-MM-DD` strings. */
export function DateSheet({ title, value, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const today = useToday();
  const [date, setDate] = useState(() => parseDate(value ?? today));

  function selectDate(selectedDate) {
    onClose();
    onSelect(toDateString(selectedDate));
  }

  // Android's picker is a dialog with its own buttons.
  if (Platform.OS === 'android') {
    return <DatePicker value={date} onChange={selectDate} onDismiss={onClose} />;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DatePicker label={title} language={i18n.language} value={date} onChange={setDate} />
      <Button label={t('common.useDate')} onPress={() => selectDate(date)} />
    </Sheet>
  );
}
