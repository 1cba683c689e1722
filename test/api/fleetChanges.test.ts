import { range } from 'es-toolkit';

import { Client } from '@/dev/client';
import { channelEditsBetween } from '@/domain/devices/sharedEdits';
import { MINUTE } from '@/domain/time';

import { addRule, alertsOf } from '../support/alerts';
import { newAdmin, newMember } from '../support/people';
import { rawReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await newAdmin(server);
});

const FOUR_DEPTHS = {
  BatV: 3.6,
  water_SOIL1: 27.5,
  water_SOIL2: 18.5,
  water_SOIL3: 30,
  water_SOIL4: 31,
  temp_SOIL1: 11,
};

const send = ({ key }, body) => new Client(server.url).post(`/ingest/k/${key}`, body);
async function addHeard(body, fields = {}) {
  const device = await addDevice(admin, { channels: undefined, expected_interval_s: 1200, ...fields });
  await send(device, body);
  return device;
}
const channelsOf = async ({ id }) => (await admin.get(`/devices/${id}`)).channels;
const channelOf = async (device, wanted) => (await channelsOf(device)).find(({ key }) => key === wanted);
const rulesOf = async ({ id }) =>
  (await admin.get(`/rules?device_id=${id}`)).items.sort((a, b) => a.name.localeCompare(b.name));
const idsOf = (devices) => devices.map(({ id }) => id);
const apply = (devices, template_id, fields = {}) =>
  admin.post('/devices/bulk', { ids: idsOf(devices), template_id, ...fields });
const preview = (devices, template_id, answers?) =>
  admin.post('/devices/template-preview', { ids: idsOf(devices), template_id, answers });
const saveAsTemplate = async ({ id }) => (await admin.post('/device-templates', { name: 'Ours', device_id: id })).id;

test("a template's rules land on each make's own channels and units, and a second time changes nothing", async () => {
  const stations = [await addHeard({ tempf: 50, humidity: 60, dailyrainin: 0.1 }), await addHeard({ outTemp_C: 10 })];
  const before = await channelOf(stations[0], 'tempf');
  expect((await preview(stations, 'weather_station')).effects).toContainEqual(
    expect.objectContaining({ title: 'New rule Frost risk', count: 2 }),
  );
  expect(await rulesOf(stations[0])).toEqual([]);

  await apply(stations, 'weather_station');
  expect(await admin.get(`/devices/${stations[0].id}`)).toMatchObject({
    template_id: 'weather_station',
    type: 'weather_station',
    expected_interval_s: 1200,
  });
  expect((await rulesOf(stations[0]))[0]).toMatchObject({
    name: 'Frost risk',
    channel_id: before.id,
    threshold: 35.6,
    recipient_user_ids: [admin.userId],
  });
  expect((await rulesOf(stations[1]))[0]).toMatchObject({ name: 'Frost risk', threshold: 2 });
  await server.advance(MINUTE);
  await send(stations[0], { tempf: 35 });
  expect(await alertsOf(admin, stations[0])).toMatchObject([{ name: 'Frost risk' }]);
  expect((await rawReadings(admin, before.id)).map(({ value }) => value)).toEqual([50, 35]);

  const once = [await channelsOf(stations[0]), await rulesOf(stations[0])];
  expect((await preview(stations, 'weather_station')).effects).toEqual([]);
  await apply(stations, 'weather_station');
  expect([await channelsOf(stations[0]), await rulesOf(stations[0])]).toEqual(once);
});

test('where several fields could be meant, the preview asks once for each make and nothing is guessed', async () => {
  const probes = [
    await addHeard(FOUR_DEPTHS),
    await addHeard(FOUR_DEPTHS),
    await addHeard({ water_SOIL1: 5, water_SOIL2: 6 }),
  ];
  const { questions, effects } = await preview(probes, 'soil_probe');
  const offers = questions
    .map(({ candidates }) => candidates.map(({ key }) => key))
    .sort((a, b) => b.length - a.length);
  expect(offers.map(({ length }) => length)).toEqual([4, 2]);
  expect(effects[0]).toMatchObject({ kind: 'warning', title: 'New channel Soil moisture', count: 3 });

  const answers = [
    { channel: 'soil_moisture', field: 'water_SOIL2', among: offers[0] },
    { channel: 'soil_moisture', field: 'water_SOIL1', among: offers[1] },
  ];
  await apply(probes, 'soil_probe', { answers });
  const onPins = await Promise.all(probes.map(async (probe) => (await channelsOf(probe))[0].last_value));
  expect(onPins).toEqual([18.5, 18.5, 5]);
  expect((await preview(probes, 'soil_probe')).questions).toEqual([]);
  await send(probes[0], FOUR_DEPTHS);
  await server.advance(31 * MINUTE);
  expect(await alertsOf(admin, probes[0])).toMatchObject([{ name: 'Low soil moisture', value: 18.5 }]);
});

test('one mended probe, saved as a template, mends the others: history moves, and who is told stays', async () => {
  const [mended, other] = await Promise.all(range(2).map(() => addHeard(FOUR_DEPTHS, { template_id: 'soil_probe' })));
  await admin.post('/devices/match-fields', {
    ids: [mended.id],
    answers: [{ channel: 'soil_moisture', field: 'water_SOIL2' }],
  });
  await admin.patch(`/channels/${(await channelOf(mended, 'water_SOIL4')).id}`, { label: 'Deep', depth_cm: 90 });
  await admin.patch(`/rules/${(await rulesOf(mended))[0].id}`, { threshold: 25 });
  const [rule] = await rulesOf(other);
  await admin.patch(`/rules/${rule.id}`, { recipient_user_ids: [] });
  const graph = await admin.post('/graphs', {
    name: 'Roots',
    channel_ids: [(await channelOf(other, 'water_SOIL2')).id],
  });

  await apply([other], await saveAsTemplate(mended));
  const moisture = await channelOf(other, 'soil_moisture');
  expect(await rawReadings(admin, moisture.id)).toMatchObject([{ value: 18.5 }]);
  expect((await admin.get(`/graphs/${graph.id}`)).channel_ids).toEqual([moisture.id]);
  expect(await channelOf(other, 'water_SOIL4')).toMatchObject({ label: 'Deep', depth_cm: 90, last_value: 31 });
  expect(await rulesOf(other)).toMatchObject([
    { id: rule.id, channel_id: moisture.id, threshold: 25, recipient_user_ids: [] },
    { name: 'Not reporting' },
  ]);
});

test('a rule is left out where its channel means something else', async () => {
  const device = await addDevice(admin, {
    channels: [{ key: 'battery_level', unit: 'V', quantity: 'battery_voltage' }],
  });
  expect((await preview([device], 'tank')).effects[0]).toMatchObject({ kind: 'warning', title: 'No rule Low battery' });
  await apply([device], 'tank');
  expect((await rulesOf(device)).map(({ name }) => name)).toEqual(['Falling fast', 'Not reporting', 'Water shortage']);
});

test("a template's calculation takes another make's fields, beside that make's own of the same key", async () => {
  const model = await addDevice(admin, { template_id: 'weather_station', channels: undefined });
  const calculation = { type: 'dew_point', inputs: { temperature: 'air_temperature', humidity: 'humidity' } };
  await admin.post('/channels', { device_id: model.id, key: 'dew', calculation });
  const station = await addHeard({ tempf: 68, humidity: 100, dew: 1 });
  await apply([station], await saveAsTemplate(model));
  await server.advance(MINUTE);
  await send(station, { tempf: 50, humidity: 100, dew: 1 });
  const dewPoints = await rawReadings(admin, (await channelOf(station, 'dew_calculated')).id);
  expect(dewPoints.map(({ value }) => Math.round(value))).toEqual([20, 10]);
});

test('a template for a device of another organisation changes none of the devices', async () => {
  const [own, foreign] = [await addHeard({ tempf: 50 }), await addDevice(await newAdmin(server))];
  for (const call of [apply, preview]) await expect(call([own, foreign], 'weather_station')).rejects.toThrow(/404/);
  await expect(apply([own], 'no_such_template')).rejects.toThrow(/404/);
  expect(await rulesOf(own)).toEqual([]);
});

describe('the same for the others', () => {
  let metric, imperial;
  beforeEach(async () => {
    metric = await addHeard({ outTemp_C: 10, outHumidity: 100 }, { template_id: 'weather_station' });
    imperial = await addHeard({ tempf: 50, humidity: 100 }, { template_id: 'weather_station' });
  });

  test('new marks reach the devices that had the same or none, and leave the others their own', async () => {
    const [gully, ridge] = [metric, await addHeard({ outTemp_C: 10 }, { template_id: 'weather_station' })];
    await admin.patch(`/channels/${imperial.channels[0].id}`, { low_mark: 32, high_mark: 86 });
    await admin.patch(`/channels/${gully.channels[0].id}`, { low_mark: 3, high_mark: 30 });
    const [air] = await channelsOf(ridge);
    const edits = channelEditsBetween(
      [{ ...air, low_mark: 0, high_mark: 30 }],
      [{ ...air, low_mark: 5, high_mark: 35 }],
    );
    const devices = [imperial, gully, ridge];
    await admin.post('/devices/bulk', { ids: devices.map(({ id }) => id), channel_edits: edits });
    const marks = (await Promise.all(devices.map(channelsOf))).map(([each]) => [each.low_mark, each.high_mark]);
    expect(marks).toEqual([
      [41, 95],
      [3, 30],
      [5, 35],
    ]);
  });

  test("a channel's edit carries only what changed, in each device's unit", async () => {
    await admin.patch(`/channels/${imperial.channels[0].id}`, { label: 'Gully air' });
    const before = await channelsOf(metric);
    const calculation = { type: 'dew_point', inputs: { temperature: 'air_temperature', humidity: 'humidity' } };
    const dew = { ...before[0], slot: -1, key: 'dew', aliases: [], quantity: 'dew_point', calculation };
    const after = [{ ...before[0], low_mark: 0, high_mark: 30 }, ...before.slice(1, -1), dew];
    await admin.post('/devices/bulk', { ids: [imperial.id], channel_edits: channelEditsBetween(before, after) });
    await server.advance(MINUTE);
    await send(imperial, { tempf: 50, humidity: 100 });
    const channels = await channelsOf(imperial);
    expect(channels[0]).toMatchObject({
      label: 'Gully air',
      unit: '°F',
      aliases: ['tempf'],
      low_mark: 32,
      high_mark: 86,
    });
    expect(channels).toHaveLength(before.length + 1);
    expect(channels.at(-1).last_value).toBeCloseTo(10, 1);
  });

  test("a rule's edit carries only what changed, and a new rule is added once", async () => {
    const [[frost], [theirs]] = [await rulesOf(metric), await rulesOf(imperial)];
    await admin.patch(`/rules/${theirs.id}`, { duration_s: 600 });
    await admin.patch(`/rules/${frost.id}`, { name: 'Frost', threshold: 0, clear_threshold: 5 });
    const edit = { earlier_name: 'Frost risk', fields: ['name', 'channel_id', 'threshold', 'clear_threshold'] };
    await admin.post(`/rules/${frost.id}/copy`, { device_ids: [imperial.id], edit });
    const heat = await addRule(admin, metric, { name: 'Heat', condition: 'above', threshold: 35 });
    for (let time = 0; time < 2; time++) await admin.post(`/rules/${heat.id}/copy`, { device_ids: [imperial.id] });
    expect(await rulesOf(imperial)).toMatchObject([
      { id: theirs.id, name: 'Frost', threshold: 32, clear_threshold: 41, duration_s: 600 },
      { name: 'Heat', threshold: 95 },
      { name: 'High wind' },
      { name: 'Not reporting' },
    ]);

    const outsider = await newAdmin(server);
    const body = { device_ids: [(await addDevice(outsider)).id] };
    for (const caller of [admin, outsider])
      await expect(caller.post(`/rules/${heat.id}/copy`, body)).rejects.toThrow(/404/);
  });

  test("who is told changes for the chosen severities, with escalation, and not for a group's rules", async () => {
    const { userId } = await newMember(admin, 'operator');
    const group = await admin.post('/groups', { name: 'Stations', device_ids: [metric.id] });
    await admin.post('/group-rules', {
      group_id: group.id,
      name: 'Silent',
      condition: 'offline',
      severity: 'critical',
    });
    const escalation = [{ after_s: 600, recipient_user_ids: [admin.userId], notify: ['sms'] }];
    const policy = { recipient_user_ids: [userId], notify: ['email'], repeat_s: 900, escalation };
    await admin.post('/rules/device-audience', {
      ...policy,
      device_ids: idsOf([metric, imperial]),
      severities: ['critical'],
    });
    const asBefore = { recipient_user_ids: [admin.userId], escalation: [] };
    expect(await rulesOf(metric)).toMatchObject([policy, asBefore, asBefore, { ...asBefore, name: 'Silent' }]);
    expect((await rulesOf(imperial))[0]).toMatchObject(policy);
  });
});

test('all the devices that were heard are added at once, each with its last uplink, and only once', async () => {
  const network = new Client(server.url, (await admin.post('/integration-keys', { name: 'Network' })).key);
  await Promise.all(
    range(60).map((number) =>
      network.post('/ingest/chirpstack', { deviceInfo: { devEui: `probe-${number}` }, object: { level: number } }),
    ),
  );
  const body = { ids: idsOf((await admin.get('/unknown-devices')).items), site_id: (await addSite(admin)).id };
  expect((await admin.post('/unknown-devices/add', body)).device_ids).toHaveLength(60);
  expect((await admin.post('/unknown-devices/add', body)).device_ids).toEqual([]);
  const { items } = await admin.get('/devices');
  expect(items.filter(({ external_id: id, channels }) => id === `probe-${channels[0].last_value}`)).toHaveLength(60);
});
