import { range } from 'es-toolkit';

import { Client } from '@/dev/client';
import { freePort } from '@/dev/processes';
import { readFromBroker } from '@/domain/integrations/mqttMessages';

import { damagedCopies, garbledCopies } from '../support/damage';
import { connectRaw, published } from '../support/mqtt';
import { newAdmin } from '../support/people';
import { rawReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';

const CASES = Number(process.env.FUZZ_CASES ?? 8);
jest.setTimeout(CASES * 15_000);

let server, port, admin, logged;
beforeAll(async () => {
  port = await freePort();
  server = await startTestServer({
    startAt: Date.parse('2027-02-01T00:00:00Z'),
    env: { LAPWING_MQTT_PORT: String(port) },
  });
  logged = jest.spyOn(server.services.log, 'error').mockImplementation(() => {});
  admin = await newAdmin(server);
});
afterAll(() => server.stop());
afterEach(async () => {
  await server.settle();
  expect(logged.mock.calls.splice(0).map(([{ err }]) => err?.stack)).toEqual([]);
});

const spoiled = (text: string) => [...garbledCopies(text, CASES), ...damagedCopies(text, CASES / 2)];

/** Sends each copy for a new device. It must be taken, or refused with a reason, and leave the device readable. */
async function expectTakenOrRefused(text: string, send, copies = spoiled(text)) {
  expect((await send(await addDevice(admin), Buffer.from(text))).status).toBeLessThan(300);
  const faults = [];
  for (const copy of copies) {
    const device = await addDevice(admin);
    const { status, body } = await send(device, copy);
    const isRefusal = status < 500 && (body.message || body.rejected?.length > 0);
    if (status >= 300 && !isRefusal) faults.push(`${status} for ${copy}`);
    const { id, site_id: siteId } = device;
    for (const path of [
      `/devices/${id}`,
      `/devices/${id}/last-message`,
      `/sites/${siteId}/today`,
      `/sites/${siteId}/figures`,
    ])
      if ((await admin.send('GET', path)).status >= 300) faults.push(`${path} after ${copy}`);
  }
  expect(faults).toEqual([]);
}

const post = (device, bytes) => new Client(server.url).send('POST', `/ingest/k/${device.key}`, bytes);

const CONSOLE_FIELDS =
  'dateutc=2027-01-31+23:58:00&tempf=71.2&humidity=40&dailyrainin=0.12&winddir=270&soilmoisture1=31';
const JSON_MESSAGES = Object.entries({
  'nested fields': { Time: '2027-01-31T23:58:00Z', DS18B20: { Temperature: 21.5 }, TempUnit: 'C', moisture: '18 %' },
  'named entries': { data: [{ name: 'level', value: 1.5, unit: 'm' }], gps: { lat: -34.1, lon: 142.2 }, pump: 'on' },
  'dated entries': { history: range(3).map((index) => ({ ts: 1801439000 + index, moisture: 20 + index })) },
  measurements: { messages: [[{ measurementId: 4102, measurementValue: 21.5, type: 'Soil', timestamp: 1801439000 }]] },
}).map(([name, body]) => [name, JSON.stringify(body)]);

test.each([...JSON_MESSAGES, ["a console's form", `PASSKEY=ABC&stationtype=GW2000&${CONSOLE_FIELDS}`]])(
  'a spoiled message of %s is taken or refused',
  (_name, text) => expectTakenOrRefused(text, post),
);

test('a spoiled Weather Underground upload is taken or refused', () =>
  expectTakenOrRefused(`ID=1&action=updateraw&${CONSOLE_FIELDS}`, (device, query) =>
    new Client(server.url).send(
      'GET',
      `/weatherstation/updateweatherstation.php?PASSWORD=${device.key}&${query.subarray(0, 4000)}`,
    ),
  ));

test('every spoiled MQTT message is acknowledged, and a sound one after them is stored', async () => {
  const device = await addDevice(admin);
  const connection = stopAfter(await connectRaw(port, device.key));
  const packets = [
    ...JSON_MESSAGES.flatMap(([, text]) => spoiled(text)).map((payload) => ({ payload })),
    ...spoiled('shed/sensor/tank_level/state').map((topic) => ({ topic: `farm/${topic}` })),
  ].map((fields, index) => published(index + 1, 'readings', '61.5', fields));
  connection.send(...packets);
  const acknowledged = await connection.take(packets.length);
  expect(acknowledged.map(({ messageId }) => messageId)).toEqual(range(1, packets.length + 1));

  await server.advance(60_000);
  connection.send(published(1, 'readings', { moisture: 33.25 }));
  await connection.take();
  expect((await rawReadings(admin, device.channels[0].id)).map(({ value }) => value)).toContain(33.25);
});

const FRAME = { object: { level: 3 }, fCnt: 7, data: 'AQI=', rxInfo: [{ rssi: -90, snr: 7 }] };
test.each([
  ['json', { level: 3, battery: '3.6V' }],
  [
    'chirpstack',
    { time: '2027-01-31T23:58:00Z', deviceInfo: { devEui: '70b3d57ed0001a2b', deviceName: 'Dam' }, ...FRAME },
  ],
  [
    'things-stack',
    {
      end_device_ids: { device_id: 'dam', dev_eui: '70B3D57ED0001A2B' },
      received_at: '2027-01-31T23:58:00Z',
      uplink_message: { decoded_payload: FRAME.object, f_cnt: 7, frm_payload: FRAME.data, rx_metadata: FRAME.rxInfo },
    },
  ],
])("a broker's spoiled %s message gives finite readings, or a reason", (format, body) => {
  const read = (text) =>
    readFromBroker({ format, topic: 'farm/{id}/#' }, 'farm/dam/event/up', String(text), server.now());
  expect(read(JSON.stringify(body)).message.readings).toContainEqual(expect.objectContaining({ value: 3 }));
  for (const copy of spoiled(JSON.stringify(body))) {
    const uplink = read(copy);
    // Without its uplink it passes for another kind of event.
    if (uplink === undefined || typeof uplink === 'string') continue;
    expect(uplink.message.readings.filter(({ value, ts }) => !Number.isFinite(value + ts))).toEqual([]);
  }
});

describe.each([
  [
    'TOA5',
    '"TOA5","Weir","CR300","1","Std.10","CPU:weir.CR300","2","Hourly"\n"TIMESTAMP","RECORD","Level","Rain_Tot"\n"TS","RN","m","mm"\n"","","Avg","Tot"\n',
    (hour) => `"2027-01-30 ${hour}:00:00",${hour},1.${hour},0.2\n`,
  ],
  [
    'European',
    'Pegel Nord\n\nDatum;Zeit;Wasserstand [cm];Temperatur (°C)\n',
    (hour) => `30.01.2027;${hour}:00;1${hour},5;4,25\n`,
  ],
  [
    'long',
    'time,parameter,value,unit\n',
    (hour) => `2027-01-30T${hour}:00+10:00,Level,1.${hour},m\n2027-01-30T${hour}:00+10:00,Flow,7,L/s\n`,
  ],
])("a logger's %s file", (_name, header, rowsAt) => {
  const [before, middle, after] = [range(10, 16), [16], range(17, 23)].map((hours) => hours.map(rowsAt).join(''));
  const file = header + before + middle + after;
  const upload = (device, bytes) =>
    admin.send('POST', `/imports/readings?device_id=${device.id}&filename=a.dat`, bytes);

  test('is imported or refused when spoiled', () => expectTakenOrRefused(file, upload));

  test('is taken or refused when a device posts it with a spoiled header', () =>
    expectTakenOrRefused(
      file,
      post,
      garbledCopies(header, CASES / 2).map((copy) => Buffer.from(copy + before)),
    ));

  test('loses no sound row to a spoiled one without saying so', async () => {
    const losses = [];
    for (const row of garbledCopies(middle, CASES)) {
      const { status, body } = await upload(await addDevice(admin), header + before + row + after);
      const isSaid = status === 400 || body.skipped?.length > 0;
      if (!isSaid && !(body.accepted >= 24)) losses.push(`${row} gave ${JSON.stringify(body)}`);
    }
    expect(losses).toEqual([]);
  });
});

test('a spoiled formula is refused, or gives finite values and costs its input nothing', () =>
  expectTakenOrRefused('max(a, 1) ^ 2 / sqrt(a - 3) * 1.5', async (device, text) => {
    await device.report({ moisture: 20 }, server.now() - 1000);
    const calculation = { type: 'formula', inputs: { a: 'moisture' }, expression: String(text) };
    const answer = await admin.send('POST', '/channels', { device_id: device.id, key: 'result', calculation });
    if (answer.status >= 300) return answer;
    expect(await device.report({ moisture: 3 })).toMatchObject({ accepted: 1 });
    await server.settle();
    expect((await rawReadings(admin, answer.body.id)).filter(({ value }) => !Number.isFinite(value))).toEqual([]);
    return answer;
  }));
