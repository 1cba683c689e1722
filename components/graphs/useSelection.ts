import { useRef, useState } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps } from 'react-native';

import type { Period } from '@/domain/graphs/ranges';

/** A shorter drag is a tap that slipped. */
const LEAST_DRAG = 10;

/** Leaves upright swipes to the browser's scrolling, and keeps a mouse from selecting the labels. */
export const SIDEWAYS_DRAG: object = Platform.OS === 'web' ? { touchAction: 'pan-y', userSelect: 'none' } : {};

interface Selection {
  span: Period | undefined;
  /** The finger has lifted. */
  isChosen: boolean;
  handlers: ViewProps;
  clear(): void;
}

/** The span of time that a sideways drag covers. */
export function useSelection(timeAt: (x: number) => number): Selection {
  const start = useRef({ pageX: 0, pageY: 0, locationX: 0 });
  const [selected, setSelected] = useState<{ span: Period; isChosen: boolean }>();
  const clear = (): void => setSelected(undefined);

  function select({ nativeEvent }: GestureResponderEvent, isChosen: boolean): void {
    const { locationX, pageX } = start.current;
    const ends = [locationX, locationX + nativeEvent.pageX - pageX].map(timeAt);
    const span = { from: Math.min(...ends), to: Math.max(...ends) };
    setSelected(span.from < span.to ? { span, isChosen } : undefined);
  }

  const handlers: ViewProps = {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY, locationX } }) {
      start.current = { pageX, pageY, locationX };
      return false;
    },
    onMoveShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      return Math.abs(pageX - start.current.pageX) > Math.max(LEAST_DRAG, Math.abs(pageY - start.current.pageY));
    },
    // On Android, true keeps the scroll view from taking the drag back.
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
    onResponderMove: (event) => select(event, false),
    onResponderRelease: (event) => select(event, true),
    onResponderTerminate: clear,
  };
  return { span: selected?.span, isChosen: selected?.isChosen ?? false, handlers, clear };
}
