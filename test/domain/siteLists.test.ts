import { timeZoneFinder } from '@/api/places/timeZones';
import { countStatuses } from '@/domain/devices/status';
import { cellText, orderByColumn, tableColumns } from '@/domain/groups/table';
import { arrangeSites, DEFAULT_SITE_VIEW } from '@/domain/sites/listing';
import { isTimeZone, MINUTE } from '@/domain/time';
import { directoriesOf } from '@/store/estate/directory';
import { Replica } from '@/store/estate/replica';

describe('the list of sites', () => {
  const site = (name, status, fields) => ({
    id: name,
    name,
    status,
    use: 'agriculture',
    location_label: '',
    project_id: null,
    shared_by: null,
    ...fields,
  });
  const replica = new Replica();
  const directory = directoriesOf(replica).sites;
  replica.apply({
    removed: {},
    upserts: {
      sites: [
        site('Block 10', 'ok', { project_id: 'a' }),
        site('Block 2', 'ok', { project_id: 'a', location_label: 'Mérida' }),
        site('Block 30', 'warning', { project_id: 'a' }),
        site('Weir', 'alarm', { project_id: 'w', use: 'environmental' }),
        site('Next door', 'offline', { shared_by: 'Hillside' }),
        site('Empty paddock', null, { external_id: '0042' }),
      ],
      projects: [
        { id: 'a', name: 'Almonds' },
        { id: 'w', name: 'Water' },
      ],
    },
  });
  const arranged = (search, view = {}) =>
    arrangeSites(
      directory.listing.find(search),
      replica.maps.projects,
      { ...DEFAULT_SITE_VIEW, ...view },
      ({ status }) => countStatuses(status ? [{ status, alert_level: 'ok' }] : []),
    ).map(({ name, sites }) => `${name}: ${sites.map(({ id }) => id).join(', ')}`);

  test('puts the worst section first, and the worst site within it', () => {
    expect(arranged('')).toEqual([
      'Water: Weir',
      'Almonds: Block 30, Block 2, Block 10',
      'Shared by Hillside: Next door',
      'No project: Empty paddock',
    ]);
  });

  test('sorts by name, in sections by location or use', () => {
    expect(arranged('block', { order: 'name', sections: 'location' })).toEqual([
      'Mérida: Block 2',
      'No location: Block 10, Block 30',
    ]);
    expect(arranged('', { order: 'name', sections: 'use', statuses: ['alarm', 'warning'] })).toEqual([
      'Agriculture: Block 30',
      'Environmental: Weir',
    ]);
  });

  test('searches location, project and external id, and has no heading when nothing is in a section', () => {
    expect(arranged('almonds merida')).toEqual(['Almonds: Block 2']);
    expect(arranged('0042')).toEqual([': Empty paddock']);
    expect(arranged('block', { uses: ['industrial'] })).toEqual([]);
  });
});

describe("a group's table", () => {
  const channel = (unit, slot = 0) => ({
    slot,
    key: `t${slot}`,
    label: `Probe ${slot}`,
    unit,
    kind: 'gauge',
    quantity: 'air_temperature',
  });
  const readings = [
    ['stale', '°C', -5, -10 * MINUTE],
    ['unknown', 'counts', 1, 0],
    ['celsius', '°C', 12, 0],
    ['fahrenheit', '°F', 41, 0],
  ];
  const devices = readings.map(([id, unit]) => ({ id, expected_interval_s: 60, channels: [channel(unit)] }));
  const states = new Map(readings.map(([id, , value, at]) => [id, { values: [value], times: [at] }]));
  const ordered = (descending) =>
    orderByColumn(devices, { column: 'air_temperature', descending }, states, 0).map(({ id }) => id);

  test('compares in one unit, with stale and unknown values last in either direction', () => {
    expect(ordered(false)).toEqual(['fahrenheit', 'celsius', 'stale', 'unknown']);
    expect(ordered(true)).toEqual(['celsius', 'fahrenheit', 'stale', 'unknown']);
    expect(cellText(32, channel('°F'), 'metric')).toEqual({ text: '0.0 °C', comparable: true });
    expect(cellText(1, channel('counts'), 'metric')).toEqual({ text: '1.0 counts', comparable: false });
  });

  test('gives a second channel of one quantity a column of its own', () => {
    expect(
      tableColumns([...devices, { channels: [channel('°C'), channel('°C', 1)] }]).map(({ label }) => label),
    ).toEqual(['Air temperature', 'Probe 1']);
  });
});

test('every position on earth gives a time zone that the server knows', async () => {
  const timeZoneAt = await timeZoneFinder();
  const zones = new Set<string>();
  for (let lat = -90; lat <= 90; lat += 2)
    for (let lon = -180; lon <= 180; lon += 2) zones.add(timeZoneAt({ lat, lon }));
  expect([...zones].filter((zone) => !isTimeZone(zone))).toEqual([]);
});
