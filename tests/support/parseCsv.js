import Papa from 'papaparse';

/** Returns the rows of an exported CSV by header, without the apostrophe that escapes a cell. */
export function parseCsv(text) {
  const transform = (cell) => cell.replace(/^'/, '');
  const { data, errors } = Papa.parse(text, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    transform,
  });
  if (errors.length > 0) throw new Error(`Malformed CSV: errors=${JSON.stringify(errors)}`);
  return data;
}
