import { createSensitiveTest } from '@vireo/prediction';
import { catalogOf, type CatalogState } from '../catalog';
import type { Host } from '../host';
import { localeOf } from '../settings';

type SensitiveTest = (text: string) => boolean;

// The catalog has a new state after each edit and each change of language.
const tests = new WeakMap<CatalogState, SensitiveTest>();

/**
 * Tests a text for Safety and private body words, and for what a caregiver wrote on such tiles,
 * hidden ones included. Read the whole catalog first.
 */
export function sensitiveTestOf(host: Host): SensitiveTest {
  const catalog = catalogOf(host).state.getState();
  const known = tests.get(catalog);
  if (known) return known;

  const { language, lexicon } = localeOf(host).state.getState();
  const own = Object.values(catalog.tiles)
    .flat()
    .filter(tile => tile.sensitive)
    .flatMap(({ row }) => [row.label, row.spokenText].filter(text => text !== null));
  const holdsWord = createSensitiveTest({ language: language.code, lexicon, own });
  // A label may have no letters at all, such as an emoji.
  const test: SensitiveTest = text => own.includes(text) || holdsWord(text);
  tests.set(catalog, test);
  return test;
}
