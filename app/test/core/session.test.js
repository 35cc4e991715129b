import { execFileSync } from 'node:child_process';
import {
  RATE_LIMITED,
  SERVER_ERROR,
  UNAUTHORIZED,
} from '@amikina/rules/refusals';
import { ME_UPDATED } from '@amikina/rules/socketEvents';
import { INITIAL_PROBE_DELAY_MS } from '../../src/store/connectionStore';
import { getMe } from '../../src/store/meStore';
import {
  advanceTime,
  buildId,
  buildMe,
  createTestPhone,
  startSession,
} from '../support';
import { ROUTES } from '../support/routes';
import { issueTokens } from '../support/routes/core';

const TIMEOUT = { status: 0 };

const startPhone = async (features = []) => {
  const phone = createTestPhone();
  const app = await startSession(phone, { features });
  return { ...phone, ...app, getSignInState: app.runtime.signInStore.getState };
};

describe('token refresh', () => {
  test('five simultaneous 401 responses cause one refresh', async () => {
    const { api, session } = await startPhone();
    api.expireAccessToken();
    const replies = await Promise.all(
      Array.from({ length: 5 }, () => session.client.get('/me')),
    );
    expect(replies.map(me => me.firstName)).toEqual(Array(5).fill('Lena'));
    expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('stores the rotated tokens', async () => {
    const { api, services, session } = await startPhone();
    api.expireAccessToken();
    await session.client.get('/me');
    expect(await services.tokenVault.readTokens()).toMatchObject({
      accessToken: api.state.accessToken,
    });
  });

  test.each([
    ['a lost reply', TIMEOUT],
    ['a 429', RATE_LIMITED],
    ['a 500', SERVER_ERROR],
    ['a proxy’s uncoded 401', { status: 401 }],
  ])('stays signed in after %s', async (_name, failure) => {
    const { api, session, getSignInState } = await startPhone();
    api.expireAccessToken();
    api.refuseNext('POST /auth/refresh', failure);
    await expect(session.client.get('/me')).rejects.toMatchObject({
      status: failure.status,
    });
    await expect(session.client.get('/me')).resolves.toMatchObject({
      firstName: 'Lena',
    });
    expect(getSignInState().status).toBe('signedIn');
  });

  test('signs out when the refresh is refused', async () => {
    const { api, services, session, getSignInState } = await startPhone();
    api.expireAccessToken();
    api.refuseNext('POST /auth/refresh', UNAUTHORIZED);
    await expect(session.client.get('/me')).rejects.toMatchObject({
      code: UNAUTHORIZED.code,
    });
    await advanceTime();
    expect(getSignInState().status).toBe('signedOut');
    expect(await services.tokenVault.readTokens()).toBeNull();
  });

  test('a failed keychain read keeps the tokens', async () => {
    const phone = createTestPhone();
    phone.services.crashReporter.recordError.mockReturnValueOnce();
    phone.services.tokenVault.readTokens.mockRejectedValueOnce(
      new Error('E_STORAGE_ACCESS_ERROR'),
    );
    const { signInStore } = (await startSession(phone, { features: [] }))
      .runtime;
    expect(signInStore.getState().status).toBe('unavailable');
    await signInStore.getState().restore();
    expect(signInStore.getState().status).toBe('signedIn');
  });
});

describe('socket', () => {
  test('reconnects with a fresh token after the old one expired', async () => {
    const { api, emitter, session } = await startPhone();
    api.expireAccessToken();
    emitter.closeConnections();
    await advanceTime();
    expect(session.socket.isConnected()).toBe(true);
    expect(emitter.presentedTokens.at(-1)).not.toBe(emitter.presentedTokens[0]);
  });

  test('retries when the refresh for its token times out', async () => {
    const { api, emitter, session } = await startPhone();
    api.expireAccessToken();
    api.refuseNext('POST /auth/refresh', TIMEOUT);
    emitter.closeConnections();
    await advanceTime(10_000);
    expect(session.socket.isConnected()).toBe(true);
  });

  test('is connected only in the foreground', async () => {
    const { session, setForeground } = await startPhone();
    await setForeground(false);
    expect(session.socket.isConnected()).toBe(false);
    await setForeground(true);
    expect(session.socket.isConnected()).toBe(true);
  });

  test('buffers nothing while disconnected', async () => {
    const { emitter, session, setOnline } = await startPhone();
    setOnline(false);
    expect(session.socket.emit('test:event', {})).toBe(false);
    setOnline(true);
    await advanceTime();
    expect(emitter.sent).toEqual([]);
  });

  test('me:updated reloads the profile', async () => {
    const { api, emitter, session } = await startPhone();
    api.state.me.firstName = 'Magdalena';
    emitter.push(ME_UPDATED);
    await advanceTime();
    expect(getMe(session).firstName).toBe('Magdalena');
  });

  test('a refusal for suspension stops the features', async () => {
    const stop = jest.fn();
    const { api, emitter } = await startPhone([{ start: () => stop }]);
    api.state.me.status = 'suspended';
    emitter.closeConnections();
    await advanceTime();
    expect(stop).toHaveBeenCalledTimes(1);
  });
});

describe('connection', () => {
  test.each([
    ['a timeout', TIMEOUT],
    ['a 500', SERVER_ERROR],
  ])('goes offline after %s and recovers by itself', async (_name, failure) => {
    const { api, session } = await startPhone();
    api.refuseNext('GET /me', failure);
    await expect(session.client.get('/me')).rejects.toMatchObject({
      isTransient: true,
    });
    expect(session.connection.getState().isOffline).toBe(true);
    await advanceTime(INITIAL_PROBE_DELAY_MS);
    expect(session.connection.getState().isOffline).toBe(false);
  });

  test('waits longer when an outage recurs right after a recovery', async () => {
    const { api, session } = await startPhone();
    api.refuseNext('GET /me', SERVER_ERROR);
    api.refuseNext('GET /me', SERVER_ERROR);
    await expect(session.client.get('/me')).rejects.toThrow(
      SERVER_ERROR.message,
    );
    await advanceTime(2 * INITIAL_PROBE_DELAY_MS);
    expect(session.connection.getState().isOffline).toBe(true);
    await advanceTime(INITIAL_PROBE_DELAY_MS);
    expect(session.connection.getState().isOffline).toBe(false);
  });

  test('stays online after a refusal', async () => {
    const { api, session } = await startPhone();
    api.refuseNext('GET /me', RATE_LIMITED);
    await expect(session.client.get('/me')).rejects.toThrow(
      RATE_LIMITED.message,
    );
    expect(session.connection.getState().isOffline).toBe(false);
  });

  test('an offline restart has the stored profile', async () => {
    const phone = await startPhone();
    phone.stop();
    phone.setOnline(false);
    const { session } = await startSession(phone, { features: [] });
    expect(getMe(session).firstName).toBe('Lena');
  });
});

describe('sign-out', () => {
  test('wipes tokens, storage, photos and reminders while offline', async () => {
    const { services, session, setOnline, getSignInState } = await startPhone();
    await session.cache.setItem('list', '[]');
    setOnline(false);
    await getSignInState().signOut();
    expect(await services.tokenVault.readTokens()).toBeNull();
    expect(await services.createStorage('member').getAllKeys()).toEqual([]);
    expect(await services.createStorage('cache').getAllKeys()).toEqual([]);
    expect(services.photoFiles.clearPhotos).toHaveBeenCalled();
    expect(services.notifier.cancelAllNotifications).toHaveBeenCalled();
  });

  test('a response that arrives afterwards is not stored', async () => {
    const { api, emitter, services, getSignInState } = await startPhone();
    const deliverResponse = api.deferNext('GET /me');
    emitter.push(ME_UPDATED);
    await getSignInState().signOut();
    deliverResponse();
    await advanceTime();
    expect(await services.createStorage('member').getAllKeys()).toEqual([]);
  });

  test('runs feature hooks before revoking the sign-in', async () => {
    const beforeSignOut = jest.fn(
      () => api.listRequests('POST /auth/sign-out').length,
    );
    const { api, getSignInState } = await startPhone([{ beforeSignOut }]);
    await getSignInState().signOut();
    expect(beforeSignOut).toHaveReturnedWith(0);
    expect(api.listRequests('POST /auth/sign-out')).toHaveLength(1);
  });

  test('another account never reads the previous account’s storage', async () => {
    const phone = await startPhone();
    await phone.session.storage.setItem('outbox', '["unsent"]');
    phone.stop();
    phone.api.state.me = buildMe({ id: buildId() });
    await phone.services.tokenVault.writeTokens(issueTokens(phone.api));
    const { session } = await startSession(phone, { features: [] });
    expect(session.storage.getItem('outbox')).toBeNull();
  });
});

test('every route of the in-memory API is in the server’s OpenAPI document', () => {
  const script =
    require.resolve('../../../server/test/support/printOpenApi.js');
  const { paths } = JSON.parse(
    execFileSync(process.execPath, [script], { maxBuffer: Infinity }),
  );
  const serverRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      method => `${method.toUpperCase()} ${path.replace(/{\w+}/g, '*')}`,
    ),
  );
  const unknownRoutes = Object.keys(ROUTES).filter(
    route => !serverRoutes.includes(route.replace(/:\w+/g, '*')),
  );
  expect(unknownRoutes).toEqual([]);
});
