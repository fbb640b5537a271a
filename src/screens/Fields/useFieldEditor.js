import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFarmFields } from '../../hooks/useFarmFields';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useOverlays } from '../../hooks/useOverlays';
import { isCompleteShape, toShapePoints } from '../../utils/geometry/drawing';
import { toPosition } from '../../utils/geometry/plane';
import { useDrawing } from './useDrawing';
import { useEditorFocus } from './useEditorFocus';
import { useFieldForm } from './useFieldForm';
import { useLocationAccess } from './useLocationAccess';
import { useWalk } from './useWalk';

/**
 * Joins the editor's drawing, walk, camera and form, and returns them with the user's commands.
 * `initialState` is the result of `loadEditorState`. A short screen shows the map and the form in
 * turn: while the form is shown there, `isPreview` is true and the map has no controls.
 */
export function useFieldEditor(initialState) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const showError = useErrorToast();
  // A window that shrinks for the keyboard must not hide the form that is being typed in.
  const [isCompact] = useState(useIsCompact());
  const { ensurePermission, findCurrentFix } = useLocationAccess();
  const [runLocationTask, isLocating] = useExclusiveTask();

  const [mode, setMode] = useState(() =>
    initialState.points[initialState.points.length - 1]?.source === 'walk' ? 'walk' : 'tap',
  );
  const [isFormRequested, setIsFormRequested] = useState(
    initialState.target.fieldId !== null && !initialState.isRestored,
  );
  const [wasOutlineRefused, setWasOutlineRefused] = useState(false);
  const [isSquareSheetOpen, setIsSquareSheetOpen] = useState(false);
  const [locatedFix, setLocatedFix] = useState(null);

  const drawing = useDrawing(initialState.points);
  const { points, outline } = drawing;
  const form = useFieldForm({ initialState, points, outline });
  const otherFields = useFarmFields(form.values.farmId, initialState.target.fieldId);
  const camera = useEditorFocus({ points, otherFields });
  const walk = useWalk({
    isEnabled: mode === 'walk',
    onPosition: recordPosition,
    onUnavailable: leaveWalkMode,
  });

  const phoneFix = mode === 'walk' ? walk.fix : locatedFix;
  const phonePosition = useMemo(() => phoneFix && toPosition(phoneFix), [phoneFix]);
  const isFormShown = mode === 'tap' && (isFormRequested || !isCompact);
  if (wasOutlineRefused && !outline.problem) setWasOutlineRefused(false);

  const listPositions = () => points.map((point) => point.position);
  const showNoFixToast = () =>
    showToast({ isError: true, message: t('fields.location.unavailable') });

  function recordPosition(position) {
    drawing.addWalkedPoint(position);
    camera.showTrack(isCompleteShape(points) ? [position] : [...listPositions(), position]);
  }

  function leaveWalkMode() {
    walk.pauseRecording();
    setMode('tap');
    showNoFixToast();
  }

  async function changeMode(newMode) {
    if (newMode === mode || (newMode === 'walk' && !(await ensurePermission()))) return;
    Keyboard.dismiss();
    walk.pauseRecording();
    setIsFormRequested(false);
    setWasOutlineRefused(false);
    setMode(newMode);
  }

  async function showPhonePosition() {
    if (!(await ensurePermission())) return;
    const fix = walk.fix ?? (await findCurrentFix());
    setLocatedFix(fix);
    if (fix) camera.showPosition(toPosition(fix));
    else showNoFixToast();
  }

  /** Returns whether the outline can be saved. Otherwise the map shows why not. */
  function checkOutline() {
    if (!outline.problem) return true;
    setWasOutlineRefused(true);
    setIsFormRequested(false);
    if (outline.problem === 'self_crossing') camera.showPositions(listPositions());
    return false;
  }

  function finishOutline() {
    walk.pauseRecording();
    if (!checkOutline()) return;
    setMode('tap');
    setIsFormRequested(true);
    camera.showPositions(listPositions());
  }

  return {
    drawing,
    walk,
    camera,
    form,
    mode,
    otherFields,
    phonePosition,
    isLocating,
    isFormShown,
    isSquareSheetOpen,
    isPreview: isFormShown && isCompact,
    shownProblem: wasOutlineRefused ? outline.problem : null,
    finishOutline,
    changeMode: (newMode) => changeMode(newMode).catch(showError),
    showPhonePosition: () => runLocationTask(showPhonePosition),
    saveField() {
      Keyboard.dismiss();
      if (checkOutline()) form.submitForm();
    },
    openSquareSheet() {
      Keyboard.dismiss();
      return ensurePermission().then(setIsSquareSheetOpen, showError);
    },
    closeSquareSheet: () => setIsSquareSheetOpen(false),
    drawSquare(corners) {
      drawing.replacePoints(toShapePoints(corners));
      camera.showPositions(corners);
    },
    editOutline() {
      Keyboard.dismiss();
      setIsFormRequested(false);
    },
    startRecording() {
      setWasOutlineRefused(false);
      walk.startRecording();
    },
    // Recording on would at once add the position that the user is trying to take back.
    undoStep() {
      walk.pauseRecording();
      drawing.undoStep();
    },
    clearOutline() {
      walk.pauseRecording();
      setWasOutlineRefused(false);
      drawing.replacePoints([]);
    },
  };
}
