import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CropIcon } from '../../components/CropIcon';
import { IconButton } from '../../components/IconButton';
import { PhotoChrome } from '../../components/PhotoChrome';
import { colors, radius, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useServices';
import { CameraControls } from './CameraControls';
import { CameraPermissionCard, CameraProblemCard } from './CameraProblemCard';
import { FramingGuide } from './FramingGuide';
import { PhotoSheet } from './PhotoSheet';
import { PhotoSlots } from './PhotoSlots';

function getHint(t, { subject, photos, targetIndex, isRetaking, hasFreeSlot }) {
  if (isRetaking) return t('scan.camera.retaking', { number: targetIndex + 1 });
  if (!hasFreeSlot) return t('scan.camera.full');
  if (photos.length > 0) return t('scan.camera.nextHint', { context: subject.part });
  return t(`scan.camera.firstHints.${subject.part}`, { context: subject.crop });
}

function SubjectPill({ subject }) {
  const { getScanSubject } = useFormatters();
  return (
    <View style={styles.pill}>
      <CropIcon crop={subject.crop} size={22} />
      <AppText
        role="heading"
        variant="secondaryStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.pillText}
      >
        {getScanSubject(subject)}
      </AppText>
    </View>
  );
}

/** The live camera with its controls. The preview is unmounted whenever the screen is inactive. */
export function Viewfinder({ capture, layout, permission, onRequestPermission, onClose }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const isScreenActive = useIsScreenActive();
  const previewRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [openPhotoId, setOpenPhotoId] = useState(null);

  const isPreviewMounted = Boolean(permission?.granted) && isScreenActive && !hasFailed;
  // Each newly mounted preview has to report that it is ready.
  if (isReady && !isPreviewMounted) setIsReady(false);
  const openPhoto = capture.photos.find(({ id }) => id === openPhotoId);

  let problem = null;
  if (permission && !permission.granted) {
    problem = <CameraPermissionCard permission={permission} onRequest={onRequestPermission} />;
  } else if (hasFailed) {
    problem = (
      <CameraProblemCard
        title={t('scan.camera.errorTitle')}
        message={t('scan.camera.errorMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={() => setHasFailed(false)} />
      </CameraProblemCard>
    );
  }

  return (
    <>
      {isPreviewMounted && (
        <camera.Preview
          ref={previewRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={() => setHasFailed(true)}
          style={[styles.preview, layout.preview]}
        />
      )}
      {!problem && <FramingGuide guide={layout.guide} hint={getHint(t, capture)} />}
      <PhotoChrome
        closeLabel={t('scan.camera.close')}
        onClose={onClose}
        titleElement={<SubjectPill subject={capture.subject} />}
        action={
          !problem && (
            <IconButton
              role="switch"
              aria-checked={isTorchOn}
              variant={isTorchOn ? 'overMap' : 'overPhoto'}
              icon={isTorchOn ? 'flash' : 'flash-off'}
              label={t('scan.camera.torch')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )
        }
        centre={
          problem && <ScrollView contentContainerStyle={styles.problem}>{problem}</ScrollView>
        }
      >
        <PhotoSlots capture={capture} onOpenPhoto={(photo) => setOpenPhotoId(photo.id)} />
        <CameraControls
          capture={capture}
          isCameraReady={isReady}
          onShutter={() => capture.takePhoto(previewRef.current, layout)}
        />
      </PhotoChrome>
      {openPhoto && (
        <PhotoSheet capture={capture} photo={openPhoto} onClose={() => setOpenPhotoId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute' },
  problem: { flexGrow: 1, justifyContent: 'center' },
  pill: {
    maxWidth: '100%',
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  pillText: { flexShrink: 1 },
});
