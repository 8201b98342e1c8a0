export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_IMAGE_MEGABYTES = 10;
export const MAX_IMAGE_PIXELS = 40_000_000;
export const MAX_REQUEST_MEGABYTES = 30;
export const MAX_IMAGES_PER_REQUEST = 30;
