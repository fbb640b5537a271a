const NAME_PREFIX = 'boundary:';

/** Returns the name of the field editor's draft. Each field, and each farm's new field, has one. */
export function getBoundaryDraftName({ fieldId, farmId }) {
  return NAME_PREFIX + (fieldId ?? farmId ?? 'new');
}

function isValidDraft(draft) {
  return (
    Array.isArray(draft?.points) &&
    draft.points.every((point) => Array.isArray(point?.position)) &&
    typeof draft.values?.name === 'string' &&
    Boolean(draft.target)
  );
}

/** Returns the draft `{ target, points, values }` of `target` (`{ fieldId, farmId }`), or `null`. */
export function findBoundaryDraft(drafts, target) {
  const draft = drafts[getBoundaryDraftName(target)];
  return isValidDraft(draft) ? draft : null;
}

export function listBoundaryDrafts(drafts) {
  return Object.keys(drafts)
    .filter((name) => name.startsWith(NAME_PREFIX))
    .map((name) => drafts[name])
    .filter(isValidDraft);
}
