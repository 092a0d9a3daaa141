import { FittedText, useAppearance } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BESIDE_GAP, controlFace, INSET, type FaceMeasures } from './controlFace';

interface Props extends FaceMeasures {
  label: string;
  color: string;
  /** An icon or a picture, at the size that there is room for. */
  art?: (size: number) => ReactNode;
  align?: 'center' | 'flex-start';
}

/** The inside of a control of a known size: its art and its label, fitted so that both are whole. */
export function Face({ label, color, art, align = 'center', ...measures }: Props): ReactNode {
  const { textScale } = useAppearance();
  const { fit, artSize, beside } = controlFace(label, art !== undefined, measures, textScale);

  return (
    <View
      style={
        beside
          ? [styles.beside, { justifyContent: align }]
          : [styles.above, { gap: measures.height > 64 ? 4 : 0 }]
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
