import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Palette } from '@/constants/theme';
import type { TodayItem } from '@/domain/today/calls';
import { usePalette } from '@/hooks/useTheme';

const HEIGHT = 28;
const EDGE = 2;
/** At least this share of the range between the marks is shown, so that ripple does not look like a plunge. */
const LEAST_SHOWN = 0.4;

interface TrendLineProps {
  item: Pick<TodayItem, 'trend' | 'marks'>;
  colour: keyof Palette;
  width?: number;
}

export function TrendLine({ item: { trend, marks }, colour, width = 60 }: TrendLineProps): ReactNode {
  const known = trend.filter((value) => value !== null);
  const [lowest, highest] = [Math.min(...known), Math.max(...known)];
  const range = marks.low === null || marks.high === null ? Math.abs(highest) / 4 : marks.high - marks.low;
  const spare = Math.max(0, LEAST_SHOWN * range - (highest - lowest)) / 2;
  const x = scaleLinear([0, trend.length - 1], [EDGE, width - EDGE]);
  const y = scaleLinear([lowest - spare, highest + spare], [HEIGHT - EDGE, EDGE]);
  const trace = line<number | null>(
    (_value, index) => x(index),
    (value) => y(value ?? 0),
  ).defined((value) => value !== null);
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Path
        d={trace(trend) ?? ''}
        fill="none"
        stroke={usePalette()[colour]}
        strokeWidth={1.75}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
