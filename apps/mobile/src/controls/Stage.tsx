import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from './LayoutProvider';

/** A communicator's screen: a column of the layout's size that never scrolls. */
export function Stage({ children }: { children: ReactNode }): ReactNode {
  const { padding, gap } = useLayout();
  return <View style={[styles.stage, { padding, gap }]}>{children}</View>;
}

export function Row({ children }: { children: ReactNode }): ReactNode {
  const { gap } = useLayout();
  return <View style={[styles.row, { gap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
});
