import { radius, useTheme } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconProps } from './Icon';
import type { Size } from './layout';

/** A small mark in a tile's corner. The tile's accessible name says what it means. */
export function TileBadge({ icon, tile }: IconProps & { tile: Size }): ReactNode {
  const { notice } = useTheme();
  const size = Math.min(20, Math.max(10, Math.min(tile.width, tile.height) / 6));
  return (
    <View style={[styles.badge, { backgroundColor: notice.fill }]}>
      <Icon icon={icon} size={size} color={notice.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    end: 2,
    padding: 3,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
