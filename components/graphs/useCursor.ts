import { useEffect, useState } from 'react';
import type { PressableProps } from 'react-native';

import { SECOND } from '@/domain/time';

/** Long enough to read the values once the hand is out of the way. */
const LINGER = 6 * SECOND;

/** The time under a finger or pointer, and the handlers that follow it. */
export function useCursor(timeAt: (x: number) => number): [time: number | undefined, handlers: PressableProps] {
  const [cursor, setCursor] = useState<{ time?: number; lifted?: boolean }>({});
  useEffect(() => {
    if (!cursor.lifted) return;
    const timer = setTimeout(() => setCursor({}), LINGER);
    return () => clearTimeout(timer);
  }, [cursor]);
  const moveTo = (x: number): void => setCursor({ time: timeAt(x) });
  return [
    cursor.time,
    {
      onPressIn: ({ nativeEvent }) => moveTo(nativeEvent.locationX),
      onPressMove: ({ nativeEvent }) => moveTo(nativeEvent.locationX),
      onPressOut: () => setCursor(({ time }) => ({ time, lifted: true })),
      onPointerMove: ({ nativeEvent }) => moveTo(nativeEvent.offsetX),
      onHoverOut: () => setCursor({}),
    },
  ];
}
