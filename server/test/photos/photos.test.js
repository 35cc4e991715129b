import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@amikina/rules/durations';
import { MAX_PHOTO_BYTES } from '@amikina/rules/photos';
import sharp from 'sharp';
import { sweepPhotos } from '../../src/features/photos/jobs.js';
import {
  createImage,
  createMember,
  createPhoto,
} from '../support/memberFactories.js';
import { startTestServer } from '../support/testServer.js';
import { encodeUpload } from '../support/uploads.js';

const server = await startTestServer();
const { context } = server;
const member = await createMember(context);
after(() => server.close());

const uploadPhoto = async bytes => {
  const { body, headers } = await encodeUpload(bytes);
  return (await server.sendRequest(member, 'POST', '/photos', body, headers))
    .body;
};
const downloadPhoto = url => server.sendRequest(null, 'GET', url);
const readMetadata = async url =>
  sharp((await downloadPhoto(url)).body).metadata();

const countFiles = async photoId =>
  (await fs.readdir(context.config.PHOTO_DIR, { recursive: true })).filter(
    name => name.includes(photoId),
  ).length;

test('a small rotated JPEG is stored upright, at its size, without metadata', async () => {
  const original = await createImage({ width: 80, height: 60 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 8/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  const photo = await uploadPhoto(original);
  for (const url of [photo.url, photo.cardUrl, photo.thumbnailUrl]) {
    const { format, width, height, exif, orientation } =
      await readMetadata(url);
    assert.deepEqual(
      [format, width, height, exif, orientation],
      ['jpeg', 60, 80, undefined, undefined],
    );
  }
});

test('a large photo is stored in three sizes', async () => {
  const photo = await uploadPhoto(
    await createImage({ width: 3000, height: 1500 }).jpeg().toBuffer(),
  );
  const sizes = await Promise.all(
    [photo.url, photo.cardUrl, photo.thumbnailUrl].map(readMetadata),
  );
  assert.deepEqual(
    sizes.map(size => size.width),
    [1600, 1000, 320],
  );
});

test('a transparent PNG is placed on white', async () => {
  const photo = await uploadPhoto(
    await createImage({ channels: 4, background: '#0000' }).png().toBuffer(),
  );
  const pixels = await sharp((await downloadPhoto(photo.url)).body)
    .raw()
    .toBuffer();
  assert.deepEqual([...pixels.subarray(0, 3)], [255, 255, 255]);
});

for (const colorSpace of ['b-w', 'cmyk']) {
  test(`a ${colorSpace} JPEG is stored as sRGB`, async () => {
    const photo = await uploadPhoto(
      await createImage().toColourspace(colorSpace).jpeg().toBuffer(),
    );
    assert.equal((await readMetadata(photo.url)).space, 'srgb');
  });
}

test('the refusal of a HEIC file named a.jpg names the format', async () => {
  const { error } = await uploadPhoto(
    Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
  );
  assert.match(error.fields.file, /HEIC/);
});

for (const content of [
  '',
  'plain text',
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
]) {
  test(`refuses the file content "${content}"`, async () => {
    assert.equal(
      (await uploadPhoto(Buffer.from(content))).error.code,
      'invalid',
    );
  });
}

test('refuses a file that declares 30,000 × 30,000 pixels', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(30_000, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(30_000, frameHeaderOffset + 7);
  assert.match((await uploadPhoto(jpeg)).error.message, /50 megapixels/);
});

test('refuses a file above 5 MB', async () => {
  const { error } = await uploadPhoto(Buffer.alloc(MAX_PHOTO_BYTES + 1));
  assert.deepEqual(error, {
    code: 'too_large',
    message: 'A photo can be at most 5 MB.',
  });
});

test('a signature opens only its own photo', async () => {
  const photo = await uploadPhoto(await createImage().jpeg().toBuffer());
  assert.equal(
    (await downloadPhoto(photo.url.replace(photo.id, member.photoIds[0])))
      .status,
    404,
  );
  assert.equal((await downloadPhoto(photo.url.split('?')[0])).status, 404);
});

test('a URL is stable within a day and expires after a week', async () => {
  const getUrl = async () =>
    (await server.sendRequest(member, 'GET', '/me')).body.photoUrls[0];
  const url = await getUrl();
  context.clock.advanceTime(HOUR_MS);
  assert.equal(await getUrl(), url);
  context.clock.advanceTime(8 * DAY_MS);
  assert.equal((await downloadPhoto(url)).status, 404);
});

test('the sweep deletes only old unattached photos', async () => {
  const oldUpload = await createPhoto(context, member);
  context.clock.advanceTime(8 * DAY_MS);
  const newUpload = await createPhoto(context, member);
  await sweepPhotos(context);
  assert.deepEqual(
    await Promise.all(
      [oldUpload.id, newUpload.id, member.photoIds[0]].map(countFiles),
    ),
    [0, 3, 3],
  );
});
