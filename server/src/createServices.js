import { createClusterServices } from './adapters/cluster.js';
import { createDirectoryPhotoStore } from './adapters/directoryPhotoStore.js';
import { createSmsSender } from './adapters/smsGateway.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createStoreVerifiers } from './adapters/storeVerifiers.js';
import { connectDatabase } from './database/connection.js';
import { createLog } from './log.js';
import { createRateLimiter } from './rateLimits.js';

/** Builds the production adapters for `config`. */
export const createServices = config => {
  const clock = { now: () => new Date() };
  const log = createLog(config.LOG_LEVEL);
  return {
    config,
    clock,
    log,
    ...connectDatabase(config, log),
    mailer: createSmtpMailer(config),
    smsSender: config.SMS_URL && createSmsSender(config),
    photoStore: createDirectoryPhotoStore(config.PHOTO_DIR),
    rateLimiter: createRateLimiter(),
    storeVerifiers: createStoreVerifiers({ config, clock, log }),
    ...createClusterServices({ config, log }),
  };
};
