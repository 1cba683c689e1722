import { decodePublished } from '@/domain/integrations/mqttMessages';
import { decodeOwnPayload, decodePayload } from '@/domain/messages/payload';
import type { DecodedMessage } from '@/domain/readings/decode';

/** A message as it came. It is decoded in its turn, so that hundreds arriving together hold nobody up. */
export interface RawMessage {
  format: 'lapwing' | 'any' | 'mqtt';
  text: string;
  receivedAt: number;
  topic?: string;
}

const DECODERS: Record<RawMessage['format'], (message: RawMessage) => DecodedMessage> = {
  lapwing: ({ text, receivedAt }) => decodeOwnPayload(text, receivedAt),
  any: ({ text, receivedAt }) => decodePayload(text, receivedAt),
  mqtt: ({ topic = '', text, receivedAt }) => decodePublished(topic.split('/'), text, receivedAt),
};

/** An integration has decoded its message already, to find the device. */
export function decode(message: RawMessage | DecodedMessage): DecodedMessage {
  return 'format' in message ? DECODERS[message.format](message) : message;
}
