import {
  defineEnum,
  defineObject,
  defineText,
  idParamsSchema,
} from '@amikina/rules/fields';
import { MAX_PHOTO_BYTES } from '@amikina/rules/photos';
import { TOO_LARGE } from '@amikina/rules/refusals';
import multipart from '@fastify/multipart';
import sharp from 'sharp';
import { ACCESS_APPLICANT, ACCESS_OPEN } from '../../access/viewer.js';
import { describeObject } from '../../http/replySchemas.js';
import { createUploadQueue } from '../../http/uploadQueue.js';
import { createFieldRefusal, Refusal } from '../../Refusal.js';
import { readSignedPhoto, storePhoto } from './actions.js';
import { PHOTO_SIZES } from './encodePhoto.js';
import { photoReply, presentPhoto } from './replies.js';

const UPLOAD_LIMIT = { name: 'photoUploads', maxCount: 60, windowSeconds: 600 };
const DOWNLOAD_LIMIT = {
  name: 'photoDownloads',
  maxCount: 12_000,
  windowSeconds: 60,
};
const BINARY = { type: 'string', format: 'binary' };

export const photoParamsSchema = idParamsSchema.shape({
  size: defineEnum(PHOTO_SIZES).required(),
});

const signedQuerySchema = defineObject({
  expires: defineText({ maxLength: 20 }).default(''),
  signature: defineText({ maxLength: 100 }).default(''),
});

async function* readUploadChunks(request) {
  // request.file() never settles once the connection has closed.
  if (request.raw.destroyed) {
    throw createFieldRefusal('file', 'The upload was interrupted.');
  }
  let part;
  try {
    part = await request.file();
    for await (const chunk of part.file) {
      if (part.file.truncated) {
        break;
      }
      yield chunk;
    }
  } catch {
    throw createFieldRefusal(
      'file',
      'Send one photo as the multipart field "file".',
    );
  }
  if (part.file.truncated) {
    throw new Refusal(TOO_LARGE, {
      message: `A photo can be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`,
    });
  }
}

export const photoRoutes = async (app, { context }) => {
  // Both bound memory: no upload is decoded twice, and each thread has its own buffers.
  sharp.cache(false);
  sharp.concurrency(1);
  const queueUpload = createUploadQueue();
  await app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 1024 },
  });

  app.post('/photos', {
    config: { access: ACCESS_APPLICANT, rateLimit: UPLOAD_LIMIT },
    schema: {
      summary: 'Upload a photo',
      consumes: ['multipart/form-data'],
      multipartBody: describeObject({ file: BINARY }),
      response: { 200: photoReply },
    },
    handler: async request =>
      presentPhoto(
        context,
        await queueUpload(readUploadChunks(request), bytes =>
          storePhoto(context, request.viewer.id, bytes),
        ),
      ),
  });

  app.get('/photos/:id/:size', {
    config: { access: ACCESS_OPEN, rateLimit: DOWNLOAD_LIMIT },
    schema: {
      summary: 'Download a photo by its signed URL',
      params: photoParamsSchema,
      querystring: signedQuerySchema,
      produces: ['image/jpeg'],
      response: { 200: BINARY },
    },
    handler: async ({ params, query }, reply) => {
      const jpeg = await readSignedPhoto(context, { ...params, ...query });
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=86400')
        .send(jpeg);
    },
  });
};
