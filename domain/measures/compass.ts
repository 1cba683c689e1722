const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** The nearest of the eight points, for degrees clockwise from north. */
export function compassPoint(degrees: number): string {
  return POINTS[Math.round(degrees / 45 + POINTS.length) % POINTS.length];
}
