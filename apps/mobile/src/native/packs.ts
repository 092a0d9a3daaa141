import type { Packs } from '../host';
import { unpack, type BundledAsset } from './assets';

interface Libraries {
  Asset: { fromModule(module: number): BundledAsset };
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
      return new File(await unpack(Asset.fromModule(asset))).bytes();
    },
  };
}
