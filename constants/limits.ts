export const MAX_LINE_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 5_000;
export const MAX_NOTES_LENGTH = 50_000;
export const MAX_LINE_ITEM_COUNT = 500;
export const MAX_PHOTO_COUNT = 200;
