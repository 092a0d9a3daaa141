import { createRequire } from 'node:module';
import { calledForm, callsAfter, categories, loadLexicon } from '@vireo/vocabulary';
import { expect, type App } from '../support';

// Playwright reads the app's files as CommonJS.
const load = (path: string) => createRequire(import.meta.url)(`../../apps/mobile/src/${path}`);
const { keyboards } = load('keyboard/languages');
const { SHIFT } = load('keyboard/scripts');
const { keysOf, keystrokes } = load('keyboard/test/keystrokes');

export const { languages } = load('i18n/languages');

export const textOf = (code: string) =>
  load(code === 'en' ? 'i18n/en' : `i18n/translations/${code}/text.json`);

/** Taps each word's tile, by the form that it should be showing, on whichever page it lies. */
export async function tapWords(app: App, code: string, wordIds: string[]) {
  const lexicon = await loadLexicon(code);
  const said = [];
  for (const wordId of wordIds) {
    const label =
      calledForm(wordId, callsAfter(said, lexicon), lexicon) ?? lexicon.words[wordId].label;
    const tab = app.all('tab').nth(categories.findIndex(({ wordIds }) => wordIds.includes(wordId)));
    if ((await tab.getAttribute('aria-current')) !== 'true') await tab.tap();
    await expect(tab).toHaveAttribute('aria-current', 'true');
    while ((await app.tile(label).count()) === 0) {
      const shown = await app.all('tile').allTextContents();
      await app.all('next-page').tap();
      await expect(app.all('tile')).not.toHaveText(shown);
    }
    await app.tap(label);
    said.push({ label, spokenText: label, wordId });
  }
}

/** The bottom row's keys, counted from its end. */
const BOTTOM_ROW = { '←': -5, ' ': -4, '→': -3 };

/** Opens the Keyboard, and returns a typist who finds each key by its place. `[word]` is a chip. */
export async function openKeyboard(app: App, code: string) {
  await app.press(textOf(code).frame.Keyboard);
  await expect(app.all('chip').first()).toBeVisible();
  await expect(app.all('key').last()).toBeInViewport({ ratio: 0.9 });
  const { rows, shifted = {} } = keyboards[code].letters.standard;
  const keys = keysOf(rows);
  const tap = (key: string) =>
    app
      .all('key')
      .nth(BOTTOM_ROW[key] ?? keys.indexOf(key))
      .tap();

  return async (text: string) => {
    for (const [part, chip] of text.matchAll(/\[(.+?)\]|./gu)) {
      if (chip) await app.named('chip')(chip).tap();
      else if (/\p{Lu}/u.test(part)) await tap(SHIFT);
      for (const key of chip ? [] : keystrokes(code, part)) {
        const under = keys.find(each => shifted[each] === key);
        for (const each of under ? [SHIFT, under] : [key]) await tap(each);
      }
    }
  };
}
