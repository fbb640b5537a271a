import { useTranslation } from 'react-i18next';
import { M2_PER_UNIT } from '../utils/geometry/units';
import { useFormatters } from './useFormatters';

const MIN_VISIBLE_AREA = 0.005;

/** Returns the functions that show an area in `unit` ('ha' or 'acre'), to two decimals. */
export function useAreaFormat(unit) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  /** Returns `{ value, suffix }`. The suffix adds square metres where the value reads 0.00. */
  function getAreaParts(areaM2) {
    const area = areaM2 / M2_PER_UNIT[unit];
    const symbol = t(`farms.unitSymbols.${unit}`);
    const needsM2 = areaM2 > 0 && area < MIN_VISIBLE_AREA;
    return {
      value: formatNumber(area, 2),
      suffix: needsM2 ? `${symbol} (${formatNumber(Math.floor(areaM2))}\u00a0m²)` : symbol,
    };
  }

  function formatArea(areaM2) {
    const { value, suffix } = getAreaParts(areaM2);
    return `${value}\u00a0${suffix}`;
  }

  return { getAreaParts, formatArea };
}
