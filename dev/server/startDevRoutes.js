import Fastify from 'fastify';
import {
  drawPicture,
  PORTRAIT_SIZE,
  renderJpeg,
} from '../demo/pictures/drawPicture.js';

const SAMPLE_PERSON = { seed: 'gallery', age: 30 };
const SAMPLE_PHOTOS = [
  ...['park', 'cafe', 'mountains', 'city'].map(scene => ({
    scene,
    person: SAMPLE_PERSON,
  })),
  ...['lake', 'cafe', 'mountains', 'concert'].map(scene => ({ scene })),
];

function registerInboxRoutes(app, inbox) {
  app.get('/inbox', async () => inbox.listMessages());

  app.get('/inbox/code', async ({ query }) => ({
    code: await inbox.waitForCode(query.to, Number(query.afterId ?? 0)),
  }));

  // The server's real SMS adapter posts here.
  app.post('/sms', async ({ body }, reply) => {
    inbox.addMessage({ channel: 'sms', to: body.to, text: body.text });
    return reply.code(202).send();
  });
}

function registerSampleRoutes(app) {
  app.get('/sample-photos/:index', async ({ params }, reply) => {
    reply.type('image/jpeg').header('cache-control', 'max-age=3600');
    return renderJpeg(
      drawPicture({
        seed: params.index,
        ...SAMPLE_PHOTOS[params.index],
        ...PORTRAIT_SIZE,
      }),
    );
  });

  app.get(
    '/privacy',
    async () =>
      'The operator’s privacy policy (PRIVACY_POLICY_URL) opens here.',
  );
  app.get('/terms', async () => 'The operator’s terms (TERMS_URL) open here.');
}

/** Serves /dev on its own port, so the product's server has no dev route. */
export async function startDevRoutes({ inbox, standIns }) {
  const app = Fastify({ forceCloseConnections: true });
  app.register(
    async scope => {
      registerInboxRoutes(scope, inbox);
      registerSampleRoutes(scope);
      for (const standIn of standIns) {
        await standIn.registerRoutes(scope);
      }
    },
    { prefix: '/dev' },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => app.close() };
}
