import { describe, expect, it } from 'vitest';
import { categories, CORE_ID, definitions, words } from '.';

const allWords = Object.values(words);
const idsIn = (id: string) => categories.find(category => category.id === id)?.wordIds ?? [];

describe('categories', () => {
  it('are 22, with Core first and a picture each', () => {
    expect(categories).toHaveLength(22);
    expect(new Set(categories.map(({ id }) => id)).size).toBe(22);
    expect(categories[0]?.id).toBe(CORE_ID);
    for (const { id, pictureId } of categories) expect(pictureId).toBe(`category-${id}`);
  });

  it.each(categories)('$id holds only defined words, each once', ({ wordIds }) => {
    expect(wordIds.filter(id => !words[id])).toEqual([]);
    expect(wordIds).toEqual([...new Set(wordIds)]);
  });

  it.each([
    ['food', ['eat', 'drink']],
    ['body', ['hurt']],
    ['feelings', ['feel']],
    ['health', ['hurt', 'cant-breathe', 'choking']],
    ['care', ['toilet', 'help']],
    ['places', ['go', 'home']],
    ['fun', ['play']],
  ])('%s has %j among its first twelve tiles', (id, needed) => {
    expect(idsIn(id).slice(0, 12)).toEqual(expect.arrayContaining(needed));
  });

  it('start Food with water', () => {
    expect(idsIn('food')[0]).toBe('water');
  });

  it.each([
    ['numbers-colours', 'one two three four five six seven eight nine ten'],
    ['time', 'monday tuesday wednesday thursday friday saturday sunday'],
    ['time', 'january february march april may-month june july'],
    ['time', 'july august september october november december'],
  ])('%s runs %s', (id, sequence) => {
    expect(idsIn(id).join(' ')).toContain(sequence);
  });

  it('leave no gap for a hidden word on a default first page', () => {
    const firstPages = categories.flatMap(({ wordIds }) => wordIds.slice(0, 20));
    expect(firstPages.filter(id => words[id]?.mature)).toEqual([]);
  });
});

describe('words', () => {
  it('number over a thousand, with kebab-case ids', () => {
    expect(allWords.length).toBeGreaterThan(1000);
    expect(allWords.filter(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  it('are each defined once', () => {
    expect(definitions.map(({ id }) => id)).toEqual(Object.keys(words));
  });

  it('have their own picture, but for a few grammar words', () => {
    const others = allWords.filter(({ id, pictureId }) => pictureId !== id);
    expect(others.length).toBeLessThanOrEqual(45);
    expect(others.map(({ id }) => id)).toEqual(expect.arrayContaining(['the', 'a', 'is']));
    for (const { pictureId, wordClass } of others) {
      expect(pictureId).toBeNull();
      expect(['noun', 'adjective', 'social']).not.toContain(wordClass);
    }
  });

  it('are sensitive, yet visible, where they report abuse or name a private part', () => {
    const privateWords = [
      'penis',
      'vulva',
      'vagina',
      'breast',
      'anus',
      'testicles',
      'bottom-body',
      'period',
      'pregnant',
    ];
    expect(idsIn('safety')).toContain('someone-hurt-me');
    for (const id of [...idsIn('safety'), ...privateWords]) {
      expect(words[id]).toMatchObject({ id, sensitive: true, mature: false });
    }
    expect(words['head']?.sensitive).toBe(false);
  });

  it('are mature only for swearing, alcohol and dating', () => {
    const mature = allWords.filter(word => word.mature).map(({ id }) => id);
    expect(mature).toEqual(['damn', 'shit', 'fuck', 'beer', 'wine', 'bar', 'date-romantic']);
  });
});
