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

/** Text with the digits of any script as 0 to 9, and full-width signs as plain ones. */
export const plainDigits = (text: string): string =>
  text.normalize('NFKC').replace(/\p{Nd}/gu, digit => {
    // Unicode keeps each script's digits in a run of ten, from its zero up.
    const code = digit.codePointAt(0) ?? 0;
    let value = 0;
    while (/\p{Nd}/u.test(String.fromCodePoint(code - value - 1))) value += 1;
    return String(value % 10);
  });
