const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Orders records by `name`, ignoring case and accents, with "Plot 2" before "Plot 10". */
export function compareByName(first, second) {
  return nameCollator.compare(first.name, second.name);
}

/** Returns `text` without case, accents or outer spaces, so that "mais" finds "Maïs". */
export function normaliseSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}
