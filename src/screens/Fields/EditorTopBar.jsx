import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MIN_TOUCH_SIZE, shadows, spacing } from '../../constants/theme';

const MODES = ['tap', 'walk'];

/** The close button, beside the mode switch or, while the map is only a preview, a way back to it. */
export function EditorTopBar({
  top,
  mode,
  isPreview,
  onModeChange,
  onEditOutline,
  onClose,
  onLayout,
}) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { top }]} onLayout={onLayout}>
      <IconButton variant="overMap" icon="close" label={t('common.close')} onPress={onClose} />
      {isPreview ? (
        <Button
          variant="white"
          icon="create-outline"
          label={t('fields.editOutline')}
          onPress={onEditOutline}
          style={styles.editButton}
        />
      ) : (
        <SegmentedControl
          variant="overMap"
          label={t('fields.mode')}
          options={MODES.map((value) => ({ value, label: t(`fields.modes.${value}`) }))}
          value={mode}
          onChange={onModeChange}
          style={styles.modes}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  modes: { flex: 1, boxShadow: shadows.raised },
  editButton: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, boxShadow: shadows.raised },
});
