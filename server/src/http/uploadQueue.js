import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { RATE_LIMITED } from '@amikina/rules/refusals';
import fastq from 'fastq';
import { Refusal } from '../Refusal.js';

const PROCESSING_CONCURRENCY = 2;
const MAX_WAITING_COUNT = 200;
const RETRY_AFTER_SECONDS = 10;

// An upload may hold GPS tags. An unlinked file does not survive a crash.
const openUnlinkedFile = async () => {
  const filePath = path.join(os.tmpdir(), `amikina-upload-${randomUUID()}`);
  const file = await fs.open(filePath, 'wx+', 0o600);
  await fs.unlink(filePath);
  return file;
};

const readFromStart = async file => {
  const { size } = await file.stat();
  const { buffer } = await file.read(Buffer.alloc(size), { position: 0 });
  return buffer;
};

/**
 * Returns `queueUpload(chunks, processBytes)`, which resolves with the result of
 * `processBytes(buffer)`. Uploads arrive and wait on disk, so memory use does
 * not grow with their number and a slow sender delays nobody.
 */
export const createUploadQueue = () => {
  const queue = fastq.promise(
    async ({ file, processBytes }) => processBytes(await readFromStart(file)),
    PROCESSING_CONCURRENCY,
  );

  return async (chunks, processBytes) => {
    const file = await openUnlinkedFile();
    try {
      await file.writeFile(chunks);
      if (queue.length() >= MAX_WAITING_COUNT) {
        throw new Refusal(RATE_LIMITED, {
          message:
            'Lots of photos are arriving just now. Please try again in a moment.',
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        });
      }
      return await queue.push({ file, processBytes });
    } finally {
      await file.close();
    }
  };
};
