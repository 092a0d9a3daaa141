import { radius, space, Text, useTheme } from '@vireo/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const NEARLY_USED = 0.9;

interface Props {
  label: string;
  used: number;
  limit: number;
  hint: string;
}

export function UsageMeter({ label, used, limit, hint }: Props): ReactNode {
  const { t } = useTranslation();
  const { tones, mutedText } = useTheme();
  const share = Math.min(1, used / limit);
  const reading = t('account.meters.reading', { used, limit });
  const backgroundColor = share >= NEARLY_USED ? tones.warning.edge : tones.primary.fill;
  return (
    <View style={styles.cell}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={limit}
        aria-valuenow={used}
        aria-valuetext={reading}
        style={styles.meter}
      >
        <Text variant="label" color={mutedText}>
          {label}
        </Text>
        <Text variant="title">{reading}</Text>
        <View
          style={[
            styles.track,
            { backgroundColor: tones.quiet.fill, borderColor: tones.plain.edge },
          ]}
        >
          {used > 0 && <View style={[styles.fill, { backgroundColor, flex: share }]} />}
          <View style={{ flex: 1 - share }} />
        </View>
      </View>
      <Text variant="caption">{hint}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 250, gap: space.sm },
  meter: { gap: space.xs },
  track: {
    height: 14,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  fill: { minWidth: space.sm },
});
