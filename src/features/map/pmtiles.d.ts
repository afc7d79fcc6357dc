declare module '*.pmtiles' {
  /** Metro's handle on the asset, for expo-asset. */
  const asset: number;
  export default asset;
}
