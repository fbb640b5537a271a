import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldMap } from '../../components/FieldMap';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../constants/theme';
import { EditorTopBar } from './EditorTopBar';
import { getMapMessage, isFindingLand } from './getMapMessage';
import { MapMessage } from './MapMessage';
import { MapTools } from './MapTools';
import {
  buildOutlineFeatures,
  buildPositionFeatures,
  buildShapeFeatures,
  buildTrackFeatures,
} from './outlineFeatures';
import { PointHandles } from './PointHandles';

// The panel's rounded top overlaps the map by its radius.
const PANEL_OVERLAP = radius.hero;
const TOOLS_BOTTOM = PANEL_OVERLAP + 40;
const MESSAGE_HEIGHT = 60;
const LAND_FINDING_ZOOM_STEP = 2.7;

/** The editor's map and the controls above it. `editor` is the result of `useFieldEditor`. */
export function EditorMap({ editor, onClose }) {
  const { drawing, walk, camera, mode, isPreview } = editor;
  const { points, outline, shownOutline } = drawing;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(MIN_TOUCH_SIZE);
  const barTop = insets.top + spacing.md;
  const messageTop = barTop + barHeight + spacing.sm;

  const outlineFeatures = useMemo(() => {
    if (walk.isRecording) return buildTrackFeatures(points, shownOutline);
    return isPreview
      ? buildShapeFeatures(shownOutline)
      : buildOutlineFeatures(points, shownOutline);
  }, [walk.isRecording, isPreview, points, shownOutline]);
  const featureGroups = useMemo(
    () => ({ position: buildPositionFeatures(editor.phonePosition), outline: outlineFeatures }),
    [outlineFeatures, editor.phonePosition],
  );

  const padding = isPreview
    ? { top: messageTop + 4, right: 32, bottom: PANEL_OVERLAP + 16, left: 32 }
    : { top: messageTop + MESSAGE_HEIGHT + 12, right: 80, bottom: TOOLS_BOTTOM, left: 36 };

  function handleMapPress(position, { zoom }) {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (isPreview) editor.editOutline();
    else if (isFindingLand(points, zoom))
      camera.showCamera(position, zoom + LAND_FINDING_ZOOM_STEP);
    // A phone that is carried round a field gets accidental taps.
    else if (!walk.isRecording) drawing.addTappedPoint(position);
  }

  function renderControls(viewport) {
    const { zoom, centre, height } = viewport;
    const problem = editor.shownProblem;
    const message = getMapMessage({ problem, points, mode, walkStatus: walk.status, zoom });
    return (
      <>
        {!walk.isRecording && (
          <PointHandles
            vertices={outline.vertices}
            viewport={viewport}
            onPreview={drawing.previewMove}
            onCommit={drawing.commitMove}
          />
        )}
        <MapTools
          bottom={TOOLS_BOTTOM}
          maxHeight={height - TOOLS_BOTTOM - messageTop - MESSAGE_HEIGHT}
          canUndo={drawing.canUndo}
          isLocating={editor.isLocating}
          onZoom={(zoomChange) => camera.showCamera(centre, zoom + zoomChange)}
          onUndo={editor.undoStep}
          onLocate={editor.showPhonePosition}
        />
        {message && (
          <MapMessage
            top={messageTop}
            text={t(`fields.${message.key}`)}
            tone={message.tone}
            icon={message.icon}
          />
        )}
      </>
    );
  }

  return (
    <>
      <FieldMap
        areFieldsMuted
        label={t('fields.map')}
        fields={editor.otherFields}
        featureGroups={featureGroups}
        focus={camera.focus}
        padding={padding}
        bottomInset={PANEL_OVERLAP}
        onPress={handleMapPress}
        style={[styles.map, { minHeight: messageTop + PANEL_OVERLAP }]}
      >
        {({ viewport }) => !isPreview && renderControls(viewport)}
      </FieldMap>
      <EditorTopBar
        top={barTop}
        mode={mode}
        isPreview={isPreview}
        onModeChange={editor.changeMode}
        onEditOutline={editor.editOutline}
        onClose={onClose}
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
      />
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, marginBottom: -PANEL_OVERLAP } });
