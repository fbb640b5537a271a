/**
 * Returns the unfinished capture, or `undefined`. A draft whose scan exists has been submitted, and
 * its photo files belong to that scan.
 */
export function selectCaptureDraft({ drafts, scans }) {
  return drafts.capture && !scans.has(drafts.capture.scanId) ? drafts.capture : undefined;
}
