import type { FlashListRef } from '@shopify/flash-list';
import { MIN_TARGET, radius, space, Text, useTextStyle, useTheme } from '@vireo/design';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { painted } from '../controls';
import { CARD_GAP, ListCard, LongList } from '../forms';
import { useService } from '../host';
import { phrasebookOf, type Phrase } from '../phrasebook';
import { createDrag, type Drag } from './drag';
import { ReorderRow } from './ReorderRow';

interface Props {
  phrases: readonly Phrase[];
}

/** The row under the finger, and a line where it would drop. */
function LiftedRow({
  phrases,
  drag,
  rowHeight,
}: Props & { drag: Drag; rowHeight: number }): ReactNode {
  const theme = useTheme();
  const lifted = useStore(drag.state, state => state.lifted);
  if (!lifted) return null;
  return (
    <>
      <ListCard
        style={[
          styles.floating,
          styles.row,
          painted(theme.tones.current),
          { top: lifted.top, height: rowHeight - CARD_GAP },
        ]}
      >
        <Text variant="label" numberOfLines={2}>
          {phrases[lifted.from]?.text}
        </Text>
      </ListCard>
      <View
        style={[
          styles.floating,
          styles.line,
          { top: lifted.gapTop, backgroundColor: theme.accentText },
        ]}
      />
    </>
  );
}

/** A folder's phrases, each with a handle to drag and buttons that do the same. */
export function ReorderList({ phrases }: Props): ReactNode {
  const { move } = useService(phrasebookOf);
  const list = useRef<FlashListRef<Phrase>>(null);
  const rowHeight =
    Math.max(2 * (useTextStyle('label').lineHeight ?? 0), MIN_TARGET) + space.xl + CARD_GAP;

  const drag = useMemo(
    () =>
      createDrag({
        measure: () => ({
          rowHeight,
          count: phrases.length,
          height: list.current?.getWindowSize().height ?? 0,
          offset: list.current?.getAbsoluteLastScrollOffset() ?? 0,
        }),
        scrollTo: offset => list.current?.scrollToOffset({ offset, animated: false }),
        move(from, to) {
          const phrase = phrases[from];
          if (phrase) void move(phrase.id, to - from);
        },
      }),
    [phrases, rowHeight, move]
  );
  useEffect(() => () => drag.release(false), [drag]);

  return (
    <GestureHandlerRootView style={styles.list}>
      <LongList
        ref={list}
        data={phrases}
        renderItem={({ item, index }) => (
          <ReorderRow
            {...{ index, rowHeight, drag }}
            phrase={item}
            isLast={index === phrases.length - 1}
          />
        )}
      />
      <LiftedRow {...{ phrases, drag, rowHeight }} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  floating: { position: 'absolute', start: 0, end: 0, pointerEvents: 'none' },
  row: { start: space.xl, end: space.xl, paddingHorizontal: space.xl, zIndex: 1 },
  line: { height: 4, marginTop: -CARD_GAP / 2 - 2, borderRadius: radius.pill },
});
