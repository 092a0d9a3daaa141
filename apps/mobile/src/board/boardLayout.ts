import type { Grid, Layout, Size } from '../controls';
import { messageBarHeight } from '../message';

export const MOST_TABS = 22;
export const TAB_HEIGHT = 44;

export interface BoardLayout {
  /** Tabs in a row where every category has one, or null where only two and All are shown. */
  tabColumns: number | null;
  /** Whether suggestions have a row to themselves, above the tabs. */
  twoRows: boolean;
  gridArea: Size;
}

/** Shares the screen between the tabs and the grid, which keeps at least half of it. */
export function boardLayout(layout: Layout, grid: Grid): BoardLayout {
  const { device, width, height, gap, rowHeight, navigationSize, padding } = layout;
  const belowOneRow = height - messageBarHeight(layout) - rowHeight - 2 * gap;

  const tabColumns = width >= 900 ? 11 : width >= 700 ? 8 : 6;
  const belowAllTabs = belowOneRow - Math.ceil(MOST_TABS / tabColumns) * (TAB_HEIGHT + gap);
  const halfScreen = (height + navigationSize + 2 * padding) / 2;
  // Someone who needs tiles this large could not hit a small tab.
  const needsLargeTargets = grid.rows <= 3 && grid.cols <= 3;
  if (device === 'tablet' && !needsLargeTargets && belowAllTabs >= halfScreen) {
    return { tabColumns, twoRows: false, gridArea: { width, height: belowAllTabs } };
  }

  const twoRows = device === 'phone' || (device === 'tablet' && width < 900);
  return {
    tabColumns: null,
    twoRows,
    gridArea: { width, height: belowOneRow - (twoRows ? rowHeight + gap : 0) },
  };
}
