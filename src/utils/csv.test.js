import * as fc from 'fast-check';
import { parseCsv } from '../../tests/support/parseCsv';
import { formatCsv } from './csv';

const formatCell = (cell) => formatCsv(['header'], [[cell]]).slice('\ufeffheader\r\n'.length);

test('starts with a BOM and separates rows with CRLF', () => {
  expect(formatCsv(['a', 'b'], [['Maïs', 1]])).toBe('\ufeffa,b\r\nMaïs,1');
});

test('writes the header of an empty table', () => {
  expect(formatCsv(['a', 'b'], [])).toBe('\ufeffa,b');
});

test('quotes commas, quotes and line breaks', () => {
  expect(formatCell('wet, "soft"\nleaves')).toBe('"wet, ""soft""\nleaves"');
});

test.each(['=1+1', '+233 20', '-5 plants', '@Kofi', '\t=1', '\r=1', '=1+1\nnext line', "'=1"])(
  'prefixes the text %j with an apostrophe',
  (text) => {
    expect(formatCell(text)).toBe(`"'${text}"`);
  },
);

test('keeps a negative number a number', () => {
  expect(formatCell(-1.3567)).toBe('-1.3567');
});

test('any text reads back unchanged', () => {
  const unit = fc.constantFrom(...'=+-@\t\r\n\'",; aé🌽');
  const property = fc.property(fc.string({ unit }), (text) => {
    expect(parseCsv(formatCsv(['text', 'id'], [[text, 1]]))).toEqual([{ text, id: '1' }]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
