import moment from 'moment';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the local date of `time` (a `Date` or epoch milliseconds) as `YYYY-MM-DD`. */
export function toDateString(time) {
  // History and the export call this for every day or scan, where moment is too slow.
  const date = new Date(time);
  const padNumber = (value) => String(value).padStart(2, '0');
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Returns the start of the local day that `dateString` names. */
export function parseDate(dateString) {
  return moment(dateString, DATE_FORMAT).toDate();
}

export function addDays(dateString, dayCount) {
  return moment.utc(dateString, DATE_FORMAT).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns the calendar days from `startDate` to `endDate`, negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return moment.utc(endDate, DATE_FORMAT).diff(moment.utc(startDate, DATE_FORMAT), 'days');
}

export function getMsUntilMidnight(now) {
  return moment(now).add(1, 'day').startOf('day').diff(now);
}

/** Returns whether `note` is open and was due before `today`. */
export function isOverdue(note, today) {
  return note.status === 'open' && note.dueOn !== null && note.dueOn < today;
}
