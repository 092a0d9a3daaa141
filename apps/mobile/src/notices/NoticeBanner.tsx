import { BORDER, radius, space, Text, useTheme } from '@vireo/design';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useService, useServiceState } from '../host';
import { noticesOf } from './notices';

const readingMs = (text: string): number => 2500 + text.length * 70;

/** `raised` keeps it clear of the buttons at the foot of a caregiver's page. */
export function NoticeBanner({ raised }: { raised: boolean }): ReactNode {
  const { t } = useTranslation();
  const { fill, edge, ink } = useTheme().notice;
  const { dismiss } = useService(noticesOf);
  const notice = useServiceState(noticesOf, state => state.notice);
  const text = notice && t(notice.key, { replace: notice.values });

  useEffect(() => {
    if (!text) return;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(dismiss, readingMs(text));
    return () => clearTimeout(timer);
  }, [notice, text, dismiss]);

  return (
    <View role="status" style={[styles.place, raised && styles.raised]}>
      {text !== null && (
        <View style={[styles.banner, { backgroundColor: fill, borderColor: edge }]}>
          <Text variant="label" color={ink} centred>
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  raised: { bottom: 80 },
  banner: {
    maxWidth: 560,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: BORDER,
    borderRadius: radius.lg,
  },
});
