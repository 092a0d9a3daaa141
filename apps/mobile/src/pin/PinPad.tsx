import { BORDER, radius, space, Text, useTheme } from '@vireo/design';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, directed, useLayout } from '../controls';

const KEY_WIDTH = 88;

interface Props {
  prompt: string;
  error?: string;
  digits: string;
  length: { min: number; max: number };
  disabled?: boolean;
  onChange(digits: string): void;
}

export function PinPad({ prompt, error, digits, length, disabled, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { height, device } = useLayout();
  const key = { width: KEY_WIDTH, height: height > 560 ? 64 : 44, disabled };
  const digitKey = (digit: string): ReactNode => (
    <ActionButton
      key={digit}
      {...key}
      label={digit}
      fontSize={26}
      onSelect={() => onChange((digits + digit).slice(0, length.max))}
    />
  );

  return (
    <View style={[styles.pad, device === 'sidewaysPhone' && styles.sideways]}>
      <View style={styles.status}>
        <Text centred>{prompt}</Text>
        <View
          accessible
          role="img"
          aria-label={t('pin.entered', { count: digits.length })}
          style={styles.dots}
        >
          {Array.from({ length: Math.max(length.min, digits.length) }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { borderColor: theme.accentText },
                index < digits.length && { backgroundColor: theme.accentText },
              ]}
            />
          ))}
        </View>
        <Text variant="label" role="alert" centred color={theme.errorText} style={styles.error}>
          {error}
        </Text>
      </View>
      <View {...directed('ltr', styles.keys)}>
        {[...'1234567890'].map(digitKey)}
        <ActionButton
          {...key}
          tone="quiet"
          icon={Delete}
          label={t('pin.erase')}
          onSelect={() => onChange(digits.slice(0, -1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  sideways: { flexDirection: 'row', gap: space.xl },
  status: { flexShrink: 1, maxWidth: 420, alignItems: 'center', gap: space.md },
  dots: { flexDirection: 'row', gap: space.md },
  dot: { width: 18, height: 18, borderWidth: BORDER, borderRadius: radius.pill },
  error: { minHeight: 22 },
  keys: {
    width: 3 * KEY_WIDTH + 2 * space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
});
