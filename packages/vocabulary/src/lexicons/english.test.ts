import { describe, expect, it } from 'vitest';
import { categories, english, words } from '..';

const texts = Object.values(english.words);

describe('english', () => {
  it('names every word and category, and nothing else', () => {
    expect(Object.keys(english.words).sort()).toEqual(Object.keys(words).sort());
    expect(Object.keys(english.categories)).toEqual(categories.map(({ id }) => id));
  });

  it('has trimmed labels and forms of 1 to 40 characters', () => {
    const shown = [
      ...Object.values(english.categories),
      ...texts.flatMap(({ label, forms }) => [label, ...forms]),
    ];
    expect(shown.filter(text => !/^\S(.{0,38}\S)?$/.test(text))).toEqual([]);
  });

  it('gives each word its own alt: the label, then a sense', () => {
    const malformed = texts.filter(({ label, alt }) => !alt.trim().startsWith(`${label}, `));
    expect(malformed).toEqual([]);
    expect(new Set(texts.map(({ alt }) => alt)).size).toBe(texts.length);
    expect(english.words['back-body']?.alt).toBe('back, of the body');
  });

  it('lists each form singly, once, and apart from the label', () => {
    for (const { label, forms } of texts) {
      expect([label, ...forms]).toEqual([...new Set([label, ...forms])]);
      expect(forms.join(' ')).not.toContain(',');
    }
  });

  it.each([
    ['i', ['me', 'my', 'mine', 'myself', "I'm", "I'll", "I've", "I'd"]],
    ['can', ["can't", 'could', "couldn't", 'cannot']],
    ['go', ['going', 'went', 'goes', 'gone']],
    ['stop', ['stopped', 'stopping', 'stops']],
    ['try', ['trying', 'tried', 'tries']],
    ['big', ['bigger', 'biggest']],
    ['good', ['better', 'best']],
    ['foot', ['feet']],
    ['stomach', ['stomachs']],
    ['sandwich', ['sandwiches']],
    ['sheep', []],
  ])('gives %s the forms %j', (id, forms) => {
    expect(english.words[id]?.forms).toEqual(forms);
  });
});
