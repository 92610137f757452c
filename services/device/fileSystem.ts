export type DirectoryEntry = { name: string; isDirectory: boolean; byteCount: number };

export interface FileReader {
  readonly byteCount: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Every URI can be given to an image or an audio player. An operation that writes creates the
 * parent directories and replaces an existing file, and none of them is atomic.
 */
export interface FileSystem {
  readonly documentDirectoryUri: string;
  readonly cacheDirectoryUri: string;
  /** Resolves to null if no file is at `uri`. */
  getFileSize(uri: string): Promise<number | null>;
  /** Resolves to an empty list if no directory is at `uri`. */
  listDirectory(uri: string): Promise<DirectoryEntry[]>;
  readText(uri: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
  writeText(uri: string, text: string): Promise<void>;
  writeBase64(uri: string, base64: string): Promise<void>;
  openReader(uri: string): Promise<FileReader>;
  openWriter(uri: string): Promise<FileWriter>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Renames a directory; `destinationUri` must not exist. */
  moveDirectory(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing if `uri` does not exist. */
  delete(uri: string): Promise<void>;
  /** Resolves to null if the platform cannot tell. */
  getFreeByteCount(): Promise<number | null>;
}
