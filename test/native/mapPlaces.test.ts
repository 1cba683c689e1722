import { ESTATE_KINDS } from '@/domain/live/protocol';
import { shapeOf } from '@/domain/sites/geometry';
import { HOUR, toIso } from '@/domain/time';
import { store } from '@/store';
import { replica } from '@/store/estate/replica';
import { rollups } from '@/store/estate/rollups';
import { offlinePlanFor, shortfallOf } from '@/store/layers/offline';
import { recallMap, rememberMap } from '@/store/map/memory';
import { overviewOfEstate } from '@/store/map/overview';
import { pastStatuses } from '@/store/map/past';
import { revealOnMap } from '@/store/map/reveal';
import { surroundingsOf } from '@/store/map/surroundings';
import { signedIn } from '@/store/session/slice';

import { square } from '../support/shapes';

const home = { id: 'home', name: 'Home', lat: -34, lon: 142, use: 'agriculture' };
const hill = { ...home, id: 'hill', name: 'Hill', lon: 142.1 };
const probe = (id, fields?) => ({
  id,
  site_id: 'home',
  type: 'sensor',
  lat: null,
  lon: null,
  channels: [],
  maintenance_until: null,
  ...fields,
});
const add = (upserts) => replica.apply({ upserts, removed: {} });

beforeEach(() => {
  replica.replace();
  replica.replace({ ...Object.fromEntries(ESTATE_KINDS.map((kind) => [kind, []])), sites: [home, hill] });
});

test('a replay counts a device only from its first reading', () => {
  add({ devices: [probe('old'), probe('new')] });
  const history = { from: 0, step: HOUR, to: 24 * HOUR, runs: { old: [[0, 5]], new: [[10, 5]] } };
  const countsAt = (frame) => overviewOfEstate(rollups, 0, {}, pastStatuses(history, {}, frame)).counts;
  expect(countsAt(9)).toMatchObject({ ok: 1, offline: 0, total: 1 });
  expect(countsAt(10)).toMatchObject({ ok: 2, total: 2 });
});

test('alarms on devices in maintenance are accounted for, though they are no problems', () => {
  add({
    devices: [probe('serviced', { maintenance_until: toIso(HOUR) })],
    states: [{ id: 'serviced', status: 'alarm', alert_level: 'alarm', last_seen_at: 1 }],
  });
  expect(overviewOfEstate(rollups, 1, {})).toMatchObject({
    problems: [],
    counts: { alarm: 1 },
    inMaintenance: { alarm: 1 },
  });
});

test('filters give way to something new that they would hide, also when it arrives a moment later', () => {
  store.dispatch(signedIn({ token: 'token', me: { user: { id: 'ana' }, memberships: [{ org_id: 'farm' }] } }));
  rememberMap({ filters: { uses: ['agriculture'] } });
  revealOnMap({ kind: 'site', id: 'hill' });
  expect(recallMap().filters).toEqual({ uses: ['agriculture'] });

  rememberMap({ filters: { types: ['pump'] } });
  revealOnMap({ kind: 'device', id: 'new' });
  add({ devices: [probe('new')] });
  expect(recallMap().filters).toEqual({});
});

test("a place is another site's within its areas or beside it, but not between the two", () => {
  add({ areas: [{ id: 'lease', site_id: 'hill', ...shapeOf({ geometry: square(-34, 142.01, 0.01) }) }] });
  const otherAt = (lat, lon) => surroundingsOf({ lat, lon }, home).otherSite?.name;
  expect([otherAt(-33.995, 142.015), otherAt(-34, 142.099)]).toEqual(['Hill', 'Hill']);
  expect([otherAt(-34, 142.001), otherAt(-34, 142.06)]).toEqual([undefined, undefined]);
});

test('a site that outgrows its stored tiles says so', () => {
  const layers = [{ id: 'photo', tiles: { min_zoom: 12, max_zoom: 14, bounds: [141, -35, 143, -33] } }];
  const stored = { ...offlinePlanFor(home, layers), bytes: 1000 };
  add({ devices: [probe('by the shed', { lat: -34.0001, lon: 142 })] });
  expect(shortfallOf(stored, offlinePlanFor(home, layers))).toBeUndefined();
  add({ devices: [probe('far block', { lat: -34.1, lon: 142 })] });
  expect(shortfallOf(stored, offlinePlanFor(home, layers))).toMatch('reaches beyond');
});
