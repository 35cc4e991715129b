import { DAY_MS } from '@amikina/rules/durations';
import { UNATTACHED_PHOTO_RETENTION_DAYS } from '@amikina/rules/photos';
import { isReportedPhoto } from '../../access/photos.js';
import { deletePhotoFiles } from './files.js';

const SWEEP_BATCH_SIZE = 200;

/** Deletes released photos and stale uploads, except those that a report holds. */
export const sweepPhotos = async context => {
  const { db, clock } = context;
  await db
    .updateTable('photos')
    .set({ state: 'released' })
    .where('state', '=', 'uploaded')
    .where(
      'createdAt',
      '<',
      new Date(clock.now() - UNATTACHED_PHOTO_RETENTION_DAYS * DAY_MS),
    )
    .execute();

  const batchQuery = db
    .selectFrom('photos')
    .select('id')
    .where('state', '=', 'released')
    .where(eb => eb.not(isReportedPhoto()))
    .limit(SWEEP_BATCH_SIZE);
  let photos;
  do {
    photos = await batchQuery.execute();
    for (const { id } of photos) {
      // Files go first, so that a failure leaves a row for the next sweep.
      await deletePhotoFiles(context, id);
      await db.deleteFrom('photos').where('id', '=', id).execute();
    }
  } while (photos.length === SWEEP_BATCH_SIZE);
};

export const photoSweepJob = {
  name: 'sweep_photos',
  schedule: '7 * * * *',
  run: sweepPhotos,
};
