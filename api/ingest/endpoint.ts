import type { IncomingMessage, RequestListener } from 'node:http';

import { tooLarge, unauthorized } from '@/api/platform/http/errors';
import { bearerToken, sendError, sendJson } from '@/api/platform/http/replies';
import { MAX_JSON_BYTES } from '@/api/platform/http/router';
import { hashSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import { decodeMessage, faultyMessage, type DecodedMessage } from '@/domain/readings/decode';

import { ingestStatus, OVERLOADED, type Intake } from './intake';

export function isIngestRequest({ method, url = '' }: IncomingMessage): boolean {
  return method === 'POST' && /^\/ingest\/?(\?|$)/.test(url);
}

function readBody(request: IncomingMessage): Promise<string> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let size = 0;
    request.on('data', (chunk: Buffer) => {
      size += chunk.length;
      if (size <= MAX_JSON_BYTES) chunks.push(chunk);
      else reject(tooLarge(MAX_JSON_BYTES));
    });
    request.on('end', () => resolve(Buffer.concat(chunks).toString()));
    request.on('error', reject);
  });
}

function decodeBody(text: string, now: number): DecodedMessage {
  let body: unknown;
  try {
    body = JSON.parse(text);
  } catch {
    return faultyMessage('body', 'Is not valid JSON');
  }
  return decodeMessage(body, now);
}

export function ingestEndpoint(intake: Intake, { log, now }: Services): RequestListener {
  return async (request, response) => {
    try {
      const key = bearerToken(request);
      if (!key) throw unauthorized('Send the device key in the Authorization header, as "Bearer KEY".');
      if (intake.isFull()) throw OVERLOADED;
      const message = decodeBody(await readBody(request), now());
      const result = await intake.submit({ sender: { keyHash: hashSecret(key) }, message });
      sendJson(response, ingestStatus(result), result);
    } catch (error) {
      sendError(response, error, log);
    }
  };
}
