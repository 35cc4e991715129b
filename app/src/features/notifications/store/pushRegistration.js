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
  const startSync = () => syncToken().catch(session.reportError);

  startSync();
  return session.onReconnect(startSync);
};

/** Either step alone stops delivery, so a failure of one does not skip the other. */
export const unregisterPush = session =>
  Promise.allSettled([
    session.services.pushGateway.unregister(),
    deletePushToken(session.client),
  ]);
