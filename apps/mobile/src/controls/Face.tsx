import { BORDER, fitHeight, FittedText, fitText, textWidth, useAppearance } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from './layout';

const MIN_LABEL = 8;
const INSET = BORDER + 1;
const BESIDE_GAP = 6;

interface Props extends Size {
  label: string;
  color: string;
  fontSize: number;
  /** An icon or a picture, at the size that there is room for. */
  art?: (size: number) => ReactNode;
  artSize: number;
  /** `beside` keeps the art beside the label, and gives way to `above` in a narrow control. */
  artPlace: 'above' | 'beside';
  align?: 'center' | 'flex-start';
}

/** The inside of a control of a known size: its art and its label, fitted so that both are whole. */
export function Face({
  label,
  color,
  width,
  height,
  art,
  artPlace,
  align = 'center',
  ...wanted
}: Props): ReactNode {
  const { textScale } = useAppearance();
  const inner = { width: width - 2 * INSET, height: height - 2 * INSET };
  const besideSize = Math.min(wanted.artSize, inner.height);
  const besideWidth = inner.width - besideSize - BESIDE_GAP - INSET;
  const longestWord = Math.max(...label.split(' ').map(textWidth));
  const beside = art && artPlace === 'beside' && longestWord * wanted.fontSize * 0.8 <= besideWidth;

  const above = art && !beside;
  const fit = fitText(label, {
    width: beside ? besideWidth : inner.width,
    height: above ? inner.height * 0.55 : inner.height,
    minSize: MIN_LABEL,
    maxSize: (above ? Math.min(wanted.fontSize, height / 3.8) : wanted.fontSize) * textScale,
  });
  const artSize = beside ? besideSize : Math.min(wanted.artSize, inner.height - fitHeight(fit));

  return (
    <View
      style={
        beside
          ? [styles.beside, { justifyContent: align }]
          : [styles.above, { gap: height > 64 ? 4 : 0 }]
      }
    >
      {art?.(artSize)}
      <FittedText fit={fit} color={color}>
        {label}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  above: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  beside: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: BESIDE_GAP,
    paddingStart: INSET,
  },
});
