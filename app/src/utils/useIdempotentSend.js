import { useRef } from 'react';
import { useServices } from '../store/runtimeContext';

/**
 * Returns `(fields, sendBody)`, which calls `sendBody` with `fields` plus a
 * `clientId`. Retrying the same fields after a failure reuses that id, so the
 * server stores them once even if only its response was lost.
 */
export const useIdempotentSend = () => {
  const { createUuid } = useServices();
  const attemptRef = useRef(null);

  return async (fields, sendBody) => {
    const fieldsJson = JSON.stringify(fields);
    if (attemptRef.current?.fieldsJson !== fieldsJson) {
      attemptRef.current = { fieldsJson, clientId: createUuid() };
    }
    const result = await sendBody({
      ...fields,
      clientId: attemptRef.current.clientId,
    });
    attemptRef.current = null;
    return result;
  };
};
