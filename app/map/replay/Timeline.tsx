import Slider from '@react-native-community/slider';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { TOUCH_TARGET } from '@/constants/theme';
import { countsByFrame } from '@/domain/map/replay';
import { usePalette } from '@/hooks/useTheme';
import { replica } from '@/store/estate/replica';
import { shownTest } from '@/store/map/overview';
import type { StatusHistory } from '@/store/map/past';

import { useMapFilters } from '../useMapFilters';
import { frameLabel } from './ReplayHeader';
import type { Replay } from './useReplay';

const BARS_HEIGHT = 22;
/** One alarm beside a thousand warnings must still be seen. */
const LOWEST_BAR = 3;

/** How many devices were in alarm or warning in each frame, which shows where to drag the slider. */
function TroubleBars({ history }: { history: StatusHistory }): ReactNode {
  const palette = usePalette();
  const filters = useMapFilters();
  const paths = useMemo(() => {
    const { devices, states } = replica.maps;
    const isShown = shownTest({ ...filters, statuses: [] });
    const runs = [...devices.values()]
      .filter((device) => isShown(device, states.get(device.id)))
      .map(({ id }) => history.runs[id] ?? []);
    const alarms = countsByFrame(runs, history.frames, 'alarm');
    const warnings = countsByFrame(runs, history.frames, 'warning');
    const most = Math.max(...alarms.map((count, frame) => count + warnings[frame]));
    const heightOf = (count: number): number => count && LOWEST_BAR + ((BARS_HEIGHT - 2 * LOWEST_BAR) * count) / most;
    const bar = (height: number, frame: number): string => `M${frame} ${BARS_HEIGHT}v${-height}h1v${height}z`;
    return {
      warning: warnings.map((count, frame) => bar(heightOf(count) + heightOf(alarms[frame]), frame)).join(''),
      alarm: alarms.map((count, frame) => bar(heightOf(count), frame)).join(''),
    };
  }, [history, filters]);
  return (
    <View aria-hidden style={styles.bars}>
      <Svg
        width="100%"
        height={BARS_HEIGHT}
        viewBox={`0 0 ${history.frames} ${BARS_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={paths.warning} fill={palette.warning} />
        <Path d={paths.alarm} fill={palette.alarm} />
      </Svg>
    </View>
  );
}

export function Timeline({ replay, history }: { replay: Replay; history: StatusHistory }): ReactNode {
  const palette = usePalette();
  const lastFrame = history.frames - 1;
  const seek = (frame: number): void => replay.change({ frame: Math.round(frame), playing: false });
  return (
    <View>
      <TroubleBars history={history} />
      <Slider
        aria-label="Replay time"
        // The slider hands its props straight to the native view, which knows no `aria-` names.
        accessibilityLabel="Replay time"
        aria-valuemin={0}
        aria-valuemax={lastFrame}
        aria-valuenow={replay.frame}
        aria-valuetext={frameLabel(replay)}
        tapToSeek
        step={1}
        maximumValue={lastFrame}
        value={replay.frame}
        // A phone's slider may echo the value that it was given, which must not pause the replay.
        onValueChange={(frame) => frame !== replay.frame && seek(frame)}
        onSlidingComplete={seek}
        minimumTrackTintColor={palette.info}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.info}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { marginHorizontal: 10, marginBottom: -18 },
  slider: { height: TOUCH_TARGET },
});
