import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useAppearance } from './appearance';
import { fontFamily, fontWeight, typeScale } from './scales';

type Variant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: Variant;
  color?: string;
  centred?: boolean;
}

/** A variant's style at the system's text size. Set `allowFontScaling={false}` beside it. */
export function useTextStyle(variant: Variant): TextStyle {
  const { theme, textScale } = useAppearance();
  const { size, weight } = typeScale[variant];
  // Titles start large, so they grow less and their words still fit a small phone.
  const fontSize = size * Math.min(textScale, variant === 'title' ? 1.4 : 2);
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * 1.35),
    fontWeight: fontWeight[weight],
    color: variant === 'caption' ? theme.mutedText : theme.text,
  };
}

export function Text({ variant = 'body', color, centred, style, ...rest }: Props): ReactNode {
  const base = useTextStyle(variant);
  // A Latin name in an Arabic list lines up with the other rows.
  const { direction: writingDirection } = useAppearance();
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        base,
        { writingDirection },
        color !== undefined && { color },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
