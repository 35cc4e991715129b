import { INVALID, SERVER_ERROR, TOO_LARGE } from '@amikina/rules/refusals';
import { createNotFoundRefusal, Refusal } from '../Refusal.js';
import { MAX_PAYLOAD_BYTES } from '../validation.js';

const toRefusal = error => {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.statusCode === TOO_LARGE.status) {
    return new Refusal(TOO_LARGE, {
      message: `A request can be at most ${MAX_PAYLOAD_BYTES / 1024} KB.`,
    });
  }
  // Fastify's own client errors, such as malformed JSON, name their cause.
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(INVALID, { message: error.message });
  }
  return new Refusal(SERVER_ERROR);
};

export const sendError = (error, request, reply) => {
  const refusal = toRefusal(error);
  const route = `${request.method} ${request.routeOptions.url}`;
  if (refusal.status >= 500) {
    request.log.error({ err: error, route }, 'Request failed');
  } else {
    request.log.debug({ code: refusal.code, route }, 'Request refused');
  }
  if (refusal.retryAfterSeconds) {
    reply.header('retry-after', refusal.retryAfterSeconds);
  }
  reply.code(refusal.status).send({ error: refusal.toJSON() });
};

export const addErrorHandlers = app => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(createNotFoundRefusal(), request, reply),
  );
};
