import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { STILL } from '../controls';

/** By default the list fills the screen a few rows at a time, and measures after each. */
const AT_ONCE = { initialDrawBatchSize: 10 };

export function LongList<Item extends { id: string }>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
): ReactNode {
  return (
    <FlashList
      // An id may be empty, and a key may not.
      keyExtractor={({ id }) => `item ${id}`}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STILL}
      overrideProps={AT_ONCE}
      drawDistance={75}
      {...props}
    />
  );
}
