import assert from 'node:assert';
import { once } from 'node:events';
import { inflateRawSync } from 'node:zlib';

import { WebSocket } from 'ws';

import type { Client } from '@/dev/client';
import { unpackMessage } from '@/domain/live/compact';

import { eventually } from './waiting';

/** An open live socket and all that it has heard. */
export async function listen({ url, token, orgId }: Client, hello = {}) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const messages = [];
  socket.on('message', (data, isBinary) =>
    messages.push(unpackMessage(JSON.parse(String(isBinary ? inflateRawSync(data) : data)))),
  );
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'hello', token, org_id: orgId, ...hello }));
  await eventually(() => assert(messages.length > 0 || socket.readyState === socket.CLOSED));
  return {
    socket,
    messages,
    closed,
    upserts: (kind: string) => messages.flatMap((message) => message.upserts?.[kind] ?? []),
    removed: (kind: string) => messages.flatMap((message) => message.removed?.[kind] ?? []),
  };
}
