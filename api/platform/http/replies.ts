import type { IncomingMessage, ServerResponse } from 'node:http';

import type { Request } from 'express';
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

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  const text = JSON.stringify(body);
  response.writeHead(status, {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(text),
  });
  response.end(text);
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
