import { createRequire } from 'node:module';
import { samplesOf } from '../packages/vocabulary/src/lexicons/test/samples';
import { expect, SMALL_PHONE, test, type App } from './support';

// Playwright reads the app's files as CommonJS.
const load = createRequire(import.meta.url);
const { languages } = load('../apps/mobile/src/i18n/languages');
const { keyboards } = load('../apps/mobile/src/keyboard/languages');
const { SHIFT } = load('../apps/mobile/src/keyboard/scripts');
const { keysOf, keystrokes } = load('../apps/mobile/src/keyboard/test/keystrokes');

const voices = languages.map(({ code, voiceTags }) => ({ name: code, lang: voiceTags[0] }));
test.use({ voice: { voices }, serviceWorkers: 'block' });

/** The bottom row's keys, counted from its end. */
const BOTTOM_ROW = { '←': -5, ' ': -4, '→': -3 };

/** Opens the Keyboard, and returns a typist who finds each key by its place. `[word]` is a chip. */
async function openKeyboard(app: App, code: string) {
  await app.firstRun();
  await app.page.getByRole('navigation').getByRole('button').nth(1).tap();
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

const READINGS = {
  ja: ['みず[水]が ほしい ', '水がほしい'],
  'zh-Hans': ['wo[我]yao shui[水]', '我要水'],
  'zh-Hant': ['ㄨㄛˇ[我]ㄧㄠˋ ㄕㄨㄟˇ[水]', '我要水'],
  'zh-HK': ['ngo[我]jiu seoi[水]', '我要水'],
};

async function wantWater(code: string) {
  const [[, sentence]] = (await samplesOf(code)).sentences;
  return READINGS[code] ?? [sentence, sentence[0].toLocaleUpperCase(code) + sentence.slice(1)];
}

for (const { code } of languages) {
  test.describe(() => {
    test.use({ locale: code });

    test(`${code}: "I want water" is typed to its voice`, async ({ app }) => {
      const [keys, text] = await wantWater(code);
      const type = await openKeyboard(app, code);
      await type(keys);
      await expect(app.all('message')).toHaveValue(text);
      await app.all('speak').tap();
      await expect
        .poll(async () => (await app.speech()).at(-1))
        .toMatchObject({ text, voice: code });
    });
  });
}

test.describe(() => {
  test.use({ locale: 'he' });

  test('right to left, the text, the chips and the caret turn, and the keys stay', async ({
    app,
  }) => {
    const type = await openKeyboard(app, 'he');
    await type('מם→י←');
    await expect(app.all('message')).toHaveValue('מים');
    await expect(app.all('message')).toHaveCSS('direction', 'rtl');
    const x = async (testId: string, at: number) => (await app.all(testId).nth(at).boundingBox()).x;
    expect(await x('chip', 0)).toBeGreaterThan(await x('chip', 1));
    expect(await x('key', 0)).toBeLessThan(await x('key', 1));
  });
});

test.describe(() => {
  test.use({ locale: 'zh-Hans' });

  test('a reading stays marked until a word is chosen for it, on any page', async ({
    app,
    page,
  }) => {
    const type = await openKeyboard(app, 'zh-Hans');
    await type('wo shi');
    await page.setViewportSize(SMALL_PHONE);
    await app.all('more-words').tap();
    await expect(app.all('chip').first()).toHaveText('shi');
    await app.all('next-page').tap();
    await expect(app.all('chip').first()).toHaveText(/^[一-鿿]+$/);
    await expect(app.all('reading')).toHaveText('shi');
    const word = await app.all('chip').first().textContent();
    await app.all('chip').first().tap();
    await expect(app.all('message')).toHaveValue(`我${word}`);
    await expect(app.all('reading')).toHaveCount(0);
    await expect(app.all('key').first()).toBeVisible();
  });
});
