import { radius, useTheme } from '@vireo/design';
import { memo, type ReactNode } from 'react';
import type { Category } from '../catalog';
import { Face, litStyle, painted, Picture, useShownPicture, type Size } from '../controls';
import { useService } from '../host';
import { Selectable } from '../selection';
import { boardOf } from './state';

interface Props extends Size {
  category: Category;
  current: boolean;
  lit: boolean;
  align: 'center' | 'flex-start';
}

export const Tab = memo(function Tab({
  category,
  current,
  lit,
  align,
  width,
  height,
}: Props): ReactNode {
  const theme = useTheme();
  const { open } = useService(boardOf);
  const picture = useShownPicture(category.pictureId);
  const paint = theme.tones[current ? 'current' : 'quiet'];
  return (
    <Selectable
      testID="tab"
      label={category.name}
      current={current}
      onSelect={() => open(category.id)}
      style={[painted(paint), { width, height, borderRadius: radius.md }, lit && litStyle(theme)]}
    >
      <Face
        {...{ width, height, align }}
        label={category.name}
        color={paint.ink}
        fontSize={width > 130 ? 16 : 12}
        art={picture === null ? undefined : size => <Picture id={picture} size={size} />}
        artSize={width > 130 ? 36 : 26}
        artPlace="beside"
      />
    </Selectable>
  );
});
