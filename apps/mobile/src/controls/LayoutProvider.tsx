import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutFor, type Layout } from './layout';

const LayoutContext = createContext<Layout | null>(null);

/** Works sizes out from the window, so that a screen is right in its first frame. */
export function LayoutProvider({ children }: { children: ReactNode }): ReactNode {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;

  const [full, setFull] = useState({ width, height });
  if (width !== full.width || height > full.height) setFull({ width, height });

  const layout = useMemo(
    () => layoutFor({ width, height }, full.height),
    [width, height, full.height]
  );
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

export function useLayout(): Layout {
  const layout = useContext(LayoutContext);
  if (!layout) throw new Error('This component must be rendered inside LayoutProvider');
  return layout;
}
