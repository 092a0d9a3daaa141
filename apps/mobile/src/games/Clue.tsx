import { FittedText, fitText, radius, space, useTheme } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tile } from '../catalog';
import { painted, Picture, share, useShownPicture, type Size } from '../controls';
import type { Question } from './questions';

interface Props extends Size {
  question: Question;
  found: readonly Tile[];
}

function Written({ tile, ...box }: Size & { tile: Tile }): ReactNode {
  return (
    <FittedText
      fit={fitText(tile.label, { ...box, minSize: 12, maxSize: 72 })}
      color={useTheme().text}
    >
      {tile.label}
    </FittedText>
  );
}

function Drawn({ tile, size }: { tile: Tile; size: number }): ReactNode {
  const id = useShownPicture(tile.pictureId);
  return id === null ? (
    <Written tile={tile} width={size} height={size} />
  ) : (
    <Picture id={id} size={size} />
  );
}

/** The picture to match, the word to find (written, so no voice is needed), or the order so far. */
export function Clue({ question: { ask, answers }, found, width, height }: Props): ReactNode {
  const theme = useTheme();
  const side = Math.min(height, share(width, answers.length, space.xs));

  function draw(tile: Tile, place: number): ReactNode {
    if (ask === 'find') return <Written key={place} {...{ tile, width, height }} />;
    const isShown = ask === 'match' || found.includes(tile);
    return (
      <View
        key={place}
        {...(isShown && { accessible: true, role: 'img', 'aria-label': tile.altText })}
        style={[
          styles.slot,
          painted(theme.tones.plain),
          { width: side, height: side },
          !isShown && styles.empty,
        ]}
      >
        {isShown && <Drawn tile={tile} size={side * 0.82} />}
      </View>
    );
  }

  return (
    <View testID="clue" style={[styles.clue, { width, height }]}>
      {answers.map(draw)}
    </View>
  );
}

const styles = StyleSheet.create({
  clue: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  slot: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  empty: { borderStyle: 'dashed' },
});
