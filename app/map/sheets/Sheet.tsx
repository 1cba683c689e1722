import { clamp, minBy } from 'es-toolkit';
import { createContext, use, useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, Easing, PanResponder, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

/** The share of the map that a sheet may cover until it is pulled up. */
export const MOST_COVERED_AT_REST = 0.62;
/** A flick carries the sheet on for this long. */
const COAST_MS = 150;
const SMALLEST_DRAG = 6;

interface Room {
  room: number;
  /** Reports how much of the map is covered. Undefined while that is not known. */
  onRest(height: number | undefined): void;
}

/** Given where sheets rise from the bottom. Without it, a sheet fills the panel that it is in. */
export const SheetRoom = createContext<Room | null>(null);

interface SheetProps {
  label: string;
  /** Always in sight, and what the sheet is dragged by. */
  header: ReactNode;
  /** The height of the whole content, if it is known yet. */
  contentHeight: number | undefined;
  /** How much of the content to show at rest, when not all. */
  peekHeight?: number;
  children: ReactNode;
}

const STOPS = ['low', 'rest', 'high'] as const;

function RisingSheet({
  label,
  header,
  contentHeight,
  peekHeight = Infinity,
  room,
  onRest,
  children,
}: SheetProps & Room): ReactNode {
  const palette = usePalette();
  const [height] = useState(() => new Animated.Value(0));
  const [headerHeight, setHeaderHeight] = useState(0);
  // An object, so that a drag that ends at the stop it began from still settles.
  const [place, setPlace] = useState<{ stop: (typeof STOPS)[number] }>({ stop: 'rest' });
  const heights = useMemo(() => {
    const high = Math.min(headerHeight + (contentHeight ?? 0), room - SPACE.s);
    return { low: headerHeight, rest: Math.min(high, headerHeight + peekHeight, room * MOST_COVERED_AT_REST), high };
  }, [headerHeight, contentHeight, peekHeight, room]);
  const target = heights[place.stop];

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    Animated.timing(height, { toValue: target, duration: 180, easing, useNativeDriver: false }).start();
  }, [height, target, place]);

  const covered =
    headerHeight > 0 && contentHeight !== undefined ? Math.round(Math.min(target, heights.rest)) : undefined;
  useLayoutEffect(() => {
    onRest(covered);
    return () => onRest(undefined);
  }, [onRest, covered]);

  const drag = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dy }) => Math.abs(dy) > SMALLEST_DRAG,
        onPanResponderMove: (_event, { dy }) => height.setValue(clamp(target - dy, heights.low, heights.high)),
        onPanResponderTerminate: () => setPlace((current) => ({ ...current })),
        onPanResponderRelease(_event, { dy, vy }) {
          const aim = target - dy - vy * COAST_MS;
          setPlace({ stop: minBy(STOPS, (stop) => Math.abs(heights[stop] - aim)) });
        },
      }),
    [height, heights, target],
  );

  const canRise = target < heights.high;
  const nextStop = target !== heights.rest ? 'rest' : canRise ? 'high' : 'low';
  return (
    <Animated.View role="region" aria-label={label} style={[styles.sheet, { height, backgroundColor: palette.card }]}>
      <View
        {...drag.panHandlers}
        style={styles.header}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeaderHeight(layout.height)}
      >
        {header}
        <Touchable
          aria-label={canRise ? 'Expand the sheet' : 'Lower the sheet'}
          onPress={() => setPlace({ stop: nextStop })}
          style={styles.handle}
        >
          <View style={[styles.grip, { backgroundColor: palette.outline }]} />
        </Touchable>
      </View>
      {/* The content has its final height at once, so that it is not laid out again on every frame of the rise. */}
      <View style={[styles.fill, { minHeight: heights.rest - headerHeight }]}>{children}</View>
    </Animated.View>
  );
}

export function Sheet(props: SheetProps): ReactNode {
  const room = use(SheetRoom);
  if (room) return <RisingSheet {...props} {...room} />;
  return (
    <View role="region" aria-label={props.label} style={styles.fill}>
      {props.header}
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    boxShadow: '0 -2px 12px rgba(2, 6, 23, 0.3)',
  },
  header: { paddingTop: SPACE.s, userSelect: 'none' },
  handle: { position: 'absolute', top: 0, alignSelf: 'center', alignItems: 'center', width: 88, paddingTop: 6 },
  grip: { width: 36, height: 4, borderRadius: 2 },
});
