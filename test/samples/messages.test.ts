import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { startMosquitto } from '@/dev/mosquitto';
import { freePort } from '@/dev/processes';
import { convertValue, recogniseUnit } from '@/domain/measures/units';

import { startInstalledServer } from '../support/installed';
import { connectDevice } from '../support/mqtt';
import { newAdmin } from '../support/people';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

const FOLDERS = ['weather-uploads', 'mqtt'];

/** Each file's time, if it has a usable one, and values to as many places as they are given. */
const SAMPLES = {
  'weather-uploads/ecowitt-gw2000-ws90-soil-fields.json': [
    '2022-04-20T19:14:47',
    {
      tempf: '15.39 °C',
      windspeedmph: '1.00 m/s',
      baromrelin: '1011.51 hPa',
      drain_piezo: '1.9 mm',
      dailyrainin: '0.0 mm',
      soilmoisture1: '53 %',
    },
  ],
  'weather-uploads/ecowitt-hp2561-soil-ec-body.txt': [
    '2026-08-25T11:06:42',
    {
      tempf: '15.39 °C',
      dailyrainin: '0.51 mm',
      soil_ec_hum1: '30 %',
      soil_ec_temp1: '18.72 °C',
      tf_ch1: '19.00 °C',
      vpd: '0.159 kPa',
    },
  ],
  'weather-uploads/ecowitt-gw3000-ws90-piezo-only-fields.json': [
    '2025-06-20T15:16:26',
    {
      tempf: '24.4 °C',
      windspeedmph: '2.5 m/s',
      solarradiation: '478.85 W/m²',
      wrain_piezo: '4.09 mm',
      vpd: '1.927 kPa',
      srain_piezo: '0',
    },
  ],
  'weather-uploads/ecowitt-gw1100-soil-probes-fields.json': [
    '2021-08-23T23:13:41',
    { tempf: '33.0 °C', yearlyrainin: '1232 mm', soilmoisture2: '56 %', tf_ch1: '29.28 °C', tf_batt1: '1.6 V' },
  ],
  'weather-uploads/wunderground-observer-query.txt': [
    '2016-01-04T21:02:35',
    { tempf: '6.28 °C', dewptf: '6.00 °C', dailyrainin: '1.02 mm', baromin: '983.75 hPa' },
  ],
  'weather-uploads/wunderground-hp2550-soil-query.txt': [
    '2019-06-16T01:05:39',
    {
      tempf: '12.89 °C',
      windspeedmph: '0.89 m/s',
      monthlyrainin: '2.31 mm',
      soilmoisture: '52 %',
      'AqPM2.5': '309 µg/m³',
    },
  ],
  'mqtt/tasmota-sensor-weather.json': [
    null,
    {
      'DS18B20.Temperature': '27.9 °C',
      'BME280.Temperature': '27.8 °C',
      'BME280.Humidity': '54.5 %',
      'BME280.DewPoint': '17.8 °C',
      'BME280.Pressure': '1018 hPa',
      'BH1750.Illuminance': '171 lx',
    },
  ],
  'mqtt/tasmota-status10-am2301.json': [
    null,
    { 'StatusSNS.AM2301.Humidity': '24.4 %', 'StatusSNS.AM2301.Temperature': '23.9 °C' },
  ],
  'mqtt/zigbee2mqtt-soil.json': [
    null,
    { battery: '20 %', linkquality: '124', soil_moisture: '40 %', temperature: '18 °C' },
  ],
  'mqtt/rtl433-fineoffset-wh24.json': [
    null,
    {
      battery_ok: '1',
      temperature_C: '11.8 °C',
      humidity: '78 %',
      wind_dir_deg: '266 °',
      wind_avg_m_s: '1.12 m/s',
      wind_max_m_s: '2.24 m/s',
      rain_mm: '22.2 mm',
      uv: '1',
      uvi: '0',
      light_lux: '0 lx',
    },
  ],
  'mqtt/weewx-loop-vantage-pro2.json': [
    '2017-04-17T22:15:00',
    {
      outTemp_C: '3.56 °C',
      outHumidity: '90 %',
      windSpeed_kph: '1.10 m/s',
      barometer_mbar: '1018.35 hPa',
      rain24_cm: '8.8 mm',
      highOutTemp: '38.4',
    },
  ],
};

/** Each file's topic, with `{id}` where it names the device, and that name. */
const TOPICS = {
  'mqtt/tasmota-sensor-weather.json': ['tele/{id}/SENSOR', 'Wetterstation2023'],
  'mqtt/tasmota-status10-am2301.json': ['stat/{id}/STATUS10', 'sonoff'],
  'mqtt/zigbee2mqtt-soil.json': ['zigbee2mqtt/{id}', 'Soil 3'],
  'mqtt/rtl433-fineoffset-wh24.json': ['rtl_433/{id}/events', 'shed'],
  'mqtt/weewx-loop-vantage-pro2.json': ['weewx/home/{id}/VantagePro2/loop', 'Leoni'],
};

let server, mqttPort, admin;
beforeAll(async () => {
  mqttPort = await freePort();
  const env = { LAPWING_MQTT_PORT: String(mqttPort), LAPWING_MQTT_ALLOW: '127.0.0.1/32' };
  server = await startInstalledServer({ env, startAt: Date.parse('2026-12-01T00:00:00Z') });
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

test('every file is covered', () => {
  const files = FOLDERS.flatMap((folder) =>
    readdirSync(join(process.env.LAPWING_SAMPLES, folder)).map((name) => `${folder}/${name}`),
  );
  expect(Object.keys(SAMPLES).sort()).toEqual(files.sort());
});

const textOf = (file) => readFileSync(join(process.env.LAPWING_SAMPLES, file), 'utf8');

function send(file, key) {
  const text = textOf(file).trim();
  if (file.endsWith('-query.txt')) {
    const query = new URLSearchParams(text);
    query.set('PASSWORD', key);
    return fetch(`${server.url}/weatherstation/updateweatherstation.php?${query}`);
  }
  const body = file.endsWith('-fields.json') ? new URLSearchParams(JSON.parse(text)) : text;
  return fetch(`${server.url}/ingest/k/${key}`, { method: 'POST', body });
}

function writtenLike(expected, { last_value: value, unit }) {
  const [digits, wanted] = expected.split(' ');
  const converted = wanted ? convertValue(value, recogniseUnit(wanted).dimension, unit, wanted) : value;
  return `${converted?.toFixed(digits.split('.')[1]?.length ?? 0)} ${wanted ?? unit}`.trim();
}

async function expectValuesOf(file, device) {
  const [at, values] = SAMPLES[file];
  expect((await admin.get(`/devices/${device.id}/last-message`)).last_message.rejected).toEqual([]);

  const { channels, last_seen_at: arrival } = await admin.get(`/devices/${device.id}`);
  const got = channels
    .filter(({ key }) => key in values)
    .map((channel) => [channel.key, writtenLike(values[channel.key], channel)]);
  expect(Object.fromEntries(got)).toEqual(values);
  expect(new Set(channels.map(({ last_at }) => last_at.slice(0, 19)))).toEqual(new Set([at ?? arrival.slice(0, 19)]));
  expect(channels.filter(({ quantity }) => quantity === 'rain')).toHaveLength(/tasmota|zigbee/.test(file) ? 0 : 1);
}

test.each(Object.keys(SAMPLES))('%s gives its values', async (file) => {
  const device = await addDevice(admin, { channels: [] });
  expect((await send(file, device.key)).status).toBe(200);
  await expectValuesOf(file, device);
});

describe.each(Object.entries(TOPICS))('%s gives its values', (file, [pattern, name]) => {
  async function publish(port, { key }) {
    const client = stopAfter(await connectDevice(port, key));
    await client.publishAsync(pattern.replace('{id}', name), textOf(file), { qos: 1 });
  }

  test("when published to Lapwing's port", async () => {
    const device = await addDevice(admin, { channels: [] });
    await publish(mqttPort, device);
    await expectValuesOf(file, device);
  });

  test('through Mosquitto', async () => {
    const { url } = stopAfter(await startMosquitto());
    const device = await addDevice(admin, { channels: [], external_id: name });
    const { id } = await admin.post('/mqtt-sources', { url, topic: pattern, format: 'json' });
    stopAfter({ stop: () => admin.delete(`/mqtt-sources/${id}`) });
    await eventually(async () => expect((await admin.get(`/mqtt-sources/${id}`)).state).toBe('connected'));
    await publish(new URL(url).port, device);
    await eventually(() => expectValuesOf(file, device));
  });
});
