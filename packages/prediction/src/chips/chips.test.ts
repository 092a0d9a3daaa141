import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { offered, texts, withoutPack, withPack } from '../../test/predictors';
import type { ChipRow } from '../types';
import { neighboursOf, QWERTY } from './slips';

const predictor = withPack();
const chip = (text: string, wanted: string, from = predictor) =>
  from.predict(text, { count: 5 }).find(each => each?.text === wanted);

describe('word chips', () => {
  it('offer the next word before any letter, then completions', () => {
    expect(chip('Thank ', 'you')).toEqual({ text: 'you', kind: 'word', replace: 0, start: 6 });
    expect(chip('I want some wa', 'water')).toMatchObject({ replace: 2, start: 12 });
  });

  it.each([
    ['', 'I'],
    ['hel', 'Hello'],
    ['Yes. tha', 'Thank you'],
    ['Yes\ntha', 'Thank you'],
    ['can ', 'I'],
    ['see you on mon', 'Monday'],
    ['I want Wat', 'Water'],
    ['I WANT WAT', 'WATER'],
    ['Ipa', 'iPad'],
    ['It costs 3.50 dol', 'dollars'],
    ['Ask the Dr. abo', 'about'],
  ])('after %j have the case of %j', (text, wanted) => {
    expect(offered(predictor, text)).toContain(wanted);
  });

  it.each(['I don’', "I don'", 'I dont'])("offer don't for %j", text => {
    expect(chip(text, "don't")).toMatchObject({ kind: 'word', replace: 4 });
  });

  it('offer two words when the second is likely, unless single words are asked for', () => {
    expect(chip('I am looking forw', 'forward to')).toMatchObject({ kind: 'pair', replace: 4 });
    expect(offered(predictor, 'I am looking forw', { multiWord: false }).join()).not.toContain(' ');
  });

  it('keep their position while they still match', () => {
    const sentences = fc.constantFrom('', 'I want ', 'Can you ', 'It is the ');
    const words = fc.constantFrom('water', 'something', 'there', 'together', 'wheelchair', 'an');
    fc.assert(
      fc.property(sentences, words, fc.integer({ min: 3, max: 5 }), (before, word, count) => {
        let previous: ChipRow = [];
        for (let length = 0; length <= word.length; length++) {
          const typed = word.slice(0, length);
          const row = predictor.predict(before + typed, { count, previous });
          previous.forEach((old, at) => {
            if (old?.kind === 'word' && old.text.toLowerCase().startsWith(typed))
              expect(row[at]?.text).toBe(old.text);
          });
          expect(predictor.predict(before + typed, { count, previous: row })).toEqual(row);
          previous = row;
        }
      }),
      { seed: 1 }
    );
  });

  it('come from the board and what was said when there is no pack', () => {
    const bare = withoutPack();
    expect(offered(bare, '')).toHaveLength(5);
    expect(offered(bare, 'my wheelc')).toContain('wheelchair');
    expect(offered(bare, 'some wster')).toContain('water');
    bare.learn('I want dosa', 1);
    expect(offered(bare, 'I want ')[0]).toBe('dosa');
  });

  it("include the user's own tiles, until those are removed", () => {
    const own = withPack();
    own.setTiles(['dosa', 'Aunt Zubeda']);
    expect(offered(own, 'I want dos')).toContain('dosa');
    expect(offered(own, 'call z')).toContain('Zubeda');
    own.setTiles([]);
    expect(offered(own, 'call zube')).not.toContain('Zubeda');
  });
});

describe('corrections', () => {
  it.each([
    ['a neighbouring key', 'I want some wster', 'water'],
    ['a wrong first key', 'I want some qater', 'water'],
    ['a doubled key', 'I want some waater', 'water'],
    ['several doubled keys', 'I want some wwaatter', 'water'],
    ['a missing key', 'go to the bthroom', 'bathroom'],
    ['swapped keys', 'I want some wtaer', 'water'],
    ['spelling by sound', 'I am sad becuz', 'because'],
    ['spelling by sound', 'that is enuf', 'enough'],
    ['spelling by sound', 'where is my fone', 'phone'],
    ['spelling by sound', 'I go to skool', 'school'],
  ])('mend %s: %j', (_, text, wanted) => {
    expect(chip(text, wanted)).toMatchObject({
      kind: 'correction',
      start: text.lastIndexOf(' ') + 1,
    });
  });

  it('find a misspelled private word, but make none of stray keys', () => {
    expect(chip('my vajina', 'vagina')).toMatchObject({ kind: 'correction' });
    expect(chip('I like zzqx', 'sex')).toBeUndefined();
  });

  it('wait until exact matches run out', () => {
    expect(predictor.predict('I want to st', { count: 5 }).map(each => each?.kind)).not.toContain(
      'correction'
    );
  });

  it('follow the layout in use', () => {
    expect(neighboursOf('gp', QWERTY)).toEqual(['tyfghcvb', 'opl']);
    const own = withoutPack();
    own.setTiles(['zzwzz', 'zzrzz']);
    expect(offered(own, 'a zzqzz')[0]).toBe('zzwzz');
    expect(offered(own, 'a zzqzz', { keyRows: ['ABCDEFGHI', 'JKLMNOPQR', 'STUVWXYZ'] })[0]).toBe(
      'zzrzz'
    );
  });
});

describe('phrase chips', () => {
  it('come from the first words or the initials of a saved phrase', () => {
    const own = withPack();
    own.setPhrases(['I love you', "Wait, I'm still typing."]);
    expect(chip('ily', 'I love you', own)).toMatchObject({ kind: 'phrase', replace: 3 });
    expect(chip('Good night, ily', 'I love you', own)).toMatchObject({ replace: 3 });
    expect(chip('No. Wait im s', "Wait, I'm still typing.", own)).toMatchObject({ start: 4 });
  });

  it('include a sentence once it has been said twice', () => {
    const own = withPack();
    own.learn('Please open the blinds.', 1);
    expect(offered(own, 'potb')).not.toContain('Please open the blinds.');
    own.learn('Please open the blinds.', 2);
    expect(offered(own, 'potb')).toContain('Please open the blinds.');
    expect(offered(own, 'Please op')).toContain('Please open the blinds.');
  });
});

describe('an allowed set', () => {
  it('gives only its labels, as written, likeliest first', () => {
    const allowed = new Set(['zebra', 'ice cream', 'water', 'Zubeda']);
    const row = offered(predictor, 'I want some ', { allowed });
    expect(row.slice(0, 2)).toEqual(['water', 'ice cream']);
    expect(new Set(row)).toEqual(allowed);
  });

  it('drops a word that was on show, or often said, once it is hidden', () => {
    const own = withPack();
    own.learn('I want beer', 1);
    const previous = own.predict('I want b', { count: 3, allowed: new Set(['beer', 'ball']) });
    expect(texts(previous)).toEqual(['beer', 'ball']);
    expect(offered(own, 'I want b', { previous, allowed: new Set(['ball']) })).toEqual(['ball']);
  });
});

describe('any text', () => {
  it('gives a full-length row of different chips that replace only part of a word', () => {
    const pieces = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 4 }),
      fc.constantFrom(' ', '\n', 'wa', '’', '👩‍👩‍👧', 'שלום', '水', '. ', '\ud83d')
    );
    fc.assert(
      fc.property(fc.array(pieces), parts => {
        const text = parts.join('');
        const row = predictor.predict(text, { count: 4 });
        expect(row).toHaveLength(4);
        expect(new Set(texts(row)).size).toBe(texts(row).length);
        for (const each of row)
          if (each) expect(text.slice(each.start)).toMatch(/^[\p{L}\p{M}\p{N}'‘’.,:]*$/u);
      }),
      { seed: 2, numRuns: 500 }
    );
  });

  it('is predicted alike after a 1 MB paste', () => {
    expect(offered(predictor, `${'🙂 word '.repeat(125_000)}. I want wa`)).toEqual(
      offered(predictor, 'I want wa')
    );
    expect(offered(predictor, 'a'.repeat(1_000_000))).toEqual([]);
  });
});
