/** The closed ring of a square whose south-west corner is given, in degrees. */
export function squareRing(lat: number, lon: number, side: number): [number, number][] {
  return [
    [lon, lat],
    [lon + side, lat],
    [lon + side, lat + side],
    [lon, lat + side],
    [lon, lat],
  ];
}

export function square(lat: number, lon: number, side: number) {
  return { type: 'Polygon' as const, coordinates: [squareRing(lat, lon, side)] };
}
