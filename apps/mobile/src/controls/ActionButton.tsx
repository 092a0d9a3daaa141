import { radius, useTheme, type Tone } from '@vireo/design';
import type { ReactNode } from 'react';
import { Selectable, type SelectableProps } from '../selection';
import { Face } from './Face';
import { Icon, type IconProps } from './Icon';
import type { Size } from './layout';
import { litStyle, painted } from './paint';

interface Props extends Size, Partial<IconProps>, Omit<SelectableProps, 'style' | 'children'> {
  tone?: Tone;
  fontSize?: number;
  iconSize?: number;
  iconPlace?: 'above' | 'beside';
  lit?: boolean;
}

/** A button of a given size on a communicator's screen. Its label is always whole. */
export function ActionButton(props: Props): ReactNode {
  const {
    width,
    height,
    icon,
    directional,
    tone = 'plain',
    fontSize = 13,
    iconSize,
    iconPlace = 'above',
    lit,
    ...control
  } = props;
  const theme = useTheme();
  const paint = theme.tones[tone];
  const isLarge = height > 64;
  return (
    <Selectable
      {...control}
      style={[
        painted(paint),
        { width, height, borderRadius: isLarge ? radius.lg : radius.md },
        lit && litStyle(theme),
      ]}
    >
      <Face
        {...{ width, height, fontSize }}
        label={control.label}
        color={paint.ink}
        art={icon && (size => <Icon {...{ icon, directional, size }} color={paint.ink} />)}
        artSize={iconSize ?? (isLarge ? 26 : 20)}
        artPlace={iconPlace}
      />
    </Selectable>
  );
}
