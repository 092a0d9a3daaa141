import { space, Text, useTheme } from '@vireo/design';
import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { KeptInView } from './KeptInView';
import { useMotionAllowed } from './useMotionAllowed';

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
    <KeptInView contentContainerStyle={styles.centre}>
      <Icon icon={icon} size={44} color={theme.accentText} />
      <Text variant="heading" centred>
        {title}
      </Text>
      <Text color={theme.mutedText} centred style={styles.advice}>
        {advice}
      </Text>
      {children}
    </KeptInView>
  );
}

export function Loading(): ReactNode {
  const { t } = useTranslation();
  const color = useTheme().accentText;
  const maySpin = useMotionAllowed();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.centre}>
      {maySpin && <ActivityIndicator aria-hidden size="large" color={color} />}
      {maySpin === false && <Icon icon={Hourglass} size={36} color={color} />}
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
