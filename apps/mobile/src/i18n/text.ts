/** Text as it is stored and compared: composed, trimmed, and with single spaces. */
export const tidy = (text: string): string => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Equal for two texts that differ only in case, spacing or the shape of an apostrophe. */
export const sameTextKey = (text: string): string =>
  tidy(text).toLowerCase().replace(/[‘’ʼ]/g, "'");

/** What a search compares: without case, accents or punctuation. */
export const searchKey = (text: string): string =>
  sameTextKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\p{P}]/gu, '');
