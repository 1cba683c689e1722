import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@/domain/time';

export const NETWORK_MODES = ['normal', 'delay', 'fail'] as const;
export type NetworkMode = (typeof NETWORK_MODES)[number];

const DELAY = 3 * SECOND;

export interface Network {
  port: number;
  /** Connections wait until this names the server's own port. */
  openTo(serverPort: number): void;
  setMode(mode: NetworkMode): void;
}

/** Stands between the app and the server like a rural link: it can delay every request, or drop every connection. */
export async function startNetwork(address: { host: string; port: number }): Promise<Network> {
  const clients = new Set<Socket>();
  let mode: NetworkMode = 'normal';
  let openTo!: Network['openTo'];
  const serverPort = new Promise<number>((resolve) => {
    openTo = resolve;
  });

  async function* delayed(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of chunks) yield mode === 'delay' ? await sleep(DELAY, chunk) : chunk;
  }

  async function carry(client: Socket): Promise<void> {
    const port = await serverPort;
    if (mode !== 'fail') await pipeline(client, delayed, connect({ port, host: '127.0.0.1', noDelay: true }), client);
  }

  const front = createServer({ noDelay: true }, (client) => {
    const drop = (): void => void clients.delete(client.destroy());
    clients.add(client.on('error', drop));
    carry(client).then(drop, drop);
  }).listen(address);
  await once(front, 'listening');

  return {
    port: (front.address() as AddressInfo).port,
    openTo,
    setMode(next) {
      mode = next;
      if (mode === 'fail') clients.forEach((client) => client.destroy());
    },
  };
}
