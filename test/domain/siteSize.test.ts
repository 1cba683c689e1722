import { hectaresTogether, shapeOf } from '@/domain/sites/geometry';
import { Replica } from '@/store/estate/replica';
import { RollupIndex } from '@/store/estate/rollupIndex';

import { square, squareRing } from '../support/shapes';

const area = (id: string, shape) => ({ id, site_id: 'home', ...shapeOf(shape) });
const farm = area('farm', { geometry: square(0, 0, 0.02) });

test.each([
  ['a pivot', { circle: { lat: 0.01, lon: 0.01, radius_m: 400 } }],
  ['a field whose fence is drawn a few metres out', { geometry: square(-0.00003, 0, 0.01) }],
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
