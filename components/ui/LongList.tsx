import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';

/** FlashList lays out every row that it is given, so it gets the rest only when the user nears the end of these. */
const FIRST_ROWS = 100;
/** Until the list is first moved, one or two rows out of sight will do. Then as on phones: the web's default is twice that. */
const DRAW_DISTANCE = { unmoved: 40, moved: 250 };
/** Otherwise the first screenful is drawn and measured two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 16 };
/** Otherwise an entry that goes into alarm, or that a shorter search finds, would be put above the top of the view. */
const NO_ANCHOR = { disabled: true };

export interface LongListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'onScroll' | 'onEndReached'> {
  data: readonly Item[];
  /** The list returns to its top when this changes. */
  scrollKey?: string;
}

/** A list that opens as quickly with 50,000 rows as with 50. */
export function LongList<Item>({ data, scrollKey, ListFooterComponent, ...props }: LongListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  const [moved, setMoved] = useState(false);
  const [wholeFor, setWholeFor] = useState<string | undefined | null>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [scrollKey]);
  const cut = data.length > FIRST_ROWS && wholeFor !== scrollKey;
  return (
    <FlashList
      ref={list}
      data={useMemo(() => (cut ? data.slice(0, FIRST_ROWS) : data), [cut, data])}
      drawDistance={DRAW_DISTANCE[moved ? 'moved' : 'unmoved']}
      onScroll={moved ? undefined : () => setMoved(true)}
      onEndReached={cut ? () => setWholeFor(scrollKey) : undefined}
      onEndReachedThreshold={2}
      ListFooterComponent={cut ? undefined : ListFooterComponent}
      overrideProps={FIRST_DRAW}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      {...props}
    />
  );
}
