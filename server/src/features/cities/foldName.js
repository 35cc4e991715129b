import anyAscii from 'any-ascii';

/** Reduces a place name to lower-case ASCII letters and digits. */
export const foldName = name =>
  anyAscii(name)
    .toLowerCase()
    .replace(/\b(sankt|saint|st\.?)[\s-]+/g, 'st')
    .replace(/[^a-z\d]/g, '');
