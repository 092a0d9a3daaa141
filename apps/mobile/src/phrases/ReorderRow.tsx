import { MIN_TARGET, Text, useTheme } from '@vireo/design';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Icon } from '../controls';
import { CARD_GAP, ListCard, MoveButtons } from '../forms';
import { useService } from '../host';
import { phrasebookOf, type Phrase } from '../phrasebook';
import type { Drag } from './drag';

interface Props {
  phrase: Phrase;
  index: number;
  isLast: boolean;
  rowHeight: number;
  drag: Drag;
}

export function ReorderRow({
  phrase: { id, text },
  index,
  isLast,
  rowHeight,
  drag,
}: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { move } = useService(phrasebookOf);
  const isLifted = useStore(drag.state, state => state.lifted?.from === index);
  // The list recycles this row as it scrolls, so only positions on the screen stay true.
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(2)
        .onStart(event => drag.lift(index, event.absoluteY))
        .onUpdate(event => drag.follow(event.absoluteY))
        .onEnd((_, completed) => drag.release(completed)),
    [drag, index]
  );

  return (
    <ListCard
      testID="phrase-row"
      style={[{ height: rowHeight - CARD_GAP }, isLifted && styles.lifted]}
    >
      <GestureDetector gesture={pan}>
        <View testID="drag-handle" collapsable={false} style={styles.handle}>
          <Icon icon={GripVertical} size={24} color={theme.mutedText} />
        </View>
      </GestureDetector>
      <Text variant="label" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      <MoveButtons
        labels={[t('phrases.moveUp', { text }), t('phrases.moveDown', { text })]}
        canMove={step => (step < 0 ? index > 0 : !isLast)}
        onMove={step => void move(id, step)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  lifted: { opacity: 0.35 },
  handle: {
    width: MIN_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  text: { flex: 1 },
});
