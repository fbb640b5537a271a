import { useEffect, useRef } from 'react';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSession } from '../../hooks/useSession';
import { getBoundaryDraftName } from '../../store/selectors/boundaryDrafts';

/**
 * Stores the editor's `points` and `values` as the draft of `target` while `hasChanges` is true.
 * Returns `closeDraft`, which removes the draft and stops further writes.
 */
export function useBoundaryDraft({ target, points, values, hasChanges }) {
  const { store } = useSession();
  const showError = useErrorToast();
  const isClosed = useRef(false);
  const hasShownError = useRef(false);
  const name = getBoundaryDraftName(target);

  useEffect(() => {
    if (isClosed.current) return;
    // A walk writes every few seconds, so a full phone is reported only once.
    function reportError(error) {
      if (!hasShownError.current) showError(error);
      hasShownError.current = true;
    }
    if (hasChanges) {
      store.actions.saveDraft(name, { target, points, values }).catch(reportError);
    } else {
      store.actions.clearDraft(name).catch(reportError);
    }
  }, [store, name, target, points, values, hasChanges, showError]);

  return function closeDraft() {
    isClosed.current = true;
    return store.actions.clearDraft(name);
  };
}
