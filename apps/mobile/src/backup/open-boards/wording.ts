import { normalTag, tagStartsWith, tidy, type Language } from '../../i18n';
import { stringListShape, type ObfBoard } from './format';

export type Translate = (text: string | undefined) => string;

/** Control characters and half emoji, which SQLite and voices stumble over. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/gu;

export const printable = (text: string): string => tidy(text.replace(UNPRINTABLE, ' '));

const isTagOf = (tag: string, prefixes: readonly string[]): boolean =>
  prefixes.some(prefix => tagStartsWith(tag, prefix));

/** Which language a board's words come in as. One that names none may be in either. */
export function readsAs(
  { strings = {}, locale }: ObfBoard,
  to: Language
): { own: boolean; english: boolean } {
  const own = [locale ?? '', ...Object.keys(strings)].some(tag => isTagOf(tag, to.voiceTags));
  return { own: own || !locale, english: !own && isTagOf(locale || 'en', ['en']) };
}

/** Reads a board's text from its string list for Vireo's language, or else from its own. */
export function translatorFor({ strings = {}, locale = '' }: ObfBoard, to: Language): Translate {
  const tags = Object.keys(strings);

  function listFor(wanted: readonly string[]): [string, string | undefined][] {
    const [tag = ''] = wanted.flatMap(prefix => [
      ...tags.filter(other => normalTag(other) === prefix),
      ...tags.filter(other => tagStartsWith(other, prefix)),
    ]);
    return Object.entries(stringListShape.parse(strings[tag])).filter(([, text]) => text);
  }

  const own = normalTag(locale);
  // A British board is not reworded from its American list.
  const isSpoken = isTagOf(locale, to.voiceTags);
  const texts = new Map([
    ...listFor([own, own.replace(/-.*/, '')].filter(tag => tags.map(normalTag).includes(tag))),
    ...(isSpoken ? [] : listFor([normalTag(to.code), ...to.voiceTags])),
  ]);
  return (text = '') => printable(texts.get(text) ?? text);
}

/** Never cuts an emoji in half. */
export const cutTo = (length: number, text: string): string =>
  text.length <= length
    ? text
    : `${text
        .slice(0, length - 1)
        .replace(UNPRINTABLE, '')
        .trimEnd()}…`;
