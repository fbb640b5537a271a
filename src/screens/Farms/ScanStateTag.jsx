import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';
import { OUTCOME_STYLES, STATUS_STYLES } from '../../constants/scanStyles';

/** The outcome of `scan`, its status until it is done, or "No scans" without one. */
export function ScanStateTag({ scan, style }) {
  const { t } = useTranslation();
  if (!scan) return <Tag label={t('farms.noScans')} style={style} />;
  const tagProps =
    scan.status === 'done'
      ? { ...OUTCOME_STYLES[scan.outcome], label: t(`common.outcomes.${scan.outcome}`) }
      : { ...STATUS_STYLES[scan.status], label: t(`common.statuses.${scan.status}`) };
  return <Tag {...tagProps} style={style} />;
}
