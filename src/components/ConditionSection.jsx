import { useTranslation } from 'react-i18next';
import { colors } from '../constants/theme';
import { BulletList } from './BulletList';
import { Card } from './Card';

const BULLETS = {
  signs: { icon: 'eye-outline' },
  doNow: { icon: 'checkmark-circle' },
  prevent: { icon: 'shield-checkmark-outline' },
  getHelp: { icon: 'call-outline', iconColor: colors.info },
};

/** The card of one list of a catalog `condition`: `signs`, `doNow`, `prevent` or `getHelp`. */
export function ConditionSection({ condition, name }) {
  const { t } = useTranslation();
  if (condition[name].length === 0) return null;
  return (
    <Card title={t(`guide.sections.${name}`)}>
      <BulletList lines={condition[name]} {...BULLETS[name]} />
    </Card>
  );
}
