import { Mutex } from 'es-toolkit';
import type { WebSocket } from 'ws';

import type { Change } from '@/api/platform/database/types';
import { toApiError } from '@/api/platform/http/errors';
import type { Authenticator } from '@/api/platform/http/router';
import { viewKey, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { CLOSE_CODES, HEARTBEAT_MS, type Hello, type ServerMessage } from '@/domain/live/protocol';

import { Audience } from './audience';

const BATCH_MS = 100;
const TRY_AGAIN_LATER = 1013;

interface Seat {
  hello: Hello;
  scope: Scope;
  audienceKey: string;
}

export interface Hub {
  join(socket: WebSocket, hello: Hello): void;
  stop(): Promise<void>;
}

/** Sorts sockets into audiences by what they may see, and hands each audience its changes in batches. */
export function startHub(services: Services, authenticator: Authenticator): Hub {
  const seats = new Map<WebSocket, Seat>();
  const audiences = new Map<string, Audience>();
  let pending: Change[] = [];
  let lastBeat = performance.now();

  // Joining and flushing take turns, so that no change of access slips between a check and a send.
  const turn = new Mutex();
  async function inTurn(work: () => Promise<void>): Promise<void> {
    await turn.acquire();
    await work()
      .catch(dropEveryone)
      .finally(() => turn.release());
  }

  /** When changes may have been missed, no app may go on showing "Live". */
  function dropEveryone(error?: unknown): void {
    if (error) services.log.warn({ err: error }, 'Live updates were interrupted');
    for (const socket of seats.keys()) dismiss(socket, TRY_AGAIN_LATER);
  }

  function dismiss(socket: WebSocket, code: number): void {
    leave(socket);
    socket.close(code);
  }

  function leave(socket: WebSocket): void {
    const key = seats.get(socket)?.audienceKey ?? '';
    seats.delete(socket);
    audiences.get(key)?.sockets.delete(socket);
    if (audiences.get(key)?.sockets.size === 0) audiences.delete(key);
  }

  async function seat(socket: WebSocket, hello: Hello): Promise<void> {
    try {
      const scope = await authenticator.scope(hello.token, hello.org_id);
      const audienceKey = `${viewKey(scope)} ${!!hello.low_data}`;
      if (seats.get(socket)?.audienceKey === audienceKey) return;
      leave(socket);
      const audience =
        audiences.get(audienceKey) ?? new Audience(services, { ...scope, user_id: null }, !!hello.low_data);
      if (!audiences.has(audienceKey)) await audience.learnWhatIsSeen();
      if (socket.readyState !== socket.OPEN) return;
      audiences.set(audienceKey, audience);
      audience.sockets.add(socket);
      seats.set(socket, { hello, scope, audienceKey });
      socket.send(JSON.stringify({ type: 'ready', now: services.now() } satisfies ServerMessage));
    } catch (error) {
      const { status } = toApiError(error);
      dismiss(socket, status === 401 ? CLOSE_CODES.signedOut : status < 500 ? CLOSE_CODES.noAccess : TRY_AGAIN_LATER);
    }
  }

  async function flush(): Promise<void> {
    const changes = pending;
    pending = [];
    for (const change of changes) {
      if (change.topic !== 'access') continue;
      for (const [socket, { hello, scope }] of [...seats]) {
        const isNamed = change.ids?.includes(scope.user_id ?? '');
        if (isNamed || change.org_id === scope.org_id) await seat(socket, hello);
        // The user's access may have changed in another organisation than the one that they have open.
        if (isNamed && seats.has(socket)) {
          const stale: ServerMessage = {
            type: 'changes',
            now: services.now(),
            upserts: {},
            removed: {},
            stale: ['me'],
          };
          socket.send(JSON.stringify(stale));
        }
      }
    }
    for (const audience of audiences.values())
      for (const change of changes) if (change.topic !== 'access') audience.note(change);
    await Promise.all([...audiences.values()].map((audience) => audience.flush()));
    // The heartbeat follows a flush, so that it stops when changes cannot be read.
    if (performance.now() - lastBeat < HEARTBEAT_MS) return;
    lastBeat = performance.now();
    audiences.forEach((audience) => audience.send({ type: 'heartbeat', now: services.now() }));
  }

  services.database.onChanges((changes) => {
    if (changes === 'lost') dropEveryone();
    else for (const change of changes) pending.push(change);
  });
  const batches = setInterval(() => void (turn.isLocked || inTurn(flush)), BATCH_MS);

  return {
    join(socket, hello) {
      socket.once('close', () => leave(socket));
      void inTurn(() => flush().then(() => seat(socket, hello)));
    },
    async stop() {
      clearInterval(batches);
      await inTurn(async () => dropEveryone());
    },
  };
}
