import { loadLexicon } from '@vireo/vocabulary';
import { samplesOf } from '../packages/vocabulary/src/lexicons/test/samples';
import { languages, openKeyboard, tapWords, textOf } from './languages/speaker';
import { expect, SMALL_PHONE, test, type App } from './support';

const voices = languages.map(({ code, voiceTags }) => ({ name: code, lang: voiceTags[0] }));
test.use({ voice: { voices } });

const placesOf = (app: App, testId: string) =>
  app.all(testId).evaluateAll(all => all.map(each => each.getBoundingClientRect().toJSON()));

/** The keys and the text of "I want water", where words are typed as readings. */
const READINGS = {
  ja: ['みず[水]が ほしい ', '水がほしい'],
  'zh-Hans': ['wo[我]yao shui[水]', '我要水'],
  'zh-Hant': ['ㄨㄛˇ[我]ㄧㄠˋ ㄕㄨㄟˇ[水]', '我要水'],
  'zh-HK': ['ngo[我]jiu seoi[水]', '我要水'],
};

async function tapThenType(app: App, { code, direction, separator }) {
  const [[selections, sentence]] = (await samplesOf(code)).sentences;
  const earlier = (await app.speech()).length;
  await tapWords(app, code, selections.split(' '));
  await expect.poll(async () => (await app.words.allTextContents()).join(separator)).toBe(sentence);

  const taps = (await app.speech()).length;
  await app.all('speak').tap();
  await expect.poll(app.speech).toHaveLength(taps + 1);
  const speech = (await app.speech()).slice(earlier);
  const lexicon = await loadLexicon(code);
  const spoken = selections.split(' ').reduce((text, id) => {
    const { label, spoken = label } = lexicon.words[id];
    return text.replace(label, spoken);
  }, sentence);
  expect(speech.at(-1).text).toBe(spoken);
  expect(new Set(speech.map(({ voice }) => voice))).toEqual(new Set([code]));

  const [words, tiles] = [await placesOf(app, 'message-word'), await placesOf(app, 'tile')];
  expect(words[0].x > words.at(-1).x).toBe(direction === 'rtl');
  expect(tiles[0].x).toBeLessThan(tiles[1].x);

  const capitalised = sentence[0].toLocaleUpperCase(code) + sentence.slice(1);
  const [keys, text] = READINGS[code] ?? [sentence, capitalised];
  await app.press(textOf(code).message.clear);
  const type = await openKeyboard(app, code);
  await type(keys);
  await expect(app.all('message')).toHaveValue(text);
  const before = (await app.speech()).length;
  await app.all('speak').tap();
  await expect
    .poll(async () => (await app.speech()).slice(before).at(-1))
    .toMatchObject({ text, voice: code });
}

async function changeLanguage(app: App, from, to) {
  const { frame, message, settings } = textOf(from.code);
  await app.press(message.clear, frame.Caregiver, settings.title, settings.language);
  const choice = app.page.getByRole('radio', { name: to.name, exact: true });
  await choice.tap();
  await expect(choice).toBeChecked();
  await app.press(textOf(to.code).frame.Board);
}

// Starting the app costs more than a language's checks, so five languages share an install.
for (let start = 0; start < languages.length; start += 5) {
  const group = languages.slice(start, start + 5);
  const codes = group.map(({ code }) => code).join(', ');

  test.describe(() => {
    test.use({ locale: group[0].code });

    test(`${codes}: "I want water" is tapped, then typed, to its voice`, async ({ app, page }) => {
      test.slow();
      await page.goto('/');
      await expect(page.getByRole('radio', { name: group[0].name, exact: true })).toBeChecked();
      await app.firstRun();
      for (const [index, language] of group.entries()) {
        await test.step(language.code, async () => {
          if (index > 0) await changeLanguage(app, group[index - 1], language);
          await tapThenType(app, language);
        });
      }
    });
  });
}

test.describe(() => {
  test.use({ locale: 'ar' });

  test('in Arabic a Latin word comes last, at the left, and Backspace takes it', async ({
    app,
  }) => {
    const text = textOf('ar');
    await app.firstRun();
    await tapWords(app, 'ar', ['i', 'want']);
    const tapped = await app.words.allTextContents();
    await app.press(text.frame.Keyboard);
    await app.all('message').pressSequentially('iPad');
    await app.press(text.frame.Board);
    await expect(app.words).toHaveText([...tapped, 'iPad']);
    const lefts = (await placesOf(app, 'message-word')).map(({ x }) => x);
    expect(lefts).toEqual([...lefts].sort((a, b) => b - a));
    await app.press(text.message.backspace);
    await expect(app.words).toHaveText(tapped);
  });
});

test.describe(() => {
  test.use({ locale: 'he' });

  test('right to left, the text, the chips and the caret turn, and the keys stay', async ({
    app,
  }) => {
    await app.firstRun();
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
    await app.firstRun();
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

test.describe(() => {
  test.use({ locale: 'de', viewport: SMALL_PHONE });

  test('at 200% text in German, Speak and Emergency are whole and work', async ({ app, page }) => {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await app.firstRun();
    await expect(page.locator('html')).toHaveCSS('font-size', '32px');
    await app.tap('ich', 'möchte');
    for (const name of ['Sprechen', 'Notfall']) {
      const label = app.button(name).getByText(name);
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
      const isWhole = await label.evaluate(text => {
        const letters = document.createRange();
        letters.selectNodeContents(text);
        return letters.getClientRects().length === 1 && text.scrollWidth <= text.clientWidth;
      });
      expect(isWhole, name).toBe(true);
    }
    await app.press('Sprechen');
    await expect.poll(app.heard).toContain('ich möchte');
    await app.press('Notfall', 'Ich brauche Hilfe');
    await expect.poll(app.heard).toContain('Ich brauche Hilfe');
  });
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('offline, a new language relabels the tiles, speaks, and predicts without its pack', async ({
    app,
    page,
  }) => {
    await app.installAndGoOffline();
    await app.firstRun();
    const places = await placesOf(app, 'tile');
    await app.press('Caregiver', 'Settings', /^Language/);
    await expect(page.getByText('Native speakers have not yet reviewed')).toBeVisible();
    await page.getByRole('radio', { name: 'Español' }).tap();
    await app.press(textOf('es').frame.Board);

    await app.tap('tú', 'no', 'quieres');
    expect(await placesOf(app, 'tile')).toEqual(places);
    expect((await app.speech()).at(-1)).toMatchObject({ text: 'quieres', voice: 'es' });

    const type = await openKeyboard(app, 'es');
    await type('gal[galleta]');
    await expect(app.all('message')).toHaveValue(/quieres galleta/);
  });
});
