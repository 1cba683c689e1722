import { decodePublished } from '@/domain/integrations/mqttMessages';
import { describeFields } from '@/domain/messages/describe';
import { decodeJson } from '@/domain/messages/json';
import { decodePayload } from '@/domain/messages/payload';
import { withoutSecrets } from '@/domain/messages/redact';
import { HOUR, toIso } from '@/domain/time';

const NOW = Date.parse('2027-01-09T06:00:00Z');

const valuesOf = (body) => Object.fromEntries(decodeJson(body, NOW).readings.map(({ key, value }) => [key, value]));

function described(body) {
  const { readings, ignored } = decodeJson(body, NOW);
  const fields = describeFields(readings, { makersFormat: true, otherNames: ignored.map(({ field }) => field) });
  return fields.map(({ quantity, unit, kind }) =>
    [quantity ?? '?', unit, kind === 'gauge' ? '' : kind].join(' ').replace(/ +/g, ' ').trim(),
  );
}

test('text is a reading only when it is plainly a number or a state', () => {
  const unread = { code: '00123', raw: '12AB', build: '1.2.3', empty: '', none: null, battery_state: 'low' };
  expect(valuesOf({ a: '-3.50', b: '2.8V', Volt: '2.3(low battery)', ...unread })).toEqual({
    a: -3.5,
    b: 2.8,
    Volt: 2.3,
  });
  expect(decodeJson(unread, NOW).ignored.map(({ field }) => field)).toEqual(Object.keys(unread));
  expect(Object.values(valuesOf({ water: 'leak', valve_1: 'open', ALARM: 'TRUE', DI1_status: 'H' }))).toEqual([
    1, 1, 1, 1,
  ]);
  expect(Object.values(valuesOf({ water: 'normal', valve_1: 'close', ALARM: 'FALSE', leak: 'NO LEAK' }))).toEqual([
    0, 0, 0, 0,
  ]);
});

test('a value with its unit is one reading, and identifiers are none', () => {
  const body = {
    device_id: 4567,
    protocol_version: 2,
    fPort: 1,
    frameCounter: 9,
    password: 1234,
    volumetric_water_content: { displayName: 'Water', value: 0.31, unit: 'm³⋅m⁻³' },
  };
  expect(decodeJson(body, NOW).readings).toMatchObject([
    { key: 'volumetric_water_content', value: 0.31, unit: 'm³/m³' },
  ]);
});

test.each([
  [
    {
      samples: [
        { variable: 'rh', value: 60 },
        { variable: 'co2', value: 410 },
      ],
    },
    { rh: 60, co2: 410 },
  ],
  [
    {
      probes: [
        { name: 'north', level: 2 },
        { name: 'south', level: 3 },
      ],
    },
    { 'north.level': 2, 'south.level': 3 },
  ],
  [{ modbus: [{ index: 8, reading: 5379 }] }, { modbus_8: 5379 }],
  [
    { err: 0, messages: [{ type: 'report_telemetry', measurementId: 4097, measurementValue: 9 }] },
    { measurement_4097: 9 },
  ],
  [{ probes: [4, 5] }, { 'probes.0': 4, 'probes.1': 5 }],
])('the entries of %j go by their names', (body, values) => expect(valuesOf(body)).toEqual(values));

test('a dated list gives readings at their own times, and never an old one as the present', () => {
  const timesOf = (body) => decodeJson(body, NOW).readings.map(({ key, ts, value }) => [key, ts, value]);
  const history = [
    { timestamp: (NOW - HOUR) / 1000, temperature: -2 },
    { timestamp: toIso(NOW - 2 * HOUR), temperature: -1 },
  ];
  expect(timesOf({ temperature: 4, history })).toEqual([
    ['temperature', null, 4],
    ['temperature', NOW - HOUR, -2],
    ['temperature', NOW - 2 * HOUR, -1],
  ]);
  const zoneless = [
    { time: '2027-01-09T05:00', level: 5 },
    { time: '2027-01-09T04:00', level: 4 },
  ];
  expect(timesOf({ history: zoneless })).toEqual([['level', null, 5]]);
  expect(timesOf({ history: zoneless, level: 6 })).toEqual([['level', null, 6]]);
});

test.each([
  ['{"Time": "2027-01-09T16:30:00", "a": 1}', null],
  ['{"ts": 946684900, "a": 1}', null],
  ['{"time": "2027-01-10T06:00:00Z", "a": 1}', null],
  ['dateutc=now&a=1', null],
  ['dateutc=2027-1-9+5:0:0&a=1', NOW - HOUR],
])('%s is dated %s', (text, ts) => expect(decodePayload(text, NOW).readings).toMatchObject([{ key: 'a', ts }]));

test('a message past the limits is refused or cut, and any name is only a name', () => {
  expect(decodeJson({ samples: Array(100_000).fill(1) }, NOW).fault).toBeDefined();
  expect(decodePayload(`{"a":${'['.repeat(2000)}${']'.repeat(2000)}}`, NOW).ignored).toMatchObject([
    { reason: 'is nested too deeply' },
  ]);
  expect(described(JSON.parse('{"__proto__": 1, "constructor": "on", "x_constructor": 2}'))).toEqual([
    '?',
    '? state',
    '?',
  ]);
});

test('secrets are removed from JSON, from forms and from text that is cut short', () => {
  expect(withoutSecrets('ID=x&PASSWORD=abc&tempf=1')).toBe('ID=x&PASSWORD=(removed)&tempf=1');
  expect(withoutSecrets(`{"t": 1, "wifi": {"api_key": "a\\"b"}, "note": "lwd_${'a'.repeat(32)}", "token": "ab`)).toBe(
    '{"t": 1, "wifi": {"api_key": "(removed)"}, "note": "(removed)", "token": "(removed)"',
  );
});

test.each([
  [
    { water_SOIL1: '21.5', temp_SOIL1: '9.1', conduct_SOIL1: 80, BatV: 3.6 },
    ['soil_moisture %', 'soil_temperature °C', 'soil_conductivity µS/cm', 'battery_voltage V'],
  ],
  [
    { battery: 92, temperature: 12, moisture: 31, ec: 200 },
    ['battery_level %', 'soil_temperature °C', 'soil_moisture %', 'soil_conductivity µS/cm'],
  ],
  [{ temperature: 25.7, distance: 2116 }, ['? °C', 'distance mm']],
  [{ temperature: 71, humidity: 40 }, ['?', 'humidity %']],
  [{ ESP32: { Temperature: 41 }, mcu_temperature: 30, ambient_temperature: 3 }, ['? °C', '? °C', 'air_temperature °C']],
  [{ AM2301: { Temperature: 71, Humidity: 40 }, TempUnit: 'F' }, ['air_temperature °F', 'humidity %']],
  [
    { tempinf: 70, soilmoisture1: 40, dailyrainin: 0, yearlyrainin: 3 },
    ['indoor_temperature °F', 'soil_moisture_index %', 'other_rain in', 'rain in counter'],
  ],
  [{ model: 'WH24', rain_mm: 22.2, wind_max_m_s: 2 }, ['rain mm counter', 'wind_gust m/s']],
  [{ pm1_0: 1, pm10: 2, total_in: 3, phase_C: 4, config: { temperature: 5 } }, ['?', 'pm10 µg/m³', '?', '?', '?']],
  [{ watermark1_tension: '35', Input3_voltage_to_temp: 14 }, ['soil_tension kPa', 'soil_temperature °C']],
])('%j describes itself', (body, expected) => expect(described(body)).toEqual(expected));

test('a depth in a name is the depth of its channel', () => {
  expect(describeFields([{ key: 'soil_moisture_12in', value: 30 }], { makersFormat: true })).toMatchObject([
    { label: 'Soil moisture at 30 cm', depth_cm: 30, unit: '%' },
  ]);
});

test("a console's padded numbers are readings, and its padded ids are not", () => {
  const { readings } = decodePayload('tempf=031&winddir=045&humidity=008&dewptf=-03.5&code=00123', NOW);
  expect(readings.map(({ value }) => value)).toEqual([31, 45, 8, -3.5]);
});

test("plain names take their maker's units", () => {
  expect(described({ power: 1500, current: 6.5, linkquality: 80 }).slice(0, 2)).toEqual(['power W', 'current A']);
  expect(described({ tempf: 33.1, dewPoint: 28.3, soiltemp1: 45.1 }).slice(1)).toEqual([
    'dew_point °F',
    'soil_temperature °F',
  ]);
  const labelOf = (body) => describeFields(decodeJson(body, NOW).readings, { makersFormat: true })[0].label;
  expect([labelOf({ batt1: 1, tempf: 50 }), labelOf({ batt1: 1, tempf: 50, battout: 1 })]).toEqual([
    'Battery low 1',
    'Battery OK 1',
  ]);
});

test.each([
  ['addon/status/temperature:100', '{"tC":3.1}', 'temperature:100.tC'],
  ['addon/status/temperature:101', '{"tC":-18.2}', 'temperature:101.tC'],
  ['N/abc/tank/20/Level', '{"value":71.5}', 'N.abc.tank.20.Level'],
  ['N/abc/battery/512/Dc/0/Voltage', '{"value":12.6}', 'N.abc.battery.512.Dc.0.Voltage'],
  ['tele/shed/SENSOR', '{"level":{"value":2}}', 'level'],
  ['readings', '{"readings":[{"channel":"level","value":2}]}', 'level'],
])('on the topic %s, %s feeds %s', (topic, text, key) => {
  expect(decodePublished(topic.split('/'), text, NOW).readings).toMatchObject([{ key }]);
});
