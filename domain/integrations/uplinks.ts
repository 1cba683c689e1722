import { maxBy, uniqBy } from 'es-toolkit';
import * as z from 'zod';

import type { ChannelInput } from '../devices/channels';
import type { Position } from '../devices/view';
import { textField } from '../fields';
import { valuesIn, type PayloadValue } from './payload';

export interface UplinkReading extends PayloadValue {
  ts?: string | number | null;
}

/** What a LoRaWAN server says of one message from a device. */
export interface Uplink {
  /** The DevEUI. */
  externalId: string;
  name: string;
  /** Where the server's registry places the device. */
  position?: Position;
  readings: UplinkReading[];
}

const KNOWN_CHANNELS: ChannelInput[] = [
  { key: 'latitude', label: 'Latitude', unit: '°', quantity: 'latitude' },
  { key: 'longitude', label: 'Longitude', unit: '°', quantity: 'longitude' },
  // A network server asks for the battery level about once a day.
  { key: 'battery_level', label: 'Battery level', unit: '%', quantity: 'battery_level', expected_interval_s: 86_400 },
  { key: 'rssi', label: 'Signal strength', unit: 'dBm', quantity: 'signal_strength' },
  { key: 'snr', label: 'Signal to noise', unit: 'dB' },
];

/** What the device measures comes first, because a pin shows the first channel. */
export function channelsFor(readings: UplinkReading[]): ChannelInput[] {
  const measured = readings.filter(({ channel }) => !KNOWN_CHANNELS.some(({ key }) => key === channel));
  return [
    ...measured.map(({ channel, unit }) => ({ key: channel, unit })),
    ...KNOWN_CHANNELS.filter(({ key }) => readings.some(({ channel }) => channel === key)),
  ];
}

function usablePosition(lat = NaN, lon = NaN): Position | undefined {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0) ? { lat, lon } : undefined;
}

/** A fix such as `gps_1.latitude` is repeated under the two keys that move a pin. */
function fixIn(values: PayloadValue[]): PayloadValue[] {
  const valueOf = (pattern: RegExp): number | undefined => values.find(({ channel }) => pattern.test(channel))?.value;
  const fix = usablePosition(valueOf(/(^|\.)lat(itude)?$/i), valueOf(/(^|\.)(lng|lon|longitude)$/i));
  return fix
    ? [
        { channel: 'latitude', value: fix.lat },
        { channel: 'longitude', value: fix.lon },
      ]
    : [];
}

/** A gateway's `location` is left out here, so nothing can take it for the device's. */
const receptionsField = z
  .array(z.object({ rssi: z.number().nullish(), snr: z.number().nullish() }))
  .max(1000)
  .nullish();
const reportedTime = z.string().max(64).nullish();
const deviceName = textField(120).min(1);

function reported(channel: string, value: number | null | undefined, ts?: string | null): UplinkReading[] {
  return typeof value === 'number' ? [{ channel, value, ts }] : [];
}

/** Where the decoder uses one of the network's keys, its value stands. */
function readingsOf(
  payload: unknown,
  receptions: z.infer<typeof receptionsField>,
  ts: string | null | undefined,
  battery: UplinkReading[] = [],
): UplinkReading[] {
  const values = valuesIn(payload);
  const best = maxBy(receptions ?? [], ({ rssi }) => rssi ?? -Infinity);
  const decoded = [...values, ...fixIn(values)].map((value) => ({ ...value, ts }));
  return uniqBy(
    [...decoded, ...battery, ...reported('rssi', best?.rssi, ts), ...reported('snr', best?.snr, ts)],
    ({ channel }) => channel,
  );
}

const thingsStackMessage = z.object({
  end_device_ids: z.object({ device_id: deviceName, dev_eui: deviceName.optional() }),
  received_at: reportedTime,
  uplink_message: z
    .object({
      decoded_payload: z.unknown().optional(),
      rx_metadata: receptionsField,
      last_battery_percentage: z.object({ value: z.number().nullish(), received_at: reportedTime }).nullish(),
      locations: z
        .object({ user: z.object({ latitude: z.number().default(0), longitude: z.number().default(0) }).optional() })
        .nullish(),
    })
    .optional(),
});

/** An event copied from the console has the message in `data`. */
export const thingsStackSchema = z.preprocess((body) => (body as { data?: unknown }).data ?? body, thingsStackMessage);

/** Undefined for joins, downlink events and the like. */
export function fromThingsStack(message: z.infer<typeof thingsStackMessage>): Uplink | undefined {
  const { end_device_ids: ids, received_at: ts, uplink_message: uplink } = message;
  if (!uplink) return undefined;
  const { last_battery_percentage: status, locations } = uplink;
  const battery = reported('battery_level', status?.value, status?.received_at ?? ts);
  return {
    externalId: ids.dev_eui ?? ids.device_id,
    name: ids.device_id,
    position: usablePosition(locations?.user?.latitude, locations?.user?.longitude),
    readings: readingsOf(uplink.decoded_payload, uplink.rx_metadata, ts, battery),
  };
}

export const chirpStackSchema = z.object({
  deviceInfo: z.object({ devEui: deviceName, deviceName: textField(120).optional() }),
  time: reportedTime,
  object: z.unknown().optional(),
  rxInfo: receptionsField,
  batteryLevel: z.number().optional(),
  batteryLevelUnavailable: z.boolean().optional(),
  externalPowerSource: z.boolean().optional(),
});

/** ChirpStack posts every kind of event to one address. Only `up` and `status` hold readings. */
export function fromChirpStack(message: z.infer<typeof chirpStackSchema>, event: string): Uplink | undefined {
  if (event !== 'up' && event !== 'status') return undefined;
  const { deviceInfo: device, time } = message;
  const hasBattery = !message.batteryLevelUnavailable && !message.externalPowerSource;
  const battery = hasBattery ? reported('battery_level', message.batteryLevel, time) : [];
  return {
    externalId: device.devEui,
    name: device.deviceName || device.devEui,
    readings: readingsOf(message.object, message.rxInfo, time, battery),
  };
}
