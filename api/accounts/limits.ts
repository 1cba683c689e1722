import { once, Semaphore } from 'es-toolkit';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit, type AugmentedRequest } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';

import { ApiError } from '@/api/platform/http/errors';
import type { Session } from '@/api/platform/scope';
import { emailField } from '@/domain/fields';
import { countOf } from '@/domain/measures/format';
import { HOUR, MINUTE, SECOND } from '@/domain/time';

const LONGEST_TURN = 5 * SECOND;

type KeyOf = (request: Request, response: Response) => string;

const address: KeyOf = ({ ip = '' }) => ipKeyGenerator(ip);
const email: KeyOf = ({ body }) => emailField.safeParse((body as { email?: unknown } | undefined)?.email).data ?? '';
const emailAtAddress: KeyOf = (...call) => email(...call) && `${email(...call)} ${address(...call)}`;
const user: KeyOf = (_request, { locals }) => (locals.session as Session).user_id;

export function limit(most: number, counted: 'calls' | 'failures', keyOf: KeyOf, windowMs: number): RequestHandler {
  return rateLimit({
    limit: most,
    windowMs,
    keyGenerator: keyOf,
    skip: (request, response) => !keyOf(request, response),
    skipSuccessfulRequests: counted === 'failures',
    requestWasSuccessful: (_request, { statusCode }) => statusCode !== 400 && statusCode !== 401,
    legacyHeaders: false,
    handler(request, _response, next) {
      const { resetTime } = (request as AugmentedRequest).rateLimit;
      const wait = Math.max(SECOND, Number(resetTime) - Date.now());
      const message = `Too many tries. Wait ${countOf(Math.ceil(wait / MINUTE), 'minute')} and try again.`;
      next(new ApiError(429, 'rate_limited', message, [], Math.ceil(wait / SECOND)));
    },
  });
}

/** A try counts as failed until it has succeeded, so a burst of good ones waits here and does not reach a limit. */
function fewAtATime(): RequestHandler {
  const queues = new LRUCache<string, Semaphore>({ max: 10_000, memoMethod: () => new Semaphore(4) });
  return async (request, response, next) => {
    const places = queues.memo(address(request, response));
    await places.acquire();
    if (request.socket.destroyed) return places.release();
    const release = once(() => places.release());
    response.once('close', release);
    // A pipelined response never closes if its connection drops first.
    setTimeout(release, LONGEST_TURN).unref();
    next();
  };
}

export function limitWrongPasswords(): RequestHandler {
  return limit(10, 'failures', user, 15 * MINUTE);
}

export type Limits = Record<
  'signUp' | 'password' | 'code' | 'magicMail' | 'confirmationMail' | 'currentPassword' | 'addressChange' | 'newOrg',
  RequestHandler[]
>;

/**
 * A whole crew can share one network address, so its limits are wide. The narrowest limit comes first, so that one
 * guesser stops there and cannot use up the tries of the account's owner or of their own neighbours.
 */
export function createLimits(): Limits {
  const failuresAtAddress = limit(300, 'failures', address, HOUR);
  const guesses = (): RequestHandler[] => [
    fewAtATime(),
    limit(10, 'failures', emailAtAddress, 15 * MINUTE),
    failuresAtAddress,
    limit(60, 'failures', email, HOUR),
  ];
  return {
    signUp: [limit(1000, 'calls', address, HOUR)],
    password: guesses(),
    code: guesses(),
    magicMail: [
      limit(5, 'calls', emailAtAddress, 15 * MINUTE),
      limit(300, 'calls', address, HOUR),
      limit(30, 'calls', email, HOUR),
    ],
    confirmationMail: [limit(5, 'calls', user, HOUR)],
    currentPassword: [limitWrongPasswords()],
    addressChange: [limit(10, 'calls', user, HOUR)],
    newOrg: [limit(100, 'calls', user, HOUR)],
  };
}
