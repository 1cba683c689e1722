import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { range } from 'es-toolkit';
import fc from 'fast-check';

import { isWithin } from '@/domain/sites/containment';

/** On a grid of whole numbers, so that many points fall on edges, corners and the lines between cells. */
const ring = (least, most) =>
  fc.array(fc.integer({ min: least, max: most }), { minLength: 300, maxLength: 900 }).map((radii) => {
    const corners = radii.map((radius, index) => {
      const angle = (2 * Math.PI * index) / radii.length;
      return [Math.round(radius * Math.cos(angle)), Math.round(radius * Math.sin(angle))];
    });
    return [...corners, corners[0]];
  });

test('a ragged boundary with a hole and an island holds the same points as when every corner is tried', () => {
  const points = range(-17, 18).flatMap((lon) => range(-17, 18).map((lat) => ({ lon, lat })));
  fc.assert(
    fc.property(ring(11, 16), ring(6, 9), ring(1, 4), (outline, hole, island) => {
      const boundary = { type: 'MultiPolygon', coordinates: [[outline, hole], [island]] };
      expect(points.filter((point) => isWithin(boundary, point))).toEqual(
        points.filter(({ lon, lat }) => booleanPointInPolygon([lon, lat], boundary)),
      );
    }),
    { seed: 15, numRuns: 10 },
  );
});
