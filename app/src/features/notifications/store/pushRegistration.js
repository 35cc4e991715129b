import {
  deletePushToken,
  savePushToken,
} from '../../../services/notificationsApi';

/** Keeps the gateway's current token on the server. Returns the stop function. */
export const startPushRegistration = session => {
  let savedToken;

  const syncToken = async () => {
    const registration = await session.services.pushGateway.register();
    if (registration.token !== savedToken) {
      await savePushToken(session.client, registration);
      savedToken = registration.token;
    }
  };

  // The socket connects at start and on each return, and only when online.
  return session.socket.onConnect(() => syncToken().catch(session.reportError));
};

/** Either step alone stops delivery, so a failure of one does not skip the other. */
export const unregisterPush = session =>
  Promise.allSettled([
    session.services.pushGateway.unregister(),
    deletePushToken(session.client),
  ]);
