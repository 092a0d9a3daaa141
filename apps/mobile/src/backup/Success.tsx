import { radius, Text, useTheme } from '@vireo/design';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, painted } from '../controls';
import { rowStyle } from '../forms';

export function Success({ children }: { children: string }): ReactNode {
  const paint = useTheme().tones.soft;
  return (
    <View role="alert" style={[rowStyle, painted(paint), styles.card]}>
      <Icon icon={CircleCheck} size={26} color={paint.ink} />
      <Text color={paint.ink} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.md }, text: { flex: 1 } });
