import { attempt, isPlainObject } from 'es-toolkit';

import { nameField } from '../fields';
import { decodeJson } from '../messages/json';
import { decodePayload } from '../messages/payload';
import type { DecodedMessage } from '../readings/decode';
import { MQTT_FORMATS, type MqttSource } from './mqttSources';
import { deviceInTopic, mayHoldReadings } from './mqttTopics';
import { chirpStackSchema, fromChirpStack, fromThingsStack, thingsStackSchema, type Uplink } from './uplinks';

const LONE_VALUE = /^\s*[\w.+-]{1,40}\s*$/;
const VALUE_OBJECT = /^\s*\{[^{]*"[vV]alue"\s*:/;
/** One of several alike on a Shelly: `temperature:100`. */
const COMPONENT = /^[a-z]\w*:\d+$/;

function decodeUnder(levels: string[], content: unknown, text: string, now: number): DecodedMessage | undefined {
  const path = levels.filter((level, index) => level && (level !== 'state' || index === 0));
  const body = (path.length > 0 ? path : ['value']).reduceRight((inner, level) => ({ [level]: inner }), content);
  const message = decodeJson(body, now);
  return message.readings.length > 0 ? { ...message, text } : undefined;
}

/** ESPHome, Shelly and Victron give each sensor a topic of its own, and only that tells them apart. */
function decodeByTopic(levels: string[], text: string, now: number): DecodedMessage | undefined {
  if (LONE_VALUE.test(text)) return decodeUnder(levels, text.trim(), text, now);
  const isComponent = COMPONENT.test(levels.at(-1) ?? '');
  if (!isComponent && !VALUE_OBJECT.test(text)) return undefined;
  const [, body] = attempt<unknown, Error>(() => JSON.parse(text));
  return isPlainObject(body) ? decodeUnder(isComponent ? levels.slice(-1) : levels, body, text, now) : undefined;
}

/** `levels` are those of the topic that do not name the device. */
export function decodePublished(levels: string[], text: string, now: number): DecodedMessage {
  const message = decodeByTopic(levels, text, now) ?? decodePayload(text, now);
  // As over HTTP, a sound message in Lapwing's own format is not worth a write to the disk.
  if (!message.makersFormat && !message.fault && message.rejected.length === 0) message.text = undefined;
  return message;
}

function readJson(pattern: string, topic: string, text: string, now: number): Uplink | string | undefined {
  const device = deviceInTopic(pattern, topic);
  if (!device || !mayHoldReadings(topic, text)) return undefined;
  const { data: id } = nameField.safeParse(device.id);
  if (!id) return "The device's name in the topic must have 1 to 120 characters";
  return { externalId: id, name: id, message: decodePublished(device.rest, text, now) };
}

/** Downlinks and gateways' traffic pass through a network server's broker too. */
const NOT_UPLINKS = /(^|\/)gateway\/[0-9a-f]{16}\/|\/command\/down$|\/down\/\w+$/;

/** What a broker's message says of a device, or why it cannot be read. Undefined if it is not meant to hold readings. */
export function readFromBroker(
  { format, topic: pattern }: Pick<MqttSource, 'format' | 'topic'>,
  topic: string,
  text: string,
  now: number,
): Uplink | string | undefined {
  if (format === 'json') return readJson(pattern, topic, text, now);
  if (NOT_UPLINKS.test(topic)) return undefined;
  const [, body] = attempt<unknown, Error>(() => JSON.parse(text));
  const schema = format === 'chirpstack' ? chirpStackSchema : thingsStackSchema;
  const event = isPlainObject(body) ? schema.safeParse(body).data : undefined;
  if (!event) return `It is not a JSON event of ${MQTT_FORMATS[format].label}`;
  const uplink =
    'deviceInfo' in event
      ? fromChirpStack(event, /\/event\/(\w+)$/.exec(topic)?.[1] ?? 'up', now)
      : fromThingsStack(event, now);
  return uplink && { ...uplink, message: { ...uplink.message, text } };
}
