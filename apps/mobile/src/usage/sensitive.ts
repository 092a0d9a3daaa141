import { createSensitiveTest } from '@vireo/prediction';
import { fromCatalog } from '../catalog';
import { localeOf } from '../settings';

type SensitiveTest = (text: string) => boolean;

/**
 * Tests a text for Safety and private body words, and for what a caregiver wrote on such tiles,
 * hidden ones included. Read the whole catalog first.
 */
export const sensitiveTestOf = fromCatalog((catalog, host): SensitiveTest => {
  const { language, lexicon } = localeOf(host).state.getState();
  const own = Object.values(catalog.tiles)
    .flat()
    .filter(tile => tile.sensitive)
    .flatMap(({ row }) => [row.label, row.spokenText].filter(text => text !== null));
  const holdsWord = createSensitiveTest({ language: language.code, lexicon, own });
  // A label may have no letters at all, such as an emoji.
  return text => own.includes(text) || holdsWord(text);
});
