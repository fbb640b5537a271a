import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tones } from '../constants/theme';
import { Tag } from './Tag';

// Confidence is not severity, so no band uses the warning or danger tone.
const BANDS = {
  high: { tone: 'strong', filledBarCount: 3 },
  medium: { tone: 'success', filledBarCount: 2 },
  low: { tone: 'neutral', filledBarCount: 1 },
};
const BAR_HEIGHTS = [6, 9, 12];

export function ConfidenceTag({ band, style }) {
  const { t } = useTranslation();
  const { tone, filledBarCount } = BANDS[band];
  const bars = (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: tones[tone].text },
            index >= filledBarCount && styles.emptyBar,
          ]}
        />
      ))}
    </View>
  );
  return <Tag tone={tone} leading={bars} label={t(`common.bands.${band}`)} style={style} />;
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3.5, borderRadius: 1 },
  emptyBar: { opacity: 0.25 },
});
