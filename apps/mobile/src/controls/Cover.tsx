import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHost } from '../host';
import { SelectionScope, useBorrowedFocus, useScope } from '../selection';
import { TouchShield } from './TouchShield';

interface Props {
  /** Laid over the children, which keep their state but can no longer be reached. */
  by: ReactNode;
  /** Leaves the children showing through, as behind a dialog. */
  seeThrough?: boolean;
  /** Closes it. Android's Back button then does this, instead of leaving the screen underneath. */
  onBack?(): void;
  children: ReactNode;
}

function BackListener({ onBack }: { onBack(): void }): null {
  const host = useHost();
  const scope = useScope();
  const takeBack = useEffectEvent(() => {
    if (!scope.isActive()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    const listening = host.onBack?.(() => takeBack());
    return () => listening?.remove();
  }, [host]);
  return null;
}

export function Cover({ by, seeThrough, onBack, children }: Props): ReactNode {
  const covered = Boolean(by);
  const focus = useBorrowedFocus(covered);
  return (
    <View style={styles.fill}>
      <View
        // Otherwise a phone makes this view only when covering, and moves every child into it.
        collapsable={false}
        style={[styles.fill, covered && !seeThrough && styles.hidden]}
        aria-hidden={covered}
        inert={covered}
      >
        <SelectionScope active={!covered}>{children}</SelectionScope>
      </View>
      {covered && (
        <View {...focus} collapsable={false} style={StyleSheet.absoluteFill}>
          {by}
          {onBack && <BackListener onBack={onBack} />}
        </View>
      )}
      <TouchShield after={covered} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Unlike `display: none`, these keep the layout, so a grid need not be measured again.
  hidden: { opacity: 0, visibility: 'hidden' },
});
