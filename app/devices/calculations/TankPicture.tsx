import { useId, type ReactNode } from 'react';
import Svg, { ClipPath, Defs, Line, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/useTheme';

const WALL = { x: 3, y: 12, width: 84, height: 84 };
const INSIDE = { x: 7, y: 16, width: 76, height: 76 };

interface TankPictureProps {
  /** How high the water stands, from 0 to 1. */
  height: number;
  isLying: boolean;
  sensorOnTop: boolean;
}

export function TankPicture({ height, isLying, sensorOnTop }: TankPictureProps): ReactNode {
  const palette = usePalette();
  const clipId = `tank${useId().replace(/\W/g, '')}`;
  const surface = INSIDE.y + INSIDE.height * (1 - height);
  const sensorY = sensorOnTop ? WALL.y : WALL.y + WALL.height;
  return (
    <Svg width={90} height={104} aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...INSIDE} rx={isLying ? INSIDE.width / 2 : 5} />
        </ClipPath>
      </Defs>
      <Rect {...WALL} rx={isLying ? WALL.width / 2 : 8} fill="none" stroke={palette.outline} strokeWidth={2} />
      <Rect {...INSIDE} y={surface} fill={palette.info} opacity={0.75} clipPath={`url(#${clipId})`} />
      <Line x1={45} x2={45} y1={sensorY} y2={surface} stroke={palette.accent} strokeWidth={2} strokeDasharray="3 3" />
      <Rect x={35} y={sensorY - 6} width={20} height={12} rx={3} fill={palette.accent} />
    </Svg>
  );
}
