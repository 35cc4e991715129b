import { randomUUID } from 'node:crypto';
import { isServablePhoto } from '../../access/photos.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { createFieldRefusal, createNotFoundRefusal } from '../../Refusal.js';
import { encodePhoto } from './encodePhoto.js';
import { readPhotoFile, writePhotoFiles } from './files.js';
import { isValidPhotoUrl } from './replies.js';

/** Stores the upload `bytes` and returns its reference `{ id, width, height }`. */
export const storePhoto = async (context, ownerId, bytes) => {
  const { jpegs, colorGrid, width, height } = await encodePhoto(bytes);
  const photo = { id: randomUUID(), width, height };
  // The row goes first, so that the sweep finds the files of a failed write.
  await context.db
    .insertInto('photos')
    .values({
      ...photo,
      ownerId,
      colorGrid,
      state: 'uploaded',
      createdAt: context.clock.now(),
    })
    .execute();
  await writePhotoFiles(context, photo.id, jpegs);
  return photo;
};

/**
 * Marks uploads of `ownerId` as used and returns their references in the order
 * of `photoIds`. An upload is attached once; otherwise `field` is refused.
 * Call it inside a transaction.
 */
export const attachPhotos = async ({ db }, ownerId, photoIds, field) => {
  const photos = await db
    .updateTable('photos')
    .set({ state: 'attached' })
    .where(eb => eb('id', '=', eb.fn.any(eb.val(photoIds))))
    .where('ownerId', '=', ownerId)
    .where('state', '=', 'uploaded')
    .returning(['id', 'width', 'height'])
    .execute();
  if (photos.length < photoIds.length) {
    throw createFieldRefusal(
      field,
      'A photo is no longer available. Please add it again.',
    );
  }
  return photoIds.map(id => photos.find(photo => photo.id === id));
};

const releaseWhere = ({ db }, condition) =>
  db
    .updateTable('photos')
    .set({ state: 'released' })
    .where(condition)
    .execute();

/** Stops serving `photoIds` now; the sweep deletes their files. */
export const releasePhotos = (context, photoIds) =>
  releaseWhere(context, eb => eb('id', '=', eb.fn.any(eb.val(photoIds))));

export const releaseOwnerPhotos = (context, ownerId) =>
  releaseWhere(context, eb => eb('ownerId', '=', ownerId));

const fetchServablePhotos = definePreparedQuery('servable_photo', (db, param) =>
  db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', param('id', 'uuid'))
    .where(isServablePhoto()),
);

/** Returns the JPEG for the parts `{ id, size, expires, signature }` of a signed URL. */
export const readSignedPhoto = async (context, urlParts) => {
  const [photo] = isValidPhotoUrl(context, urlParts)
    ? await fetchServablePhotos(context, urlParts)
    : [];
  if (!photo) {
    throw createNotFoundRefusal();
  }
  return readPhotoFile(context, photo.id, urlParts.size);
};
