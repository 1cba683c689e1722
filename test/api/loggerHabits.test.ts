// Ways in which loggers and spreadsheets write rain, zones and dates.
import { range } from 'es-toolkit';

import { unpack } from '@/api/imports/read/archive';
import { MINUTE, toIso } from '@/domain/time';

import { importFile, workbookOf, zipOf } from '../support/importing';
import { newAdmin } from '../support/people';
import { rawReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

const START = Date.parse('2026-06-20T10:00:00Z');

let server, admin, site;
beforeAll(async () => {
  server = await startTestServer({ startAt: Date.parse('2026-12-20T12:00:00Z') });
  admin = await newAdmin(server);
  site = await addSite(admin, { lat: 39.7, lon: -105, timezone: 'America/Denver' });
});
afterAll(() => server.stop());

async function channelOf(file) {
  const device = await addDevice(admin, { site_id: site.id, channels: [] });
  await importFile(admin, 'readings', file, { device_id: device.id });
  return (await admin.get(`/devices/${device.id}`)).channels[0];
}

async function timesOf(file) {
  const readings = await rawReadings(admin, (await channelOf(file)).id);
  return readings.map(({ ts }) => toIso(ts).slice(0, 16));
}

const repeat = (value, times) => Array(times).fill(value);

describe.each(['oldest', 'newest'])('with the %s row first', (first) => {
  test.each([
    ['a total that is logged at each tip', range(40).map((tips) => tips / 5), 7.8],
    ['a total in a dry spell', [...repeat(120.2, 93), 120.4, 120.6, 120.8], 0.6],
    ['a total that never moves', repeat(120.2, 20), 0],
    ['the size of each tip', [0, ...repeat(0.2, 20)], 4],
    ['tips, some of them double', [...repeat(0.2, 12), 0.4, ...repeat(0.2, 6)], 4],
    ['a storm that tails off', [0, 4, 3, 2, 1, 0.4, ...repeat(0.2, 12), 0], 12.8],
  ])('rain as %s adds up to what fell', async (_name, values, expected) => {
    const rows = values.map((value, index) => `${toIso(START + index * 15 * MINUTE)},${value}`);
    const { id } = await channelOf(['Time,Rain (mm)', ...(first === 'oldest' ? rows : rows.reverse())].join('\n'));
    expect((await admin.get(`/channels/${id}/stats?from=2026-06-20T00:00:00Z&to=2026-06-22T00:00:00Z`)).total).toBe(
      expected,
    );
  });
});

test.each([
  ['Date-Time (MST/MDT),Level', '19', '18'],
  ['Date-Time (CEST/CET),Level', '11', '10'],
  ['Date/Time (LST),Level', '19', '19'],
  ['Date/Time (LST/LDT),Level', '19', '18'],
  ['Time Zone: Mountain Daylight Time\nDate and Time,Level', '18', '18'],
  ['elevation,timezone,timezone_abbreviation\n38.0,GMT,GMT\n\ntime,Level', '12', '12'],
])('noon under %j is %s:00 UTC in January and %s:00 in July', async (header, winter, summer) => {
  expect(await timesOf(`${header}\n2026-01-20 12:00,1.5\n2026-07-20 12:00,2.5`)).toEqual([
    `2026-01-20T${winter}:00`,
    `2026-07-20T${summer}:00`,
  ]);
});

test('a unit after a dash is read, and a pump that is running or stopped is a state', async () => {
  expect(await channelOf('Date & Time,Rain - in\n2026-06-20 13:00,0.01')).toMatchObject({
    unit: 'in',
    quantity: 'rain',
  });
  const pump = await channelOf('Time,Pump\n2026-06-20 10:00,Running\n2026-06-20 10:15,Stopped');
  expect([pump.kind, (await rawReadings(admin, pump.id)).map(({ value }) => value)]).toEqual(['state', [1, 0]]);
});

describe('a workbook', () => {
  const DAILY = [
    ['Date', 'Rain (mm)'],
    [new Date('2026-06-20T00:00Z'), 1],
  ];
  const END_OF_THAT_DAY = ['2026-06-21T05:59'];

  async function edited(workbook, path, edit) {
    const files = Object.fromEntries(await unpack(workbook));
    const xml = edit(String(files[path]));
    expect(xml).not.toBe(String(files[path]));
    return zipOf({ ...files, [path]: xml });
  }

  test("keeps a day's rain on that day, unless its cells show that it was stamped at midnight", async () => {
    expect(await timesOf(await workbookOf({ Data: DAILY }))).toEqual(END_OF_THAT_DAY);
    const stamped = await workbookOf({ Data: DAILY }, (sheet) => {
      sheet.getCell('A2').numFmt = 'yyyy-mm-dd hh:mm';
    });
    expect(await timesOf(stamped)).toEqual(['2026-06-20T06:00']);
  });

  test('may count its days from 1904', async () => {
    const file = await edited(await workbookOf({ Data: DAILY }), 'xl/workbook.xml', (xml) =>
      xml.replace('<workbookPr', '<workbookPr date1904="true"'),
    );
    const from1904 = await edited(file, 'xl/worksheets/sheet1.xml', (xml) => xml.replace('46193', '44731'));
    expect(await timesOf(from1904)).toEqual(END_OF_THAT_DAY);
  });

  test.each([/ r="[A-Z]*\d+"/g, / r="B\d+"/g])('may leave out the addresses %s', async (addresses) => {
    const file = await edited(await workbookOf({ Data: DAILY }), 'xl/worksheets/sheet1.xml', (xml) =>
      xml.replace(addresses, ''),
    );
    expect(await timesOf(file)).toEqual(END_OF_THAT_DAY);
  });
});
