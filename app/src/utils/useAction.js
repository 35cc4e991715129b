import { useRef, useState } from 'react';
import { useRuntime } from '../store/runtimeContext';

/**
 * Wraps an async user action. `run` ignores calls while one is pending and
 * shows a failure as a toast, in which case it resolves to undefined.
 */
export const useAction = action => {
  const { describeError, showToast } = useRuntime();
  const [isBusy, setIsBusy] = useState(false);
  const isPendingRef = useRef(false);

  const run = async (...args) => {
    if (isPendingRef.current) {
      return undefined;
    }
    isPendingRef.current = true;
    setIsBusy(true);
    try {
      return await action(...args);
    } catch (error) {
      showToast(describeError(error));
      return undefined;
    } finally {
      isPendingRef.current = false;
      setIsBusy(false);
    }
  };

  return { run, isBusy };
};
