export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const MAX_UPLOAD_MEGAPIXELS = 50;

/** An upload that is not attached within this period is deleted. */
export const UNATTACHED_PHOTO_RETENTION_DAYS = 7;
