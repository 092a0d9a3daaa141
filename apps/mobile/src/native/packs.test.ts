import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createPacks } from './packs';

const packs = createPacks(
  {
    Asset: { fromModule: id => ({ downloadAsync: async () => ({ localUri: `file:///${id}` }) }) },
    File: class {
      bytes: () => Promise<Uint8Array>;
      constructor(uri: string) {
        this.bytes = async () => new TextEncoder().encode(`contents of ${uri}`);
      }
    },
  },
  { en: 7, pl: 8 }
);

it("reads the unpacked copy of a language's pack", async () => {
  expect(new TextDecoder().decode(await packs.read('pl'))).toBe('contents of file:///8');
});

it('rejects for a language that has no pack', async () => {
  await expect(packs.read('xx')).rejects.toThrow('no prediction pack');
});

it('bundles every pack that is built', () => {
  const source = readFileSync(`${import.meta.dirname}/packAssets.ts`, 'utf8');
  const built = readdirSync(`${import.meta.dirname}/../../../../packages/prediction/packs`);
  expect(source.match(/[\w-]+\.pack\b/g)?.sort()).toEqual(
    built.filter(name => name.endsWith('.pack')).sort()
  );
});
