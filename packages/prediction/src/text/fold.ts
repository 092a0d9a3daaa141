import type { LanguageRules, Rewrite } from '../languages';

// Hermes hands normalisation to the platform, which is slow, and ASCII never needs it.
const BEYOND_ASCII = /[^ -~]/;

export function rewrite(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce((result, step) => {
    const replacement = step[1];
    // The branches differ only in which overload of `replace` they take.
    return typeof replacement === 'string'
      ? result.replace(step[0], replacement)
      : result.replace(step[0], replacement);
  }, text);
}

/** What identifies a word: lower case, composed, with a straight apostrophe. */
export function spellingOf(text: string, { caseLocale }: LanguageRules): string {
  const lower = caseLocale ? text.toLocaleLowerCase(caseLocale) : text.toLowerCase();
  return BEYOND_ASCII.test(lower) ? lower.normalize('NFC').replace(/[‘’ʼ]/g, "'") : lower;
}

/** What finds a word: its spelling or reading without accents and apostrophes. */
export function keyOf(spelling: string, rules: LanguageRules): string {
  const decomposed = BEYOND_ASCII.test(spelling) ? spelling.normalize('NFKD') : spelling;
  return rewrite(decomposed, rules.keyFolds);
}

export function upperCase(text: string, { caseLocale }: LanguageRules): string {
  return caseLocale ? text.toLocaleUpperCase(caseLocale) : text.toUpperCase();
}

export function isCapitalised(text: string): boolean {
  return /^\p{Lu}/u.test(text);
}

/** Whether a text has two or more capitals and no small letter. */
export function isShouted(text: string): boolean {
  return !/\p{Ll}/u.test(text) && /\p{Lu}.*\p{Lu}/u.test(text);
}
