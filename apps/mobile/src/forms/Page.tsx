import { space, Text, useTheme } from '@vireo/design';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, useLayout } from '../controls';
import { SelectionScope } from '../selection';

interface Props {
  title: string;
  onBack?(): void;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a long list. */
  scrolls?: boolean;
  /** Lets the content use the whole width. */
  wide?: boolean;
  children: ReactNode;
}

/** A caregiver's screen: a title over a column that scrolls and stays clear of the keyboard. */
export function Page({ title, onBack, footer, scrolls = true, wide, children }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const top = useSafeAreaInsets().top + useLayout().topBarHeight;
  const column = [styles.column, !wide && styles.narrow];
  return (
    <SelectionScope direct>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <View style={[column, styles.bar]}>
          {onBack && (
            <IconButton
              icon={ArrowLeft}
              directional
              tone="quiet"
              label={t('common.back')}
              onSelect={onBack}
            />
          )}
          <Text variant="title" role="heading" style={styles.fill}>
            {title}
          </Text>
        </View>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, styles.list]}>{children}</View>
        )}
        {footer !== undefined && (
          <View style={[styles.footer, { borderColor: theme.divider }]}>
            <View style={[column, styles.bar]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SelectionScope>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  narrow: { maxWidth: 720 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    minHeight: 64,
  },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  list: { gap: space.sm },
  footer: { borderTopWidth: 1 },
});
