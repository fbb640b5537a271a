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
  const isPartUnsupported = getAnalysedPart(crop, part) === null;
  // A pinned button could be pressed while the warning about the part is scrolled out of sight.
  const isButtonPinned = (isCompact || isCameraDenied) && !isPartUnsupported;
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

  return (
    <Screen
      title={t('common.tabs.scan')}
      subtitle={isCompact ? null : t('scan.subtitle')}
      footer={isButtonPinned && <View style={styles.footer}>{startButton}</View>}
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
        {isPartUnsupported && (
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
  // Clears the tab bar's raised Scan button.
  footer: { paddingBottom: spacing.md },
});
