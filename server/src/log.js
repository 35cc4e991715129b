import pino from 'pino';

// Driver errors carry row values in other properties, such as pg's `detail`.
const serializeError = error => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack,
  cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
});

export const createLog = level =>
  pino({ level, serializers: { err: serializeError } });
