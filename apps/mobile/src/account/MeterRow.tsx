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

export function MeterRow({ label, used, limit, hint }: Props): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const share = Math.min(1, used / limit);
  const reading = t('account.meters.reading', { used, limit });
  const backgroundColor = share >= NEARLY_USED ? tones.warning.edge : tones.primary.fill;
  return (
    <View style={styles.row}>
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
        <View style={styles.figures}>
          <Text variant="label">{label}</Text>
          <Text variant="heading">{reading}</Text>
        </View>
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
  row: { gap: space.sm, padding: space.lg },
  meter: { gap: space.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  track: {
    height: 14,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  fill: { minWidth: space.sm },
});
