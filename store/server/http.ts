import type { Dispatch } from '@reduxjs/toolkit';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { attempt, uniq } from 'es-toolkit';

import { fillPath, type BodyInputOf, type Call, type ParamsOf, type QueryInputOf } from '@/domain/call';
import { errorBodySchema, type ErrorBody } from '@/domain/fields';
import { SECOND } from '@/domain/time';

import { signedOut, type SessionState } from '../session/slice';
import { toastShown } from '../toasts/slice';

const TIMEOUT = 20 * SECOND;

/** A call that failed. The status is 0 when our server did not answer. */
export interface Failure extends ErrorBody {
  status: number;
}

export const UNREACHABLE: Failure = {
  status: 0,
  code: 'unreachable',
  message: 'This needs a connection to the server. Check your signal and try again.',
  details: [],
};

export class CallError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.message);
  }
}

/** The server's message names the fields of the request, such as `add_tags.0`, which only a programmer knows. */
function messageForPeople({ code, message, details }: ErrorBody): string {
  return code === 'invalid' && details.length > 0 ? uniq(details.map((detail) => detail.message)).join('; ') : message;
}

export function failureOf(error: unknown): Failure {
  if (error instanceof CallError) return error.failure;
  if (!isAxiosError<unknown>(error))
    return { status: 400, code: 'local', message: (error as Error).message, details: [] };
  const { data, status = 0 } = error.response ?? {};
  const [, body] = attempt(() =>
    errorBodySchema.parse(data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data),
  );
  if (body) return { ...body, status, message: messageForPeople(body) };
  // Any other answer comes from a proxy or a Wi-Fi sign-in page, and must not sign the user out or drop a write.
  return status === 413
    ? { status, code: 'too_large', message: 'This is larger than the server accepts.', details: [] }
    : UNREACHABLE;
}

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [Key in Name]?: undefined }
  : object extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

export type CallInput<C extends Call> = Part<'params', ParamsOf<C>> &
  Part<'query', QueryInputOf<C>> &
  Part<'body', BodyInputOf<C>>;

export function urlOf<C extends Call>(call: C, input: CallInput<C>): string {
  const { params, query } = input as { params?: Record<string, string>; query?: object };
  return axios.getUri({ url: fillPath(call.path, params), params: query, paramsSerializer: { indexes: null } });
}

export interface StoreAccess {
  getState(): unknown;
  dispatch: Dispatch;
}

/** Sends a request as the signed-in user, in the active organisation unless the headers name another. */
export async function send<Data>({ getState, dispatch }: StoreAccess, config: AxiosRequestConfig): Promise<Data> {
  const current = getState as () => { session: SessionState; credentials: { token: string | null } };
  const {
    session,
    credentials: { token },
  } = current();
  const headers = { Authorization: token && `Bearer ${token}`, 'X-Org-Id': session.orgId, ...config.headers };
  try {
    const { data, status } = await axios.request<Data>({
      baseURL: session.serverUrl,
      timeout: TIMEOUT,
      ...config,
      headers,
    });
    if (status !== 204 && typeof data !== 'object') throw new CallError(UNREACHABLE);
    return data;
  } catch (error) {
    const failure = failureOf(error);
    if (failure.code === 'unauthorized' && headers.Authorization === `Bearer ${current().credentials.token}`) {
      dispatch(signedOut());
      dispatch(toastShown('Your sign-in has ended. Sign in again; changes that were waiting are kept.', 'warning'));
    }
    throw new CallError(failure);
  }
}
