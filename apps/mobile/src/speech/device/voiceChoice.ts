import type { Voice } from '../../host';
import { normalTag, tagStartsWith, type Language } from '../../i18n';

/** Languages whose voices can at least sound out each other's letters. */
const LATIN_SCRIPT = /^(en|es|fr|de|it|pt|nl|pl|ro|tr|id|in|sv|cs|da|nb|no|fi)(-|$)/;

/** The local voices that speak a language, best first: the user's own region leads. */
export function voicesFor(
  voices: readonly Voice[],
  language: Language,
  userTags: readonly string[]
): Voice[] {
  const ownTags = userTags
    .map(normalTag)
    .filter(tag => language.voiceTags.some(prefix => tagStartsWith(tag, prefix)));
  const prefixes = [...ownTags.filter(tag => tag.includes('-')), ...language.voiceTags];
  const rank = (voice: Voice): number =>
    prefixes.findIndex(prefix => tagStartsWith(voice.language, prefix));
  return voices
    .filter(voice => voice.local && rank(voice) >= 0)
    .sort((a, b) => rank(a) - rank(b) || Number(b.preferred) - Number(a.preferred));
}

/** Every voice worth trying, in order. A foreign accent comes last, since it beats silence. */
export function voicesToTry(
  voices: readonly Voice[],
  language: Language,
  userTags: readonly string[],
  chosenId: string | undefined
): Voice[] {
  const local = voices.filter(voice => voice.local);
  const accented = LATIN_SCRIPT.test(language.code)
    ? local.filter(voice => LATIN_SCRIPT.test(normalTag(voice.language)))
    : [];
  return [
    ...new Set([
      ...local.filter(voice => voice.id === chosenId),
      ...voicesFor(local, language, userTags),
      ...accented,
    ]),
  ];
}
