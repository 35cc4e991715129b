import { useCallback, useState } from 'react';

/** The state of a sheet or dialog. `value` outlives `close`, for the closing animation. */
export const useOverlay = () => {
  const [state, setState] = useState({ isVisible: false, value: null });
  const open = useCallback(
    (value = null) => setState({ isVisible: true, value }),
    [],
  );
  const close = () => setState(({ value }) => ({ isVisible: false, value }));
  return { ...state, open, close };
};
