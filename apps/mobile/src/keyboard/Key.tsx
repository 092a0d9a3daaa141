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
  face?: string;
  /** Small, in a corner: what Shift turns the key into. */
  hint?: string;
}

/** A key's size includes its share of the gaps, so a finger between two keys still hits one. */
export function Key({
  width,
  height,
  tone = 'quiet',
  icon,
  face,
  hint,
  ...control
}: Props): ReactNode {
  const { tones, mutedText } = useTheme();
  const { textScale } = useAppearance();
  const layout = useLayout();
  const gap = keyGap(layout);
  const { fill, ink } = tones[tone];
  const side = Math.min(width - gap, height - gap);
  const isLarge = layout.device === 'tablet';
  const wanted = (isLarge ? 42 : 25) * (tone === 'plain' ? 1 : 0.6);
  const shown = face ?? control.label;
  const hintSize = Math.min(isLarge ? 20 : 13, height * 0.27);
  const fit = fitText(shown, {
    width: width - gap - 4,
    height: height - gap - 4,
    minSize: 8,
    maxSize: Math.min(wanted * textScale, (side - 4) / 0.95),
  });

  return (
    <Selectable
      {...control}
      rollover
      kind="key"
      testID="key"
      style={{ width, height, padding: gap / 2 }}
    >
      <View
        style={[
          styles.cap,
          isLarge && styles.large,
          hint !== undefined && { paddingTop: hintSize },
          { backgroundColor: fill, borderColor: tones[tone === 'quiet' ? 'plain' : tone].edge },
        ]}
      >
        {icon ? (
          <Icon icon={icon} size={isLarge ? 30 : 22} color={ink} />
        ) : (
          <FittedText fit={fit} color={ink} weight="medium">
            {shown}
          </FittedText>
        )}
        {hint && (
          <View style={styles.hint}>
            <FittedText fit={{ fontSize: hintSize, lines: 1 }} color={mutedText} weight="medium">
              {hint}
            </FittedText>
          </View>
        )}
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
  hint: { position: 'absolute', top: 2, end: 3 },
  large: { borderWidth: 2, borderRadius: radius.lg },
});
