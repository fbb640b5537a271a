import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { OUTCOME_STYLES } from '../../constants/scanStyles';
import { colors, MIN_TOUCH_SIZE, radius, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const PIN_SIZE = 26;

/** A finished scan on the map, with the icon and colour of its outcome. */
export function ScanPin({ scan, onPress }) {
  const { t } = useTranslation();
  const { getScanTitle } = useFormatters();
  const { icon, tone } = OUTCOME_STYLES[scan.outcome];
  return (
    <Touchable
      aria-label={t('farms.detail.pin', { title: getScanTitle(scan) })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pin, { backgroundColor: tones[tone].text }]}>
        <Icon name={icon} size={14} color={colors.onDark} />
      </View>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  target: { ...centred, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  pin: {
    ...centred,
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderWidth: 2,
    borderColor: colors.onDark,
    borderRadius: radius.pill,
  },
});
