import { once } from 'node:events';
import { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
import { createRateLimiter } from '../rateLimits.js';
import { defineRedisSocketAdapter } from './redisSocketAdapter.js';

const KEY_PREFIX = 'amikina';
const HEARTBEAT_INTERVAL_MS = 2000;
const REPLY_TIMEOUT_MS = 4000;
const RECONNECT_DELAY_MS = 1000;

// The Socket.IO adapter ignores its commands' promises, so each failure would
// be an unhandled rejection.
class RejectionSafeRedis extends Redis {
  sendCommand(command, stream) {
    command.promise.catch(() => {});
    return super.sendCommand(command, stream);
  }
}

// Commands fail at once during an outage, so that nothing waits or accumulates.
const createClient = url =>
  new RejectionSafeRedis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    socketTimeout: REPLY_TIMEOUT_MS,
    retryStrategy: () => RECONNECT_DELAY_MS,
  });

/** Shares socket events and rate limits between all servers that use `url`. */
export const createRedisServices = (url, log) => {
  const publisher = createClient(url);
  const subscriber = createClient(url);
  const clients = [publisher, subscriber];
  let heartbeatTimer;

  return {
    socketAdapter: defineRedisSocketAdapter(publisher, subscriber, KEY_PREFIX),

    rateLimiter: createRateLimiter(
      options =>
        new RateLimiterRedis({
          ...options,
          keyPrefix: `${KEY_PREFIX}:${options.keyPrefix}`,
          storeClient: publisher,
          insuranceLimiter: new RateLimiterMemory(options),
        }),
    ),

    async connectCluster() {
      try {
        for (const client of clients) {
          // Unlike connect(), once() rejects with the underlying error.
          await Promise.all([once(client, 'ready'), client.connect()]);
          client.on('error', err =>
            log.warn({ err }, 'Redis connection failed'),
          );
        }
      } catch (cause) {
        throw new Error(
          `Cannot connect to REDIS_URL: ${cause.message || cause.code}`,
          { cause },
        );
      }
      // socketTimeout detects a stalled connection only while a command is pending.
      heartbeatTimer = setInterval(
        () => clients.forEach(client => client.ping()),
        HEARTBEAT_INTERVAL_MS,
      );
    },

    closeCluster() {
      clearInterval(heartbeatTimer);
      clients.forEach(client => client.disconnect());
    },
  };
};
