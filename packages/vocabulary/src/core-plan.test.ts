import { describe, expect, it } from 'vitest';
import { categories, corePlan } from '.';

describe('corePlan', () => {
  it('covers each spot of the 8×10 board once', () => {
    const spots = corePlan.map(({ row, column }) => `${row},${column}`).sort();
    expect(spots).toEqual(Array.from({ length: 80 }, (_, n) => `${Math.floor(n / 10)},${n % 10}`));
  });

  it("lists Core's words in rank order", () => {
    const ranked = corePlan.map(({ wordId }) => wordId);
    expect(ranked).toEqual(categories[0]?.wordIds);
    expect(ranked.slice(0, 10).join(' ')).toBe('want more help stop no what yes you go i');
  });

  it.each([
    ['i', 0, 0],
    ['want', 0, 2],
    ['no', 0, 9],
    ['what', 7, 0],
    ['stop', 7, 9],
  ])('keeps %s at row %i, column %i', (wordId, row, column) => {
    expect(corePlan).toContainEqual({ wordId, row, column });
  });
});
