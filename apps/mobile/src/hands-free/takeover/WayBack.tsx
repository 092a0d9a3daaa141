import { radius, space, Text, useTheme } from '@vireo/design';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, painted, useLayout } from '../../controls';
import { useHost } from '../../host';
import { Selectable, SelectionScope } from '../../selection';
import { watchAttendance } from '../attendance';

/**
 * Someone who cannot aim may open a caregiver's page by accident, and cannot hit Board to leave.
 * So once the page lies unused, all of it becomes that button.
 */
export function WayBack({ onGo }: { onGo(): void }): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { device, topBarHeight, navigationSize } = useLayout();
  const [isOffered, setOffered] = useState(false);

  useEffect(() => {
    if (isOffered) return;
    return watchAttendance(host, Keyboard, isAttended => setOffered(!isAttended));
  }, [host, isOffered]);

  function go(): void {
    setOffered(false);
    onGo();
  }

  if (!isOffered) return null;
  const insideFrame =
    device === 'sidewaysPhone'
      ? { marginStart: navigationSize + Math.max(insets.left, insets.right) }
      : { marginTop: insets.top + topBarHeight, marginBottom: insets.bottom + navigationSize };
  return (
    <View style={[StyleSheet.absoluteFill, insideFrame, { backgroundColor: theme.scrim }]}>
      <Selectable label={t('handsFree.wayBack')} onSelect={go} style={styles.everywhere}>
        <View style={[styles.card, painted(theme.tones.plain)]}>
          <Text variant="heading" centred>
            {t('handsFree.wayBack')}
          </Text>
        </View>
      </Selectable>
      <SelectionScope direct>
        <Button
          label={t('handsFree.stay')}
          onSelect={() => setOffered(false)}
          style={styles.stay}
        />
      </SelectionScope>
    </View>
  );
}

const styles = StyleSheet.create({
  everywhere: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  card: { padding: space.xl, borderRadius: radius.lg },
  stay: { position: 'absolute', top: space.lg, end: space.lg },
});
