import { radius, space, useTextStyle, useTheme } from '@vireo/design';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { painted } from './paint';

export interface TextBoxProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
}

/** Autofill would keep what is typed, and some spell checkers send it away, so both are off. */
export function TextBox({ style, ...input }: TextBoxProps): ReactNode {
  const theme = useTheme();
  return (
    <TextInput
      autoComplete="off"
      importantForAutofill="no"
      spellCheck={false}
      allowFontScaling={false}
      placeholderTextColor={theme.mutedText}
      keyboardAppearance={theme.dark ? 'dark' : 'light'}
      {...input}
      style={[useTextStyle('body'), painted(theme.tones.plain), styles.box, style]}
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
