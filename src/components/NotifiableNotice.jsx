import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** Asks the user to report `condition` when it is a notifiable or quarantine problem. */
export function NotifiableNotice({ condition }) {
  const { t } = useTranslation();
  if (!condition.isNotifiable) return null;
  return <Notice tone="danger" icon="megaphone" text={t('guide.notifiable')} />;
}
