import { FittedText, fitText, radius, useAppearance, useTheme, type Tone } from '@vireo/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, useLayout, type Layout, type Size } from '../controls';
import { Selectable, type SelectableProps } from '../selection';

export const keyGap = ({ device, gap }: Layout): number =>
  device === 'tablet' ? gap : Math.min(gap, 4);

interface Props extends Size, Omit<SelectableProps, 'style' | 'children'> {
  tone?: Tone;
  /** Shown in place of the label. */
  icon?: LucideIcon;
  /** Draws a character in place of the label, given the room inside the key. */
  renderFace?(size: Size): ReactNode;
}

/** A key's size includes its share of the gaps, so a finger between two keys still hits one. */
export function Key({
  width,
  height,
  tone = 'quiet',
  icon,
  renderFace,
  ...control
}: Props): ReactNode {
  const { tones } = useTheme();
  const { textScale } = useAppearance();
  const layout = useLayout();
  const gap = keyGap(layout);
  const { fill, ink } = tones[tone];
  const isLarge = layout.device === 'tablet';
  const inside = { width: width - gap - 4, height: height - gap - 4 };

  function face(): ReactNode {
    if (renderFace) return renderFace(inside);
    if (icon) return <Icon icon={icon} size={isLarge ? 30 : 22} color={ink} />;
    const maxSize = Math.min((isLarge ? 25 : 15) * textScale, inside.width);
    return (
      <FittedText
        fit={fitText(control.label, { ...inside, minSize: 8, maxSize })}
        color={ink}
        weight="medium"
      >
        {control.label}
      </FittedText>
    );
  }

  return (
    <Selectable
      kind="key"
      {...control}
      rollover
      testID="key"
      style={{ width, height, padding: gap / 2 }}
    >
      <View
        style={[
          styles.cap,
          isLarge && styles.large,
          { backgroundColor: fill, borderColor: tones[tone === 'quiet' ? 'plain' : tone].edge },
        ]}
      >
        {face()}
      </View>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  large: { borderWidth: 2, borderRadius: radius.lg },
});
