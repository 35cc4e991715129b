import { createSignal } from '../../src/utils/createSignal';
import { buildMe } from './builders';
import { createDeviceStandIns } from './deviceStandIns';
import { createEmitter } from './emitter';
import { createInMemoryApi } from './inMemoryApi';
import { createApiState } from './routes';
import { issueTokens } from './routes/core';

/**
 * A phone and the server that it talks to. `me` overrides fields of the
 * account's profile; null means that the account has no profile yet.
 */
export const createTestPhone = ({
  me = {},
  isSignedIn = true,
  services,
} = {}) => {
  const state = { ...createApiState(), me: me && buildMe(me) };
  const networkChanged = createSignal();
  let hasNetwork = true;

  const isOnline = () => hasNetwork;
  const emitter = createEmitter({ state, isOnline });
  const api = createInMemoryApi({ state, isOnline, push: emitter.push });

  return {
    api,
    emitter,
    services: {
      ...createDeviceStandIns(isSignedIn ? issueTokens({ state }) : null),
      serverUrl: 'https://amikina.test',
      httpAdapter: api.adapter,
      createSocket: emitter.createSocket,
      network: {
        subscribe: listener => {
          listener(hasNetwork);
          return networkChanged.subscribe(listener);
        },
      },
      ...services,
    },

    setOnline: isConnected => {
      hasNetwork = isConnected;
      if (isConnected) {
        emitter.resumeConnections();
      } else {
        emitter.closeConnections('transport close');
      }
      networkChanged.emit(isConnected);
    },
  };
};
