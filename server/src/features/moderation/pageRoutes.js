import path from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { ACCESS_OPEN } from '../../access/viewer.js';

// The output of `npm run build`.
const BUILD_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../../console/dist',
);
const ASSET_DIRECTORY = path.join(BUILD_DIRECTORY, 'assets');

const PAGE_OPTIONS = {
  config: { access: ACCESS_OPEN },
  schema: { hide: true },
};

/** Serves the moderators' console and the public deletion page. */
export const pageRoutes = async (app, { context }) => {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        imgSrc: ["'self'", 'data:', new URL(context.config.PUBLIC_URL).origin],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await app.register(staticFiles, { serve: false });

  app.get('/console', PAGE_OPTIONS, (_request, reply) =>
    reply.redirect('/console/'),
  );
  app.get('/console/', PAGE_OPTIONS, (_request, reply) =>
    reply.sendFile('index.html', BUILD_DIRECTORY),
  );
  app.get('/delete-account', PAGE_OPTIONS, (_request, reply) =>
    reply.sendFile('delete-account.html', BUILD_DIRECTORY),
  );
  // An asset's name contains the hash of its content.
  app.get('/console/assets/:name', PAGE_OPTIONS, ({ params }, reply) =>
    reply.sendFile(params.name, ASSET_DIRECTORY, {
      maxAge: '365d',
      immutable: true,
    }),
  );
};
