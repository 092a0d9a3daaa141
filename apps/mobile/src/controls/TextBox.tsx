import { BORDER, radius, space, textWidth, useTextStyle, useTheme } from '@vireo/design';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { painted } from './paint';

export interface TextBoxProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
}

/** Autofill would keep what is typed, and some spell checkers send it away, so both are off. */
export function TextBox({ style, ...input }: TextBoxProps): ReactNode {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const look: TextStyle = StyleSheet.flatten([
    useTextStyle('body'),
    painted(theme.tones.plain),
    styles.box,
    style,
  ]);
  // A placeholder cannot be scrolled as typed text can, so it shrinks to fit.
  const fitting = (width - 2 * (BORDER + space.md)) / textWidth(input.placeholder ?? '');
  const isTight = !input.value && fitting > 0 && fitting < (look.fontSize ?? 0);
  return (
    <TextInput
      autoComplete="off"
      importantForAutofill="no"
      spellCheck={false}
      allowFontScaling={false}
      placeholderTextColor={theme.mutedText}
      keyboardAppearance={theme.dark ? 'dark' : 'light'}
      onLayout={input.placeholder ? event => setWidth(event.nativeEvent.layout.width) : undefined}
      {...input}
      style={[look, isTight && { fontSize: Math.floor(fitting) }]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 44,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
