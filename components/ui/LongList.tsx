import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';

import { afterPaint } from './afterPaint';

/** FlashList lays out every row that it is given, so it gets the rest only when the user nears the end of these. */
const FIRST_ROWS = 100;
/** Rows out of sight: none hold up the first frame, and one or two will do until the list is moved. */
const DRAW_DISTANCE = { opening: 0, resting: 40, moved: 250 };
const OPENING_MS = 100;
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
  const [drawDistance, setDrawDistance] = useState(DRAW_DISTANCE.opening);
  const [wholeFor, setWholeFor] = useState<string | undefined | null>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [scrollKey]);
  useEffect(() => afterPaint(OPENING_MS, () => setDrawDistance((now) => Math.max(now, DRAW_DISTANCE.resting))), []);
  const cut = data.length > FIRST_ROWS && wholeFor !== scrollKey;
  return (
    <FlashList
      ref={list}
      data={useMemo(() => (cut ? data.slice(0, FIRST_ROWS) : data), [cut, data])}
      drawDistance={drawDistance}
      onScroll={() => setDrawDistance(DRAW_DISTANCE.moved)}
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
