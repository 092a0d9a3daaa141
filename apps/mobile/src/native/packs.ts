import type { Packs } from '../host';

interface Libraries {
  /** From expo-asset. */
  Asset: { fromModule(module: number): { downloadAsync(): Promise<{ localUri: string | null }> } };
  /** From expo-file-system. */
  File: new (uri: string) => { bytes(): Promise<Uint8Array> };
}

/** @param assets Metro's asset number for each language's pack */
export function createPacks(
  { Asset, File }: Libraries,
  assets: Readonly<Record<string, number>>
): Packs {
  return {
    async read(language) {
      const asset = assets[language];
      if (asset === undefined) throw new Error(`There is no prediction pack for "${language}".`);
      // In a release this uses no network: Android copies the file out of the app's package.
      const { localUri } = await Asset.fromModule(asset).downloadAsync();
      if (localUri === null) throw new Error('The prediction pack could not be unpacked.');
      return new File(localUri).bytes();
    },
  };
}
