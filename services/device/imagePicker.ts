export type PickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

/** Picked files are copies in the cache, which the caller deletes. */
export interface ImagePicker {
  takePhoto(): Promise<PickResult>;
  pickFromLibrary(selectionLimit: number): Promise<PickResult>;
  /** Resolves to the images picked while Android had destroyed the activity. */
  getPendingUris(): Promise<string[]>;
}
