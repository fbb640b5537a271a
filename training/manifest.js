const fs = require('node:fs');
const path = require('node:path');

const Papa = require('papaparse');

const REQUIRED_COLUMNS = ['file', 'crop', 'part'];

/**
 * Reads a TSV with at least the columns `file`, `crop` and `part`. Returns one object per
 * non-blank row, with `filePath` resolved against the manifest's directory.
 */
function readManifest(manifestPath) {
  // Papa Parse assumes one kind of line ending, and would merge the rows that have another.
  const text = fs.readFileSync(manifestPath, 'utf8').replace(/\r\n?/g, '\n');
  const { data, errors, meta } = Papa.parse(text, {
    delimiter: '\t',
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim().toLowerCase(),
    transform: (value) => value.trim(),
  });
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !meta.fields.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `${manifestPath} lacks the columns ${missingColumns.join(', ')}. ` +
        'Expected UTF-8, tab-separated, with the header on the first line.',
    );
  }
  // An unbalanced quote swallows the rows after it.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw new Error(`${manifestPath}, row ${quoteError.row}: ${quoteError.message}.`);
  return data.map((row) => ({
    ...row,
    filePath: path.resolve(path.dirname(manifestPath), row.file ?? ''),
  }));
}

module.exports = { readManifest };
