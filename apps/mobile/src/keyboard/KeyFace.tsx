import { fontWeight, Text, useAppearance } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { useLayout, type Size } from '../controls';

/** A mark that sits on a letter is shown on a dotted circle. */
const standAlone = (character: string): string => character.replace(/^\p{M}/u, '◌$&');

/** Arabic letters, emoji, and vowel signs with their circle are wider than an em. */
const WIDE = /[\u0621-\u064a\p{Mc}\p{Extended_Pictographic}]/u;
/** Tall enough for marks above and below, which a phone clips to the line. */
const LINE = 1.5;
const HEIGHT_FOR_HINT = 36;

const sized = (fontSize: number): TextStyle => ({ fontSize, lineHeight: fontSize * LINE });

interface Props extends Size {
  character: string;
  /** Small, above it: a sign's name, or what Shift gives. An empty one keeps the row level. */
  hint?: string;
}

export function KeyFace({ character, width, height, ...props }: Props): ReactNode {
  const hint = height >= HEIGHT_FOR_HINT ? props.hint : undefined;
  const { theme, textScale } = useAppearance();
  const isLarge = useLayout().device === 'tablet';
  const hintRoom = hint === undefined ? 0 : Math.min((isLarge ? 22 : 14) * textScale, height * 0.3);
  const hintEms = (hint?.length ?? 0) * (/[a-z]/.test(hint ?? '') ? 0.62 : 1);
  const size = Math.min(
    (isLarge ? 42 : 25) * textScale,
    width / (WIDE.test(character) ? 1.22 : 0.95),
    (height - hintRoom) / (hintRoom ? 1.4 : 1.2)
  );
  return (
    <>
      <Text
        style={[styles.text, sized(size), { marginTop: hintRoom }]}
        color={theme.tones.plain.ink}
      >
        {standAlone(character)}
      </Text>
      {hint ? (
        <Text
          style={[styles.text, styles.hint, sized(Math.min(hintRoom, width / hintEms))]}
          color={theme.mutedText}
        >
          {standAlone(hint)}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  text: { fontWeight: fontWeight.medium, textAlign: 'center' },
  hint: { position: 'absolute', top: 0, start: 0, end: 0 },
});
