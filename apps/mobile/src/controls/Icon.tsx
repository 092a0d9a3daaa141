import { useAppearance } from '@vireo/design';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface IconProps {
  icon: LucideIcon;
  /** The icon points along the line of text, so right-to-left languages mirror it. */
  directional?: boolean;
}

export const Icon = memo(function Icon({
  icon: Shape,
  directional,
  size,
  color,
}: IconProps & { size: number; color: string }): ReactNode {
  const { direction } = useAppearance();
  return (
    <View aria-hidden style={directional && direction === 'rtl' && styles.mirrored}>
      <Shape size={size} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
