import { space, Text, useTheme } from '@vireo/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  advice: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, advice, children }: Props): ReactNode {
  const theme = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      <Icon icon={icon} size={44} color={theme.accentText} />
      <Text variant="heading" centred>
        {title}
      </Text>
      <Text color={theme.mutedText} centred style={styles.advice}>
        {advice}
      </Text>
      {children}
    </ScrollView>
  );
}

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.centre}>
      <ActivityIndicator
        size="large"
        color={useTheme().accentText}
        aria-label={t('common.loading')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  advice: { maxWidth: 420 },
});
