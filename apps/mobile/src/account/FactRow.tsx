import { radius, useAppearance, type Tone } from '@vireo/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, painted, useLayout } from '../controls';
import { rowStyle, RowText } from '../forms';

/** With large text on a phone, long words need the icon's room. */
const LEAST_WIDTH_WITH_ICON = 240;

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
  const { theme, textScale } = useAppearance();
  const paint = theme.tones[tone];
  const hasRoom = useLayout().width / textScale >= LEAST_WIDTH_WITH_ICON;
  return (
    <View style={[rowStyle, styles.wraps]}>
      <View style={[styles.fact, { gap: rowStyle.gap }]}>
        {hasRoom && (
          <View style={[styles.badge, painted(paint)]}>
            <Icon icon={icon} size={22} color={paint.ink} />
          </View>
        )}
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
