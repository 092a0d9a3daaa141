import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { LINE_HEIGHT, type Fit } from './fitText';
import { fontFamily, fontWeight } from './scales';

interface Props {
  children: string;
  fit: Pick<Fit, 'fontSize' | 'lines'>;
  color: string;
  weight?: keyof typeof fontWeight;
}

/** Ems left unclipped above and below, for Arabic dots and Vietnamese and Devanagari marks. */
const OVERHANG = 0.22;

/** A centred label at the size that `fitText` chose. */
export function FittedText({ children, fit, color, weight = 'bold' }: Props): ReactNode {
  const { fontSize, lines } = fit;
  const sized = {
    color,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    paddingVertical: fontSize * OVERHANG,
    marginVertical: -fontSize * OVERHANG,
    fontWeight: fontWeight[weight],
  };
  return (
    <Text allowFontScaling={false} numberOfLines={lines} style={[styles.label, sized]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily, textAlign: 'center', maxWidth: '100%', flexShrink: 1 },
});
