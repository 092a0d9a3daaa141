import { space } from '@vireo/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls';

const PERIODS = [7, 30];

interface Props {
  days: number;
  onChange(days: number): void;
}

export function PeriodPicker({ days, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('insights.period')} style={styles.row}>
      {PERIODS.map(count => (
        <Button
          key={count}
          grows
          role="radio"
          checked={count === days}
          tone={count === days ? 'primary' : 'quiet'}
          label={t('insights.days', { count })}
          onSelect={() => onChange(count)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm } });
