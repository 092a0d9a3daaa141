import { describe, expect, it } from 'vitest';
import { contrast } from './contrast';
import { themeNames, themes } from './themes';
import { tilePaint } from './tilePaint';

describe.each(themeNames)('the %s theme', name => {
  const theme = themes[name];
  const least = name === 'highContrast' ? 7 : 4.5;
  const grounds = [theme.background, theme.surface];

  it(`keeps all text at a contrast of ${least}`, () => {
    const paints = [
      ...Object.values(theme.tones),
      ...Object.values(theme.tiles),
      theme.notice,
      tilePaint(theme, '#777777'),
    ];
    const pairs = [
      ...paints.flatMap(({ fill, ink }) =>
        (fill === 'transparent' ? grounds : [fill]).map(ground => [ink, ground])
      ),
      ...[theme.text, theme.mutedText, theme.accentText, theme.errorText].flatMap(ink =>
        grounds.map(ground => [ink, ground])
      ),
    ];
    expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < least)).toEqual([]);
  });

  it('keeps outlines and the highlight at a contrast of 3', () => {
    const edges = [...Object.values(theme.tiles), theme.tones.plain].map(paint => paint.edge);
    expect(
      [...edges, theme.highlight].filter(edge => contrast(edge, theme.background) < 3)
    ).toEqual([]);
  });
});
