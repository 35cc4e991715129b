import { createStore, useStore } from 'zustand';
import { useSession } from './sessionContext';

/** Wraps `create(session)` so that it runs at most once for each session. */
export const memoizePerSession = create => {
  const instances = new WeakMap();
  return session => {
    if (!instances.has(session)) {
      instances.set(session, create(session));
    }
    return instances.get(session);
  };
};

/**
 * Defines a zustand store with one instance per sign-in, so that signing out
 * leaves no state behind. `createInitializer(session)` returns zustand's
 * `(set, get) => state`. Outside React, use `hook.getStore(session)`.
 */
export const defineStore = createInitializer => {
  const getStore = memoizePerSession(session =>
    createStore(createInitializer(session)),
  );
  const useDefinedStore = selector =>
    useStore(getStore(useSession()), selector);
  return Object.assign(useDefinedStore, { getStore });
};
