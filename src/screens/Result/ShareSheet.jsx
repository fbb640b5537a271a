import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScanPhoto } from '../../components/ScanPhoto';
import { Sheet } from '../../components/Sheet';
import { colors, radius } from '../../constants/theme';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useUserStore } from '../../hooks/useUserStore';
import { selectFieldLabel } from '../../store/selectors/fieldChoices';
import { useScanReport } from './useScanReport';

/** Hands the summary of `scan`, or one of its photos, to the phone's share sheet. */
export function ShareSheet({ scan, onClose }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { mediaStore, photoFiles } = useSession();
  const { buildSummary } = useScanReport();
  const fieldLabel = useUserStore((state) => selectFieldLabel(state, scan.fieldId));
  const [runTask, isSharing] = useExclusiveTask();

  // This sheet closes afterwards, because iOS cannot present the share sheet during a dismissal.
  const shareAndClose = (share) => runTask(() => share().finally(onClose));

  async function sharePhoto({ localUri, remoteId }) {
    const uri = localUri ? photoFiles.getUri(localUri) : await mediaStore.signedUrl(remoteId);
    await sharing.sharePhoto(uri);
  }

  const trailing = isSharing ? (
    <ActivityIndicator aria-hidden color={colors.primary} />
  ) : (
    <Icon name="share-social-outline" size={22} color={colors.primary} />
  );

  return (
    <Sheet title={t('result.share.title')} onClose={onClose}>
      <AppText color={colors.textMuted}>{t('result.share.privacy')}</AppText>
      <ListRow
        leading={<IconTile icon="document-text" />}
        title={t('result.share.summary')}
        subtitle={t('result.share.summaryHint')}
        trailing={trailing}
        onPress={() => shareAndClose(() => sharing.shareText(buildSummary(scan, fieldLabel)))}
      />
      {scan.photos.map((photo, index) => (
        <ListRow
          key={photo.id}
          leading={<ScanPhoto isThumbnail photo={photo} crop={scan.crop} style={styles.photo} />}
          title={t('scan.photoNumber', { number: index + 1 })}
          trailing={trailing}
          onPress={() => shareAndClose(() => sharePhoto(photo))}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { width: 48, height: 48, borderRadius: radius.button } });
