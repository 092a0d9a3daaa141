import { CORE_ID } from '@vireo/vocabulary';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Search from 'lucide-react-native/icons/search';
import { memo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { catalogOf, type Tile } from '../catalog';
import { Cover, PictureTile, TileBadge, TileGrid, useLayout, type Size } from '../controls';
import { useService, useServiceState } from '../host';
import { messageBarHeight, ToolsPanel, useCalledLabel } from '../message';
import { localeOf, useSetting } from '../settings';
import { boardOf, type Panel } from './state';
import { BoardControls } from './BoardControls';
import { boardLayout } from './boardLayout';
import { CategoriesPanel } from './CategoriesPanel';
import { FindPanel } from './FindPanel';
import { FormsPanel } from './FormsPanel';
import { boardView, litStep } from './view';

const BoardTile = memo(function BoardTile({
  tile,
  lit,
  ...size
}: Size & { tile: Tile; lit: boolean }): ReactNode {
  const { choose } = useService(boardOf);
  const { translator } = useService(localeOf);
  const { pictureId, colour } = tile;
  const label = useCalledLabel(tile);
  const altText = label + tile.altText.slice(tile.label.length);
  const isLink = tile.opensCategoryId !== null;
  return (
    <PictureTile
      {...size}
      {...{ label, pictureId, colour, lit }}
      testID="tile"
      accessibleName={isLink ? translator.t('board.link', { label: altText }) : altText}
      onSelect={() => choose(tile)}
    >
      {isLink && <TileBadge icon={FolderOpen} tile={size} />}
    </PictureTile>
  );
});

function OpenPanel({ panel, litId }: { panel: Panel; litId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const layout = useLayout();
  const { showPanel } = useService(boardOf);
  const size = {
    width: layout.width,
    height: layout.height - messageBarHeight(layout) - layout.gap,
  };

  if (panel === 'categories') return <CategoriesPanel {...size} litId={litId} />;
  if (panel === 'forms') return <FormsPanel {...size} />;
  if (panel === 'find') return <FindPanel {...size} />;
  const find = { label: t('board.find'), icon: Search, onSelect: () => showPanel('find') };
  return (
    <ToolsPanel
      {...size}
      extra={layout.device === 'tablet' ? [] : [find]}
      onClose={() => showPanel(null)}
    />
  );
}

/** The tabs and the grid, or the panel that stands in their place. */
export function Board({ Suggestions }: { Suggestions?: ComponentType<Size> }): ReactNode {
  const layout = useLayout();
  const spacing = useSetting('tileSpacing');
  const { showPanel } = useService(boardOf);
  const { categoryId, page, panel, soughtId } = useServiceState(boardOf, state => state);
  // Only what this page shows: reading other categories in the background must not redraw it.
  const tiles = useServiceState(
    catalogOf,
    useShallow(({ tiles: all }) =>
      soughtId
        ? all
        : Object.fromEntries(
            Object.entries(all).filter(([id]) => id === CORE_ID || id === categoryId)
          )
    )
  );
  const categories = useServiceState(catalogOf, state => state.categories);
  const grid = useServiceState(catalogOf, state => state.grid);

  const catalog = { categories, tiles, grid };
  const view = boardView(catalog, categoryId, page);
  const step = litStep(soughtId, view, catalog);
  const { gridArea, ...rows } = boardLayout(layout, grid);

  return (
    <Cover
      by={panel && <OpenPanel panel={panel} litId={step.tabId} />}
      onBack={() => showPanel(null)}
    >
      <View style={{ gap: layout.gap }}>
        <BoardControls {...rows} {...{ view, step, Suggestions }} />
        <TileGrid
          {...gridArea}
          grid={view.paging.grid}
          spacing={spacing}
          items={view.cells}
          renderTile={(tile, size) => (
            <BoardTile {...size} tile={tile} lit={tile.id === step.tileId} />
          )}
        />
      </View>
    </Cover>
  );
}
