import { radius, space, Text, useTheme } from '@vireo/design';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, painted, useLayout } from '../../controls';
import { useServiceState } from '../../host';
import { statusOf } from '../status';

/** Says what the camera is waiting for, and offers Recentre while the pointer is paused. */
export function CameraGuide({ onRecentre }: { onRecentre(): void }): ReactNode {
  const { t } = useTranslation();
  const { notice } = useTheme();
  const top = useSafeAreaInsets().top + useLayout().topBarHeight;
  const camera = useServiceState(statusOf, status => status.camera);
  const isPaused = useServiceState(statusOf, status => status.dwellPaused);

  return (
    <View role="status" style={[StyleSheet.absoluteFill, styles.middle]}>
      {(camera === 'starting' || camera === 'noFace') && (
        <View style={[styles.badge, painted(notice), { top }]}>
          <Icon icon={ScanFace} size={16} color={notice.ink} />
          <Text variant="caption" color={notice.ink} style={styles.shrinks}>
            {t(camera === 'starting' ? 'handsFree.startingCamera' : 'handsFree.noFace')}
          </Text>
        </View>
      )}
      {camera === 'centring' && (
        <View style={[styles.mark, painted(notice)]}>
          <Icon icon={Crosshair} size={56} color={notice.ink} />
          <Text variant="label" color={notice.ink} centred>
            {t('handsFree.centring')}
          </Text>
        </View>
      )}
      {camera === 'tracking' && isPaused && (
        <Button
          kind="pointer"
          tone="primary"
          icon={Crosshair}
          label={t('handsFree.recentre')}
          onSelect={onRecentre}
          style={styles.recentre}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  badge: {
    position: 'absolute',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
  shrinks: { flexShrink: 1 },
  mark: {
    maxWidth: '90%',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
  // Away from the middle, where a head at rest points.
  recentre: { position: 'absolute', bottom: '20%', minHeight: 72, minWidth: 180 },
});
