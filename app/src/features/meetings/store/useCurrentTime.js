import { MINUTE_MS } from '@amikina/rules/durations';
import { useEffect, useReducer } from 'react';
import { useServices } from '../../../store/runtimeContext';

/** Returns the current time and re-renders the component every minute. */
export const useCurrentTime = () => {
  const [, forceRender] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(forceRender, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return useServices().clock.now();
};
