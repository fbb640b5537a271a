import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '../utils/failures';
import { useOverlays } from './useOverlays';
import { useServices } from './useServices';

/** Returns a function that shows an error in the user's words, and reports an unexpected one. */
export function useErrorToast() {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { crashReporter } = useServices();

  return useCallback(
    (error) => {
      const isExpected = error instanceof Failure;
      if (!isExpected) crashReporter.captureError(error);
      showToast({
        isError: true,
        message: t(`common.failures.${isExpected ? error.kind : 'unknown'}`),
      });
    },
    [t, showToast, crashReporter],
  );
}
