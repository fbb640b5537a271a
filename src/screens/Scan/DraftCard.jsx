import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScanPhoto } from '../../components/ScanPhoto';
import { colors, radius, spacing } from '../../constants/theme';
import { useCaptureDraft } from '../../hooks/useCaptureDraft';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFormatters } from '../../hooks/useFormatters';
import { useOverlays } from '../../hooks/useOverlays';
import { getSubject } from '../../utils/scanSubject';

/** Offers to continue or discard the unfinished capture, if there is one. */
export function DraftCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();
  const { getScanSubject } = useFormatters();
  const { draft, discardDraft } = useCaptureDraft();
  const [runTask] = useExclusiveTask();
  if (!draft) return null;

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('scan.draft.discardTitle'),
      message: t('scan.draft.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('scan.draft.keep'),
    });
    if (isConfirmed) await discardDraft();
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <ScanPhoto isThumbnail photo={draft.photos[0]} crop={draft.crop} style={styles.photo} />
        }
        title={t('scan.draft.title')}
        subtitle={`${getScanSubject(draft)} · ${t('scan.photoCount', { count: draft.photos.length })}`}
        style={styles.row}
      />
      <View style={styles.actions}>
        <Button
          variant="neutral"
          label={t('common.discard.confirm')}
          onPress={() => runTask(confirmDiscard)}
          style={styles.action}
        />
        <Button
          label={t('scan.draft.continue')}
          onPress={() => navigation.navigate('Camera', getSubject(draft))}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md, borderWidth: 1.5, borderColor: colors.accent },
  row: { paddingVertical: 0 },
  photo: { width: 48, height: 48, borderRadius: radius.button },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
