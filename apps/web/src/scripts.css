/*
 * React Native allows one family name. Without a second, Chinese, Japanese, Korean and any text
 * whose font is still loading would take the browser's default, which is often a serif.
 */
[dir],
[dir] > span,
input,
textarea {
  font-family: Inter, sans-serif !important;
}

/* Noto supplies the other scripts that Inter lacks, under Inter's name. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2');
  unicode-range: U+0600-06FF, U+0750-077F, U+200C-200D, U+FB50-FDFF, U+FE70-FEFC;
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2');
  unicode-range: U+0600-06FF, U+0750-077F, U+200C-200D, U+FB50-FDFF, U+FE70-FEFC;
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-700-normal.woff2');
  unicode-range: U+0600-06FF, U+0750-077F, U+200C-200D, U+FB50-FDFF, U+FE70-FEFC;
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-400-normal.woff2');
  unicode-range: U+0590-05FF, U+FB1D-FB4F;
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-400-normal.woff2');
  unicode-range: U+0590-05FF, U+FB1D-FB4F;
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-700-normal.woff2');
  unicode-range: U+0590-05FF, U+FB1D-FB4F;
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2');
  unicode-range: U+0900-097F, U+200C-200D;
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2');
  unicode-range: U+0900-097F, U+200C-200D;
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-700-normal.woff2');
  unicode-range: U+0900-097F, U+200C-200D;
}
