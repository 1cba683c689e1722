import type { IncomingMessage, ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';

import { inRange } from 'es-toolkit';
import type { Request, Response } from 'express';
import type { Logger } from 'pino';

import type { ErrorBody } from '@/domain/fields';

import { toApiError } from './errors';

export function bearerToken(request: IncomingMessage): string | undefined {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** For logs and metrics, in place of the URL, which can hold a sign-in link's token. */
export function routePattern(request: Request): string {
  return (request.route as { path: string } | undefined)?.path ?? 'other';
}

/** Below this, packing saves nothing. Above, it is left to the middleware, which packs on other threads. */
const PACKED_AT_ONCE = { from: 1024, to: 64 * 1024 };

function sendAsJson(response: ServerResponse, status: number, content: string | Buffer): void {
  response.writeHead(status, {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(content),
  });
  response.end(content);
}

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  sendAsJson(response, status, JSON.stringify(body));
}

/** Packing a reply the size of a graph takes less time than handing it to another thread and back. */
export function sendAnswer(response: Response, body: unknown): void {
  const text = JSON.stringify(body);
  const packNow = inRange(text.length, PACKED_AT_ONCE.from, PACKED_AT_ONCE.to) && response.req.acceptsEncodings('gzip');
  if (packNow) response.vary('Accept-Encoding').setHeader('Content-Encoding', 'gzip');
  sendAsJson(response, response.statusCode, packNow ? gzipSync(text, { level: 2 }) : text);
}

export function sendError(response: ServerResponse, cause: unknown, log: Logger): void {
  const error = toApiError(cause);
  if (error !== cause && error.status >= 500 && !response.destroyed) log.error({ err: cause }, 'A request failed');
  // A download that fails halfway must not look complete.
  if (response.headersSent) return void response.destroy();
  if (error.retryAfterS) response.setHeader('Retry-After', error.retryAfterS);
  sendJson(response, error.status, {
    code: error.code,
    message: error.message,
    details: error.details,
  } satisfies ErrorBody);
}
