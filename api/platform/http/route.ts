import type { Request, RequestHandler, Response } from 'express';

import type { Role } from '@/domain/accounts/roles';
import type { BodyOf, Call, ParamsOf, QueryOf, ResponseOf } from '@/domain/call';

import type { Db, Tx } from '../database/types';
import type { JobHandler } from '../jobs/schedule';
import type { Scope, Session } from '../scope';
import type { Services } from '../services';

export interface RouteContext<C extends Call> {
  params: ParamsOf<C>;
  query: QueryOf<C>;
  body: BodyOf<C>;
  /** Set for calls that need a role. Only reads can be made with an API token, which has no user. */
  scope: C['access'] extends Role ? (C['method'] extends 'GET' ? Scope : Scope & { user_id: string }) : undefined;
  session: C['access'] extends 'user' ? Session : undefined;
  services: Services;
  /** For reads outside `write`. */
  db: Db;
  /** The call's transaction. It returns the response, which is recorded with the request's idempotency key. */
  write(work: (tx: Tx) => Promise<ResponseOf<C>>): Promise<ResponseOf<C>>;
  request: Request;
  /** A call whose response is a file writes it here. */
  response: Response;
}

/** What a handler returns when it has written its JSON out by itself. */
export const ANSWERED = Symbol('answered');

export interface RouteOptions {
  /** Runs once the caller is known and a JSON body is read: rate limits, or `express.raw` for a file. */
  before?: RequestHandler[];
}

export interface Route extends RouteOptions {
  call: Call;
  handle(context: never): Promise<unknown>;
}

export function route<C extends Call>(
  call: C,
  handle: (context: RouteContext<C>) => Promise<ResponseOf<C> | typeof ANSWERED>,
  options: RouteOptions = {},
): Route {
  return { call, handle, ...options };
}

/** A way in that has connections of its own. It is stopped before the database closes. */
export interface Listener {
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** What one folder of the backend adds to the server. */
export interface Feature {
  routes?: Route[];
  jobs?: JobHandler[];
  listeners?: Listener[];
}
