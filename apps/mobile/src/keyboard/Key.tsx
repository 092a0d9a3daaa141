import { FittedText, fitText, radius, useAppearance, useTheme, type Tone } from '@vireo/design';
import type { LucideIcon } from 'lucide-react-native';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import ArrowBigUpDash from 'lucide-react-native/icons/arrow-big-up-dash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useLayout, type Layout, type Size } from '../controls';
import { useService, useServiceState } from '../host';
import { Selectable, type SelectableProps } from '../selection';
import { useLanguage } from '../settings';
import { capitalOf, isShifted, writingOf } from './editing';
import { typingOf } from './typing';

export const keyGap = ({ device, gap }: Layout): number =>
  device === 'tablet' ? gap : Math.min(gap, 4);

interface Props extends Size, Omit<SelectableProps, 'style' | 'children'> {
  tone?: Tone;
  /** Shown in place of the label. */
  icon?: LucideIcon;
}

/** A key's size includes its share of the gaps, so a finger between two keys still hits one. */
export function Key({ width, height, tone = 'quiet', icon, ...control }: Props): ReactNode {
  const { tones } = useTheme();
  const { textScale } = useAppearance();
  const layout = useLayout();
  const gap = keyGap(layout);
  const { fill, ink } = tones[tone];
  const side = Math.min(width - gap, height - gap);
  const isLarge = layout.device === 'tablet';
  const wanted = (isLarge ? 42 : 25) * (tone === 'plain' ? 1 : 0.6);
  const fit = fitText(control.label, {
    width: width - gap - 4,
    height: height - gap - 4,
    minSize: 8,
    maxSize: Math.min(wanted * textScale, (side - 4) / 0.95),
  });

  return (
    <Selectable {...control} rollover testID="key" style={{ width, height, padding: gap / 2 }}>
      <View
        style={[
          styles.cap,
          isLarge && styles.large,
          { backgroundColor: fill, borderColor: tones[tone === 'quiet' ? 'plain' : tone].edge },
        ]}
      >
        {icon ? (
          <Icon icon={icon} size={isLarge ? 30 : 22} color={ink} />
        ) : (
          <FittedText fit={fit} color={ink} weight="medium">
            {control.label}
          </FittedText>
        )}
      </View>
    </Selectable>
  );
}

/** Only the shift key changes its face. A sentence's own capital does not, so the keys stay still. */
export function CharacterKey({ character, ...size }: Size & { character: string }): ReactNode {
  const { press } = useService(typingOf);
  const language = useLanguage();
  const isCapital = useServiceState(typingOf, state => isShifted(state.shift));
  const label = isCapital ? capitalOf(character, writingOf(language)) : character;
  return <Key {...size} tone="plain" label={label} onSelect={() => press(character)} />;
}

export function ShiftKey(size: Size): ReactNode {
  const { t } = useTranslation();
  const { pressShift } = useService(typingOf);
  const shift = useServiceState(typingOf, state => state.shift);
  const isLocked = shift === 'locked';
  return (
    <Key
      {...size}
      label={t('keyboard.shift')}
      accessibleName={isLocked ? t('keyboard.shiftLocked') : undefined}
      current={isShifted(shift)}
      icon={isLocked ? ArrowBigUpDash : ArrowBigUp}
      tone={isLocked ? 'primary' : shift === 'once' ? 'current' : 'quiet'}
      onSelect={pressShift}
    />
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
