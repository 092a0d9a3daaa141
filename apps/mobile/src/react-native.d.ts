import type { NativeSyntheticEvent } from 'react-native';

// Props that React Native or react-native-web accept and the typings leave out.
declare module 'react-native' {
  interface ViewProps {
    onClick?(event: NativeSyntheticEvent<object>): void;
    onKeyDownCapture?(event: { key: string }): void;
    onKeyUpCapture?(event: { key: string }): void;
    onChangeCapture?(event: NativeSyntheticEvent<{ text?: string }>): void;
    dir?: 'ltr' | 'rtl';
    lang?: string;
    inert?: boolean;
    'aria-current'?: boolean;
    'aria-describedby'?: string;
  }
  interface TextProps {
    'aria-level'?: number;
  }
  interface TextInputProps {
    'aria-invalid'?: boolean;
  }
  interface TextStyle {
    caretColor?: string;
  }
  interface ViewStyle {
    touchAction?: 'none';
    visibility?: 'hidden';
    userSelect?: 'auto' | 'none' | 'text' | 'contain' | 'all';
  }
}
