import { useTranslation } from 'react-i18next';
import { useAreaFormat } from '../../hooks/useAreaFormat';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { countDaysBetween } from '../../utils/dates';

// Beyond this age, as for a cocoa plantation, the date says more than the number of days.
const MAX_COUNTED_DAYS = 730;

/** Returns `describeField(field)`: "Maize · 1.48 ha · planted 52 days ago", in `unit`. */
export function useFieldDescription(unit) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatArea } = useAreaFormat(unit);
  const today = useToday();

  function describePlanting(plantedOn) {
    const dayCount = countDaysBetween(plantedOn, today);
    const date = formatDate(plantedOn, today);
    if (dayCount < 0) return t('farms.detail.plantingOn', { date });
    if (dayCount === 0) return t('farms.detail.plantedToday');
    if (dayCount > MAX_COUNTED_DAYS) return t('farms.detail.plantedOn', { date });
    return t('farms.detail.plantedDaysAgo', { count: dayCount });
  }

  return ({ crop, areaM2, plantedOn }) =>
    [t(`common.crops.${crop}`), formatArea(areaM2), plantedOn && describePlanting(plantedOn)]
      .filter(Boolean)
      .join(' · ');
}
