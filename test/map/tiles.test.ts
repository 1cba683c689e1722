import { boxAt, project } from '@/domain/layers/mercator';
import { boundsOfLevels, tileBox, tilesCovering } from '@/domain/layers/tiles';

const WORLD = { count: 0, min_zoom: 2, max_zoom: 20, bounds: [-180, -85, 180, 85] };

test('the tiles kept for a site on 180° come from both sides of it', () => {
  const tiles = tilesCovering(boxAt(project(-17, 180), 1e-6), { ...WORLD, max_zoom: 2 }, 100);
  expect(tiles).toEqual([0, 3].map((x) => ({ z: 2, x, y: 2 })));
});

test('a limit leaves out whole levels, the finest first', () => {
  const tiles = tilesCovering(tileBox({ z: 2, x: 1, y: 1 }), WORLD, 80);
  expect(tiles).toHaveLength(1 + 4 + 16);
});

test("a pack's bounds are those of its finest tiles, unless coarser ones reach farther", () => {
  const town = [3, tileBox({ z: 3, x: 4, y: 4 })];
  const [west, , east] = boundsOfLevels(new Map([[0, tileBox({ z: 0, x: 0, y: 0 })], town]));
  expect([west, east]).toEqual([0, 45]);
  expect(boundsOfLevels(new Map([[2, tileBox({ z: 1, x: 1, y: 1 })], town]))[2]).toBe(180);
});
