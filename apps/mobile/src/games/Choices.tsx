import { radius, space, useTheme } from '@vireo/design';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, painted, PictureTile, TileGrid, useLayout, type Grid, type Size } from '../controls';
import { useService } from '../host';
import { useSetting } from '../settings';
import { playOf } from './play';
import type { QuestionProps } from './Prompt';
import { hintIn, wantedIn } from './round';

/** The grid with no empty cell whose tiles are largest. */
function fullGrid({ width, height }: Size, count: number): Grid {
  const side = ({ rows, cols }: Grid): number => Math.min(width / cols, height / rows);
  return Array.from({ length: count }, (_, index) => ({
    rows: index + 1,
    cols: count / (index + 1),
  }))
    .filter(({ cols }) => Number.isInteger(cols))
    .reduce((best, grid) => (side(grid) > side(best) ? grid : best));
}

/** A wrong choice says its own word and fades. After two, the right one is ringed. */
export function Choices({ round, question, height }: QuestionProps): ReactNode {
  const { primary } = useTheme().tones;
  const { choose } = useService(playOf);
  const area = { width: useLayout().width, height };
  const isSolved = !wantedIn(round);
  return (
    <TileGrid
      {...area}
      grid={fullGrid(area, question.choices.length)}
      spacing={useSetting('tileSpacing')}
      items={question.choices}
      renderTile={(tile, size) => {
        const isFound = round.found.includes(tile);
        return (
          <PictureTile
            {...size}
            testID="choice"
            label={tile.label}
            accessibleName={tile.altText}
            pictureId={tile.pictureId}
            colour={tile.colour}
            current={isFound}
            disabled={isSolved ? !isFound : round.tried.includes(tile)}
            lit={tile === hintIn(round)}
            onSelect={() => choose(tile)}
          >
            {isFound && (
              <View style={[styles.tick, painted(primary)]}>
                <Icon icon={Check} size={20} color={primary.ink} />
              </View>
            )}
          </PictureTile>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    top: space.xs,
    end: space.xs,
    padding: 2,
    borderRadius: radius.pill,
  },
});
