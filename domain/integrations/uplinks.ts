import { maxBy, uniq } from 'es-toolkit';
import * as z from 'zod';

import type { Position } from '../devices/view';
import { textField } from '../fields';
import type { FieldDescription } from '../messages/description';
import { decodeJson, usableTime } from '../messages/json';
import { MAX_READINGS_IN_A_MESSAGE } from '../readings/calls';
import { faultyMessage, TOO_MANY_READINGS, type DecodedMessage, type DecodedReading } from '../readings/decode';
import { MINUTE } from '../time';
import { normalizedReadings } from './normalized';

/** What a network server says of one message from a device. */
export interface Uplink {
  /** The DevEUI. */
  externalId: string;
  name: string;
  /** Where the server's registry places the device. */
  position?: Position;
  message: DecodedMessage;
}

/** Two clocks that agree this well are taken to tell the same time. */
const CLOCK_TOLERANCE = MINUTE;

const NETWORK_FIELDS = {
  // A network server asks for the battery level about once a day.
  battery_level: { unit: '%', quantity: 'battery_level', expected_interval_s: 86_400 },
  rssi: { unit: 'dBm', quantity: 'signal_strength' },
  snr: { label: 'Signal to noise', unit: 'dB' },
} satisfies Record<string, Partial<FieldDescription>>;

function usablePosition(lat = NaN, lon = NaN): Position | undefined {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0) ? { lat, lon } : undefined;
}

const reportedTime = z.string().max(64).nullish();
const deviceName = textField(120).min(1);
/** A gateway's `location` is left out here, so nothing can take it for the device's. */
const receptionsField = z
  .array(z.object({ rssi: z.number().nullish(), snr: z.number().nullish(), nsTime: reportedTime }))
  .max(1000)
  .nullish();

function reported(
  key: keyof typeof NETWORK_FIELDS,
  value: number | null | undefined,
  ts: number | undefined,
): DecodedReading[] {
  return typeof value === 'number' ? [{ index: 0, key, value, ts: ts ?? null, about: NETWORK_FIELDS[key] }] : [];
}

/** Both servers write protobuf's JSON, which leaves out a number that is 0. */
function signalIn(receptions: z.infer<typeof receptionsField>, ts: number | undefined): DecodedReading[] {
  const best = maxBy(receptions ?? [], ({ rssi }) => rssi ?? -Infinity);
  return best ? [...reported('rssi', best.rssi, ts), ...reported('snr', best.snr ?? 0, ts)] : [];
}

interface Frame {
  counter?: number | null;
  bytes?: string | null;
  decoded: unknown;
  receivedAt: number | undefined;
}

/** Where the payload's decoder uses one of the network's keys, its value stands. */
function decodeFrame(
  { counter, bytes, decoded, receivedAt }: Frame,
  fromNetwork: DecodedReading[],
  now: number,
): DecodedMessage {
  const message = decodeJson(decoded, now, receivedAt);
  if (message.fault) return message;
  if (fromNetwork.length > MAX_READINGS_IN_A_MESSAGE) return faultyMessage('readings', TOO_MANY_READINGS);
  const { readings } = message;
  const [ownTime, ...otherTimes] = uniq(readings.map(({ ts }) => ts));
  if (ownTime && receivedAt && otherTimes.length === 0 && Math.abs(ownTime - receivedAt) <= CLOCK_TOLERANCE)
    for (const reading of readings) reading.ts = receivedAt;

  const keys = new Set(readings.map(({ key }) => key));
  const firstIndex = (readings.at(-1)?.index ?? -1) + 1;
  const added = fromNetwork.filter(({ key }) => !keys.has(key));
  message.readings = [...readings, ...added.map((reading, index) => ({ ...reading, index: firstIndex + index }))];
  if (typeof counter === 'number' || bytes)
    message.frame = { content: JSON.stringify([counter ?? 0, bytes, decoded]), at: receivedAt ?? now };
  return message;
}

const thingsStackMessage = z.object({
  end_device_ids: z.object({ device_id: deviceName, dev_eui: deviceName.optional() }),
  received_at: reportedTime,
  simulated: z.boolean().optional(),
  uplink_message: z
    .object({
      f_cnt: z.number().nullish(),
      frm_payload: z.string().nullish(),
      decoded_payload: z.unknown().optional(),
      normalized_payload: z.array(z.unknown()).max(1000).nullish(),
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
export function fromThingsStack(event: z.infer<typeof thingsStackMessage>, now: number): Uplink | undefined {
  const { end_device_ids: ids, uplink_message: uplink } = event;
  if (!uplink) return undefined;
  const { last_battery_percentage: battery, locations } = uplink;
  const receivedAt = usableTime([event.received_at], now);
  const message = decodeFrame(
    { counter: uplink.f_cnt, bytes: uplink.frm_payload, decoded: uplink.decoded_payload, receivedAt },
    [
      ...normalizedReadings(uplink.normalized_payload ?? [], now, receivedAt),
      ...reported('battery_level', battery?.value, usableTime([battery?.received_at], now) ?? receivedAt),
      ...signalIn(uplink.rx_metadata, receivedAt),
    ],
    now,
  );
  return {
    externalId: ids.dev_eui ?? ids.device_id,
    name: ids.device_id,
    position: usablePosition(locations?.user?.latitude, locations?.user?.longitude),
    message: { ...message, simulated: event.simulated },
  };
}

export const chirpStackSchema = z.object({
  deviceInfo: z.object({ devEui: deviceName, deviceName: textField(120).optional() }),
  time: reportedTime,
  fCnt: z.number().nullish(),
  data: z.string().nullish(),
  object: z.unknown().optional(),
  rxInfo: receptionsField,
  batteryLevel: z.number().optional(),
  batteryLevelUnavailable: z.boolean().optional(),
  externalPowerSource: z.boolean().optional(),
});

/** `time` is by a gateway's clock, which may be years out. `nsTime` is by the network server's. */
function chirpStackTime({ time, rxInfo }: z.infer<typeof chirpStackSchema>, now: number): number | undefined {
  const byGateway = usableTime([time], now);
  const byServer = usableTime(rxInfo?.map(({ nsTime }) => nsTime) ?? [], now);
  return byGateway && Math.abs(byGateway - (byServer ?? byGateway)) <= CLOCK_TOLERANCE ? byGateway : byServer;
}

/** ChirpStack posts every kind of event to one address. Only `up` and `status` hold readings. */
export function fromChirpStack(event: z.infer<typeof chirpStackSchema>, type: string, now: number): Uplink | undefined {
  if (type !== 'up' && type !== 'status') return undefined;
  const { deviceInfo: device } = event;
  const receivedAt = chirpStackTime(event, now);
  const hasBattery = type === 'status' && !event.batteryLevelUnavailable && !event.externalPowerSource;
  const battery = hasBattery ? reported('battery_level', event.batteryLevel ?? 0, receivedAt) : [];
  return {
    externalId: device.devEui,
    name: device.deviceName || device.devEui,
    message: decodeFrame(
      { counter: event.fCnt, bytes: event.data, decoded: event.object, receivedAt },
      [...battery, ...signalIn(event.rxInfo, receivedAt)],
      now,
    ),
  };
}
