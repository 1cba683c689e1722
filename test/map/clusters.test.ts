import { memoize } from 'es-toolkit';
import fc from 'fast-check';

import { countStatuses } from '@/domain/devices/status';
import { boxAround, boxAt, distance, nearestCopy, project, scaleAt, unproject } from '@/domain/layers/mercator';
import { frameOf } from '@/map/frame';
import { PIN_SPACING } from '@/map/model/clusters';
import { aimAt, aimInto } from '@/map/model/framing';
import { leadPinOf } from '@/map/model/leadPin';
import { arrange } from '@/map/model/markers';
import { World } from '@/map/model/world';
import { HIDDEN, appearanceCode, APPEARANCES } from '@/map/protocol';

const OK = appearanceCode({ status: 'ok', alert_level: 'ok', badge: null });
const ALARM = appearanceCode({ status: 'alarm', alert_level: 'alarm', badge: 'alarm' });
const ROOM = { x: 290, y: 400 };

const site = (id, lat, lon) => [id, lat, lon, id, 'agriculture'];
const slotOf = memoize((_id) => slotOf.cache.size);
const pin = (id, lat, lon, appearance = OK) => [slotOf(String(id)), appearance, null, lat, lon, 'pump', String(id)];

function worldOf(batch) {
  const world = new World();
  world.apply(batch);
  return world;
}

function markersAt(world, { x, y }, zoom, arrangement = {}) {
  const frame = frameOf({ x: x - 200 / scaleAt(zoom), y: y - 400 / scaleAt(zoom) }, 400, 800, zoom);
  return arrange(world, frame, { miniature: false, ...arrangement });
}

test('after any changes and zooms, each shown pin counts once and markers keep apart, across 180° too', () => {
  const lat = fc.integer({ min: -30, max: 30 }).map((step) => -17 + step / 2000);
  const lon = fc.integer({ min: -30, max: 30 }).map((step) => (step > 0 ? -180 : 180) + step / 2000);
  const [siteId, pinId] = [fc.constantFrom('a', 'b', 'c', 'd'), fc.integer({ min: 0, max: 15 }).map(String)];
  const appearance = fc.oneof(fc.constant(HIDDEN), fc.nat(APPEARANCES.length - 1), fc.nat(APPEARANCES.length - 1));
  const step = fc.oneof(
    fc.tuple(siteId, lat, lon).map((row) => ({ sites: [site(...row)] })),
    {
      weight: 4,
      arbitrary: fc.tuple(siteId, pinId, lat, lon, appearance).map(([at, ...row]) => ({ pins: [[at, [pin(...row)]]] })),
    },
    {
      weight: 3,
      arbitrary: fc
        .tuple(pinId, appearance)
        .map(([id, code]) =>
          code === HIDDEN ? { hidden: [slotOf(id)] } : { appearances: [[slotOf(id), code, null]] },
        ),
    },
    pinId.map((id) => ({ removed: [{ kind: 'device', id }] })),
    fc.constant({ removed: [{ kind: 'site', id: 'd' }] }),
    fc.boolean().map((hideEmptySites) => ({ hideEmptySites })),
    fc.constantFrom(0, 9, 11, 12, 13, 14, 15).map((zoom) => ({ zoom })),
  );
  const holds = (steps) => {
    const world = worldOf({ sites: [site('a', -17, 180), site('b', -17.01, -179.99), site('c', -17, 179.99)] });
    let zoom = 13;
    for (const change of steps) {
      world.apply(change);
      zoom = change.zoom ?? zoom;
      const clusters = [...world.clustersNear(boxAt(project(-17, 180), 0.0001), zoom)];
      const pinsOf = ({ members }) =>
        members.flatMap((member) => [...(member.pins ?? [member])]).filter((one) => one.appearance);
      const ids = (pins) => pins.map(({ id }) => id).sort();
      expect(ids(clusters.flatMap(pinsOf))).toEqual(ids([...world.pins.values()].filter((one) => one.appearance)));
      for (const cluster of clusters) {
        const { blind, ...statuses } = countStatuses(pinsOf(cluster).map((one) => one.appearance));
        expect(cluster.tally).toMatchObject(statuses);
        const gaps = clusters.map(({ x, y }) => distance(cluster, { x: nearestCopy(x, cluster.x), y }) * scaleAt(zoom));
        expect(gaps.filter((gap) => gap < PIN_SPACING)).toEqual([0]);
      }
    }
  };
  fc.assert(fc.property(fc.array(step, { minLength: 30, maxLength: 60 }), holds), { seed: 5, numRuns: 80 });
});

test('one alarm among 5,000 pins shows at every zoom', () => {
  const rows = Array.from({ length: 5000 }, (_, index) => pin(index, -34 + (index % 70) / 9000, 142 + index / 630_000));
  const world = worldOf({
    sites: [site('farm', -34, 142)],
    pins: [['farm', rows]],
    appearances: [[slotOf('2345'), ALARM, null]],
  });
  for (let zoom = 1; zoom <= 21; zoom++) {
    const markers = markersAt(world, world.pins.get('2345'), zoom);
    const alarms = markers.filter(
      ({ member, cluster }) => (member ?? cluster).tally?.alarm ?? member.appearance.status === 'alarm',
    );
    expect(alarms).toHaveLength(1);
  }
});

test('sites appear as the view pans to them', () => {
  const world = worldOf({ sites: [site('here', -34, 142), site('there', 40, -98)] });
  for (const id of ['here', 'there', 'here'])
    expect(markersAt(world, world.sites.get(id), 8).map(({ member }) => member.id)).toEqual([id]);
});

test('flying to a pin brings it out of its cluster', () => {
  const world = worldOf({
    sites: [site('farm', -34, 142)],
    pins: [['farm', [pin('near', -34, 142), pin('wanted', -34.0002, 142), pin('far', -34.1, 142.1)]]],
  });
  const { centre, zoom } = aimAt([world.pins.get('wanted')], ROOM, 5);
  expect(
    markersAt(world, centre, zoom)
      .map(({ member }) => member?.id)
      .sort(),
  ).toEqual(['near', 'wanted']);
});

describe('pins on one spot', () => {
  function stack(count, chosen = {}) {
    const rows = Array.from({ length: count }, (_, index) => pin(index, -34, 142));
    const world = worldOf({ sites: [site('shed', -34, 142)], pins: [['shed', rows]] });
    const arrangement = Object.fromEntries(Object.entries(chosen).map(([how, id]) => [how, world.pins.get(id)]));
    return markersAt(world, project(-34, 142), 16, arrangement);
  }

  test('fan out by themselves when few, and on a tap when more', () => {
    expect(stack(12)).toHaveLength(1);
    for (const markers of [stack(5), stack(12, { fanned: '0' })]) {
      expect(markers.length).toBeGreaterThan(1);
      for (const marker of markers)
        expect(markers.filter((other) => distance(marker, other) < PIN_SPACING)).toHaveLength(1);
    }
  });

  test('stay one marker when there are too many, with the selected one on top', () => {
    const [{ cluster }, selected, ...others] = stack(300, { selected: '7' });
    expect([cluster.members.length, selected.member.id, others]).toEqual([300, '7', []]);
    expect(aimInto(cluster, ROOM, 16)).toBeNull();
  });
});

test('a fit takes the short way round the world', () => {
  const fiji = worldOf({
    sites: [site('Nadi', -17.8, 177.4), site('Taveuni', -16.8, -179.9), site('Lau', -18.2, -178.8)],
  });
  const { centre, zoom } = aimAt(fiji.everything(), ROOM, 0);
  expect(unproject(centre).lon).toBeCloseTo(179.3);
  expect(zoom).toBe(6.5);

  const atlantic = boxAround([-74, -3, 18].map((lon) => boxAt(project(0, lon))));
  expect((atlantic.right - atlantic.left) * 360).toBeCloseTo(92);
});

test('an area counts its own pins, as they move, but not those of an area inside it', () => {
  const square = (id, half) => {
    const ring = [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ].map(([x, y]) => [142 + x * half, -34 + y * half]);
    return { id, site_id: 'farm', name: id, hectares: half, geometry: { type: 'Polygon', coordinates: [ring] } };
  };
  const world = worldOf({
    sites: [site('farm', -34, 142)],
    areas: [square('block', 0.01), square('yard', 0.001)],
    pins: [['farm', [pin('pump', -34, 142, ALARM)]]],
  });
  const alarms = () => [...world.areas.values()].map((area) => world.tallyOf(area).alarm);
  expect(alarms()).toEqual([0, 1]);
  world.apply({ pins: [['farm', [pin('pump', -34.005, 142, ALARM)]]] });
  expect(alarms()).toEqual([1, 0]);
});

test('sixty stations are each drawn as soon as they would not touch', () => {
  const zoom = 6.75;
  const middle = project(-34, 142);
  const places = Array.from({ length: 60 }, (_, index) =>
    unproject({
      x: middle.x + ((index % 6) - 3) * (42 / scaleAt(zoom)),
      y: middle.y + (Math.floor(index / 6) - 5) * (42 / scaleAt(zoom)),
    }),
  );
  const world = worldOf({
    sites: places.map(({ lat, lon }, index) => site(`river ${index}`, lat, lon)),
    pins: places.map(({ lat, lon }, index) => [`river ${index}`, [pin(index, lat, lon)]]),
  });
  expect(markersAt(world, middle, zoom).filter(({ member }) => member)).toHaveLength(60);
});

test('a cluster shows its worst pin, as values change and pins are filtered out', () => {
  const tank = (id, level) => [slotOf(id), OK, level, -34, 142, 'storage-tank', id];
  const world = worldOf({
    sites: [site('north', -34, 142), site('south', -34.01, 142)],
    pins: [
      ['north', [tank('full', 98), tank('half', 50)]],
      ['south', [tank('trough', 5)]],
    ],
  });
  const worst = (end) => leadPinOf(markersAt(world, project(-34, 142), 5)[0].cluster, { worst: { end } }).id;
  expect([worst('min'), worst('max')]).toEqual(['trough', 'full']);
  world.apply({ appearances: [[slotOf('trough'), OK, 80]] });
  expect(worst('min')).toBe('half');
  world.apply({ hidden: [slotOf('half')] });
  expect(worst('min')).toBe('trough');
});
