import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

export const useRuntime = () => useContext(RuntimeContext);

export const useServices = () => useRuntime().services;

export const useToast = () => useRuntime().showToast;

export const useIsOffline = () =>
  useStore(useRuntime().connection, state => state.isOffline);

export const useIsForeground = () =>
  useStore(useRuntime().appState, state => state.isForeground);

export const useSignInStore = selector =>
  useStore(useRuntime().signInStore, selector);
