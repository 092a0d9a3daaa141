import { radius, space, Text, useTheme } from '@vireo/design';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, painted } from '../controls';

interface Props {
  warning?: boolean;
  children: string;
}

export function Callout({ warning, children }: Props): ReactNode {
  const { tones } = useTheme();
  const paint = warning ? tones.warning : tones.quiet;
  return (
    <View role={warning ? 'alert' : undefined} style={[styles.callout, painted(paint)]}>
      <Icon icon={warning ? TriangleAlert : Info} size={22} color={paint.ink} />
      <Text color={paint.ink} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.md },
  text: { flex: 1 },
});
