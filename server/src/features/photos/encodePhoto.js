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

// The decoder buffers whole rows, and all of a progressive or interlaced image.
const MAX_UPLOAD_EDGE_PIXELS = 16_384;
const MAX_PROGRESSIVE_MEGAPIXELS = 16;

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

const assertAcceptedDimensions = ({ width, height, isProgressive }) => {
  const maxMegapixels = isProgressive
    ? MAX_PROGRESSIVE_MEGAPIXELS
    : MAX_UPLOAD_MEGAPIXELS;
  if (width * height > maxMegapixels * 1e6) {
    throw new Refusal(TOO_LARGE, {
      message: `A ${isProgressive ? 'progressive photo' : 'photo'} can have at most ${maxMegapixels} megapixels.`,
    });
  }
  if (Math.max(width, height) > MAX_UPLOAD_EDGE_PIXELS) {
    throw new Refusal(TOO_LARGE, {
      message: `A photo can be at most ${MAX_UPLOAD_EDGE_PIXELS} pixels wide or high.`,
    });
  }
};

const assertAcceptedImage = async bytes => {
  // sharp cannot decode HEIC, the format that iPhones save.
  if (HEIC_FILE_TYPE.test(bytes.toString('latin1', 4, 12))) {
    throw createFormatRefusal('HEIC');
  }
  if (bytes.length === 0) {
    refuseUnreadable();
  }
  const { format, ...metadata } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(refuseUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw createFormatRefusal(format.toUpperCase());
  }
  assertAcceptedDimensions(metadata);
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
