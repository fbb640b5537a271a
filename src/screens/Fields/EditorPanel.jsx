import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { colors, radius, spacing } from '../../constants/theme';
import { isCompleteShape } from '../../utils/geometry/drawing';
import { AreaRow } from './AreaRow';
import { FieldDetails } from './FieldDetails';
import { GpsStatus } from './GpsStatus';

function WalkButtons({ editor: { drawing, walk, startRecording, finishOutline } }) {
  const { t } = useTranslation();
  const hasTrack = drawing.points.length > 0 && !isCompleteShape(drawing.points);

  if (!walk.isRecording && !hasTrack) {
    return <Button icon="footsteps" label={t('fields.walk.start')} onPress={startRecording} />;
  }
  return (
    <View style={styles.walkButtons}>
      <Button
        variant="secondary"
        icon={walk.isRecording ? 'pause' : 'play'}
        label={t(walk.isRecording ? 'fields.walk.pause' : 'fields.walk.resume')}
        onPress={walk.isRecording ? walk.pauseRecording : startRecording}
        style={styles.walkButton}
      />
      <Button
        icon="checkmark"
        label={t('fields.walk.finish')}
        onPress={finishOutline}
        style={styles.walkButton}
      />
    </View>
  );
}

function PanelAction({ editor }) {
  const { t } = useTranslation();
  if (editor.mode === 'walk') return <WalkButtons editor={editor} />;
  if (!editor.isFormShown)
    return <Button label={t('fields.next')} onPress={editor.finishOutline} />;
  return (
    <Button label={t('fields.save')} isBusy={editor.form.isSaving} onPress={editor.saveField} />
  );
}

/** The panel below the map. Its content scrolls when the keyboard leaves little room. */
export function EditorPanel({ editor }) {
  const { drawing, walk, form, mode } = editor;
  const insets = useSafeAreaInsets();
  const { areaM2, crossings } = drawing.shownOutline;
  const hasArea = walk.isRecording || crossings.length === 0;

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <AreaRow
          areaM2={hasArea ? areaM2 : null}
          unit={form.unit}
          pointCount={drawing.points.length}
          onSquare={mode === 'tap' ? editor.openSquareSheet : null}
          onClear={editor.isPreview ? null : editor.clearOutline}
        />
        {mode === 'walk' && <GpsStatus fix={walk.fix} />}
        {editor.isFormShown && <FieldDetails form={form} />}
      </ScrollView>
      <View style={styles.action}>
        <PanelAction editor={editor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  action: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  walkButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  walkButton: { flexGrow: 1, paddingHorizontal: spacing.md },
});
