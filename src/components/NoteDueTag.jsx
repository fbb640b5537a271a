import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/useFormatters';
import { countDaysBetween } from '../utils/dates';
import { Tag } from './Tag';

/** When an open note is due: red with an alarm once overdue, and amber on the day itself. */
export function NoteDueTag({ dueOn, today }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const dayCount = countDaysBetween(today, dueOn);

  const day = formatDay(dueOn, today, { isInline: true });
  const label = t(dayCount > 1 ? 'notes.card.dueDate' : 'notes.card.dueRelative', { day });

  if (dayCount >= 0) {
    return <Tag icon="calendar" tone={dayCount === 0 ? 'warning' : 'neutral'} label={label} />;
  }
  const overdueLabel = dayCount === -1 ? label : t('notes.card.overdue', { count: -dayCount });
  return <Tag icon="alarm" tone="danger" label={overdueLabel} />;
}
