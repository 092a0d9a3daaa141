/** Widths of the bold glyphs of Inter and Noto Sans in ems, rounded up by group. The first match wins. */
const GLYPH_GROUPS: readonly (readonly [RegExp, number])[] = [
  [/\p{Mn}/u, 0],
  [/[ ijlIı'’]/, 0.29],
  [/[.,:;!|]|\p{Mc}/u, 0.35],
  [/[ftr()/]/, 0.41],
  [/[1-]/, 0.47],
  [/[acekszxvy?]/, 0.6],
  [/[mwMæœжмфшщыю%]/, 0.94],
  [/[WÆŒЖМФШЩЫЮ@…]/, 1.05],
  [/[سشصض]/, 1.2],
  [/[طظكفبتثه]/, 0.86],
  [/[اأإآ]/, 0.4],
  [/[جحخعغقمنيى]/, 0.72],
  [/[अआओऔऑ]/, 1.16],
  [/[कखछजझञफसशथ]/, 0.9],
  [/[\u0904-\u0939]/, 0.72],
  [/[שטםמסתאח]/, 0.8],
  [/\p{Lu}/u, 0.76],
  [/\d/, 0.68],
  [/\p{Extended_Pictographic}/u, 1.3],
  [/[\u2e80-\u{3ffff}]/u, 1.02],
];
const OTHER_GLYPHS = 0.64;

const known = new Map<string, number>();

function glyphWidth(glyph: string): number {
  let width = known.get(glyph);
  if (width === undefined) {
    width = GLYPH_GROUPS.find(([group]) => group.test(glyph))?.[1] ?? OTHER_GLYPHS;
    known.set(glyph, width);
  }
  return width;
}

/** Estimates a line's width in ems, so that every host sizes a label alike without measuring. */
export function textWidth(text: string): number {
  let width = 0;
  for (const glyph of text) width += glyphWidth(glyph);
  return width;
}
