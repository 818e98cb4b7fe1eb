declare module '*.ttf' {
  /** Metro's id of the asset. */
  const assetId: number;
  export default assetId;
}
