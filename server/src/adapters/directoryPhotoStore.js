import fs from 'node:fs/promises';
import path from 'node:path';

/** The same in a directory and a bucket, so that photos can be copied between them. */
export const getRelativePhotoPath = key => `${key.slice(0, 2)}/${key}`;

/**
 * The photo store interface over a local `directory`: `writeFile(key, bytes)`,
 * `readFile(key)` and `deleteFile(key)`, which accepts a missing key.
 */
export const createDirectoryPhotoStore = directory => {
  const getPath = key => path.join(directory, getRelativePhotoPath(key));
  return {
    async writeFile(key, bytes) {
      await fs.mkdir(path.dirname(getPath(key)), {
        recursive: true,
        mode: 0o700,
      });
      await fs.writeFile(getPath(key), bytes, { flush: true });
    },
    readFile: key => fs.readFile(getPath(key)),
    deleteFile: key => fs.rm(getPath(key), { force: true }),
  };
};
