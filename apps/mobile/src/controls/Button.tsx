import { radius, space, Text, useTheme, type Tone } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Selectable, type SelectableProps } from '../selection';
import { Icon, type IconProps } from './Icon';
import { painted } from './paint';

interface Props extends Partial<IconProps>, Omit<SelectableProps, 'children'> {
  tone?: Tone;
  /** Takes the free space in its row. */
  grows?: boolean;
}

/** A button that takes the size of its label, for dialogs and a caregiver's pages. */
export function Button({
  icon,
  directional,
  tone = 'plain',
  grows,
  style,
  ...control
}: Props): ReactNode {
  const paint = useTheme().tones[tone];
  return (
    <Selectable {...control} style={[styles.button, painted(paint), grows && styles.grows, style]}>
      {icon && <Icon icon={icon} directional={directional} size={20} color={paint.ink} />}
      <Text variant="label" color={paint.ink} centred style={styles.label}>
        {control.label}
      </Text>
    </Selectable>
  );
}

/** A square button whose icon says it all, such as plus or minus. Its label is still its name. */
export function IconButton({
  icon,
  directional,
  tone = 'plain',
  style,
  ...control
}: Props & IconProps): ReactNode {
  const paint = useTheme().tones[tone];
  return (
    <Selectable {...control} style={[styles.button, styles.square, painted(paint), style]}>
      <Icon icon={icon} directional={directional} size={22} color={paint.ink} />
    </Selectable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: 48,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  grows: { flexGrow: 1 },
  square: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
