import { FittedText, fitText, useAppearance } from '@vireo/design';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from './ActionButton';
import { densestGrid, roomiestGrid, type Grid } from './grids';
import type { Size } from './layout';
import { useLayout } from './LayoutProvider';
import { pagesOf, pageWith } from './pages';
import { PageTurner, pageTurnerWidth } from './PageTurner';
import { Row } from './Stage';
import { TileGrid } from './TileGrid';

interface Props<Item> extends Size {
  title: string;
  /** Null leaves a gap. */
  items: readonly (Item | null)[];
  /** The page holds as many tiles of at least this size as fit. */
  minTile: Size;
  /** Lets the tiles grow until this many fill a page. A change in it moves them. */
  sizedFor?: number;
  /** Keeps these columns whatever the list holds, and adds rows only as it needs them. */
  leastGrid?: Grid;
  renderTile(item: Item, size: Size): ReactNode;
  /** The page that holds this item opens first. */
  startAt?: number;
  /** While this item is on another page, the button that leads there is lit. */
  pointTo?: number;
  /** Shown when there are no items. */
  empty?: ReactNode;
  onClose?(): void;
}

function gridFor<Item>(props: Props<Item>, area: Size, gap: number): Grid {
  const { items, minTile, sizedFor, leastGrid } = props;
  const densest = densestGrid(area, minTile, gap);
  if (!leastGrid) return sizedFor ? roomiestGrid(area, densest, sizedFor) : densest;
  const { rows, cols } = leastGrid;
  return { cols, rows: Math.max(rows, Math.min(densest.rows, Math.ceil(items.length / cols))) };
}

/** A communicator's list: a title over pages of large tiles, so that nothing needs a scroll. */
export function TilePages<Item>(props: Props<Item>): ReactNode {
  const { title, items, renderTile, width, height, startAt = 0, empty, onClose } = props;
  const { t } = useTranslation();
  const { theme, textScale } = useAppearance();
  const layout = useLayout();
  const { gap, rowHeight } = layout;

  const area = { width, height: height - rowHeight - gap };
  const grid = gridFor(props, area, gap);
  const pages = pagesOf(items, grid.rows * grid.cols);
  const pageCount = Math.max(1, pages.length);
  const [wanted, setPage] = useState(pageWith(pages, startAt));
  const page = Math.min(wanted, pageCount - 1);
  const goal = props.pointTo === undefined ? page : pageWith(pages, props.pointTo);
  const way = goal > page ? 'next' : 'previous';

  const closeWidth = width >= 600 ? 110 : 60;
  const titleWidth =
    width - (onClose ? closeWidth + gap : 0) - (pageCount > 1 ? pageTurnerWidth(layout) + gap : 0);
  const fit = fitText(title, {
    width: titleWidth - 8,
    height: rowHeight,
    minSize: 11,
    maxSize: 20 * textScale,
  });

  return (
    <View style={{ width, height, gap }}>
      <Row>
        <View
          accessible
          role="heading"
          style={[styles.title, { width: titleWidth, height: rowHeight }]}
        >
          <FittedText fit={fit} color={theme.text}>
            {title}
          </FittedText>
        </View>
        {pageCount > 1 && (
          <PageTurner
            page={page}
            pageCount={pageCount}
            lit={goal === page ? undefined : way}
            onTurn={setPage}
          />
        )}
        {onClose && (
          <ActionButton
            width={closeWidth}
            height={rowHeight}
            icon={X}
            iconPlace="beside"
            fontSize={15}
            label={t('common.close')}
            onSelect={onClose}
          />
        )}
      </Row>
      {items.length === 0 ? (
        empty
      ) : (
        <TileGrid
          {...area}
          grid={grid}
          spacing={gap}
          items={pages[page]?.items ?? []}
          renderTile={renderTile}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'center', alignItems: 'flex-start', paddingHorizontal: 4 },
});
