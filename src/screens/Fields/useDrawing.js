import { useMemo, useState } from 'react';
import {
  addTappedPoint,
  addWalkedPoint,
  canUndo,
  createDrawing,
  movePoint,
  replacePoints,
  undoStep,
} from '../../utils/geometry/drawing';
import { resolveOutline } from '../../utils/geometry/outline';

/**
 * Holds the editor's points. `outline` is derived from them, and `shownOutline` also includes the
 * drag in progress. A move is `{ pointIndex, position }`.
 */
export function useDrawing(initialPoints) {
  const [drawing, setDrawing] = useState(() => createDrawing(initialPoints));
  const [pendingMove, setPendingMove] = useState(null);
  const { points } = drawing;

  const outline = useMemo(() => resolveOutline(points), [points]);
  const shownOutline = useMemo(
    () => (pendingMove ? resolveOutline(movePoint(points, pendingMove)) : outline),
    [points, pendingMove, outline],
  );

  return {
    points,
    outline,
    shownOutline,
    canUndo: canUndo(drawing),
    undoStep: () => setDrawing(undoStep),
    addTappedPoint: (position) => setDrawing((current) => addTappedPoint(current, position)),
    addWalkedPoint: (position) => setDrawing((current) => addWalkedPoint(current, position)),
    replacePoints: (newPoints) => setDrawing((current) => replacePoints(current, newPoints)),
    previewMove: setPendingMove,
    commitMove(move) {
      setPendingMove(null);
      setDrawing((current) => replacePoints(current, movePoint(current.points, move)));
    },
  };
}
