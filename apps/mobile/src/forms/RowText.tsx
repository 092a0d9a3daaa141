import { space, Text } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface RowTextProps {
  label: string;
  hint?: string;
}

export function RowText({ label, hint }: RowTextProps): ReactNode {
  return (
    <View style={styles.text}>
      <Text variant="label">{label}</Text>
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
});

export const rowStyle = styles.row;
