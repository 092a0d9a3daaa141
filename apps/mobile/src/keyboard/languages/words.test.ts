import { loadLexicon } from '@vireo/vocabulary';
import { describe, expect, it } from 'vitest';
import { keyboards } from '.';
import { languages } from '../../i18n';
import { keyOrders } from '../scripts';
import { keysOf, keystrokes, reachOf } from '../test/keystrokes';
import { typed } from '../test/typist';

// The languages that are typed as readings have their words converted in reading.test.ts.
describe.each(languages.filter(({ separator }) => separator))('$code', ({ code }) => {
  const labels = async () => Object.values((await loadLexicon(code)).words).map(word => word.label);

  it.each(keyOrders)("has keys for all of the board's words in the %s order", async order => {
    const { letters, pages, endMarks } = keyboards[code];
    const others = keysOf([...pages.flatMap(page => page.rows), ...endMarks]);
    const reach = [' ', ...reachOf(letters[order]), ...others];
    const needed = new Set(keystrokes(code, (await labels()).join(' ').replace(/\s/g, ' ')));
    expect([...needed].filter(key => !reach.includes(key))).toEqual([]);
  });

  it('spells each of them as the board does', async () => {
    const text = (await labels()).join(' ').toLocaleLowerCase(code);
    const words = [...new Set(text.match(/[\p{L}\p{M}]+/gu))].map(word => `1 ${word}`);
    expect(words.filter(word => typed(code, keystrokes(code, word)) !== word)).toEqual([]);
  });
});
