import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CropIcon } from '../../components/CropIcon';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { colors, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { useUserStore } from '../../hooks/useUserStore';
import { useScanReport } from './useScanReport';

// A longer title would wrap in the large type on a narrow screen.
const MAX_LARGE_TITLE_LENGTH = 16;

/** What was scanned, where and when, above `title`. Each new title is announced. */
export function ResultHeading({ scan, title, message, children }) {
  const { formatDayAndTime, getScanSubject } = useFormatters();
  const { listSpokenLines } = useScanReport();
  const today = useToday();
  const fieldName = useUserStore((state) => state.fields.get(scan.fieldId)?.name);
  const details = [getScanSubject(scan), fieldName, formatDayAndTime(scan.capturedAt, today)];

  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <CropIcon crop={scan.crop} size={20} />
        <AppText variant="secondary" style={styles.text}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant={
            scan.status === 'done' && title.length <= MAX_LARGE_TITLE_LENGTH ? 'title' : 'headline'
          }
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {title}
        </AppText>
        {scan.status === 'done' && <ReadAloudButton getLines={() => listSpokenLines(scan)} />}
      </View>
      {message && <AppText color={colors.textMuted}>{message}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
