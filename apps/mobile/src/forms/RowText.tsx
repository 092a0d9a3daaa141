import { space, Text } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hint } from '../selection';

export interface RowTextProps {
  label: string;
  hint?: string;
}

export function RowText({ label, hint, hintId }: RowTextProps & Hint): ReactNode {
  return (
    <View style={styles.text}>
      <Text variant="label">{label}</Text>
      {hint !== undefined && (
        <Text id={hintId} variant="caption">
          {hint}
        </Text>
      )}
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
