import { setImmediate } from 'node:timers/promises';
import fastq from 'fastq';

const BATCH_SIZE = 10;
const MAX_WAIT_TURNS = 500;

/**
 * Returns Socket.IO's `allowRequest`. Node accepts one connection per turn of
 * the event loop, so when all phones reconnect at once, their handshakes would
 * keep API requests in the listen backlog. They wait here until it is empty.
 */
export const createHandshakePacer = httpServer => {
  let acceptedCount = 0;
  httpServer.on('connection', () => {
    acceptedCount += 1;
  });

  const waitForEmptyBacklog = async () => {
    for (let turn = 0; turn < MAX_WAIT_TURNS; turn += 1) {
      const previousCount = acceptedCount;
      await setImmediate();
      if (acceptedCount === previousCount) {
        return;
      }
    }
  };
  const queue = fastq.promise(waitForEmptyBacklog, BATCH_SIZE);

  return async (_request, callback) => {
    await queue.push();
    callback(null, true);
  };
};
