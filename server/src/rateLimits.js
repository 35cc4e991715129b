import { RATE_LIMITED } from '@amikina/rules/refusals';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './Refusal.js';

const createMemoryCounter = options => new RateLimiterMemory(options);

/**
 * Counts uses against limits of the form `{ name, maxCount, windowSeconds,
 * message? }`. `createCounter` builds a rate-limiter-flexible instance.
 */
export const createRateLimiter = (createCounter = createMemoryCounter) => {
  const counters = new Map();

  const getCounter = ({ name, maxCount, windowSeconds }) => {
    if (!counters.has(name)) {
      counters.set(
        name,
        createCounter({
          keyPrefix: name,
          points: maxCount,
          duration: windowSeconds,
        }),
      );
    }
    return counters.get(name);
  };

  return {
    /** Counts one use by `key` and throws `rate_limited` when it exceeds `limit`. */
    async enforceLimit(limit, key) {
      try {
        await getCounter(limit).consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        throw new Refusal(RATE_LIMITED, {
          message: limit.message,
          retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
        });
      }
    },
  };
};
