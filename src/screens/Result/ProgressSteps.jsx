import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radius, spacing, tones } from '../../constants/theme';

const STEPS = [
  { status: 'queued', icon: 'time' },
  { status: 'uploading', icon: 'cloud-upload' },
  { status: 'analysing', icon: 'search' },
  { status: 'done', icon: 'flag' },
];
const MARKER_SIZE = 36;
const PAUSED_ICONS = { offline: 'cloud-offline', sentOffline: 'cloud-offline' };

/** The four steps of a scan, with `status` as the current one. `state` is the progress state. */
export function ProgressSteps({ status, state }) {
  const { t } = useTranslation();
  const currentIndex = STEPS.findIndex((step) => step.status === status);
  const isWorking = state === 'uploading' || state === 'analysing';

  function renderMarker({ icon }, index) {
    if (index < currentIndex) {
      return (
        <View style={[styles.marker, styles.finishedMarker]}>
          <Icon name="checkmark" color={colors.primary} />
        </View>
      );
    }
    if (index > currentIndex) {
      return (
        <View style={styles.marker}>
          <Icon name={icon} size={18} color={colors.textSecondary} />
        </View>
      );
    }
    return (
      <View style={[styles.marker, styles.currentMarker]}>
        {isWorking ? (
          <ActivityIndicator aria-hidden color={colors.onDark} />
        ) : (
          <Icon name={PAUSED_ICONS[state] ?? icon} color={colors.onDark} />
        )}
      </View>
    );
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('result.progress.label', {
        number: currentIndex + 1,
        total: STEPS.length,
        step: t(`common.statuses.${status}`),
      })}
      style={styles.steps}
    >
      {STEPS.map((step, index) => (
        <View key={step.status} style={styles.step}>
          {index > 0 && (
            <View style={[styles.line, index <= currentIndex && styles.finishedLine]} />
          )}
          {renderMarker(step, index)}
          <AppText
            variant="tag"
            color={index === currentIndex ? colors.info : colors.textSecondary}
            maxFontSizeMultiplier={1.1}
            style={[styles.label, index !== currentIndex && styles.otherLabel]}
          >
            {t(`common.statuses.${step.status}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  step: { flex: 1, alignItems: 'center', gap: 6 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.background,
  },
  finishedMarker: { backgroundColor: colors.tint },
  currentMarker: { backgroundColor: colors.info },
  // Spans from the previous step's centre to this one's, less the markers at its ends.
  line: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    left: '-50%',
    right: '50%',
    height: 2,
    marginHorizontal: MARKER_SIZE / 2 + spacing.xs,
    backgroundColor: colors.divider,
  },
  finishedLine: { backgroundColor: colors.accent },
  label: { textAlign: 'center' },
  otherLabel: { fontWeight: '400' },
});
