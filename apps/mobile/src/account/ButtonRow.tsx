import { space } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
