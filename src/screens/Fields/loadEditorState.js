import { findBoundaryDraft } from '../../store/selectors/boundaryDrafts';
import { getBoundaryPositions } from '../../utils/geometry/boundary';
import { toShapePoints } from '../../utils/geometry/drawing';

/**
 * Returns what the editor opens with for the route's `params`: `{ target, points, values,
 * isRestored }`, from the target's draft, else from the saved field, else empty.
 */
export function loadEditorState({ drafts, farms, fields }, params, createId) {
  const target = { fieldId: params?.fieldId ?? null, farmId: params?.farmId ?? null };
  const draft = findBoundaryDraft(drafts, target);
  if (draft) return { ...draft, isRestored: true };

  const field = fields.get(target.fieldId);
  const onlyFarmId = farms.size === 1 ? [...farms.keys()][0] : null;
  return {
    target,
    isRestored: false,
    points: field ? toShapePoints(getBoundaryPositions(field.boundary)) : [],
    values: {
      name: field?.name ?? '',
      crop: field?.crop ?? params?.crop ?? null,
      plantedOn: field?.plantedOn ?? null,
      farmId: field?.farmId ?? target.farmId ?? onlyFarmId,
      farmName: '',
      // Part of the draft, so that saving again after process death creates no duplicate.
      newFieldId: createId(),
    },
  };
}
