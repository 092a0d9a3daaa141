import { space } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A padded column inside a section's card. */
export function Panel({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.panel}>{children}</View>;
}

const styles = StyleSheet.create({ panel: { gap: space.md, padding: space.lg } });
