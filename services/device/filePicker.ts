export interface FilePicker {
  /** Resolves to a copy in the cache, which the caller deletes, or to null on cancellation. */
  pickFile(): Promise<{ uri: string; name: string } | null>;
}
