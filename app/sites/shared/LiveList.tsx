import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import { FLOATING_BUTTON_ROOM } from '@/components/ui/Button';

const END_ROOM = { paddingBottom: FLOATING_BUTTON_ROOM };
/** Otherwise an entry that goes into alarm would be put above the top of the view. */
const NO_ANCHOR = { disabled: true };

/** A long list whose order follows live statuses. It returns to its top when `scrollKey` changes. */
export function LiveList<Item>({ scrollKey, ...props }: FlashListProps<Item> & { scrollKey?: string }): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [scrollKey]);
  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={END_ROOM}
      {...props}
    />
  );
}
