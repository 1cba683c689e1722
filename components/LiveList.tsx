import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

import { FLOATING_BUTTON_ROOM } from './ui/Button';

const END_ROOM = { paddingBottom: FLOATING_BUTTON_ROOM };
/** As on phones. FlashList's default for the web draws twice as many rows out of sight. */
const DRAW_DISTANCE = 250;
/** Otherwise the first screenful is drawn and measured two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };
/** Otherwise an entry that goes into alarm would be put above the top of the view. */
const NO_ANCHOR = { disabled: true };

/** On the web a covered screen has no layout, so its rows measure 0 and FlashList mounts thousands to fill the view. */
export const FREEZES_WHEN_COVERED = Platform.OS === 'web';

/** A screen's long list, whose order may follow live statuses. It returns to its top when `scrollKey` changes. */
export function LiveList<Item>(props: FlashListProps<Item> & { scrollKey?: string }): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [props.scrollKey]);
  const covered = !useIsFocused() && FREEZES_WHEN_COVERED;
  // The rows are held at once. The freeze follows a render later, so that a dialog within the list can still close.
  const [held, setHeld] = useState(props);
  if (!covered && held !== props) setHeld(props);
  const { scrollKey, ...listProps } = held;
  const [blurred, setBlurred] = useState(true);
  useFocusEffect(
    useCallback(() => {
      setBlurred(false);
      return () => setBlurred(true);
    }, []),
  );
  return (
    <Freeze freeze={covered && blurred}>
      <FlashList
        ref={list}
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_DRAW}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHOR}
        contentContainerStyle={END_ROOM}
        {...listProps}
      />
    </Freeze>
  );
}
