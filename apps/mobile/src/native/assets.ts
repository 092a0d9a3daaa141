/** From expo-asset. */
export interface BundledAsset {
  downloadAsync(): Promise<{ localUri: string | null }>;
}

/** An asset's file. In a release this uses no network: Android copies it out of the app's package. */
export async function unpack(asset: BundledAsset): Promise<string> {
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) throw new Error('The asset could not be unpacked.');
  return localUri;
}
