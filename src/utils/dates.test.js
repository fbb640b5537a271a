import { addDays, countDaysBetween, getMsUntilMidnight, isOverdue, toDateString } from './dates';

test('uses the local date for a time just before midnight', () => {
  expect(toDateString(new Date(2027, 0, 4, 23, 59))).toBe('2027-01-04');
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-27', 3)).toBe('2028-03-01');
});

test('counts days backwards as negative', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-30')).toBe(-3);
});

test('measures the time until local midnight', () => {
  expect(getMsUntilMidnight(new Date(2027, 0, 4, 23, 59).getTime())).toBe(60_000);
});

test.each([
  ['open', '2027-01-03', true],
  ['open', '2027-01-04', false],
  ['open', null, false],
  ['done', '2027-01-03', false],
])(
  'on 2027-01-04, a note with status=%s and dueOn=%s has overdue=%s',
  (status, dueOn, expected) => {
    expect(isOverdue({ status, dueOn }, '2027-01-04')).toBe(expected);
  },
);
