import { space } from '@vireo/design';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../controls';

const MOVES = [
  { step: -1, icon: ArrowUp, place: 0 },
  { step: 1, icon: ArrowDown, place: 1 },
] as const;

interface MoveProps {
  labels: [up: string, down: string];
  canMove(step: -1 | 1): boolean;
  onMove(step: -1 | 1): void;
}

export function MoveButtons({ labels, canMove, onMove }: MoveProps): ReactNode {
  return MOVES.map(({ step, icon, place }) => (
    <IconButton
      key={step}
      icon={icon}
      tone="quiet"
      label={labels[place]}
      disabled={!canMove(step)}
      onSelect={() => onMove(step)}
    />
  ));
}

interface FooterProps {
  labels: Record<'add' | 'reorder' | 'done', string>;
  count: number;
  reordering: boolean;
  onReordering(reordering: boolean): void;
  onAdd(): void;
}

/** The footer of a list that can be added to and put in order. */
export function ListFooter({
  labels,
  count,
  reordering,
  onReordering,
  onAdd,
}: FooterProps): ReactNode {
  const button = { grows: true, style: styles.action, onSelect: () => onReordering(!reordering) };
  if (reordering) return <Button {...button} tone="primary" icon={Check} label={labels.done} />;
  return (
    <View style={styles.actions}>
      {count > 1 && <Button {...button} icon={ArrowUpDown} label={labels.reorder} />}
      <Button {...button} tone="primary" icon={Plus} label={labels.add} onSelect={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { paddingHorizontal: space.sm },
});
