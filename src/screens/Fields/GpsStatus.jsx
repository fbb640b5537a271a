import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { rateAccuracy } from '../../utils/geometry/fixFilter';

const STYLES = {
  searching: { tone: 'neutral', icon: 'locate' },
  good: { tone: 'success', icon: 'checkmark-circle' },
  fair: { tone: 'info', icon: 'navigate-circle' },
  poor: { tone: 'warning', icon: 'warning' },
};

/** The accuracy of `fix`, which is `null` until there is one, in words. */
export function GpsStatus({ fix }) {
  const { t } = useTranslation();
  const rating = fix ? rateAccuracy(fix.accuracyM) : 'searching';
  const text = t(`fields.walk.accuracy.${rating}`, { distance: Math.ceil(fix?.accuracyM ?? 0) });
  return <Notice text={text} {...STYLES[rating]} />;
}
