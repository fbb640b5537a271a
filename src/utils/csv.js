import Papa from 'papaparse';

// Papaparse's own pattern skips text with a line break. A leading apostrophe is escaped as well, so
// that removing one apostrophe from a cell always restores its text.
const FORMULA_PATTERN = /^[=+\-@\t\r\n']/;

/** Returns `header` and `rows` (arrays of cells) as a CSV with a BOM and CRLF line endings. */
export function formatCsv(header, rows) {
  const options = { newline: '\r\n', escapeFormulae: FORMULA_PATTERN };
  return Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...rows], options);
}
