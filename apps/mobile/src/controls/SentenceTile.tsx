import {
  BORDER,
  fitText,
  LINE_HEIGHT,
  radius,
  space,
  Text,
  useAppearance,
  type Fit,
  type Tone,
} from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Selectable, useHint, type SelectableProps } from '../selection';
import { directed } from './direction';
import type { Size } from './layout';
import { painted } from './paint';
import { Picture, useShownPicture } from './Picture';

const pictureSize = ({ width, height }: Size): number =>
  Math.floor(Math.min(height - 2 * space.sm, width / 4));

/** A picture has a margin of its own, and bare text has none. */
const sidePadding = ({ width }: Size, hasPicture: boolean): number =>
  hasPicture ? space.sm : width < 600 ? space.md : space.xl;

/** The room that a `SentenceTile` has for its text, and the sizes of type that it may use. */
export function sentenceBox(
  tile: Size,
  hasPicture: boolean,
  textScale: number
): Size & { minSize: number; maxSize: number } {
  return {
    width:
      tile.width -
      2 * (BORDER + sidePadding(tile, hasPicture)) -
      (hasPicture ? pictureSize(tile) + space.md : 0),
    height: tile.height - 2 * (BORDER + space.xs),
    minSize: 15,
    maxSize: Math.min(Math.max(tile.height / 4.5, 18), 30) * textScale,
  };
}

interface Props extends Size, Omit<SelectableProps, 'style' | 'children'> {
  pictureId: string | null;
  /** A short line above the label. */
  caption?: string;
  tone?: Tone;
}

/** A wide tile: a picture, then text that is cut short rather than set too small to read. */
export function SentenceTile({
  width,
  height,
  pictureId,
  caption,
  tone = 'plain',
  ...control
}: Props): ReactNode {
  const { theme, textScale, direction } = useAppearance();
  const described = useHint(caption);
  const paint = theme.tones[tone];
  const picture = useShownPicture(pictureId);
  const box = sentenceBox({ width, height }, picture !== null, textScale);
  const paddingHorizontal = sidePadding({ width, height }, picture !== null);
  const captionBox = {
    ...box,
    height: caption ? box.height * 0.36 : 0,
    minSize: 11,
    maxSize: box.maxSize * 0.8,
  };

  const line = (text: string, { fontSize, lines }: Fit, variant: 'body' | 'label'): ReactNode => (
    <Text
      id={variant === 'body' ? described.hintId : undefined}
      variant={variant}
      color={paint.ink}
      numberOfLines={lines}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
    >
      {text}
    </Text>
  );

  return (
    <Selectable
      kind="tile"
      {...control}
      {...described}
      style={[styles.tile, painted(paint), { width, height, paddingHorizontal }]}
    >
      <View {...directed(direction, styles.face)}>
        {picture !== null && <Picture id={picture} size={pictureSize({ width, height })} />}
        <View style={styles.text}>
          {caption !== undefined && line(caption, fitText(caption, captionBox), 'body')}
          {line(
            control.label,
            fitText(control.label, { ...box, height: box.height - captionBox.height }),
            'label'
          )}
        </View>
      </View>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.lg },
  face: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, alignItems: 'flex-start' },
});
