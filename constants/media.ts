export const MAX_RECORDING_DURATION_SEC = 30 * 60;

export const PHOTO_ENCODING = { maxDimension: 2048, format: 'jpeg', quality: 0.8 } as const;

/** The short side of a 4:3 thumbnail fills a grid cell on a 3× screen. */
export const THUMBNAIL_ENCODING = { maxDimension: 480, format: 'jpeg', quality: 0.7 } as const;
