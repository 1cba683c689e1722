import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';

import { tooLarge, unauthorized } from '@/api/platform/http/errors';
import { bearerToken, sendError, sendJson } from '@/api/platform/http/replies';
import { MAX_JSON_BYTES } from '@/api/platform/http/router';
import { hashSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import { postWithKeyInPath, uploadAsWeatherUnderground } from '@/domain/messages/calls';
import { isTable } from '@/domain/messages/payload';
import { postReadings, type IngestResult } from '@/domain/readings/calls';

import type { RawMessage } from './decode';
import { ingestStatus, REFUSALS, submitOrThrow } from './http';
import type { Intake } from './intake';

interface DeviceEndpoint {
  method: string;
  address: RegExp;
  keyIn(request: IncomingMessage): string | null | undefined;
  whereTheKeyGoes: string;
  read(request: IncomingMessage, hasRoom: () => boolean): Promise<Buffer> | string;
  format: RawMessage['format'];
  answer(response: ServerResponse, result: IngestResult): void;
}

export type PostedFileHandler = (post: {
  keyHash: string;
  bytes: Buffer;
  text: string;
  query: URLSearchParams;
}) => Promise<IngestResult>;

export const DEVICE_CALLS = [postReadings, postWithKeyInPath, uploadAsWeatherUnderground];

/** The room may be taken while a long body arrives. What is still to come is then dropped unread. */
function readBody(request: IncomingMessage, hasRoom: () => boolean): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let size = 0;
    const finish = (): void => resolve(Buffer.concat(chunks));
    function refuse(error: Error): void {
      request.off('data', gather).off('end', finish);
      reject(error);
    }
    function gather(chunk: Buffer): void {
      size += chunk.length;
      if (size > MAX_JSON_BYTES) refuse(tooLarge(MAX_JSON_BYTES));
      else if (chunks.length > 0 && !hasRoom()) refuse(REFUSALS.overloaded);
      else chunks.push(chunk);
    }
    request.on('data', gather).on('end', finish).on('error', reject);
  });
}

const queryOf = ({ url = '' }: IncomingMessage): string => url.replace(/^[^?]*\?*/, '');

const answerInJson: DeviceEndpoint['answer'] = (response, result) => sendJson(response, ingestStatus(result), result);

const KEY_IN_PATH = /^\/ingest\/k\/([^/?]*)\/?(?:\?|$)/;

const ENDPOINTS: DeviceEndpoint[] = [
  {
    method: postReadings.method,
    address: /^\/ingest\/?(\?|$)/,
    keyIn: bearerToken,
    whereTheKeyGoes: 'in the Authorization header, as "Bearer KEY"',
    read: readBody,
    format: 'lapwing',
    answer: answerInJson,
  },
  {
    method: postWithKeyInPath.method,
    address: KEY_IN_PATH,
    keyIn: ({ url = '' }) => KEY_IN_PATH.exec(url)?.[1],
    whereTheKeyGoes: 'at the end of the address',
    read: readBody,
    format: 'any',
    answer: answerInJson,
  },
  {
    method: uploadAsWeatherUnderground.method,
    address: /^\/weatherstation\/updateweatherstation\.php(\?|$)/,
    keyIn: (request) => new URLSearchParams(queryOf(request)).get('PASSWORD'),
    whereTheKeyGoes: 'as PASSWORD',
    read: queryOf,
    format: 'any',
    answer(response, result) {
      if (ingestStatus(result) !== 200) answerInJson(response, result);
      else response.writeHead(200, { 'Content-Type': 'text/plain', 'Cache-Control': 'no-store' }).end('success');
    },
  },
];

/**
 * Answers the calls that devices make with their keys, and passes all others on. They are answered ahead of Express,
 * which is slower than they need to be. Nothing here logs an address, since it may hold a key.
 */
export function withDeviceEndpoints(
  intake: Intake,
  takeFile: PostedFileHandler,
  { log, now }: Services,
  others: RequestListener,
): RequestListener {
  async function serve(endpoint: DeviceEndpoint, request: IncomingMessage, response: ServerResponse): Promise<void> {
    try {
      const key = endpoint.keyIn(request);
      if (!key) throw unauthorized(`Send the device key ${endpoint.whereTheKeyGoes}.`);
      const sender = { keyHash: hashSecret(key) };
      const hasRoom = (): boolean => intake.hasRoomFor(sender, Number(request.headers['content-length'] ?? 0));
      if (!hasRoom()) throw REFUSALS.overloaded;
      const body = await endpoint.read(request, hasRoom);
      const text = body.toString();
      if (typeof body !== 'string' && isTable(text)) {
        const query = new URLSearchParams(queryOf(request));
        return endpoint.answer(response, await takeFile({ ...sender, bytes: body, text, query }));
      }
      const message = { format: endpoint.format, text, receivedAt: now() };
      endpoint.answer(response, await submitOrThrow(intake, { sender, message }));
    } catch (error) {
      sendError(response, error, log);
    }
  }

  return (request, response) => {
    const endpoint = ENDPOINTS.find(
      ({ method, address }) => method === request.method && address.test(request.url ?? ''),
    );
    if (endpoint) void serve(endpoint, request, response);
    else others(request, response);
  };
}
