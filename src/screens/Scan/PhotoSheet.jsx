import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScanPhoto } from '../../components/ScanPhoto';
import { Sheet } from '../../components/Sheet';
import { radius, spacing } from '../../constants/theme';

/** Shows one photo of `capture` large enough to judge, with Retake and Remove. */
export function PhotoSheet({ capture, photo, onClose }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * spacing.lg, height / 2);
  const title = t('scan.photoNumber', { number: capture.photos.indexOf(photo) + 1 });

  function closeAndRun(operation) {
    onClose();
    operation(photo);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScanPhoto
        photo={photo}
        crop={capture.subject.crop}
        style={[styles.photo, { width: size, height: size }]}
      />
      {photo.qualityIssue && (
        <Notice
          tone="warning"
          icon="alert-circle"
          text={t(`scan.camera.tips.${photo.qualityIssue}`)}
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="neutral"
          icon="trash-outline"
          label={t('scan.camera.remove')}
          onPress={() => closeAndRun(capture.removePhoto)}
          style={styles.action}
        />
        <Button
          icon="refresh"
          label={t('scan.camera.retake')}
          onPress={() => closeAndRun(capture.startRetake)}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center', borderRadius: radius.card },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
