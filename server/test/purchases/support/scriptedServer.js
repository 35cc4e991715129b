import Fastify from 'fastify';

/** A scripted response that never arrives. */
export const NO_RESPONSE = Symbol('NO_RESPONSE');

/**
 * Starts a loopback HTTP server with the routes that `registerRoutes` adds.
 * `respondNext(urlPart, { status, headers?, body? })` answers the next request
 * whose URL contains `urlPart` in place of its route.
 */
export const startScriptedServer = async registerRoutes => {
  const app = Fastify({
    forceCloseConnections: true,
    routerOptions: { maxParamLength: 8000 },
  });
  const requestUrls = [];
  const scripts = [];

  app.addHook('onRequest', (request, reply, done) => {
    requestUrls.push(request.url);
    const index = scripts.findIndex(({ urlPart }) =>
      request.url.includes(urlPart),
    );
    if (index === -1) {
      done();
      return;
    }
    const [{ response }] = scripts.splice(index, 1);
    if (response !== NO_RESPONSE) {
      reply
        .code(response.status)
        .headers(response.headers ?? {})
        .send(response.body);
    }
  });
  registerRoutes(app);

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    respondNext: (urlPart, response) => scripts.push({ urlPart, response }),
    countRequests: urlPart =>
      requestUrls.filter(url => url.includes(urlPart)).length,
    close: () => app.close(),
  };
};
