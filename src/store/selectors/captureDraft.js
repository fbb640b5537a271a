import { CROPS, getPartsForCrop } from '../../../functions/shared/crops';

function isValidDraft(draft) {
  return (
    CROPS.includes(draft?.crop) &&
    getPartsForCrop(draft.crop).includes(draft.part) &&
    Array.isArray(draft.photos) &&
    draft.photos.length > 0
  );
}

/**
 * Returns the unfinished capture, or `undefined`. A draft whose scan exists has been submitted, and
 * its photo files belong to that scan.
 */
export function selectCaptureDraft({ drafts: { capture }, scans }) {
  return isValidDraft(capture) && !scans.has(capture.scanId) ? capture : undefined;
}
