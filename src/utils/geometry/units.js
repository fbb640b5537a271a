export const AREA_UNITS = ['ha', 'acre'];

export const M2_PER_UNIT = { ha: 10_000, acre: 4046.86 };

/** Returns the number that `text` spells with a decimal point or comma, or `NaN`. */
export function parseDecimal(text) {
  const normalisedText = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalisedText) ? Number(normalisedText) : NaN;
}
