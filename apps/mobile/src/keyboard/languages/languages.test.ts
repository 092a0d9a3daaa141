import { describe, expect, it } from 'vitest';
import { keyboardFor, keyboards } from '.';
import { keyOrders } from '../scripts';
import { keysOf, keystrokes, reachOf } from '../test/keystrokes';

const range = (from: string, to: string) =>
  Array.from({ length: to.charCodeAt(0) - from.charCodeAt(0) + 1 }, (_, n) =>
    String.fromCharCode(from.charCodeAt(0) + n)
  ).join('');
const latin = (more = '') => range('a', 'z') + more;

const ALPHABETS: Record<string, string> = {
  ar: range('ء', 'غ') + range('ف', 'ي'),
  cs: latin('áčďéěíňóřšťúůýž'),
  da: latin('æøåé'),
  de: latin('äöüß'),
  en: latin("'"),
  es: latin('áéíñóúü¿¡'),
  fr: latin("àâçéèêëîïôœùû'-"),
  he: range('א', 'ת'),
  hi: `अआइईउऊऋएऐऑओऔ${range('क', 'ह').replace(/[ऩऱळऴ]/g, '')}ँंः़ािीुूृेैॉोौ्`,
  id: latin('-'),
  it: latin("àèéìòù'"),
  ja: `${range('ぁ', 'わ')}をんゔー`,
  ko: range('ㄱ', 'ㅣ'),
  nl: latin("éëï'"),
  pl: latin('ąćęłńóśźż'),
  pt: latin('áàâãçéêíóôõú-'),
  ro: latin('ăâîșț-'),
  ru: `${range('а', 'я')}ё`,
  sv: latin('åäöé'),
  tr: latin("çğıöşü'"),
  uk: `${range('а', 'щ')}ьюяєіїґ'`,
  vi: latin('ăâđêôơưáàảãạ'),
  'zh-Hans': latin(),
  'zh-Hant': `${range('ㄅ', 'ㄩ')}ˊˇˋ˙`,
  'zh-HK': latin(),
};

describe.each(Object.keys(ALPHABETS))('%s', code => {
  it.each(keyOrders)('has its whole alphabet, once, in the %s order', order => {
    const letters = keyboards[code].letters[order];
    const { rows, upright = rows } = letters;
    const reach = reachOf(letters);
    expect(keystrokes(code, ALPHABETS[code]).filter(key => !reach.includes(key))).toEqual([]);
    expect(keysOf(upright).sort()).toEqual([...new Set(keysOf(rows))].sort());
    expect(keysOf(rows)).toHaveLength(keysOf(upright).length);
  });

  it('has no more keys across or down than the smallest phone holds', () => {
    const { letters, pages } = keyboards[code];
    const shown = Object.values(letters).map(({ rows, upright = rows }) => upright);
    for (const rows of [...shown, ...pages.map(page => page.rows)]) {
      expect(rows.length).toBeLessThanOrEqual(5);
      expect(rows.filter(row => row === '' || row.split(' ').length > 11)).toEqual([]);
    }
  });
});

it('begins the alphabet, and the commonest letters, where reading begins', () => {
  const top = (code: string, order: 'alphabetical' | 'frequency') =>
    keyboardFor(code).letters[order].rows[0].split(' ');
  expect([top('ru', 'alphabetical')[0], top('ru', 'frequency')[0]]).toEqual(['а', 'о']);
  expect([top('he', 'alphabetical').at(-1), top('he', 'frequency').at(-1)]).toEqual(['א', 'י']);
  const german = keyboardFor('de').letters.frequency.rows;
  expect(german.map((row, at) => row.slice(0, 5 - 2 * at))).toEqual(['e i s', 'n t', 'r']);
});

it('reaches every ASCII character, and common accents, in English', () => {
  const { letters, pages, endMarks } = keyboardFor('en');
  const keys = keysOf([...letters.standard.rows, ...pages.flatMap(page => page.rows), ...endMarks]);
  const wanted = `${range('!', '~').toLowerCase()}éèàçñöüßøåłżč£€`;
  expect([...wanted].filter(key => !keys.includes(key))).toEqual([]);
});
