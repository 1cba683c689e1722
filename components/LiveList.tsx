import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

import { FLOATING_BUTTON_ROOM } from './ui/Button';
import { LongList, type LongListProps } from './ui/LongList';

const END_ROOM = { paddingBottom: FLOATING_BUTTON_ROOM };

/** On the web a covered screen has no layout, so its rows measure 0 and FlashList mounts thousands to fill the view. */
export const FREEZES_WHEN_COVERED = Platform.OS === 'web';

/** A screen's long list, whose order may follow live statuses. */
export function LiveList<Item>(props: LongListProps<Item>): ReactNode {
  const covered = !useIsFocused() && FREEZES_WHEN_COVERED;
  // The rows are held at once. The freeze follows a render later, so that a dialog within the list can still close.
  const [held, setHeld] = useState(props);
  if (!covered && held !== props) setHeld(props);
  const [blurred, setBlurred] = useState(covered);
  useFocusEffect(
    useCallback(() => {
      setBlurred(false);
      return () => setBlurred(true);
    }, []),
  );
  const list = useMemo(() => <LongList contentContainerStyle={END_ROOM} {...held} />, [held]);
  return <Freeze freeze={covered && blurred}>{list}</Freeze>;
}
