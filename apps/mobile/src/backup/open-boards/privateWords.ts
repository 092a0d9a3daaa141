import { createSensitiveTest } from '@vireo/prediction';
import { english, words } from '@vireo/vocabulary';
import { sameTextKey } from '../../i18n';
import type { LocaleState } from '../../settings';
import type { ObfButton } from './format';
import type { Sheet } from './sheets';

const PRIVATE_CATEGORIES = ['safety', 'body'];

type PrivacyTest = (sheet: Sheet) => (button: ObfButton) => boolean;

/**
 * The format cannot mark a private word, and families have their own. So on a board named for
 * safety, the body or a private word, all is private but links and Vireo's everyday words: a
 * private "me" or "no" would keep nearly every message from being learned or cached.
 */
export function privacyTest({ language, lexicon }: LocaleState): PrivacyTest {
  // Many sets exist only in English.
  const vocabularies = [
    { language: language.code, lexicon },
    { language: 'en', lexicon: english },
  ];
  const tests = vocabularies.map(vocabulary =>
    createSensitiveTest({
      ...vocabulary,
      own: PRIVATE_CATEGORIES.flatMap(id => vocabulary.lexicon.categories[id] ?? []),
    })
  );
  const everyday = new Set(
    vocabularies
      .flatMap(vocabulary => Object.entries(vocabulary.lexicon.words))
      .flatMap(([id, text]) => (!text || words[id]?.sensitive ? [] : [text.label, ...text.forms]))
      .map(text => sameTextKey(text))
  );

  return ({ name, board }) => {
    if (board.ext_vireo_navigation) return button => button.ext_vireo_private === true;
    const isPrivateBoard = tests.some(test => test(name));
    return ({ label, vocalization, load_board: link }) =>
      isPrivateBoard && !link && !everyday.has(sameTextKey(label || vocalization || ''));
  };
}
