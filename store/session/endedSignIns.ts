import axios from 'axios';

import { logOut } from '@/domain/accounts/calls';
import { SECOND } from '@/domain/time';

import { failureOf } from '../server/http';
import { secureStorage } from '../storage/secure';

const KEY = 'lapwing.endedSignIns';
const RETRY_AFTER = 10 * SECOND;

interface EndedSignIn {
  serverUrl: string;
  token: string;
}

let retry: ReturnType<typeof setTimeout> | undefined;

async function unreported(): Promise<EndedSignIn[]> {
  return JSON.parse(((await secureStorage.getItem(KEY)) as string | null) ?? '[]') as EndedSignIn[];
}

/** Goes round `send`, which speaks for whoever is signed in now, and to their server. */
function report({ serverUrl, token }: EndedSignIn): Promise<boolean> {
  return axios
    .post(logOut.path, undefined, {
      baseURL: serverUrl,
      timeout: RETRY_AFTER,
      headers: { Authorization: `Bearer ${token}` },
    })
    .then(
      ({ status }) => status === 204,
      (error: unknown) => failureOf(error).code === 'unauthorized',
    );
}

/** Keeps trying, because until the server hears of a sign-out it goes on pushing that user's alerts to this phone. */
export async function reportEndedSignIns(): Promise<void> {
  for (const ended of await unreported()) {
    if (await report(ended)) {
      const others = (await unreported()).filter(({ token }) => token !== ended.token);
      await secureStorage.setItem(KEY, JSON.stringify(others));
    }
  }
  const left = await unreported();
  clearTimeout(retry);
  if (left.length > 0) retry = setTimeout(reportEndedSignIns, RETRY_AFTER);
}

export async function endSignIn(ended: EndedSignIn): Promise<void> {
  await secureStorage.setItem(KEY, JSON.stringify([...(await unreported()), ended]));
  void reportEndedSignIns();
}
