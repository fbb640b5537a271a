import { parseDecimal } from './units';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 2 ', 2],
  [',25', 0.25],
])('parses "%s"', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'two', '-1', '1e3', '1,000.5', '1 ha'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});
