import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { calledForm, callsAfter, categories, loadLexicon } from '@vireo/vocabulary';
import { samplesOf } from '../packages/vocabulary/src/lexicons/test/samples';
import { expect, test, type App } from './support';

// Playwright reads the app's files as CommonJS.
const load = createRequire(import.meta.url);
const english = load('../apps/mobile/src/i18n/en');
const { languages } = load('../apps/mobile/src/i18n/languages');

const voices = languages.map(({ code, voiceTags }) => ({ name: code, lang: voiceTags[0] }));
test.use({ voice: { voices } });

function textOf(code: string) {
  const file = `apps/mobile/src/i18n/translations/${code}/text.json`;
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : english;
}

/** Taps each word's tile, by the form that it should be showing, on whichever page it lies. */
async function tapWords(app: App, code: string, wordIds: string[]) {
  const lexicon = await loadLexicon(code);
  const said = [];
  for (const wordId of wordIds) {
    const label =
      calledForm(wordId, callsAfter(said, lexicon), lexicon) ?? lexicon.words[wordId].label;
    const tab = app.all('tab').nth(categories.findIndex(({ wordIds }) => wordIds.includes(wordId)));
    await tab.tap();
    await expect(tab).toHaveAttribute('aria-current');
    while ((await app.tile(label).count()) === 0) {
      const shown = await app.all('tile').allTextContents();
      await app.all('next-page').tap();
      await expect(app.all('tile')).not.toHaveText(shown);
    }
    await app.tap(label);
    said.push({ label, spokenText: label, wordId });
  }
}

const placesOf = (app: App, testId: string) =>
  app.all(testId).evaluateAll(all => all.map(each => each.getBoundingClientRect().toJSON()));

for (const { code, name, direction, separator } of languages) {
  test.describe(() => {
    test.use({ locale: code });

    test(`${code}: is proposed, and "I want water" is tapped to its voice`, async ({
      app,
      page,
    }) => {
      const [[selections, sentence]] = (await samplesOf(code)).sentences;
      await page.goto('/');
      await expect(page.getByRole('radio', { name, exact: true })).toBeChecked();
      await app.firstRun();
      await tapWords(app, code, selections.split(' '));
      await expect
        .poll(async () => (await app.words.allTextContents()).join(separator))
        .toBe(sentence);

      const taps = (await app.speech()).length;
      await app.all('speak').tap();
      await expect.poll(app.speech).toHaveLength(taps + 1);
      const speech = await app.speech();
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
    });

    if (direction === 'ltr') return;
    test(`${code}: a Latin word comes last, at the left, and Backspace takes it`, async ({
      app,
    }) => {
      const text = textOf(code);
      await app.firstRun();
      await tapWords(app, code, ['i', 'want']);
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
}

test('offline, a new language relabels the tiles in place and brings its voice', async ({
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
});
