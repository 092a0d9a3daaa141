import { space, Text } from '@vireo/design';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls';
import type { Range } from '../settings';
import { rowStyle, RowText, type RowTextProps } from './RowText';

interface Props extends RowTextProps {
  value: number;
  range: Range;
  format?(value: number): string;
  onChange(value: number): void;
}

export function StepperRow({ value, range, format = String, onChange, ...text }: Props): ReactNode {
  const { t } = useTranslation();
  const { min, max, step } = range;
  const move = (by: number): void =>
    onChange(Math.min(max, Math.max(min, Number((value + by).toFixed(2)))));
  return (
    <View style={[rowStyle, styles.wraps]}>
      <RowText {...text} />
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('common.decrease', { name: text.label })}
          disabled={value <= min}
          onSelect={() => move(-step)}
        />
        <Text variant="label" centred aria-live="polite" style={styles.value}>
          {format(value)}
        </Text>
        <IconButton
          icon={Plus}
          label={t('common.increase', { name: text.label })}
          disabled={value >= max}
          onSelect={() => move(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wraps: { flexWrap: 'wrap' },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  value: { minWidth: 52 },
});
