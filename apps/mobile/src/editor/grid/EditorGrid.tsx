import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tile } from '../../catalog';
import { dialogsOf, TileGrid, type Size } from '../../controls';
import { useHost, useServiceState } from '../../host';
import { noticesOf } from '../../notices';
import { useSetting } from '../../settings';
import { editorOf } from '../state';
import { applyEditOf, moveTile, toggleTile, type Place } from '../edits';
import { EditorTile, Gap } from './cells';
import type { Cell, EditorView } from './view';

/** Below this the page scrolls, so that tiles stay large enough to tap. */
const LEAST_ROW_HEIGHT = 46;

interface Props {
  view: EditorView;
  onEdit(place: Place): void;
}

export function EditorGrid({ view, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const spacing = useSetting('tileSpacing');
  const { tool, carried } = useServiceState(editorOf, state => state);
  const [area, setArea] = useState<Size | null>(null);
  const apply = applyEditOf(host);
  const { carry } = editorOf(host);

  async function maySwap(moved: Tile, other: Tile): Promise<boolean> {
    const labels = { moved: moved.label, other: other.label };
    const answer = await dialogsOf(host).ask({
      title: t('editor.swapQuestion', labels),
      body: t('editor.swapAdvice', labels),
      choices: [{ id: 'swap', label: t('editor.swap'), tone: 'primary' }],
    });
    return answer !== null;
  }

  async function select({ tile, place }: Cell): Promise<void> {
    if (!place) return noticesOf(host).show('editor.pinnedRow', { name: view.core.name });
    if (tool === 'edit') return onEdit(place);
    if (tool === 'hide') return tile ? void apply(toggleTile(tile.id)) : undefined;
    if (!carried) return carry(tile);
    if (tile && tile.id !== carried.id && !(await maySwap(carried, tile))) return;
    carry(null);
    await apply(moveTile(carried.id, place));
  }

  function renderCell(cell: Cell, size: Size): ReactNode {
    const { tile, place } = cell;
    const control = { ...size, onSelect: () => void select(cell) };
    if (tile)
      return <EditorTile {...control} tile={tile} pinned={!place} lit={tile.id === carried?.id} />;
    const use = tool === 'edit' ? 'addAt' : carried && 'moveTo';
    return <Gap {...control} cell={cell} use={place && use} />;
  }

  return (
    <View
      style={[styles.area, { minHeight: view.grid.rows * LEAST_ROW_HEIGHT }]}
      // A screen under another one measures as nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setArea(layout)}
    >
      {area && (
        <View style={StyleSheet.absoluteFill}>
          <TileGrid
            width={area.width}
            height={area.height}
            grid={view.grid}
            spacing={spacing}
            items={view.cells}
            renderTile={renderCell}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1 } });
