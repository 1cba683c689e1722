import { attempt, isPlainObject, isPrimitive, mapValues } from 'es-toolkit';

import { decodeMessage, faultyMessage, type DecodedMessage } from '../readings/decode';
import { decodeJson } from './json';

const FORM_START = /^[?&]?[\w.%-]+=/;
const PADDED_NUMBER = /^-?0\d{1,2}(\.\d+)?$/;

/** Whether a body is that of `POST /ingest`, and not a maker's that happens to use one of its two names. */
function isOwnFormat({ values, readings }: Record<string, unknown>): boolean {
  if (isPlainObject(values)) return Object.values(values).every(isPrimitive);
  return Array.isArray(readings) && readings.some((entry) => isPlainObject(entry) && typeof entry.channel === 'string');
}

/** WeeWX and some consoles pad their numbers: `winddir=045`. More digits than that are an id. */
function readForm(text: string): Record<string, string> {
  const fields = Object.fromEntries(new URLSearchParams(text));
  return mapValues(fields, (value) => (PADDED_NUMBER.test(value) ? String(Number(value)) : value));
}

function decodeText(text: string, now: number): DecodedMessage {
  if (FORM_START.test(text)) return decodeJson(readForm(text), now);
  const [, body] = attempt<unknown, Error>(() => JSON.parse(text));
  if (isPrimitive(body)) return faultyMessage('body', 'Is neither a JSON object nor a form');
  return isPlainObject(body) && isOwnFormat(body) ? decodeMessage(body, now) : decodeJson(body, now);
}

/** Several lines that are neither JSON nor a form are taken for a logger's file. */
export function isTable(text: string): boolean {
  return !/^\s*(\{|\[\s*[{["\d\]])/.test(text) && text.trim().includes('\n') && !/^[?&]?[\w.%-]+=.*&/.test(text);
}

/** Reads whatever a device sends as text: the body of `POST /ingest`, any other JSON, or a weather console's form. */
export function decodePayload(text: string, now: number): DecodedMessage {
  const message = decodeText(text.trim(), now);
  message.text = text;
  return message;
}

/** Reads only the body of `POST /ingest`. Its text is worth a write to the disk only when something is wrong with it. */
export function decodeOwnPayload(text: string, now: number): DecodedMessage {
  const [error, body] = attempt<unknown, Error>(() => JSON.parse(text));
  const message = error ? faultyMessage('body', 'Is not valid JSON') : decodeMessage(body, now);
  if (message.fault || message.rejected.length > 0) message.text = text;
  return message;
}
