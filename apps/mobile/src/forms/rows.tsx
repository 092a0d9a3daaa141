import { radius, useTheme } from '@vireo/design';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, painted } from '../controls';
import { Selectable, useHint } from '../selection';
import { rowStyle, RowText, type RowTextProps } from './RowText';

interface LinkProps extends RowTextProps {
  icon?: LucideIcon;
  onSelect(): void;
}

/** Opens another page. */
export function LinkRow({ icon, onSelect, ...text }: LinkProps): ReactNode {
  const theme = useTheme();
  const hint = useHint(text.hint);
  return (
    <Selectable {...hint} label={text.label} onSelect={onSelect} style={rowStyle}>
      {icon && (
        <View style={[styles.badge, painted(theme.tones.soft)]}>
          <Icon icon={icon} size={22} color={theme.tones.soft.ink} />
        </View>
      )}
      <RowText {...text} {...hint} />
      <Icon icon={ChevronRight} directional size={22} color={theme.mutedText} />
    </Selectable>
  );
}

interface ChoiceProps extends RowTextProps {
  chosen: boolean;
  onSelect(): void;
}

/** One of the choices in a `Section` that has `choiceOf`. */
export function ChoiceRow({ chosen, onSelect, ...text }: ChoiceProps): ReactNode {
  const theme = useTheme();
  const hint = useHint(text.hint);
  return (
    <Selectable
      {...hint}
      role="radio"
      checked={chosen}
      label={text.label}
      onSelect={onSelect}
      style={rowStyle}
    >
      <Icon
        icon={chosen ? CircleCheck : Circle}
        size={26}
        color={chosen ? theme.accentText : theme.mutedText}
      />
      <RowText {...text} {...hint} />
    </Selectable>
  );
}

interface SwitchProps extends RowTextProps {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...text }: SwitchProps): ReactNode {
  const { tones } = useTheme();
  const paint = value ? tones.primary : tones.plain;
  const hint = useHint(text.hint);
  return (
    <Selectable
      {...hint}
      role="switch"
      checked={value}
      label={text.label}
      onSelect={() => onChange(!value)}
      style={rowStyle}
    >
      <RowText {...text} {...hint} />
      <View style={[styles.track, painted(paint), value && styles.trackOn]}>
        <View style={[styles.thumb, { backgroundColor: value ? paint.ink : paint.edge }]} />
      </View>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 52, padding: 3, borderRadius: radius.pill, flexDirection: 'row' },
  trackOn: { justifyContent: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
