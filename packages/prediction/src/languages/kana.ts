const KATAKANA_OFFSET = 0x60;

const shifted = (kana: string, by: number): string => String.fromCharCode(kana.charCodeAt(0) + by);

export const toHiragana = (text: string): string =>
  text.replace(/[ァ-ヶ]/g, kana => shifted(kana, -KATAKANA_OFFSET));

export const toKatakana = (text: string): string =>
  text.replace(/[ぁ-ゖ]/g, kana => shifted(kana, KATAKANA_OFFSET));

/** A small kana as its large one and a mark, so that it matches before the key that shrinks it. */
export const toLargeKana = (small: string): string => `${shifted(small, 1)}\u0323`;
