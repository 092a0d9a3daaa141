import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SelectionScope } from '../selection';
import { TouchShield } from './TouchShield';

interface Props {
  /** Laid over the children, which keep their state but can no longer be reached. */
  by: ReactNode;
  /** Leaves the children showing through, as behind a dialog. */
  seeThrough?: boolean;
  children: ReactNode;
}

export function Cover({ by, seeThrough, children }: Props): ReactNode {
  const covered = Boolean(by);
  return (
    <View style={styles.fill}>
      <View
        style={[styles.fill, covered && !seeThrough && styles.hidden]}
        aria-hidden={covered}
        inert={covered}
      >
        <SelectionScope active={!covered}>{children}</SelectionScope>
      </View>
      {covered && (
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {by}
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
