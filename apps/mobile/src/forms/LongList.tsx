import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';
import { STILL } from '../controls';
import { CARD_GAP } from './ListCard';

/** By default the list fills the screen a few rows at a time, and measures after each. */
const AT_ONCE = { initialDrawBatchSize: 10 };
/** At first just enough that a row crosses the edge, so that moving the focus to it scrolls. */
const DRAWN_AHEAD = { atFirst: CARD_GAP, scrolling: 250 };

export function LongList<Item extends { id: string }>(
  props: Omit<FlashListProps<Item>, 'onScroll'> & { ref?: Ref<FlashListRef<Item>> }
): ReactNode {
  const [hasScrolled, setScrolled] = useState(false);
  return (
    <FlashList
      // An id may be empty, and a key may not.
      keyExtractor={({ id }) => `item ${id}`}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STILL}
      overrideProps={AT_ONCE}
      drawDistance={hasScrolled ? DRAWN_AHEAD.scrolling : DRAWN_AHEAD.atFirst}
      onScroll={() => setScrolled(true)}
      {...props}
    />
  );
}
