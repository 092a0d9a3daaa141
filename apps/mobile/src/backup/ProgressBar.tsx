import { radius, space, Text, useTheme } from '@vireo/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { painted } from '../controls';
import type { Job } from './jobs';

export function ProgressBar({ job, done }: { job: Job; done: number }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const label = t(`backup.working.${job}`);
  const percent = Math.round(done * 100);
  return (
    <View style={styles.centre}>
      <Text variant="heading" centred>
        {label}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, painted(theme.tones.plain)]}
      >
        <View style={{ width: `${percent}%`, backgroundColor: theme.accentText }} />
      </View>
      <Text centred color={theme.mutedText}>
        {t('backup.keepOpen')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  track: { height: 20, flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
});
