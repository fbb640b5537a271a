import { useRef, useState } from 'react';
import { useErrorToast } from './useErrorToast';

/**
 * Returns `[runTask, isRunning]`. `runTask(task)` shows an error of the async `task` as a toast,
 * and does nothing while an earlier task is running, so that a double tap acts once.
 */
export function useExclusiveTask() {
  const showError = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // The second tap can arrive before the render that disables the control.
  const isLocked = useRef(false);

  async function runTask(task) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } catch (error) {
      showError(error);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning];
}
