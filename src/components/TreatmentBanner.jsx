import { useTranslation } from 'react-i18next';
import { getTreatmentWarning } from '../../functions/shared/catalog';
import { Notice } from './Notice';

/** The warning that accompanies all guidance. Screens pin it, and it cannot be dismissed. */
export function TreatmentBanner() {
  const { i18n } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="warning"
      maxFontSizeMultiplier={1.4}
      text={getTreatmentWarning(i18n.language)}
    />
  );
}
