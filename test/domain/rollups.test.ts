import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { ALERT_LEVELS, countStatuses, STATUSES } from '@/domain/devices/status';
import { positionOf } from '@/domain/devices/view';
import { membershipTest } from '@/domain/groups/filter';
import { shapeOf } from '@/domain/sites/geometry';
import { replica as appReplica, Replica } from '@/store/estate/replica';
import { rollups as appRollups, Rollups } from '@/store/estate/rollups';
import { overviewOfDevices, overviewOfEstate } from '@/store/map/overview';

import { square } from '../support/shapes';

const IDS = {
  projects: ['p0', 'p1'],
  sites: ['s0', 's1', 's2'],
  areas: ['a0', 'a1', 'a2', 'a3', 'a4'],
  groups: ['g0', 'g1', 'g2'],
  devices: ['d0', 'd1', 'd2', 'd3', 'd4', 'd5', 'd6', 'd7'],
};
const idOf = (kind: string) => fc.constantFrom(...IDS[kind]);
const degrees = fc.integer({ min: 0, max: 3 }).map((whole) => whole + 0.5);

const ENTITIES = {
  sites: fc.record({
    id: idOf('sites'),
    project_id: fc.option(idOf('projects')),
    use: fc.constantFrom('agriculture', 'industrial'),
    lat: degrees,
    lon: degrees,
  }),
  areas: fc
    .tuple(idOf('areas'), idOf('sites'), fc.nat(2), fc.nat(2), fc.integer({ min: 1, max: 4 }))
    .map(([id, siteId, lat, lon, side]) => ({ id, site_id: siteId, ...shapeOf({ geometry: square(lat, lon, side) }) })),
  groups: fc.record({
    id: idOf('groups'),
    device_ids: fc.subarray(IDS.devices),
    filter: fc.option(
      fc.record(
        {
          types: fc.subarray(['pump']),
          uses: fc.subarray(['industrial']),
          site_ids: fc.subarray(IDS.sites),
          project_ids: fc.subarray(IDS.projects),
          statuses: fc.subarray([...STATUSES]),
        },
        { requiredKeys: [] },
      ),
    ),
  }),
  devices: fc.record({
    id: idOf('devices'),
    site_id: idOf('sites'),
    type: fc.constantFrom('pump', 'sensor'),
    archived: fc.nat(5).map((chance) => chance === 5),
    lat: fc.option(degrees),
    lon: fc.option(degrees),
  }),
  states: fc
    .tuple(
      idOf('devices'),
      fc.constantFrom(...ALERT_LEVELS),
      fc.boolean(),
      fc.option(fc.tuple(degrees, degrees), { freq: 2 }),
      fc.record({ blind: fc.boolean(), last_seen_at: fc.integer({ min: 1, max: 9 }) }),
    )
    .map(([id, level, silent, fix, heard]) => ({
      id,
      ...heard,
      alert_level: level,
      status: silent ? 'offline' : level,
      fix,
    })),
};

const upsert = fc.oneof(
  ...Object.entries(ENTITIES).map(([kind, entity]) => fc.record({ kind: fc.constant(kind), entity })),
);
const step = fc.record({
  action: fc.constantFrom(
    'upsert',
    'upsert',
    'upsert',
    'upsert',
    'upsert',
    'upsert',
    'remove',
    'queue',
    'queue removal',
    'drop queue',
  ),
  batch: fc.array(upsert, { minLength: 1, maxLength: 4 }),
  look: fc.boolean(),
});

function play(replica: Replica, { action, batch }) {
  const byKind = (valueOf) =>
    Object.fromEntries(
      batch.map(({ kind }) => [kind, batch.filter((each) => each.kind === kind).map(({ entity }) => valueOf(entity))]),
    );
  const edits = (edit) => batch.map(({ kind, entity }) => ({ kind, id: entity.id, ...edit(entity) }));
  if (action === 'upsert') replica.apply({ upserts: byKind((entity) => entity), removed: {} });
  if (action === 'remove') replica.apply({ upserts: {}, removed: byKind(({ id }) => id) });
  if (action === 'queue') replica.showEdits(edits((patch) => ({ patch })));
  if (action === 'queue removal') replica.showEdits(edits(() => ({ remove: true })));
  if (action === 'drop queue') replica.showEdits([]);
}

function recount({ maps }: Replica) {
  const counted = [...maps.devices.values()]
    .filter((device) => !device.archived && maps.sites.has(device.site_id))
    .map((device) => {
      const [site, state] = [maps.sites.get(device.site_id), maps.states.get(device.id)];
      const { lat, lon } = positionOf(device, state, site);
      const area = sortBy([...maps.areas.values()], ['hectares', 'id']).find(
        (each) => each.site_id === site.id && booleanPointInPolygon([lon, lat], each.geometry),
      );
      return { device, site, area, standing: state ?? { status: 'offline', alert_level: 'ok' } };
    });
  const tests = {
    site:
      (id) =>
      ({ site }) =>
        site.id === id,
    project:
      (id) =>
      ({ site }) =>
        site.project_id === id,
    area:
      (id) =>
      ({ area }) =>
        area?.id === id,
    outsideAreas:
      (id) =>
      ({ site, area }) =>
        site.id === id && !area,
    group:
      (id) =>
      ({ device, site, standing }) =>
        maps.groups.has(id) && membershipTest(maps.groups.get(id))(device, site, standing),
  };
  return (kind: string, id: string) => {
    const members = counted.filter(tests[kind](id));
    return {
      counts: countStatuses(members.map(({ standing }) => standing)),
      devices: members.map(({ device }) => device),
    };
  };
}

function everyRollup(rollupOf) {
  const kinds = { site: IDS.sites, project: IDS.projects, area: IDS.areas, outsideAreas: IDS.sites, group: IDS.groups };
  return Object.entries(kinds).flatMap(([kind, ids]) =>
    ids.map((id) => JSON.stringify([kind, id, rollupOf(kind, id).counts, sortBy(rollupOf(kind, id).devices, ['id'])])),
  );
}

test('roll-ups equal a recount after any sequence of moves, deletes, status changes and pending edits', () => {
  fc.assert(
    fc.property(fc.array(step, { minLength: 60, maxLength: 60 }), (steps) => {
      const replica = new Replica();
      const rollups = new Rollups(replica);
      steps.forEach((each, index) => {
        play(replica, each);
        if (index === 40) replica.replace(replica.confirmedEstate());
        if (each.look) expect(everyRollup((kind, id) => rollups[kind](id))).toEqual(everyRollup(recount(replica)));
      });
    }),
    { seed: 20, numRuns: 100 },
  );
});

test('a new value alone changes no roll-up, and a new status changes only those of its device', () => {
  const replica = new Replica();
  const rollups = new Rollups(replica);
  const report = (status, value) =>
    replica.apply({ upserts: { states: [{ id: 'd0', status, alert_level: 'alarm', values: [value] }] }, removed: {} });
  replica.apply({
    upserts: {
      sites: [
        { id: 's0', lat: 0, lon: 0 },
        { id: 's1', lat: 0, lon: 0 },
      ],
      devices: [
        { id: 'd0', site_id: 's0' },
        { id: 'd1', site_id: 's1' },
      ],
    },
    removed: {},
  });
  report('alarm', 17);
  const [own, other, revision] = [rollups.site('s0').counts, rollups.site('s1').counts, rollups.revision];

  report('alarm', 16);
  expect(rollups.revision).toBe(revision);
  expect(rollups.site('s0').counts).toBe(own);

  report('offline', 16);
  expect(rollups.revision).toBeGreaterThan(revision);
  expect(rollups.site('s0').counts).toEqual({ alarm: 1, warning: 0, offline: 1, ok: 0, blind: 0, total: 1 });
  expect(rollups.site('s1').counts).toBe(other);
});

test('the overview that skips healthy devices finds what a look at each of them does', () => {
  const inOrder = (overview) => ({ ...overview, problems: sortBy(overview.problems, ['key']) });
  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 40 }), fc.subarray([...STATUSES]), (steps, statuses) => {
      const note = { id: 'n', device_id: 'd0', severity: 'info', state: 'active', opened_at: '2027-01-01T00:00Z' };
      appReplica.replace();
      appReplica.apply({ upserts: { alerts: [note] }, removed: {} });
      for (const each of steps) {
        play(appReplica, each);
        const { devices, sites, states } = appReplica.maps;
        const shown = [...devices.values()]
          .map((device) => ({ device, site: sites.get(device.site_id), state: states.get(device.id) }))
          .filter(({ device, site }) => site && !device.archived);
        expect(inOrder(overviewOfEstate(appRollups, 10, { statuses }))).toEqual(
          inOrder(overviewOfDevices(shown, 10, { statuses })),
        );
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});
