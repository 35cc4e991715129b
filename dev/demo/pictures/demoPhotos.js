/**
 * Demo photos are stored as SVG and rendered when first requested, because
 * encoding all of them would add a minute to the first start.
 */
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  COLOR_GRID,
  PHOTO_SIZES,
} from '../../../server/src/features/photos/encodePhoto.js';
import { writePhotoFiles } from '../../../server/src/features/photos/files.js';
import { drawPicture, renderJpeg } from './drawPicture.js';

const THUMBNAIL_SCALE = 0.3;

const isSvg = bytes => bytes.toString('latin1', 0, 4) === '<svg';

/** A photo store inside the database, so that every checkout that shares the database has its files. */
export async function createDemoPhotoStore(pool) {
  await pool.query(`
    create schema if not exists demo;
    create table if not exists demo.photo_files (key text primary key, bytes bytea not null)`);
  const renderedJpegs = new Map();

  return {
    writeFile: (key, bytes) =>
      pool.query('insert into demo.photo_files values ($1, $2)', [key, bytes]),
    deleteFile: key =>
      pool.query('delete from demo.photo_files where key = $1', [key]),
    async readFile(key) {
      const { rows } = await pool.query(
        'select bytes from demo.photo_files where key = $1',
        [key],
      );
      const [{ bytes }] = rows;
      if (isSvg(bytes) && !renderedJpegs.has(key)) {
        renderedJpegs.set(key, renderJpeg(bytes));
      }
      return renderedJpegs.get(key) ?? bytes;
    },
  };
}

export const dropDemoPhotoStore = pool =>
  pool.query('drop schema if exists demo cascade');

function drawEachSize(picture) {
  const svg = drawPicture(picture);
  const thumbnailSvg = drawPicture({
    ...picture,
    width: picture.width * THUMBNAIL_SCALE,
    height: picture.height * THUMBNAIL_SCALE,
  });
  return PHOTO_SIZES.map(size => (size === 'thumbnail' ? thumbnailSvg : svg));
}

/** Stores `pictures` (arguments of `drawPicture`) as uploads of `ownerId` and returns their ids. */
export async function storeDemoPhotos(context, ownerId, pictures) {
  // Only a main photo is ever blurred, so the others share its grid.
  const colorGrid = await sharp(drawPicture({ ...pictures[0], ...COLOR_GRID }))
    .removeAlpha()
    .raw()
    .toBuffer();
  const photos = pictures.map(({ width, height }) => ({
    id: randomUUID(),
    ownerId,
    width,
    height,
    colorGrid,
    state: 'uploaded',
    createdAt: context.clock.now(),
  }));

  await context.db.insertInto('photos').values(photos).execute();
  await Promise.all(
    photos.map(({ id }, index) =>
      writePhotoFiles(context, id, drawEachSize(pictures[index])),
    ),
  );
  return photos.map(({ id }) => id);
}
