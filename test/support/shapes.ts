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

/** A polygon of this many points, the closing one included. */
export function roundField(points: number) {
  const ring = Array.from({ length: points - 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / points;
    return [142 + Math.cos(angle) / 10, -34 + Math.sin(angle) / 10].map((degrees) => Number(degrees.toFixed(7)));
  });
  return { type: 'Polygon' as const, coordinates: [[...ring, ring[0]]] };
}

/** 1,112 m due north. */
export const TRACK = {
  kind: 'track',
  geometry: {
    type: 'LineString',
    coordinates: [
      [142.16, -34.18],
      [142.16, -34.17],
    ],
  },
};
