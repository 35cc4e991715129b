import { STATUS_ACTIVE, STATUS_SUSPENDED } from '@amikina/rules/profile';
import { PROFILE_REQUIRED } from '@amikina/rules/refusals';
import { createJSONStorage, persist } from 'zustand/middleware';
import { fetchMe, updateProfile } from '../services/accountApi';
import { defineStore } from './defineStore';
import { createRequestSequence } from './requestSequence';

const createMeState = session => (set, get) => {
  const requests = createRequestSequence();

  const fetchState = () =>
    fetchMe(session.client).then(
      me => ({ me, needsProfile: false, error: null }),
      error =>
        error.code === PROFILE_REQUIRED.code
          ? { me: null, needsProfile: true, error: null }
          : { error },
    );

  return {
    me: null,
    needsProfile: false,
    error: null,

    refresh: async () => {
      const requestId = requests.start();
      const state = await fetchState();
      if (requests.settle(requestId)) {
        set(state);
      }
    },

    setMe: me => {
      set({ me, needsProfile: false, error: null });
      if (requests.hasPending()) {
        requests.invalidatePending();
        get().refresh();
      }
    },

    updateMe: async patch => {
      const me = await updateProfile(session.client, patch);
      get().setMe(me);
      return me;
    },
  };
};

export const useMeStore = defineStore(session =>
  persist(createMeState(session), {
    name: 'me',
    version: 1,
    storage: createJSONStorage(() => session.storage),
    partialize: ({ me, needsProfile }) => ({ me, needsProfile }),
  }),
);

/** Which part of the app a signed-in account may use. */
export const selectStage = ({ me, needsProfile }) => {
  if (me) {
    return me.status === STATUS_SUSPENDED ? 'suspended' : 'member';
  }
  return needsProfile ? 'onboarding' : 'loading';
};

export const useMe = () => useMeStore(state => state.me);

export const useIsVerified = () =>
  useMeStore(state => state.me?.status === STATUS_ACTIVE);

export const getMe = session => useMeStore.getStore(session).getState().me;
