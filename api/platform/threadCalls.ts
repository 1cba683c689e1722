// For a function that one thread calls on another thousands of times a second. The calls of one turn of the event loop
// cross together as a flat list, which is several times faster than a message or an object for each.
import { setImmediate } from 'node:timers';
import type { MessagePort } from 'node:worker_threads';

/** It must not reject. */
type Callable = (...args: never[]) => Promise<unknown>;

function outboxOf(port: MessagePort): (...values: unknown[]) => void {
  const unsent: unknown[] = [];
  return (...values) => {
    if (unsent.length === 0) setImmediate(() => port.postMessage(unsent.splice(0)));
    unsent.push(...values);
  };
}

/** Stands for the function that `answerCalls` was given with the channel's other port. */
export function callerOver<Call extends Callable>(port: MessagePort): Call {
  const send = outboxOf(port);
  const waiting = new Map<unknown, (result: unknown) => void>();
  let lastId = 0;
  port.on('message', (values: unknown[]) => {
    for (let at = 0; at < values.length; at += 2) {
      waiting.get(values[at])?.(values[at + 1]);
      waiting.delete(values[at]);
    }
  });
  const call: Callable = (...args) =>
    new Promise((resolve) => {
      lastId++;
      waiting.set(lastId, resolve);
      send(lastId, args.length, ...args);
    });
  return call as Call;
}

export function answerCalls(port: MessagePort, call: Callable): void {
  const send = outboxOf(port);
  port.on('message', (values: never[]) => {
    for (let at = 0; at < values.length; at += 2 + values[at + 1]) {
      const id = values[at];
      void call(...values.slice(at + 2, at + 2 + values[at + 1])).then((result) => send(id, result));
    }
  });
}
