import { sortScans } from './history';

// Sorts after every `YYYY-MM-DD` date.
const NO_DUE_DATE = 'none';

function compareNotes(first, second) {
  const firstDueOn = first.dueOn ?? NO_DUE_DATE;
  const secondDueOn = second.dueOn ?? NO_DUE_DATE;
  if (firstDueOn === secondDueOn) return second.createdAt - first.createdAt;
  return firstDueOn < secondDueOn ? -1 : 1;
}

/** Returns `{ open, done }`, each by due date, with undated notes last and the newest first in a tie. */
export function groupNotes(notes) {
  const sortedNotes = [...notes.values()].sort(compareNotes);
  return {
    open: sortedNotes.filter((note) => note.status === 'open'),
    done: sortedNotes.filter((note) => note.status === 'done'),
  };
}

/**
 * Returns the scans that a note in `fieldId` can link, newest first: that field's, those without a
 * field, and the linked `scanId`. Without `fieldId`, returns all of them.
 */
export function listLinkableScans(scans, { fieldId, scanId }) {
  return sortScans(scans).filter(
    (scan) => !fieldId || !scan.fieldId || scan.fieldId === fieldId || scan.id === scanId,
  );
}
