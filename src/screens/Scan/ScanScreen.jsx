import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAnalysedPart, getPartsForCrop } from '../../../functions/shared/crops';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldPickerSheet } from '../../components/FieldPickerSheet';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectCard } from '../../components/SelectCard';
import { spacing } from '../../constants/theme';
import { useCameraLauncher } from '../../hooks/useCameraLauncher';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useUserStore } from '../../hooks/useUserStore';
import { selectFieldLabel } from '../../store/selectors/fieldChoices';
import { CameraPermissionCard } from './CameraProblemCard';
import { CropGrid } from './CropGrid';
import { DraftCard } from './DraftCard';
import { useCameraPermission } from './useCameraPermission';
import { useScanChoice } from './useScanChoice';

function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  const { getScanSubject } = useFormatters();
  const isCompact = useIsCompact();
  const openCamera = useCameraLauncher();
  const [permission, requestPermission] = useCameraPermission();
  const { subject, selectField, selectCrop, selectPart } = useScanChoice();
  const { fieldId, crop, part } = subject;
  const fieldLabel = useUserStore((state) => selectFieldLabel(state, fieldId));
  const [isPickingField, setIsPickingField] = useState(false);

  const isCameraDenied = permission?.status === 'denied';
  const isButtonPinned = isCompact || isCameraDenied;
  const isPartUnsupported = getAnalysedPart(crop, part) === null;
  const startButton = isCameraDenied ? (
    <Button
      variant="secondary"
      icon="images"
      label={t('scan.chooseFromGallery')}
      onPress={() => openCamera({ ...subject, startsWithGallery: true })}
    />
  ) : (
    <Button icon="camera" label={t('scan.openCamera')} onPress={() => openCamera(subject)} />
  );

  // The warning stays with the button, so that it cannot be scrolled out of sight.
  const footer = (
    <View style={styles.footer}>
      {isPartUnsupported && <Notice role="alert" text={t('scan.unsupportedPartShort')} />}
      {startButton}
    </View>
  );

  return (
    <Screen
      title={t('scan.title')}
      subtitle={isCompact ? null : t('scan.subtitle')}
      footer={isButtonPinned && footer}
    >
      {isCameraDenied && (
        <CameraPermissionCard permission={permission} onRequest={requestPermission} />
      )}
      <DraftCard />
      <SelectCard
        icon="location"
        label={t('scan.field')}
        value={fieldLabel ?? t('scan.noField')}
        onPress={() => setIsPickingField(true)}
      />
      <Section title={t('scan.crop')}>
        <CropGrid value={crop} onChange={selectCrop} />
      </Section>
      <Section title={t('scan.part')}>
        <SegmentedControl
          label={t('scan.part')}
          options={getPartsForCrop(crop).map((value) => ({
            value,
            label: t(`common.parts.${value}`, { context: crop }),
          }))}
          value={part}
          onChange={selectPart}
        />
        {isPartUnsupported && !isButtonPinned && (
          <Notice
            role="alert"
            text={t('scan.unsupportedPart', { subject: getScanSubject(subject) })}
          />
        )}
      </Section>
      <View style={styles.actions}>
        {!isButtonPinned && startButton}
        <Button
          variant="link"
          icon="book-outline"
          label={t(`guide.titles.${crop}`)}
          onPress={() => navigation.navigate('Guide', { crop })}
        />
      </View>
      {isPickingField && (
        <FieldPickerSheet
          value={fieldId}
          noFieldLabel={t('scan.noField')}
          onSelect={selectField}
          onClose={() => setIsPickingField(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
  // The padding clears the tab bar's raised Scan button.
  footer: { gap: spacing.sm, paddingBottom: spacing.md },
});
