import {
  MAX_PHOTO_EDGE_PIXELS,
  MAX_UPLOAD_MEGAPIXELS,
} from '@amikina/rules/photos';
import { TOO_LARGE } from '@amikina/rules/refusals';
import sharp from 'sharp';
import { createFieldRefusal, Refusal } from '../../Refusal.js';

const MAX_EDGE_PIXELS_BY_SIZE = {
  full: MAX_PHOTO_EDGE_PIXELS,
  card: 1000,
  thumbnail: 320,
};
export const PHOTO_SIZES = Object.keys(MAX_EDGE_PIXELS_BY_SIZE);
export const COLOR_GRID = { width: 3, height: 4, channels: 3 };

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const HEIC_FILE_TYPE = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)$/;
const JPEG_QUALITY = 82;

const createFormatRefusal = format =>
  createFieldRefusal(
    'file',
    `${format} photos aren’t supported. Please choose a JPEG or PNG.`,
  );

const refuseUnreadable = () => {
  throw createFieldRefusal(
    'file',
    'We couldn’t read that photo. Please choose a JPEG or PNG.',
  );
};

const assertAcceptedImage = async bytes => {
  // sharp cannot decode HEIC, the format that iPhones save.
  if (HEIC_FILE_TYPE.test(bytes.toString('latin1', 4, 12))) {
    throw createFormatRefusal('HEIC');
  }
  if (bytes.length === 0) {
    refuseUnreadable();
  }
  const { format, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(refuseUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw createFormatRefusal(format.toUpperCase());
  }
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1e6) {
    throw new Refusal(TOO_LARGE, {
      message: `A photo can have at most ${MAX_UPLOAD_MEGAPIXELS} megapixels.`,
    });
  }
};

const fitWithin = (image, edgePixels) =>
  image.resize(edgePixels, edgePixels, {
    fit: 'inside',
    withoutEnlargement: true,
  });

/**
 * Decodes the upload `bytes` and returns `{ width, height, colorGrid, jpegs }`.
 * `jpegs` holds one upright JPEG without metadata for each of PHOTO_SIZES.
 */
export const encodePhoto = async bytes => {
  await assertAcceptedImage(bytes);
  const { data, info } = await fitWithin(
    sharp(bytes, { failOn: 'error' }).rotate(),
    MAX_PHOTO_EDGE_PIXELS,
  )
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  const { width, height, channels } = info;
  const openPixels = () => sharp(data, { raw: { width, height, channels } });
  const [colorGrid, ...jpegs] = await Promise.all([
    openPixels().resize(COLOR_GRID.width, COLOR_GRID.height).raw().toBuffer(),
    ...PHOTO_SIZES.map(size =>
      fitWithin(openPixels(), MAX_EDGE_PIXELS_BY_SIZE[size])
        .jpeg({ quality: JPEG_QUALITY })
        .toBuffer(),
    ),
  ]);
  return { width, height, colorGrid, jpegs };
};
