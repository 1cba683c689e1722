import { createHmac } from 'node:crypto';
import { request as httpRequest } from 'node:http';
import { request as httpsRequest } from 'node:https';
import type { LookupFunction } from 'node:net';

import type { WebhookAttempt } from '@/domain/integrations/webhooks';
import { SECOND } from '@/domain/time';

import { connectionFault } from '../address';
import type { WebhookRow } from '../tables';

const ANSWER_WITHIN_S = 10;

type Target = Pick<WebhookRow, 'url' | 'secret'>;

interface Network {
  /** The private ranges that may be reached. */
  allowed: string[];
  /** The system's resolver unless given. */
  lookup?: LookupFunction;
  signal?: AbortSignal;
}

/** The agent checks the very addresses that it connects to, each time, and `node:http` follows no redirect. */
async function statusFrom(
  { url, secret }: Target,
  body: string,
  { allowed, lookup, signal }: Network,
): Promise<number> {
  const { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } = await import('request-filtering-agent');
  const [request, Agent] =
    new URL(url).protocol === 'https:'
      ? [httpsRequest, RequestFilteringHttpsAgent]
      : [httpRequest, RequestFilteringHttpAgent];
  const headers = {
    'Content-Type': 'application/json',
    'User-Agent': 'Lapwing',
    'X-Lapwing-Signature': `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`,
  };
  const agent = new Agent({ allowIPAddressList: allowed });
  return new Promise((resolve, reject) => {
    request(url, { method: 'POST', headers, agent, lookup, signal }, (response) => {
      resolve(response.statusCode ?? 0);
      response.destroy();
    })
      .on('error', reject)
      .on('close', () => reject(new Error('Closed without an answer')))
      .end(body);
  });
}

function faultOfStatus(status: number): string | null {
  if (status >= 200 && status < 300) return null;
  return `HTTP ${status}${status >= 300 && status < 400 ? ': redirects are not followed, so use the final address' : ''}`;
}

function faultOfError(error: NodeJS.ErrnoException): string {
  if (error.code === 'ABORT_ERR') return `No answer within ${ANSWER_WITHIN_S} s`;
  return connectionFault(error, 'LAPWING_WEBHOOK_ALLOW');
}

/** One attempt. It rejects only when `signal` aborts, which is no fault of the target. */
export async function postSigned(target: Target, body: string, network: Network): Promise<Omit<WebhookAttempt, 'at'>> {
  const began = performance.now();
  const giveUp = new AbortController();
  const abort = (): void => giveUp.abort();
  const timer = setTimeout(abort, ANSWER_WITHIN_S * SECOND);
  network.signal?.addEventListener('abort', abort);
  const elapsed = (): number => Math.round(performance.now() - began);
  try {
    network.signal?.throwIfAborted();
    const status = await statusFrom(target, body, { ...network, signal: giveUp.signal });
    return { status, error: faultOfStatus(status), duration_ms: elapsed() };
  } catch (error) {
    network.signal?.throwIfAborted();
    return { status: 0, error: faultOfError(error as Error), duration_ms: elapsed() };
  } finally {
    clearTimeout(timer);
    network.signal?.removeEventListener('abort', abort);
  }
}
