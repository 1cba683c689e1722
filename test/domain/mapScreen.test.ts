import fc from 'fast-check';
import { range } from 'es-toolkit';

import { colourScale, marginMeasurer, marksScale, measurer, withUnknownUnit } from '@/domain/map/colouring';
import { deviceShownTest } from '@/domain/map/filters';
import { foldProblems, problemsOf, worstFirst } from '@/domain/map/problems';
import { countsByFrame, runAt, statusRuns } from '@/domain/map/replay';
import { weatherLabel } from '@/domain/map/weather';
import { distanceAndDirection } from '@/domain/sites/distances';
import { HOUR, toIso } from '@/domain/time';

const NOW = Date.parse('2027-01-05T06:00:00Z');
const device = { id: 'probe', name: 'Probe', type: 'sensor', maintenance_until: null };
const online = { status: 'ok', blind: false, last_seen_at: NOW };
const silent = { status: 'offline', blind: false, last_seen_at: NOW - HOUR };

function alert(name: string, severity: string, hoursAgo: number, fields = {}) {
  return {
    id: name,
    name,
    severity,
    condition: 'below',
    state: 'active',
    opened_at: toIso(NOW - hoursAgo * HOUR),
    ...fields,
  };
}

function titles(problems) {
  return [...problems].sort(worstFirst).map(({ title }) => title);
}

describe('what needs attention', () => {
  test('is ordered by severity, then by whether anyone has seen to it, then by age', () => {
    const alerts = [
      alert('Note', 'info', 9),
      alert('Old warning', 'warning', 9),
      alert('Acknowledged alarm', 'critical', 5, { state: 'acknowledged' }),
      alert('New alarm', 'critical', 1),
      alert('Old alarm', 'critical', 2),
    ];
    const problems = [
      ...problemsOf(device, undefined, [], NOW),
      ...problemsOf(device, { ...online, blind: true }, alerts, NOW),
      ...problemsOf(device, silent, [], NOW),
    ];
    expect(titles(problems)).toEqual([
      'Old alarm',
      'New alarm',
      'Acknowledged alarm',
      'Old warning',
      'Not reporting',
      'A rule gets no data',
      'Note',
      'Awaiting first reading',
    ]);
  });

  test('names a silence once, beside any alarm that it leaves open', () => {
    const gone = alert('Gateway down', 'warning', 1, { condition: 'offline' });
    expect(titles(problemsOf(device, silent, [gone], NOW))).toEqual(['Gateway down']);
    expect(titles(problemsOf(device, silent, [alert('Frost', 'critical', 2)], NOW))).toEqual([
      'Frost',
      'Not reporting',
    ]);
  });

  test('folds one problem on several devices, but never an alarm in with warnings', () => {
    const alerts = [
      ...range(9).map((hours) =>
        alert('Frost risk', 'warning', hours, { state: hours % 2 ? 'active' : 'acknowledged' }),
      ),
      alert('Frost risk', 'critical', 1),
      ...range(2).map((hours) => alert('Low battery', 'warning', hours)),
    ];
    const rows = foldProblems([...problemsOf(device, online, alerts, NOW)].sort(worstFirst));
    expect(rows.map((row) => row.title ?? row.problems.length)).toEqual(['Frost risk', 9, 2]);
  });

  test('leaves a device out until its maintenance ends', () => {
    const serviced = { ...device, maintenance_until: toIso(NOW + 1) };
    expect(problemsOf(serviced, silent, [], NOW)).toEqual([]);
    expect(titles(problemsOf(serviced, silent, [], NOW + 1))).toEqual(['Not reporting']);
  });
});

test('a device passes the filters in any chosen group, and an offline alarm passes as an alarm', () => {
  const groups = [
    { device_ids: ['other'], filter: null },
    { device_ids: [], filter: { types: ['sensor'] } },
  ];
  const isShown = deviceShownTest({ statuses: ['alarm'] }, groups);
  expect(isShown(device, {}, { status: 'offline', alert_level: 'alarm' })).toBe(true);
  expect(isShown(device, {}, { status: 'ok', alert_level: 'ok' })).toBe(false);
  expect(isShown({ ...device, type: 'pump' }, {}, { status: 'alarm', alert_level: 'alarm' })).toBe(false);
});

test('every frame of a replay has the worst status that held during it', () => {
  const rank = fc.integer({ min: 0, max: 5 });
  fc.assert(
    fc.property(fc.option(rank), fc.array(fc.array(rank, { maxLength: 2 }), { maxLength: 12 }), (before, taken) => {
      const changes = taken.flatMap((ranks, frame) =>
        ranks.length > 0 ? { frame, worst: Math.min(...ranks), last: ranks.at(-1) } : [],
      );
      const runs = statusRuns(before, changes);
      const expected = taken.map((ranks, frame) =>
        Math.min(taken.slice(0, frame).flat().at(-1) ?? before ?? Infinity, ...ranks),
      );
      expect(range(taken.length).map((frame) => runAt(runs, frame)?.[1] ?? Infinity)).toEqual(expected);
      expect(countsByFrame([runs, runs], taken.length, 'alarm')).toEqual(expected.map((worst) => (worst <= 1 ? 2 : 0)));
    }),
    { seed: 5 },
  );
});

describe('colouring', () => {
  const thermometer = (unit: string) => ({ name: 'Mast', channels: [{ slot: 0, quantity: 'air_temperature', unit }] });

  test("brings every make to the reader's unit, and names those that it cannot", () => {
    expect(measurer('air_temperature', 'metric')(thermometer('degF'), () => 32)).toBe(0);
    expect(measurer('air_temperature', 'us')(thermometer('°C'), () => 10)).toBe(50);
    expect(measurer('air_temperature', 'metric')(thermometer('counts'), () => 512)).toBeNull();
    expect(withUnknownUnit(['K', 'counts', ''].map(thermometer), 'air_temperature')).toEqual([
      'Mast (counts)',
      'Mast (no unit)',
    ]);
  });

  const gauge = (quantity, unit, name, low_mark?, high_mark?) => ({
    name,
    channels: [{ quantity, unit, low_mark, high_mark }],
  });
  const [sand, clay, unmarked] = [['Sand', 8, 16], ['Clay', 30, 42], ['New']].map((probe) =>
    gauge('soil_moisture', '%', ...probe),
  );

  test('puts watered sand above clay that is due, and a river by what is left below its flood mark', () => {
    expect(marginMeasurer('soil_moisture')(sand, () => 15)).toBe(87.5);
    expect(marginMeasurer('soil_moisture')(clay, () => 33)).toBe(25);
    const river = gauge('water_level', 'ft', 'Weir', 2, 12);
    expect(marginMeasurer('water_level')(river, () => 11)).toBe(10);
    expect(marksScale([river], 'water_level').scale.endLabels).toEqual(['Flood', 'Normal']);
  });

  test('goes by marks once half of the devices have them, and names the rest', () => {
    expect(marksScale([sand, unmarked, unmarked], 'soil_moisture')).toBeNull();
    expect(marksScale([sand, unmarked, thermometer('°C')], 'soil_moisture')).toMatchObject({
      scale: { endLabels: ['Refill', 'Full'] },
      unmarked: ['New'],
    });
  });

  test('has round ends that hold every value, even a single one', () => {
    expect(colourScale('soil_moisture', 'metric', [17.8, 38])).toMatchObject({
      min: 15,
      max: 40,
      endLabels: ['15 %', '40 %'],
    });
    expect(colourScale('air_temperature', 'us', [40])).toMatchObject({
      min: 39,
      max: 41,
      endLabels: ['39 °F', '41 °F'],
    });
  });
});

test("weather is told in the reader's units, and frost before wind", () => {
  expect(weatherLabel({ temperature_c: 21, wind_kmh: 16, frost_risk: false }, 'us')).toBe('70 °F · 10 mph');
  expect(weatherLabel({ temperature_c: -0.2, wind_kmh: 16, frost_risk: true }, 'metric')).toBe('0 °C · frost risk');
});

test("the way to a pin is told in the reader's units", () => {
  const here = { lat: 0, lon: 0 };
  // A degree is 111.2 km, so 0.07 of one each way is 11.01 km, or 6.84 miles.
  expect(distanceAndDirection(here, { lat: 0.07, lon: 0.07 }, 'metric')).toBe('11 km NE');
  expect(distanceAndDirection(here, { lat: -0.07, lon: -0.07 }, 'us')).toBe('6.8 mi SW');
  expect(distanceAndDirection(here, { lat: 0.002, lon: -0.0001 }, 'metric')).toBe('223 m N');
  expect(distanceAndDirection({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 }, 'us')).toBe('730 ft E');
});
