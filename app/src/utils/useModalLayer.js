import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../store/runtimeContext';

/** Counts the calling sheet or dialog as open while `isOpen` is true. */
export const useModalLayer = isOpen => {
  const { modalStore } = useRuntime();

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const addToCount = change =>
      modalStore.setState(state => ({ openCount: state.openCount + change }));
    addToCount(1);
    return () => addToCount(-1);
  }, [modalStore, isOpen]);
};

/** TalkBack ignores `aria-modal`, so the screens behind a modal are hidden from it. */
export const useIsHiddenByModal = () =>
  useStore(
    useRuntime().modalStore,
    state => Platform.OS === 'android' && state.openCount > 0,
  );
