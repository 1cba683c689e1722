import { crossesItself, hectaresOf, hectaresTogether, shapeOf } from '@/domain/sites/geometry';
import { Replica } from '@/store/estate/replica';
import { RollupIndex } from '@/store/estate/rollupIndex';

import { roundField, square, squareRing } from '../support/shapes';

const area = (id: string, shape) => ({ id, site_id: 'home', ...shapeOf(shape) });
const farm = area('farm', { geometry: square(0, 0, 0.02) });

test.each([
  ['a pivot', { circle: { lat: 0.01, lon: 0.01, radius_m: 400 } }],
  ['a field on its fence', { geometry: square(0, 0, 0.01) }],
  ['the same boundary again', { geometry: farm.geometry }],
])('%s within the farm adds nothing to its size', (_name, shape) => {
  expect(hectaresTogether([area('inner', shape), farm])).toBe(farm.hectares);
});

test('neighbours add up, and so does an area that fills a hole in another', () => {
  const dam = area('dam', { geometry: square(0.005, 0.025, 0.005) });
  const paddock = area('paddock', {
    geometry: { type: 'Polygon', coordinates: [squareRing(0, 0.02, 0.02), ...dam.geometry.coordinates] },
  });
  expect(hectaresTogether([farm, paddock, dam])).toBeCloseTo(2 * farm.hectares);
});

test("a site's size follows its areas", () => {
  const { maps } = new Replica();
  const index = new RollupIndex(maps);
  expect(index.hectaresAt('home')).toBe(0);
  maps.areas.set('farm', farm);
  index.apply({ areas: ['farm'] });
  expect(index.hectaresAt('home')).toBe(farm.hectares);
});

test('ground under two areas, or under two parts of one, counts once', () => {
  const corner = area('corner', { geometry: square(0.01, 0.01, 0.02) });
  expect(hectaresTogether([farm, corner])).toBeCloseTo(1.75 * farm.hectares, 2);
  const coordinates = [farm, corner].map(({ geometry }) => geometry.coordinates);
  expect(hectaresOf({ type: 'MultiPolygon', coordinates })).toBeCloseTo(1.75 * farm.hectares, 2);

  // Circles one radius apart share (2π/3 - √3/2) r².
  const pivots = [0, 400 / 111_195].map((lat) => area('pivot', { circle: { lat, lon: 5, radius_m: 400 } }));
  expect(hectaresTogether([...pivots, farm]) - farm.hectares).toBeCloseTo(100.53 - 19.65, 1);
});

test('an outline that crosses itself has the size of both its loops', () => {
  // The diagonals of a trapezium with parallel sides of 3 and 1, 2 apart, cut off triangles of 2.25 and 0.25.
  const corners = [
    [0, 0],
    [3, 0],
    [1, 2],
    [2, 2],
    [0, 0],
  ];
  for (const ring of [corners, corners.map(([x, y]) => [y, x])]) {
    const bowTie = { type: 'Polygon', coordinates: [ring.map(([x, y]) => [142 + x / 1000, -34 + y / 1000])] };
    expect(crossesItself(bowTie)).toBe(true);
    expect(hectaresOf(bowTie)).toBeCloseTo(2.5 * hectaresOf(square(-34, 142, 0.001)), 3);
  }
  expect([square(-34, 142, 0.00001), roundField(100_000)].some(crossesItself)).toBe(false);
});
