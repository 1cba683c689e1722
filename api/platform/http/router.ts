import express, { Router, type Request, type RequestHandler, type Response } from 'express';

import { isRole, roleAllows } from '@/domain/accounts/roles';
import { fillPath, type Call } from '@/domain/call';

import { lockName } from '../database/queries';
import type { Tx } from '../database/types';
import { finishPlans } from '../plans/apply';
import type { Scope, Session } from '../scope';
import type { Services } from '../services';
import { checkBodyShape } from './bodyShape';
import { forbidden, unauthorized } from './errors';
import { attemptOf, earlierAnswer, runOnce } from './idempotency';
import { bearerToken, sendAnswer } from './replies';
import { ANSWERED, type Route } from './route';

export const MAX_JSON_BYTES = 4 * 2 ** 20;

export interface Authenticator {
  session(token: string): Promise<Session>;
  scope(token: string, orgId: string | undefined): Promise<Scope>;
}

interface Caller {
  session?: Session;
  scope?: Scope;
}

async function identify({ access, method }: Call, request: Request, authenticator: Authenticator): Promise<Caller> {
  if (access === 'public') return {};
  const token = bearerToken(request);
  if (!token) throw unauthorized('Send a token in the Authorization header, as "Bearer TOKEN".');
  if (access === 'user') return { session: await authenticator.session(token) };
  if (!isRole(access)) return {};
  const scope = await authenticator.scope(token, request.get('X-Org-Id'));
  if (!roleAllows(scope.role, access))
    throw forbidden(`Only an ${access === 'admin' ? 'admin' : 'operator or admin'} can do this.`);
  if (scope.user_id === null && method !== 'GET') throw forbidden('An API token can only read.');
  return { scope };
}

async function answer(
  { call, handle }: Route,
  services: Services,
  request: Request,
  response: Response,
): Promise<unknown> {
  const { session, scope } = response.locals as Caller;
  const { database } = services;
  const query = call.query?.parse(request.query);
  if (typeof call.body === 'object') checkBodyShape(request.body);
  const body = typeof call.body === 'object' ? call.body.parse(request.body ?? {}) : undefined;
  const attempt = attemptOf(request, (session ?? scope)?.user_id, scope?.org_id);
  const earlier = attempt && (await earlierAnswer(database.read, attempt));
  // An answer is recorded when its plan is committed, which can be long before the work is done.
  const finishFirstAttempt = async (): Promise<void> => scope && finishPlans(database, scope.org_id);
  if (earlier) {
    await finishFirstAttempt();
    return earlier.answer;
  }

  const write = (work: (tx: Tx) => Promise<unknown>): Promise<unknown> =>
    database.write(async (tx) => {
      // Edits of one thing take turns, so that each reads what the one before it wrote.
      if (scope && (call.method === 'PATCH' || call.method === 'DELETE'))
        await lockName(tx, scope.org_id + fillPath(call.path, request.params as Record<string, string>));
      if (scope) call.topics?.forEach((topic) => tx.announce({ topic, org_id: scope.org_id }));
      return attempt ? runOnce(tx, call, attempt, () => work(tx), finishFirstAttempt) : work(tx);
    });
  // `route` has already matched the handler's context to its call.
  return handle({
    params: request.params,
    query,
    body,
    scope,
    session,
    services,
    db: database.read,
    write,
    request,
    response,
  } as never);
}

export function createRouter(routes: Route[], services: Services, authenticator: Authenticator): Router {
  const router = Router();
  // Any content type is read as JSON, because `curl -d` and much firmware send the wrong one.
  const readJson = express.json({ limit: MAX_JSON_BYTES, type: () => true });
  // A fixed path such as /devices/bulk must be tried before /devices/:id.
  const parameterCount = ({ call }: Route): number => call.path.split(':').length;
  for (const entry of routes.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    const { call, before = [] } = entry;
    const admit: RequestHandler = async (request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      Object.assign(response.locals, await identify(call, request, authenticator));
      next();
    };
    const respond: RequestHandler = async (request, response) => {
      const result = await answer(entry, services, request, response);
      if (!call.response) response.status(204).end();
      else if (call.response !== 'file' && result !== ANSWERED) sendAnswer(response, result);
    };
    const method = call.method.toLowerCase() as Lowercase<Call['method']>;
    router[method](call.path, admit, ...(typeof call.body === 'object' ? [readJson] : []), ...before, respond);
  }
  return router;
}
