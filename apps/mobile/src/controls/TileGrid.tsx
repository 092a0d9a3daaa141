import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { directed } from './direction';
import { tileMeasures, type Grid } from './grids';
import type { Size } from './layout';

interface Props<Item> extends Size {
  grid: Grid;
  spacing: number;
  /** In reading order. Null, or the end of the list, leaves a cell empty. */
  items: readonly (Item | null)[];
  renderTile(item: Item, size: Size): ReactNode;
}

const STILL = { disabled: true };

/** One page of a grid. It fills its area and never scrolls. */
export function TileGrid<Item>({
  width,
  height,
  grid,
  spacing,
  items,
  renderTile,
}: Props<Item>): ReactNode {
  const { tile, gap } = tileMeasures({ width, height }, grid, spacing);
  const count = grid.rows * grid.cols;
  const cells = useMemo(
    () => Array.from({ length: count }, (_, index) => ({ item: items[index] ?? null })),
    [items, count]
  );
  const cell = { height: tile.height + gap, padding: gap / 2 };

  return (
    // Always left to right: a change of language must not move a tile.
    <View {...directed('ltr', { width: width + gap, height: height + gap, margin: -gap / 2 })}>
      <FlashList
        key={`${grid.rows}×${grid.cols}`}
        data={cells}
        numColumns={grid.cols}
        keyExtractor={(_, index) => String(index)}
        scrollEnabled={false}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={STILL}
        overrideProps={{ initialDrawBatchSize: count }}
        renderItem={({ item: { item } }) => (
          <View style={cell}>{item !== null && renderTile(item, tile)}</View>
        )}
      />
    </View>
  );
}
