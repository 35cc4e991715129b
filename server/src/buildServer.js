import Fastify, { LogController } from 'fastify';
import { routePlugins, socketHandlers } from './features/registry.js';
import { addAccessHook } from './http/accessHook.js';
import { addConnectionDraining } from './http/connectionDraining.js';
import { addErrorHandlers, sendError } from './http/errorHandlers.js';
import { addJsonParser } from './http/jsonParser.js';
import { registerOpenApi } from './http/openApi.js';
import { systemRoutes } from './http/systemRoutes.js';
import { createValidatorCompiler } from './http/validatorCompiler.js';
import {
  acceptConnections,
  createSocketServer,
} from './realtime/socketServer.js';
import { MAX_PAYLOAD_BYTES } from './validation.js';

const REQUEST_TIMEOUT_MS = 120_000;

/**
 * Builds the Fastify app without listening. `app.context` is `services` plus
 * the Socket.IO server `io`; it is the first argument of every action.
 */
export const buildServer = async services => {
  const app = Fastify({
    loggerInstance: services.log,
    // URLs carry search text and signatures, so Fastify's request log is off.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_PAYLOAD_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: services.config.TRUST_PROXY,
    frameworkErrors: sendError,
  });
  const context = { ...services, io: createSocketServer(app, services) };
  app.decorate('context', context);
  app.setValidatorCompiler(createValidatorCompiler(context.clock));
  addJsonParser(app);
  addErrorHandlers(app);
  addConnectionDraining(app);
  acceptConnections(context, socketHandlers);
  await registerOpenApi(app);

  await app.register(async api => {
    addAccessHook(api, context);
    for (const plugin of [systemRoutes, ...routePlugins]) {
      await api.register(plugin, { context });
    }
  });
  return app;
};
