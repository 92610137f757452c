export interface AssetReader {
  /** Reads a bundled asset; `assetModule` is the value that importing the asset yields. */
  readBytes(assetModule: number): Promise<Uint8Array>;
}
