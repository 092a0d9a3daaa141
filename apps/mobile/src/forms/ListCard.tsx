import { radius, space, useTheme } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const CARD_GAP = space.sm;

/** One row of a caregiver's long list. */
export function ListCard({ style, ...view }: ViewProps): ReactNode {
  const { surface, divider } = useTheme();
  return (
    <View
      {...view}
      style={[styles.card, { backgroundColor: surface, borderColor: divider }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingEnd: space.sm,
    marginBottom: CARD_GAP,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
});
