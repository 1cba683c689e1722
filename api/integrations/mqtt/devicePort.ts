import { once } from 'node:events';
import { MessageChannel, type Worker } from 'node:worker_threads';

import { mapValues } from 'es-toolkit';

import type { Intake } from '@/api/ingest/intake';
import type { Listener } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';
import { StartupError } from '@/api/platform/startupError';
import { answerCalls } from '@/api/platform/threadCalls';
import { startThread } from '@/api/platform/threads';

import { deviceCalls } from './deviceCalls';
import type { PortOrder, PortReport } from './devicePortWorker';

/** Room for the messages that wait for a commit, so that few of them are ever copied. */
const HEAP = { maxYoungGenerationSizeMb: 48 };

/**
 * The port to which devices publish. It is no broker: messages go to the intake, and to nobody else. Its sockets have a
 * thread of their own, so that thousands of devices, or their TLS handshakes after an outage, do not slow the app.
 */
export function mqttDevicePort(services: Services, intake: Intake, port: number): Listener {
  const { settings, log } = services;
  let thread: Worker | undefined;
  return {
    async start() {
      const calls = mapValues(deviceCalls(services, intake), (call) => {
        const { port1, port2 } = new MessageChannel();
        answerCalls(port1, call);
        return port2;
      });
      const workerData: PortOrder = { host: settings.host, mqttTls: settings.mqttTls, port, calls };
      const transferList = Object.values(calls);
      const started = startThread('devicePortWorker', { workerData, transferList, resourceLimits: HEAP });
      started.on('message', (news: PortReport) => 'level' in news && log[news.level]({ err: news.err }, news.text));
      const [{ startupFault }] = (await once(started, 'message')) as [{ startupFault?: string }];
      if (startupFault) {
        await started.terminate();
        throw new StartupError(startupFault);
      }
      thread = started;
    },
    async stop() {
      const stopping = thread;
      thread = undefined;
      stopping?.postMessage('stop');
      if (stopping) await once(stopping, 'exit');
    },
  };
}
