import { createStore } from 'zustand';
import { revokeSignIn } from '../services/signInApi';
import {
  CACHE_STORAGE_NAME,
  MEMBER_STORAGE_NAME,
  openSession,
} from './session';

const SIGN_OUT_TIMEOUT_MS = 4000;

const settleWithin = (timeoutMs, promise) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    Promise.allSettled([promise]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });

/** Removes everything of a member's from the phone. One failure skips no other step. */
const wipeDevice = ({ services, reportError }) =>
  Promise.all(
    [
      services.tokenVault.clearTokens(),
      services.createStorage(MEMBER_STORAGE_NAME).clear(),
      services.createStorage(CACHE_STORAGE_NAME).clear(),
      services.photoFiles.clearPhotos(),
      services.notifier.cancelAllNotifications(),
    ].map(step => Promise.resolve(step).catch(reportError)),
  );

const notifyServerOfSignOut = async (session, features) => {
  await Promise.allSettled(
    features.map(async feature => feature.beforeSignOut?.(session)),
  );
  await revokeSignIn(session.client);
};

/**
 * Who is signed in. `status` is 'loading', 'signedOut', 'signedIn', or
 * 'unavailable' when the keychain or storage could not be read.
 */
export const createSignInStore = runtime =>
  createStore((set, get) => {
    const handleRefusedRefresh = () => {
      runtime.showToast('You’ve been signed out. Please sign in again.');
      get().endSession();
    };

    return {
      status: 'loading',
      session: null,

      /** Resumes the stored sign-in, unless `signal` aborts first. */
      restore: async signal => {
        try {
          const tokens = await runtime.services.tokenVault.readTokens();
          const session =
            tokens &&
            (await openSession(runtime, tokens, handleRefusedRefresh));
          if (!signal?.aborted) {
            session?.start();
            set({ status: session ? 'signedIn' : 'signedOut', session });
          }
        } catch (error) {
          runtime.reportError(error);
          set({ status: 'unavailable' });
        }
      },

      signIn: async tokens => {
        await runtime.services.tokenVault.writeTokens(tokens);
        const session = await openSession(
          runtime,
          tokens,
          handleRefusedRefresh,
        );
        await session.start();
        set({ status: 'signedIn', session });
      },

      countUnsentMessages: () =>
        runtime.features.reduce(
          (total, feature) =>
            total + (feature.countUnsentMessages?.(get().session) ?? 0),
          0,
        ),

      /** Signs out on this phone even when the server cannot be reached. */
      signOut: async () => {
        const { session, endSession } = get();
        session.socket.disconnect();
        await settleWithin(
          SIGN_OUT_TIMEOUT_MS,
          notifyServerOfSignOut(session, runtime.features),
        );
        await endSession();
      },

      /** Closes the session locally, for a sign-in that the server has ended. */
      endSession: async () => {
        const { session } = get();
        if (!session) {
          return;
        }
        session.close();
        runtime.navigator.clearPendingLink();
        set({ status: 'loading', session: null });
        await wipeDevice(runtime);
        set({ status: 'signedOut' });
      },
    };
  });
