import { space, useTheme } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { useServiceState } from '../host';
import { messageOf } from '../message';

interface Props {
  reading: string;
  /** The field's own type, so that both break their lines alike. */
  type: StyleProp<TextStyle>;
  scrolled: number;
}

/** Highlights the reading from behind, on an unseen copy: a text field cannot style part of itself. */
export function ReadingMark({ reading, type, scrolled }: Props): ReactNode {
  const { tones, accentText } = useTheme();
  const { text, caret } = useServiceState(messageOf, state => state.draft);
  const paint = { backgroundColor: tones.current.fill, textDecorationColor: accentText };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      textBreakStrategy="simple"
      style={[type, styles.copy, { top: -scrolled }]}
    >
      {text.slice(0, caret - reading.length)}
      <Text testID="reading" style={[styles.reading, paint]}>
        {reading}
      </Text>
      {text.slice(caret)}
    </Text>
  );
}

const styles = StyleSheet.create({
  copy: { position: 'absolute', start: space.md, end: space.md, color: 'transparent' },
  reading: { textDecorationLine: 'underline' },
});
