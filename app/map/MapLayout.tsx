import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsWide, usePalette } from '@/hooks/useTheme';
import type { Insets } from '@/map/protocol';

import { MOST_COVERED_AT_REST, SheetRoom } from './sheets/Sheet';

const PANEL_WIDTH = 400;
/** In a narrower window two panels would leave no map, so a sheet takes the place of the list. */
const TWO_PANELS_FROM = 1280;

/** Stands in until the list has been measured. */
const USUAL_LIST_SHARE = 0.25;

interface MapLayoutProps {
  header: ReactNode;
  search: ReactNode;
  /** The count chips and notices, which make way for a sheet on a phone. */
  summary: ReactNode;
  /** Covers the list, and on a phone the map. */
  results: ReactNode;
  list: ReactNode;
  sheet: ReactNode;
  buttons: ReactNode;
  legend: ReactNode;
  /** A prompt, or the controls of a replay or an edit. On a phone it takes the place of the sheets. */
  bar: ReactNode;
  /** Lies over the map and under its controls. */
  frame: ReactNode;
  map(insets: Insets): ReactNode;
}

function useHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  // A screen behind another has no size on the web.
  return [height, ({ nativeEvent: { layout } }) => layout.width > 0 && setHeight(Math.round(layout.height))];
}

/** Controls float over the map and sheets rise from below it, until there is room for panels at its sides. */
export function MapLayout({ header, search, summary, results, list, sheet, ...parts }: MapLayoutProps): ReactNode {
  const palette = usePalette();
  const wide = useIsWide();
  const window = useWindowDimensions();
  const bottomInset = useBottomInset();
  const [stageHeight, onStageLayout] = useHeight();
  const [topHeight, onTopLayout] = useHeight();
  const [barHeight, onBarLayout] = useHeight();
  const [sheetHeight, setSheetHeight] = useState<number>();
  const room = (stageHeight || window.height) - bottomInset;
  const sheetRoom = useMemo(() => ({ room, onRest: setSheetHeight }), [room]);

  const atRight = window.width >= TWO_PANELS_FROM && sheet;
  const atBottom = !wide && !parts.bar && (sheet || list);
  const crowded = !wide && Boolean(sheet || results);
  const covered = atBottom ? (sheetHeight ?? room * (sheet ? MOST_COVERED_AT_REST : USUAL_LIST_SHARE)) : 0;
  const legend = !crowded && parts.legend;
  const barInPanel = wide && !list;
  const bar = !barInPanel && parts.bar;
  const insets = {
    top: wide ? 0 : topHeight,
    right: (atRight ? PANEL_WIDTH : 0) + (crowded ? 0 : TOUCH_TARGET + SPACE.m),
    bottom: bottomInset + covered + barHeight,
    left: 0,
  };
  const background = { backgroundColor: palette.background, borderColor: palette.border };

  return (
    <View style={[styles.screen, background]}>
      {wide && (
        <View style={[styles.leftPanel, background]}>
          {header}
          <Column gap="xs" style={styles.finder}>
            {search}
            {summary}
            {barInPanel && parts.bar}
          </Column>
          {results || (!atRight && sheet) || list}
        </View>
      )}
      <Column fill gap="none">
        {!wide && header}
        <View style={styles.stage} onLayout={onStageLayout}>
          <View style={[styles.overlay, { bottom: bottomInset, right: atRight ? PANEL_WIDTH : 0 }]}>
            {!wide && (
              <Column gap="xs" style={[styles.top, !!results && background]} onLayout={onTopLayout}>
                {search}
                <Column gap="xs" style={[styles.passive, crowded && styles.away]}>
                  {summary}
                </Column>
              </Column>
            )}
            {!wide && results ? (
              <View style={[styles.stage, background]}>{results}</View>
            ) : (
              <>
                <View style={styles.middle}>{!crowded && parts.buttons}</View>
                <Column
                  gap="s"
                  style={[styles.bar, { marginBottom: covered }, !!(legend || bar) && styles.padded]}
                  onLayout={onBarLayout}
                >
                  {legend}
                  {bar}
                </Column>
                <SheetRoom value={sheetRoom}>{atBottom}</SheetRoom>
              </>
            )}
          </View>
          {!!atRight && <View style={[styles.rightPanel, background]}>{atRight}</View>}
          {/* Last, so that the keyboard and screen readers reach the list of problems before the pins. */}
          {parts.map(insets)}
          <View style={[styles.frame, { bottom: bottomInset }]}>{parts.frame}</View>
        </View>
      </Column>
    </View>
  );
}

const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  leftPanel: { width: PANEL_WIDTH, borderRightWidth: 1 },
  rightPanel: { position: 'absolute', top: 0, right: 0, bottom: 0, zIndex: 1, width: PANEL_WIDTH, borderLeftWidth: 1 },
  finder: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
  stage: { flex: 1, overflow: 'hidden' },
  overlay: { ...FILL, zIndex: 1, pointerEvents: 'box-none' },
  top: { paddingHorizontal: SPACE.m, paddingTop: SPACE.s, pointerEvents: 'box-none' },
  middle: { flex: 1, pointerEvents: 'box-none' },
  passive: { pointerEvents: 'box-none' },
  away: { display: 'none' },
  bar: { width: '100%', maxWidth: 760, alignSelf: 'center', pointerEvents: 'box-none' },
  padded: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.m },
  frame: { ...FILL, pointerEvents: 'none' },
});
