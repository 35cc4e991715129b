import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { readConfig } from '../../server/src/config.js';
import { createServices } from '../../server/src/createServices.js';
import { startServer } from '../../server/src/startServer.js';
import { createPurchasesServerStandIns } from '../stand-ins/purchases/server.js';
import { createPushServerStandIns } from '../stand-ins/push/server.js';
import { createInbox } from './createInbox.js';
import { startDevRoutes } from './startDevRoutes.js';
import { startSmtpServer } from './startSmtpServer.js';

const FIXED_SETTINGS = {
  APP_SECRET: 'development-only-secret-of-32-characters',
  MAIL_FROM: 'Amikina <hello@example.com>',
  OPERATOR_EMAIL: 'team@example.com',
  PORT: '0',
  DATABASE_POOL_SIZE: '8',
  LOG_LEVEL: 'warn',
};

/** A clock that follows real time, and that a test can move. */
function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    setTime(instant) {
      offsetMs = new Date(instant) - Date.now();
    },
  };
}

// PUBLIC_URL needs the preview's port before the preview can be told the server's.
async function reservePort(port) {
  const listener = net.createServer(socket => socket.destroy());
  await once(listener.listen(port, '127.0.0.1'), 'listening');
  return {
    port: listener.address().port,
    release: () => once(listener.close(), 'close'),
  };
}

/**
 * Starts the real server with its inbox and stand-ins, behind the preview that
 * `servePreview` starts. Everything listens on loopback; `port` 0 picks a free
 * one. `createExtraServices(services)` may replace more of the server's services.
 */
export async function startStack({
  databaseUrl,
  dataDirectory,
  servePreview,
  port = 0,
  createExtraServices,
}) {
  const reservation = await reservePort(port);
  const publicUrl = `http://localhost:${reservation.port}`;
  const clock = createAdjustableClock();
  const inbox = createInbox();

  const standInOptions = { publicUrl, dataDirectory, clock };
  const purchases = await createPurchasesServerStandIns(standInOptions);
  const push = await createPushServerStandIns(standInOptions);
  const smtpServer = await startSmtpServer(inbox);
  const devRoutes = await startDevRoutes({
    inbox,
    standIns: [purchases, push],
  });

  const services = createServices(
    readConfig({
      ...FIXED_SETTINGS,
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: publicUrl,
      PHOTO_DIR: path.join(dataDirectory, 'photos'),
      SMTP_URL: smtpServer.url,
      SMS_URL: `${devRoutes.url}/dev/sms`,
      PRIVACY_POLICY_URL: `${publicUrl}/dev/privacy`,
      TERMS_URL: `${publicUrl}/dev/terms`,
      ...purchases.env,
      ...push.env,
    }),
  );
  const server = await startServer({
    ...services,
    clock,
    ...purchases.services,
    ...push.services,
    ...(await createExtraServices?.(services)),
  });

  await reservation.release();
  const preview = await servePreview({
    port: reservation.port,
    serverUrl: server.url,
    devRoutesUrl: devRoutes.url,
  });

  return {
    url: publicUrl,
    app: server.app,
    context: server.context,
    clock,
    inbox,
    standIns: { purchases: purchases.controls, push: push.controls },
    async close() {
      for (const part of [preview, server, devRoutes, smtpServer]) {
        await part.close();
      }
    },
  };
}
