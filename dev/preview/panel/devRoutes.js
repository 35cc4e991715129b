import axios from 'axios';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1500;

export const devRoutes = axios.create({ baseURL: '/dev' });

/** Polls `GET /dev{path}` and returns the last body, or undefined before the first. */
export function useDevRoute(path) {
  const [body, setBody] = useState();

  useEffect(() => {
    const controller = new AbortController();
    const loadBody = () =>
      devRoutes.get(path, { signal: controller.signal }).then(
        response => setBody(response.data),
        // The next poll retries.
        () => {},
      );
    loadBody();
    const timer = setInterval(loadBody, POLL_INTERVAL_MS);
    return () => {
      controller.abort();
      clearInterval(timer);
    };
  }, [path]);

  return body;
}
