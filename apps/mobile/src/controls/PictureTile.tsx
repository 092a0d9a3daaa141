import { BORDER, FittedText, radius, tilePaint, useAppearance } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Selectable, type SelectableProps } from '../selection';
import type { Size } from './layout';
import { litStyle, painted } from './paint';
import { Picture, useShownPicture } from './Picture';
import { tileFace } from './tileFace';

interface Props extends Size, Omit<SelectableProps, 'style'> {
  pictureId: string | null;
  colour: string;
  lit?: boolean;
}

/** A picture over its label, or the label alone in large type. Children are laid over it. */
export function PictureTile({
  width,
  height,
  pictureId,
  colour,
  lit,
  children,
  ...control
}: Props): ReactNode {
  const { theme, textScale } = useAppearance();
  const picture = useShownPicture(pictureId);
  const paint = tilePaint(theme, colour);
  const { fit, pictureSize, beside, narrowing } = tileFace(
    control.label,
    picture !== null,
    { width, height },
    textScale
  );
  const borderRadius = Math.min(width, height) > 64 ? radius.lg : radius.sm;
  const labelBox = narrowing
    ? { width: (width - 2 * BORDER) / narrowing, transform: [{ scaleX: narrowing }] }
    : beside && { width: width - height };
  const label = (
    <FittedText fit={fit} color={paint.ink}>
      {control.label}
    </FittedText>
  );

  return (
    <Selectable
      kind="tile"
      {...control}
      style={[
        styles.tile,
        beside && styles.beside,
        painted(paint),
        { width, height, borderRadius },
        lit && litStyle(theme),
      ]}
    >
      {picture !== null && <Picture id={picture} size={pictureSize} />}
      {labelBox ? <View style={[styles.tile, labelBox]}>{label}</View> : label}
      {children}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  beside: { flexDirection: 'row' },
});
