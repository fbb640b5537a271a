import moment from 'moment';
import 'moment/locale/fr';
import { getCondition } from '../../functions/shared/catalog';
import { countDaysBetween, toDateString } from '../utils/dates';

const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Returns the functions that turn dates, numbers and scans into text in `language`. */
export function createFormatters({ t, language }) {
  const formatMoment = (value, pattern) =>
    moment(value)
      .locale(language)
      .format(t(`common.dateFormats.${pattern}`));

  /** "4 Jan", with the year when it differs from that of `today`. `isLong` adds the weekday. */
  function formatDate(date, today, { isLong } = {}) {
    const pattern = isLong ? 'long' : 'short';
    return formatMoment(
      date,
      date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern}WithYear`,
    );
  }

  /** "Today", "Yesterday", "Tomorrow" or the date. `isInline` suits the middle of a sentence. */
  function formatDay(date, today, { isInline, isLong } = {}) {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    const text = key ? t(`common.days.${key}`) : formatDate(date, today, { isLong });
    return isInline ? text : text[0].toUpperCase() + text.slice(1);
  }

  const formatTime = (time) => formatMoment(time, 'time');

  /** The catalog's name in `language`, or the stored English name for an unknown key. */
  function getFindingName(crop, finding) {
    return getCondition(crop, finding.conditionKey, language)?.name ?? finding.conditionName;
  }

  /** "Maize leaf". */
  const getScanSubject = ({ crop, part }) => t(`common.subjects.${crop}.${part}`);

  return {
    formatDate,
    formatDay,
    formatTime,
    getFindingName,
    getScanSubject,
    formatWeekday: (date) => formatMoment(date, 'weekday'),
    formatDayAndTime: (time, today) =>
      `${formatDay(toDateString(time), today)} ${formatTime(time)}`,
    formatNumber: (value, fractionDigits = 0) =>
      value.toLocaleString(language, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
    /** The top condition, "Healthy" or "No clear result"; the subject until the scan is done. */
    getScanTitle(scan) {
      if (scan.status !== 'done') return getScanSubject(scan);
      if (scan.outcome === 'diseased') return getFindingName(scan.crop, scan.findings[0]);
      return t(`common.outcomes.${scan.outcome}`);
    },
  };
}
