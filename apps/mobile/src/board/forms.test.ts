import { english } from '@vireo/vocabulary';
import { describe, expect, it } from 'vitest';
import { newDevice } from '../../test/device';
import { catalogOf } from '../catalog';
import { languageByCode } from '../i18n';
import { messageOf, talkOf, type Draft } from '../message';
import { formsOfLastWord } from './forms';

const locale = { language: languageByCode('en'), lexicon: english };
const typed = (text: string) => ({ text, caret: text.length, marks: [] });
const labels = (draft: Draft) => formsOfLastWord(draft, locale).map(form => form.word.label);

it.each([
  ['go', 'went'],
  ['Dog', 'dogs'],
  ['big', 'bigger'],
  ['children', 'child'],
])('offers a form of "%s": %s', (word, form) => {
  expect(labels(typed(`the ${word} `))).toContain(form);
});

it('replaces only the last word, keeps its punctuation, and offers the same tiles afterwards', () => {
  const draft = typed('we go?');
  const [went] = formsOfLastWord(draft, locale).filter(form => form.word.label === 'went');
  expect(went.apply(draft).text).toBe('we went?');
  expect(labels(went.apply(draft))).toEqual(labels(draft));
});

it.each(['', 'riluzole', 'constructor'])('offers nothing for "%s"', text => {
  expect(labels(typed(text))).toEqual([]);
});

describe('after a tile that a caregiver edited', () => {
  async function tapTomato(edits: string) {
    const device = newDevice();
    await device.launch();
    device.sqlite.exec(`UPDATE tile SET ${edits} WHERE id = 'food/tomato'`);
    const host = await device.launch();
    const tiles = catalogOf(host).state.getState().tiles.food;
    talkOf(host).addTile(tiles.filter(({ id }) => id === 'food/tomato')[0]);
    const formsOf = (draft: Draft) => formsOfLastWord(draft, locale, tiles);
    return { draft: messageOf(host).state.getState().draft, formsOf };
  }

  it('keeps its spoken text, and brings back no picture that was taken away', async () => {
    const { draft, formsOf } = await tapTomato(`spokenText = 'tomahto', pictureId = ''`);
    const plural = formsOf(draft)[1].apply(draft);
    for (const forms of [formsOf(draft), formsOf(plural)]) {
      expect(forms.map(form => form.word)).toMatchObject([
        { label: 'tomato', spokenText: 'tomahto', pictureId: null },
        { label: 'tomatoes', spokenText: 'tomatoes', pictureId: null },
      ]);
    }
  });

  it.each([
    ['banana', ['banana', 'bananas']],
    ['dosa', []],
  ])('offers the forms of its new label, "%s"', async (label, expected) => {
    expect(labels((await tapTomato(`label = '${label}'`)).draft)).toEqual(expected);
  });
});
