import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { learnedTable, offered, withoutPack, withPack } from '../../test/predictors';
import { LIMITS } from './memory';

const inventedWord = (number: number) =>
  `zq${[...String(number)].map(digit => 'bcdfgjlmnp'[Number(digit)]).join('')}`;

describe('learning', () => {
  it('offers a word that was spoken once, but never one that was only typed', () => {
    const predictor = withPack();
    predictor.predict('bring rilzuole ', { count: 3 });
    predictor.learn('bring riluzole', 1);
    expect(offered(predictor, 'my ril', { count: 3 })).toContain('riluzole');
    expect(offered(predictor, 'my rilz')).not.toContain('rilzuole');
  });

  it('keeps the capital of a name, but not that of a sentence or a shout', () => {
    const predictor = withPack();
    ['Zubeda is here', 'Bananas are good', 'GIVE ME DOSAI', 'Call Will'].forEach((text, now) =>
      predictor.learn(text, now)
    );
    expect(offered(predictor, 'ask zub')).toContain('Zubeda');
    expect(offered(predictor, 'I like banan')).toContain('bananas');
    expect(offered(predictor, 'I like dosa')).toContain('dosai');
    expect(offered(predictor, 'I wil')).toContain('will');
  });

  it('puts a habit ahead of the pack', () => {
    const predictor = withPack();
    for (let day = 0; day < 10; day++) predictor.learn('I want porridge', day);
    expect(offered(predictor, 'I want ', { multiWord: false })[0]).toBe('porridge');
  });

  it.each([
    '4821',
    '４８２１',
    '٤٨٢١',
    'QX-4821',
    'x9y',
    'four eight two',
    'josé@example.org',
    'www.example.org',
    'https://example.org/me',
    'clinic.example.ie/me',
    'example.com',
  ])('stores nothing of %j', secret => {
    const { upserts } = withPack().learn(`my code is ${secret} thanks`, 1);
    const words = new Set(upserts.flatMap(row => row.gram.split(' ')));
    expect(words).toEqual(new Set(['^', 'my', 'code', 'is', 'thanks']));
  });

  it('ignores rows of another language', () => {
    const spanish = withoutPack('es');
    spanish.loadLearned(withPack().learn('bring riluzole', 1).upserts);
    expect(spanish.learnedWords()).toEqual([]);
  });

  it('forgets one word, with every sequence and sentence that holds it', () => {
    const [predictor, table] = [withPack(), learnedTable()];
    [1, 2].forEach(now => table.apply(predictor.learn('Please call Zubeda today.', now)));
    table.apply(predictor.forget('ZUBEDA'));
    expect(JSON.stringify(table.rows())).not.toMatch(/zubeda/i);
    expect(
      ['Please call ', 'zub', 'pczt'].flatMap(text => offered(predictor, text)).join()
    ).not.toMatch(/zubeda/i);
    expect(predictor.learnedWords()).toContainEqual({ word: 'today', count: 2, lastUsed: 2 });
  });

  it('predicts the same after a restart, and leaves nothing once all is forgotten', () => {
    const word = fc.constantFrom(
      'I',
      'want',
      'Zubeda',
      'zubeda',
      'DOSA',
      'don’t',
      'tea.',
      '42',
      'café'
    );
    const step = fc.record({ words: fc.array(word, { maxLength: 5 }), forgets: fc.boolean() });
    fc.assert(
      fc.property(fc.array(step), steps => {
        const [predictor, restarted, table] = [withPack(), withPack(), learnedTable()];
        steps.forEach(({ words, forgets }, now) => {
          table.apply(predictor.learn(words.join(' '), now));
          if (forgets) table.apply(predictor.forget(words[0] ?? ''));
        });
        table
          .rows()
          .reverse()
          .forEach(row => restarted.loadLearned([row]));
        expect(restarted.learnedWords()).toEqual(predictor.learnedWords());
        expect(offered(restarted, 'I want z', { multiWord: false })).toEqual(
          offered(predictor, 'I want z', { multiWord: false })
        );
        table.apply(restarted.forgetAll());
        expect(table.rows()).toEqual([]);
        expect(offered(restarted, 'I want z')).toEqual(offered(withPack(), 'I want z'));
      }),
      { seed: 3, numRuns: 30 }
    );
  });

  it('stays bounded, and keeps what is said often or lately', () => {
    const [predictor, table] = [withPack(), learnedTable()];
    for (let now = 0; now < 5; now++) table.apply(predictor.learn('bring riluzole', now));
    for (let now = 0; now < 3_500; now++) {
      table.apply(
        predictor.learn(
          Array.from({ length: 6 }, (_, at) => inventedWord(now * 6 + at)).join(' '),
          now
        )
      );
    }
    table.apply(predictor.learn('call Sunniva', 3_500));
    expect(table.rows()).toHaveLength(LIMITS.words + LIMITS.sequences + LIMITS.sentences);
    expect(offered(predictor, 'my ril')).toContain('riluzole');
    expect(offered(predictor, 'ask sun')).toContain('Sunniva');
  });
});
