import { MIN_TARGET, radius, space, tilePaint, useTheme } from '@vireo/design';
import { CORE_ID } from '@vireo/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { catalogOf, coreRank, shown } from '../catalog';
import {
  directed,
  Face,
  painted,
  Picture,
  tileMeasures,
  useLayout,
  type Grid,
  type Size,
} from '../controls';
import { Callout, Section, StepperRow } from '../forms';
import { useServiceState } from '../host';
import { ranges, useSetting } from '../settings';

/** Core's first page in miniature. */
function Preview({ grid, area }: { grid: Grid; area: Size }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const layout = useLayout();
  const core = shown(useServiceState(catalogOf, state => state.tiles[CORE_ID]));
  const scale = Math.min(
    (Math.min(layout.width, 720) - 2 * space.lg) / area.width,
    (layout.height * 0.42) / area.height
  );
  const size = { width: area.width * scale, height: area.height * scale };
  const { tile, gap } = tileMeasures(size, grid, useSetting('tileSpacing'));

  return (
    <View
      accessible
      role="img"
      aria-label={t('settings.gridPreview', { ...grid })}
      {...directed('ltr', [styles.preview, size])}
    >
      {Array.from({ length: grid.rows * grid.cols }, (_, slot) => {
        const word = core.find(({ row }) => row.position === coreRank(slot, grid));
        if (!word) return null;
        const paint = tilePaint(theme, word.colour);
        const place = {
          left: (slot % grid.cols) * (tile.width + gap),
          top: Math.floor(slot / grid.cols) * (tile.height + gap),
        };
        return (
          <View key={slot} style={[painted(paint), styles.tile, tile, place]}>
            {word.pictureId ? (
              <Picture id={word.pictureId} size={Math.min(tile.width, tile.height) * 0.8} />
            ) : (
              <Face
                {...tile}
                label={word.label}
                color={paint.ink}
                fontSize={18}
                artSize={0}
                artPlace="above"
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

interface Props {
  grid: Grid;
  /** The room that the board would give this grid. */
  area: Size;
  onChange(grid: Grid): void;
}

export function GridPicker({ grid, area, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { tile } = tileMeasures(area, grid, useSetting('tileSpacing'));
  return (
    <>
      <Section>
        <StepperRow
          label={t('settings.rows')}
          range={ranges.gridRows}
          value={grid.rows}
          onChange={rows => onChange({ ...grid, rows })}
        />
        <StepperRow
          label={t('settings.columns')}
          range={ranges.gridCols}
          value={grid.cols}
          onChange={cols => onChange({ ...grid, cols })}
        />
      </Section>
      {Math.min(tile.width, tile.height) < MIN_TARGET && (
        <Callout warning>{t('settings.tilesTooSmall', { size: MIN_TARGET })}</Callout>
      )}
      <Preview grid={grid} area={area} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center' },
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.sm,
  },
});
