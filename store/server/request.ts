import type { AxiosProgressEvent } from 'axios';

import { getMe } from '@/domain/accounts/calls';
import type { Me } from '@/domain/accounts/schemas';
import type { Call, ResponseOf } from '@/domain/call';

import { store } from '../index';
import { meLoaded } from '../session/slice';
import { send, urlOf, type CallInput } from './http';
import { topicsChanged } from './reads';

export type OnProgress = (fraction: number) => void;

function reporter(onProgress?: OnProgress): (event: AxiosProgressEvent) => void {
  return ({ progress }) => onProgress?.(progress ?? 0);
}

/**
 * Makes a call at once and throws a `CallError` if it fails. It is for calls whose answer the user needs in order to
 * go on; every other write goes through `submit`, which works offline.
 */
export async function request<C extends Call>(
  call: C,
  input: CallInput<C>,
  upload?: { bytes: Blob | ArrayBuffer | FormData; onProgress?: OnProgress },
): Promise<ResponseOf<C>> {
  const answer = await send<ResponseOf<C>>(store, {
    method: call.method,
    url: urlOf(call, input),
    data: (input as { body?: unknown }).body,
    ...(upload && {
      data: upload.bytes,
      timeout: 0,
      headers: {
        'Content-Type': upload.bytes instanceof FormData ? 'multipart/form-data' : 'application/octet-stream',
      },
      onUploadProgress: reporter(upload.onProgress),
    }),
  });
  if (call.method !== 'GET') await refreshTopics(call.topics ?? []);
  return answer;
}

export function download(url: string, onProgress?: OnProgress): Promise<ArrayBuffer> {
  return send(store, { url, responseType: 'arraybuffer', timeout: 0, onDownloadProgress: reporter(onProgress) });
}

/** Reloads what depends on these topics, or everything. */
export async function refreshTopics(topics?: readonly string[]): Promise<void> {
  store.dispatch(topicsChanged(topics));
  if (topics && !topics.includes('me')) return;
  const me = await request(getMe, {}).catch(() => null);
  if (me) updateMe(me);
}

/** Someone else may have signed in since it was asked for. */
export function updateMe(me: Me): void {
  if (me.user.id === store.getState().session.me?.user.id) store.dispatch(meLoaded(me));
}
