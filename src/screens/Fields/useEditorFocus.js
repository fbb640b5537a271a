import { useEffect, useEffectEvent, useState } from 'react';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSession } from '../../hooks/useSession';
import { listFieldPositions } from '../../utils/geometry/boundary';
import { useLocationAccess } from './useLocationAccess';

// About 230 m across a phone's screen, which holds a typical field.
const POSITION_ZOOM = 17;
// Any closer, and GPS jitter at the start of a walk would fill the screen.
const TRACK_ZOOM = 18;
// Leaves room for a new field beside the existing ones.
const NEIGHBOURHOOD_ZOOM = 16;
// West and Central Africa, where most growers of the six crops farm.
const OVERVIEW_FOCUS = { centre: [8, 6], zoom: 2.6 };

/** Prefers the outline, then the farm's other fields, then the user's newest field on any farm. */
function getInitialFocus(points, otherFields, allFields) {
  if (points.length > 0) return { positions: points.map((point) => point.position) };
  const fields = otherFields.length > 0 ? otherFields : [...allFields.values()].slice(-1);
  return fields.length > 0
    ? { positions: listFieldPositions(fields), maxZoom: NEIGHBOURHOOD_ZOOM }
    : OVERVIEW_FOCUS;
}

/**
 * Returns the map's `focus` and the functions that change it. When neither `points` nor
 * `otherFields` say where the field is, the map moves to the phone's position once that is known.
 */
export function useEditorFocus({ points, otherFields }) {
  const { store } = useSession();
  const showError = useErrorToast();
  const { findStartPosition } = useLocationAccess();
  const [initialFocus] = useState(() =>
    getInitialFocus(points, otherFields, store.getState().fields),
  );
  const [focus, setFocus] = useState(initialFocus);

  const showPosition = (position) => setFocus({ positions: [position], maxZoom: POSITION_ZOOM });

  const showStartPosition = useEffectEvent((position) => {
    if (position && points.length === 0 && focus === initialFocus) showPosition(position);
  });
  const locateStart = useEffectEvent(() => {
    if (points.length > 0 || otherFields.length > 0) return;
    findStartPosition().then((position) => showStartPosition(position), showError);
  });
  useEffect(() => locateStart(), []);

  return {
    focus,
    showPosition,
    showPositions: (positions) => setFocus({ positions }),
    showTrack: (positions) => setFocus({ positions, maxZoom: TRACK_ZOOM }),
    showCamera: (centre, zoom) => setFocus({ centre, zoom }),
  };
}
