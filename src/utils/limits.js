export const MAX_PICTURE_COUNT = 50000;
export const MAX_ALBUM_COUNT = 500;
export const MAX_TIME_RULE_COUNT = 100;
export const MAX_MANUAL_MODE_COUNT = 20;
export const MAX_HISTORY_LENGTH = 50;
export const MAX_NAME_LENGTH = 40;
export const MAX_CROP_SCALE = 5;
export const MAX_DARKEN = 80;
export const MAX_BLUR = 25;

/** Free space that imports leave untouched. */
export const STORAGE_RESERVE_BYTES = 500 * 1000 * 1000;
