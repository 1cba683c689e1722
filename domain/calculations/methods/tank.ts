import { clamp } from 'es-toolkit';

export const TANK_SHAPES = ['upright', 'horizontal_cylinder'] as const;

export interface Tank {
  empty: number;
  full: number;
  shape?: (typeof TANK_SHAPES)[number];
}

/** The share of its volume, from 0 to 1. A distance to the water reads less when full, a depth or pressure more. */
export function tankShare({ empty, full, shape }: Tank, reading: number): number {
  const height = clamp((reading - empty) / (full - empty), 0, 1);
  if (shape !== 'horizontal_cylinder') return height;
  const wettedAngle = 2 * Math.acos(1 - 2 * height);
  return (wettedAngle - Math.sin(wettedAngle)) / (2 * Math.PI);
}

/**
 * A distance sensor that is unplugged or fouled reads next to nothing (a Dragino sends 0 or 20 mm), which is far nearer
 * than the water can come. Held at full, that would clear the alarm of an empty tank.
 */
export function isEchoLost({ empty, full }: Tank, reading: number): boolean {
  return empty > full && full > 0 && reading <= full / 5;
}
