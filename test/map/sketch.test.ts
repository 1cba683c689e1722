import { project } from '@/domain/layers/mercator';
import { sketchAfterTap, sketchHandles } from '@/map/editing/sketch';
import { frameOf, toCanvas, toWorld } from '@/map/frame';

const frame = frameOf(project(-34, 142), 400, 800, 16);
const at = ([x, y]) => toWorld(frame, { x, y });
const EMPTY = { kind: 'polygon', polygons: [[[]]] };
const pairs = (text: string) => text.split(' ').map((pair) => pair.split(',').map(Number));
const L = pairs('50,50 150,50 150,250 300,250 300,350 50,350');
const U = pairs('50,50 120,50 120,280 230,280 230,50 300,50 300,350 50,350');

const drawn = (taps, sketch = EMPTY) => taps.reduce((before, tap) => sketchAfterTap(before, at(tap), frame), sketch);

function cornersOf(sketch) {
  return (sketch.paths ?? sketch.polygons[0])[0]
    .map(([lon, lat]) => toCanvas(frame, project(lat, lon)))
    .map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

/** Taps handles in turn, each at some point of the screen, and gives the corners that result. */
function afterTaps(sketch, ...taps) {
  const editing = {
    frame,
    change: (changed) => {
      sketch = changed;
    },
    chooseCorner: (corner) => {
      editing.chosenCorner = corner;
    },
  };
  for (const [name, point] of taps)
    sketchHandles(sketch, editing)
      .find((handle) => handle.name === name)
      .onTap?.(at(point));
  return cornersOf(sketch);
}

test('corners join in the order tapped, from whichever one the outline is begun', () => {
  for (const shape of [L, U]) {
    for (const start of shape.keys()) {
      const taps = [...shape.slice(start), ...shape.slice(0, start)];
      expect(cornersOf(drawn(taps))).toEqual(taps);
    }
  }
  expect(cornersOf(drawn(U, { kind: 'line', paths: [[]] }))).toEqual(U);
});

test('a tap beside a handle adds the next corner, and one on a corner only offers to remove it', () => {
  expect(afterTaps(drawn(L), ['Corner 6', [50, 332]])).toEqual([...L, [50, 332]]);
  expect(afterTaps(drawn(L), ['Split side 1', [100, 68]])).toEqual([...L, [100, 68]]);
  expect(afterTaps(drawn(L), ['Corner 1', [60, 65]])).toEqual(L);
  expect(afterTaps(drawn(L), ['Corner 6', [52, 348]])).toEqual(L);
  expect(afterTaps(drawn(L), ['Corner 6', [52, 348]], ['Remove corner 6', [50, 310]])).toEqual(L.slice(0, 5));
});

test("a saved outline gains corners only by a side's handle", () => {
  const saved = { ...drawn(L), closed: true };
  expect(cornersOf(drawn([[10, 10]], saved))).toEqual(L);
  expect(afterTaps(saved, ['Split side 1', [100, 68]])).toEqual([L[0], [100, 50], ...L.slice(1)]);
});
