import { radius, useTheme } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Face, painted, Picture, useShownPicture, type Size } from '../controls';
import { Selectable } from '../selection';

interface Props extends Size {
  label: string;
  pictureId: string | null;
  /** A dashed pill, which the Board uses so that a suggestion is not taken for a tile that stays. */
  pill?: boolean;
  onSelect(): void;
}

/** A suggested word, with its picture where it has one. */
export function Chip({ label, pictureId, pill, onSelect, width, height }: Props): ReactNode {
  const paint = useTheme().tones[pill ? 'plain' : 'current'];
  const picture = useShownPicture(pictureId);
  const inset = pill ? height / 12 : 0;
  return (
    <Selectable
      testID="chip"
      label={label}
      onSelect={onSelect}
      style={[
        painted(paint),
        { width, height, paddingHorizontal: inset },
        pill ? styles.pill : { borderRadius: height > 56 ? radius.lg : radius.md },
      ]}
    >
      <Face
        width={width - 2 * inset}
        height={height}
        label={label}
        color={paint.ink}
        fontSize={Math.max(16, Math.min(height * 0.35, width / 6.5))}
        art={picture ? size => <Picture id={picture} size={size} /> : undefined}
        artSize={Math.min(height * 0.72, width * 0.29)}
        artPlace="beside"
      />
    </Selectable>
  );
}

const styles = StyleSheet.create({ pill: { borderStyle: 'dashed', borderRadius: radius.pill } });
