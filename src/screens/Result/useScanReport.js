import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { createScanReport } from './scanReport';

/** Returns `{ listSpokenLines, buildSummary }` in the current language. */
export function useScanReport() {
  const { t, i18n } = useTranslation();
  return createScanReport({ t, language: i18n.language, formatters: useFormatters() });
}
