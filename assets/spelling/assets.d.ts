declare module '*.bin' {
  /** Metro's reference to the asset, for `AssetReader.readBytes`. */
  const assetModule: number;
  export default assetModule;
}
