import { thresholdInNewUnit } from '@/domain/alerts/thresholds';
import { BUILT_IN_TEMPLATES } from '@/domain/devices/builtInTemplates';
import { withWholeChannels } from '@/domain/devices/channelChanges';
import { completeChannel, editChannels, suggestQuantity } from '@/domain/devices/channels';
import { deviceChangesBetween } from '@/domain/devices/formChanges';
import { withChannelEdits } from '@/domain/devices/sharedEdits';
import { planChannels } from '@/domain/devices/templatePlan';
import { rulesAfterChannelEdit } from '@/domain/devices/templates';

const station = BUILT_IN_TEMPLATES.find(({ id }) => id === 'weather_station');
const [air] = station.channels;

test.each([
  ['airTemp_2', 'air_temperature'],
  ['Soil moisture 30 cm', 'soil_moisture'],
  ['batt_volt', 'battery_voltage'],
  ['pH', 'ph'],
  ['temperature_2', undefined],
  ['adc3', undefined],
])('%s suggests %s', (key, quantity) => expect(suggestQuantity(key)).toBe(quantity));

test("unsaved rules follow their channel's key and unit, and go when it does", () => {
  expect(rulesAfterChannelEdit(station.rules, air, { ...air, key: 'tempf', unit: '°F' })).toMatchObject([
    { channel: 'tempf', threshold: 35.6 },
    { channel: 'wind_speed', threshold: 40 },
    { channel: null },
  ]);
  expect(rulesAfterChannelEdit(station.rules, air)).toEqual(station.rules.slice(1));
});

test('a rate converts without the offset between scales', () => {
  expect(thresholdInNewUnit({ condition: 'rate_change', threshold: -5 }, air, { ...air, unit: '°F' })).toBe(-9);
});

test('a renamed channel keeps its slot while a new one takes its old key', () => {
  const edited = editChannels([completeChannel({ key: 'a' }, 0)], [{ key: 'a' }, { slot: 0, key: 'b' }], [], 7);
  expect(edited).toMatchObject([
    { slot: 7, key: 'a' },
    { slot: 0, key: 'b' },
  ]);
});

test('an edit that waited in the queue neither revives a removed channel nor changes a stranger', () => {
  const current = [completeChannel({ key: 'sent_meanwhile' }, 3), completeChannel({ key: 'added_offline' }, 4)];
  const edited = editChannels(
    current,
    [
      { slot: 1, key: 'removed' },
      { slot: -9, key: 'added_offline', unit: 'V' },
    ],
    [],
    5,
  );
  expect(edited).toMatchObject([
    { slot: 4, unit: 'V' },
    { slot: 3, key: 'sent_meanwhile' },
  ]);
});

test('removing one of the keys that feed a channel leaves a key that was added meanwhile', () => {
  const fedBy = (...aliases) => ({ channels: [{ ...air, slot: 0, aliases }], tags: [], group_ids: [] });
  const edit = deviceChangesBetween(fedBy('temp1f'), fedBy());
  expect(withWholeChannels(fedBy('temp1f', 'tempf').channels, edit).channels).toMatchObject([{ aliases: ['tempf'] }]);
});

test.each([
  ['root_zone', ['new', 'top']],
  ['scale', ['top', 'new']],
])("a %s that is copied to another device takes the same place among that one's channels", (type, keys) => {
  const after = completeChannel({ key: 'new', calculation: { type, inputs: { value: 'top' } } }, 1);
  const channels = withChannelEdits([completeChannel({ key: 'top' }, 0)], [{ before: null, after }]);
  expect(channels.map(({ key }) => key)).toEqual(keys);
});

test("a template adds no battery in per cent to a probe that sends its battery's volts", () => {
  const template = BUILT_IN_TEMPLATES.find(({ id }) => id === 'soil_probe');
  const volts = completeChannel({ key: 'BatV', unit: 'V', quantity: 'battery_voltage', from_device: true }, 0);
  const { channels } = planChannels(template, [volts], [1000]);
  expect(channels.map(({ key }) => key)).toEqual(['BatV', 'soil_moisture', 'soil_temperature']);
});
