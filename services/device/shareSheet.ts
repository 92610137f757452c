/** The recipient sees the last segment of `uri` as the file's name. */
export type SharedFile = { uri: string; mimeType: string };

/** The platforms do not report a cancellation, so a resolved call never means "sent". */
export interface ShareSheet {
  /** False when `shareFiles` has to open one sheet per file. */
  readonly supportsMultipleFiles: boolean;
  /** The files must be in the cache directory, the only one that Android serves. */
  shareFiles(files: SharedFile[]): Promise<void>;
  shareText(text: string): Promise<void>;
}
