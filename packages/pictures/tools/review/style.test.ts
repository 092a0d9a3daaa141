import { describe, expect, it } from 'vitest';
import { describeFaults } from '../compile';
import { readSources } from '../sources';
import { disc, svgFile } from '../test/sources';
import { checkStyle } from './style';

describe('the style check', () => {
  it('passes every drawing', async () => {
    const { pictures, faults } = await checkStyle(readSources());
    expect(faults).toEqual([]);
    expect(pictures.has('want')).toBe(true);
  });

  const white = disc('#fff');
  it.each([
    ['#123456 is not in the palette', [svgFile('go', disc('#123456'))]],
    ['is the same as go.svg', [svgFile('go', white), svgFile('up', `<g>${white}</g>`)]],
    ['no word or category', [svgFile('zeppelin', white)]],
    ['belongs in food/', [svgFile('apple', white)]],
    ['is drawn twice', [svgFile('go', white), svgFile('go', white, 'places')]],
    ['bytes; the most is', [svgFile('go', `<path d="M9 9${'h1v1h-1v-1'.repeat(300)}"/>`)]],
    ['elements; the most is', [svgFile('go', '<path d="M9 9h9"/>'.repeat(60))]],
    ['px at the right', [svgFile('go', '<path d="M9 9H100"/>')]],
    ['is blank', [svgFile('go', '')]],
  ])('reports "%s"', async (message, drawings) => {
    const { faults } = await checkStyle({ drawings, parts: [] });
    expect(describeFaults(faults)).toContain(message);
  });
});
