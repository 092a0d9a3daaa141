import { MIN_TARGET, useTheme } from '@vireo/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, share, useLayout, type Size } from '../controls';
import { NoticeBanner } from '../notices';
import type { SelectableProps } from '../selection';
import { destinationIcons, destinations, type Destination } from './destinations';

const TOP_BAR: readonly Destination[] = ['Caregiver', 'Emergency'];
const BAR_GAP = 2;
const FONT_SIZES = { beside: 16, above: 12 };

interface Props {
  current: Destination | undefined;
  /** Before there is a board to go to. Emergency is there even then, in its usual place. */
  emergencyOnly: boolean;
  onGo(destination: Destination): void;
  /** One more button, at the start of the navigation bar. */
  extra?: SelectableProps & { icon: LucideIcon };
  /** Laid over the whole window. */
  overlay: ReactNode;
  children: ReactNode;
}

/** Surrounds every screen and dialog, which puts Emergency one tap from all of them. */
export function Frame({
  current,
  emergencyOnly,
  onGo,
  extra,
  overlay,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { device, width, height, padding, navigationSize, topBarHeight } = useLayout();
  const hasRail = device === 'sidewaysPhone';

  function link(to: Destination, size: Size, iconPlace: 'above' | 'beside'): ReactNode {
    if (emergencyOnly && to !== 'Emergency') return <View key={to} style={size} />;
    return (
      <ActionButton
        key={to}
        {...size}
        label={t(`frame.${to}`)}
        icon={destinationIcons[to]}
        iconPlace={iconPlace}
        fontSize={FONT_SIZES[iconPlace]}
        tone={to === 'Emergency' ? 'danger' : to === current ? 'soft' : 'bare'}
        kind={to === 'Emergency' ? 'emergency' : to === 'Caregiver' ? 'caregiver' : 'link'}
        current={to === current}
        onSelect={() => onGo(to)}
      />
    );
  }

  const inBar = destinations.filter(to => device !== 'phone' || !TOP_BAR.includes(to));
  const across = Math.max(MIN_TARGET, navigationSize - padding);
  // A rail is short, so its buttons take all of it.
  const [length, gap] = hasRail ? [height + 2 * padding, 0] : [width, BAR_GAP];
  const along = share(length, inBar.length + (extra ? 1 : 0), gap);
  const barIcon = device === 'tablet' && along > 125 ? 'beside' : 'above';
  const barLink = hasRail ? { width: across, height: along } : { width: along, height: across };
  const topLink = { width: Math.min(148, width / 2), height: MIN_TARGET };
  const safe = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const barSize = hasRail ? { width: navigationSize } : { height: navigationSize + insets.bottom };

  return (
    <View
      style={[
        styles.fill,
        hasRail && styles.railFirst,
        safe,
        { backgroundColor: theme.background },
      ]}
    >
      {device === 'phone' && (
        <View
          role="banner"
          style={[styles.topBar, { height: topBarHeight, paddingHorizontal: padding }]}
        >
          {TOP_BAR.map(to => link(to, topLink, 'beside'))}
        </View>
      )}
      <View role="main" style={[styles.fill, hasRail && { marginBottom: insets.bottom }]}>
        {children}
        <NoticeBanner raised={current === 'Caregiver' || emergencyOnly} />
      </View>
      {!(emergencyOnly && device === 'phone') && (
        <View
          role="navigation"
          aria-label={t('frame.navigation')}
          style={[
            styles.navigation,
            hasRail ? styles.rail : styles.bar,
            barSize,
            {
              gap,
              paddingBottom: insets.bottom,
              backgroundColor: theme.surface,
              borderColor: theme.divider,
            },
          ]}
        >
          {extra && (
            <ActionButton
              {...extra}
              {...barLink}
              iconPlace={barIcon}
              fontSize={FONT_SIZES[barIcon]}
              tone={extra.current ? 'primary' : 'quiet'}
            />
          )}
          {inBar.map(to => link(to, barLink, barIcon))}
        </View>
      )}
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  railFirst: { flexDirection: 'row-reverse' },
  topBar: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  navigation: { alignItems: 'center', justifyContent: 'center' },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderEndWidth: 1 },
});
