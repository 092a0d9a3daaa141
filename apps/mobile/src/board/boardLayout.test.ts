import { expect, it } from 'vitest';
import { layoutFor } from '../controls/layout';
import { boardLayout } from './boardLayout';

const SCREENS = [
  [320, 568],
  [360, 640],
  [375, 667],
  [390, 763],
  [412, 915],
  [600, 960],
  [744, 1133],
  [820, 1180],
  [1024, 1366],
];
const bothWays = SCREENS.flatMap(([short, long]) => [
  { width: short, height: long },
  { width: long, height: short },
]);

it.each(bothWays)('gives tiles half the height of a $width×$height screen', screen => {
  const { gridArea } = boardLayout(layoutFor(screen), { rows: 4, cols: 5 });
  expect(gridArea.height).toBeGreaterThanOrEqual(screen.height / 2);
});

it('shows every tab on a tablet, unless the grid is 3×3 or less', () => {
  const tablet = layoutFor({ width: 1180, height: 820 });
  expect(boardLayout(tablet, { rows: 3, cols: 4 }).tabColumns).toBe(11);
  expect(boardLayout(tablet, { rows: 3, cols: 3 }).tabColumns).toBeNull();
});
