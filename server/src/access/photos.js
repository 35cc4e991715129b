import { expressionBuilder } from 'kysely';

const eb = expressionBuilder();

/** Condition on `photos`: a signed URL for the photo may be served. */
export const isServablePhoto = () =>
  eb.and([
    eb('photos.state', '<>', 'released'),
    eb('photos.ownerId', 'is not', null),
  ]);

/** Condition on `photos`: an open report holds the photo. */
export const isReportedPhoto = () =>
  eb.exists(
    eb
      .selectFrom('reportPhotos')
      .select('reportPhotos.photoId')
      .whereRef('reportPhotos.photoId', '=', 'photos.id'),
  );
