import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Passes connections on to a loopback address, until it is told to misbehave. */
export async function startRelay(target: string) {
  const sockets = new Set<Socket>();
  const relay = {
    url: '',
    /** While true, new connections are accepted and never answered. */
    hanging: false,
    hung: 0,
    /** A connection is cut when the answer comes to bytes that pass this test. */
    losesAnswerTo: (_bytes: Buffer) => false,
    lost: 0,
    stop() {
      sockets.forEach((socket) => socket.destroy());
      return once(server.close(), 'close');
    },
  };
  const server = createServer((socket) => {
    sockets.add(socket.on('error', () => {}).once('close', () => sockets.delete(socket)));
    if (relay.hanging) {
      relay.hung++;
      return;
    }
    const onward = connect(Number(new URL(target).port), '127.0.0.1');
    socket.on('data', (bytes) => {
      if (!relay.losesAnswerTo(bytes)) return;
      relay.lost++;
      onward.prependOnceListener('data', () => socket.destroy());
    });
    pipeline(socket, onward, socket, () => {});
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  relay.url = Object.assign(new URL(target), { port: server.address().port }).href;
  return relay;
}
