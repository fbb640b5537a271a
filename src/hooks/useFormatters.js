import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../i18n/formatters';

/** Returns the formatters of the current language. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => createFormatters({ t, language }), [t, language]);
}
