import { radius, useTheme, type Tone } from '@vireo/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, painted } from '../controls';
import { rowStyle, RowText } from '../forms';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  hint?: string;
  /** A button, which drops below the text where there is no room beside it. */
  children?: ReactNode;
}

/** A row of a `Section` that states something. */
export function FactRow({ icon, tone = 'soft', children, ...text }: Props): ReactNode {
  const paint = useTheme().tones[tone];
  return (
    <View style={[rowStyle, styles.wraps]}>
      <View style={[styles.fact, { gap: rowStyle.gap }]}>
        <View style={[styles.badge, painted(paint)]}>
          <Icon icon={icon} size={22} color={paint.ink} />
        </View>
        <RowText {...text} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wraps: { flexWrap: 'wrap' },
  fact: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 260,
    flexDirection: 'row',
    alignItems: 'center',
  },
  badge: { alignSelf: 'flex-start', padding: 9, borderRadius: radius.md },
});
