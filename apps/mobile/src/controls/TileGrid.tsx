import { FlashList } from '@shopify/flash-list';
import { createContext, memo, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { directed } from './direction';
import { tileMeasures, type Grid } from './grids';
import type { Size } from './layout';

/** A list would otherwise scroll after its first row when that row is moved or filtered out. */
export const STILL = { disabled: true };

/** Reaches the cells past the list, which would otherwise measure all of them at each page turn. */
const FillCell = createContext<(index: number) => ReactNode>(() => null);

function Cell({ index }: { index: number }): ReactNode {
  return useContext(FillCell)(index);
}

const Cells = memo(function Cells({
  rows,
  cols,
  width,
  height,
  gap,
  tileHeight,
}: Grid & Size & { gap: number; tileHeight: number }): ReactNode {
  const cell = { height: tileHeight + gap, padding: gap / 2 };
  return (
    // Always left to right: a change of language must not move a tile.
    <View {...directed('ltr', { width: width + gap, height: height + gap, margin: -gap / 2 })}>
      <FlashList
        key={`${rows}×${cols}`}
        data={Array.from({ length: rows * cols }, (_, index) => String(index))}
        numColumns={cols}
        keyExtractor={key => key}
        scrollEnabled={false}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={STILL}
        overrideProps={{ initialDrawBatchSize: rows * cols }}
        renderItem={({ index }) => (
          <View style={cell}>
            <Cell index={index} />
          </View>
        )}
      />
    </View>
  );
});

interface Props<Item> extends Size {
  grid: Grid;
  spacing: number;
  /** In reading order. Null, or the end of the list, leaves a cell empty. */
  items: readonly (Item | null)[];
  renderTile(item: Item, size: Size): ReactNode;
}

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

  function fill(index: number): ReactNode {
    const item = items[index] ?? null;
    return item !== null && renderTile(item, tile);
  }

  return (
    <FillCell value={fill}>
      <Cells {...grid} {...{ width, height, gap }} tileHeight={tile.height} />
    </FillCell>
  );
}
