import { AppearanceContext, useAppearance } from '@vireo/design';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScope } from '../selection';
import { useLayout } from './LayoutProvider';

const SHRINK = 0.9;

type Props = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>;

/** A caregiver scrolls this. A communicator may not be able to, so enlarged text shrinks to fit. */
export function KeptInView({ children, ...styles }: Props): ReactNode {
  const appearance = useAppearance();
  const layout = useLayout();
  const { direct } = useScope();
  const heights = useRef({ room: Infinity, content: 0 });
  const [shrunk, setShrunk] = useState({ layout, textScale: Infinity });
  const textScale = Math.min(
    appearance.textScale,
    shrunk.layout === layout ? shrunk.textScale : Infinity
  );
  const fitted = useMemo(() => ({ ...appearance, textScale }), [appearance, textScale]);

  function measured(part: 'room' | 'content', height: number): void {
    heights.current[part] = Math.round(height);
    const { room, content } = heights.current;
    if (!direct && content > room && textScale > 1)
      setShrunk({ layout, textScale: Math.max(1, textScale * SHRINK) });
  }

  return (
    <ScrollView
      {...styles}
      onLayout={event => measured('room', event.nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => measured('content', height)}
    >
      <AppearanceContext value={fitted}>{children}</AppearanceContext>
    </ScrollView>
  );
}
