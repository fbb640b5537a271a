import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { colors, radius, shadows, spacing } from '../../constants/theme';

const MIN_HEIGHT_FOR_TOOLS = 112;
const MIN_HEIGHT_FOR_ZOOM = 224;

/** The column of map buttons, `bottom` above the map's edge. It shows those that fit `maxHeight`. */
export function MapTools({ bottom, maxHeight, canUndo, isLocating, onZoom, onUndo, onLocate }) {
  const { t } = useTranslation();
  if (maxHeight < MIN_HEIGHT_FOR_TOOLS) return null;
  return (
    <View style={[styles.tools, { bottom }]}>
      {canUndo && (
        <IconButton variant="overMap" icon="arrow-undo" label={t('fields.undo')} onPress={onUndo} />
      )}
      {maxHeight >= MIN_HEIGHT_FOR_ZOOM && (
        <View style={styles.zoomButtons}>
          <IconButton icon="add" label={t('fields.zoomIn')} onPress={() => onZoom(1)} />
          <IconButton icon="remove" label={t('fields.zoomOut')} onPress={() => onZoom(-1)} />
        </View>
      )}
      <IconButton
        variant="overMap"
        icon="locate"
        label={t('fields.locate')}
        disabled={isLocating}
        onPress={onLocate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { position: 'absolute', right: spacing.md, gap: spacing.sm, pointerEvents: 'box-none' },
  zoomButtons: {
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
