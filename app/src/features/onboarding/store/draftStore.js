import { createJSONStorage, persist } from 'zustand/middleware';
import { createProfile } from '../../../services/accountApi';
import { defineStore } from '../../../store/defineStore';
import { useMeStore } from '../../../store/meStore';
import { usePhotoUploadStore } from '../../me/store/photoUploadStore';

export const STEP_NAMES = [
  'NameStep',
  'CityStep',
  'InterestsStep',
  'PhotosStep',
  'NotificationsStep',
];

const STORAGE_KEY = 'onboardingDraft';

const EMPTY_DRAFT = {
  firstName: '',
  birthDate: null,
  city: null,
  interests: [],
  isMum: false,
  bio: '',
  photos: [],
};

const submitDraft = async (session, { city, photos, ...fields }) => {
  const { saveWithPhotos } = usePhotoUploadStore.getStore(session).getState();
  await saveWithPhotos(photos, async photoIds => {
    const me = await createProfile(session.client, {
      ...fields,
      cityId: city.id,
      photoIds,
      // HouseRulesScreen requires both before every sign-in.
      confirmsWoman: true,
      acceptsRules: true,
    });
    useMeStore.getStore(session).getState().setMe(me);
  });
  await session.storage.removeItem(STORAGE_KEY);
};

/** The profile being set up and its current step, kept across restarts. */
export const useDraftStore = defineStore(session =>
  persist(
    (set, get) => ({
      stepName: STEP_NAMES[0],
      draft: EMPTY_DRAFT,
      setStepName: stepName => set({ stepName }),
      updateDraft: changes => set({ draft: { ...get().draft, ...changes } }),
      submitDraft: () => submitDraft(session, get().draft),
    }),
    {
      name: STORAGE_KEY,
      version: 1,
      storage: createJSONStorage(() => session.storage),
    },
  ),
);
