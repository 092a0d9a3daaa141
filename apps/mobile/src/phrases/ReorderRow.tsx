import { MIN_TARGET, space, Text, useTheme } from '@vireo/design';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Icon, IconButton } from '../controls';
import { useService } from '../host';
import { phrasebookOf, type Phrase } from '../phrasebook';
import type { Drag } from './drag';
import { CARD_GAP, ListCard } from './ListCard';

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
      style={[styles.row, { height: rowHeight - CARD_GAP }, isLifted && styles.lifted]}
    >
      <GestureDetector gesture={pan}>
        <View testID="drag-handle" collapsable={false} style={styles.handle}>
          <Icon icon={GripVertical} size={24} color={theme.mutedText} />
        </View>
      </GestureDetector>
      <Text variant="label" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      <IconButton
        icon={ArrowUp}
        tone="quiet"
        label={t('phrases.moveUp', { text })}
        disabled={index === 0}
        onSelect={() => void move(id, -1)}
      />
      <IconButton
        icon={ArrowDown}
        tone="quiet"
        label={t('phrases.moveDown', { text })}
        disabled={isLast}
        onSelect={() => void move(id, 1)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingEnd: space.sm },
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
