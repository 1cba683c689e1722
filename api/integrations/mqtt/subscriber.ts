import { setTimeout as sleep } from 'node:timers/promises';

import { noop, pick } from 'es-toolkit';
import type { IPublishPacket } from 'mqtt-packet';

import type { Intake } from '@/api/ingest/intake';
import type { Services } from '@/api/platform/services';
import { readFromBroker } from '@/domain/integrations/mqttMessages';
import { topicFilter } from '@/domain/integrations/mqttTopics';
import type { Uplink } from '@/domain/integrations/uplinks';
import { isDated } from '@/domain/readings/decode';
import { MINUTE, SECOND } from '@/domain/time';

import { connectionFault } from '../address';
import type { MqttSourceRow } from '../tables';
import { connectPacket, connectToBroker, runSession } from './broker';
import { MAX_MESSAGE_BYTES, MqttError, type MessageOutcome, type MqttConnection } from './connection';
import type { RecentMessages } from './repeats';
import { uplinkStore } from './uplinkStore';

const LONGEST_RETRY_DELAY = 15 * SECOND;
const NOTHING_QUEUED = 'This broker offers only QoS 0, so what is sent while Lapwing is away is lost';

export const STATUS_COLUMNS = ['state', 'problem', 'subscribed_filter', 'last_message_at', 'last_unreadable'] as const;

export interface SubscriberContext {
  services: Services;
  intake: Intake;
  recent: RecentMessages;
  onStateChange(): void;
}

/** Stays subscribed to one source until it is stopped. */
export class Subscriber {
  readonly status: Pick<MqttSourceRow, (typeof STATUS_COLUMNS)[number]>;
  private readonly stopping = new AbortController();
  private readonly store: (uplink: Uplink) => Promise<MessageOutcome>;
  private connection: MqttConnection | undefined;
  private failures = 0;

  constructor(
    readonly source: MqttSourceRow,
    private readonly context: SubscriberContext,
  ) {
    this.status = { ...pick(source, STATUS_COLUMNS), state: 'connecting', problem: null };
    this.store = uplinkStore(context.services, context.intake, source.org_id);
    void this.keepSubscribed();
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.connection?.close({ cmd: 'disconnect' });
  }

  /** For a source that is deleted, so that its broker stops queueing. A broker that is away expires the session itself. */
  async endSession(): Promise<void> {
    const connection = await this.connect().catch(noop);
    connection?.send(connectPacket(this.source, true));
    await connection?.close({ cmd: 'disconnect' });
  }

  private connect(): Promise<MqttConnection> {
    return connectToBroker(this.source.url, this.context.services.settings.mqttAllow);
  }

  private async keepSubscribed(): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      const problem = await this.runOnce().then(
        () => 'The broker closed the connection',
        (error: Error) => (error instanceof MqttError ? error.message : connectionFault(error, 'LAPWING_MQTT_ALLOW')),
      );
      await this.connection?.close();
      this.changeState({ state: 'failing', problem });
      await sleep(Math.min(SECOND * 2 ** this.failures, LONGEST_RETRY_DELAY), undefined, { signal }).catch(noop);
      this.failures += 1;
    }
  }

  private async runOnce(): Promise<void> {
    this.connection = await this.connect();
    if (this.stopping.signal.aborted) return;
    const source = { ...this.source, ...this.status };
    await runSession(this.connection, source, {
      subscribed: (qos) => {
        this.failures = 0;
        const problem = qos === 0 ? NOTHING_QUEUED : null;
        this.changeState({ state: 'connected', problem, subscribed_filter: topicFilter(source.topic) });
      },
      message: (packet) =>
        this.take(packet).catch((err: unknown) => {
          // Were it refused, it would come again and again, and hold up every message behind it.
          this.context.services.log.error({ err }, 'An MQTT message could not be decoded');
          return this.noteUnreadable(packet.topic, 'Lapwing could not decode it');
        }),
    });
  }

  private changeState(changes: Partial<Subscriber['status']>): void {
    if (this.stopping.signal.aborted) return;
    Object.assign(this.status, changes);
    this.context.onStateChange();
  }

  private async take(packet: IPublishPacket): Promise<MessageOutcome> {
    // A broker sets this flag only on what it replays to a new subscription, which may be months old.
    if (packet.retain) return 'taken';
    const { topic, payload } = packet;
    const now = this.context.services.now();
    this.status.last_message_at = now - (now % MINUTE);
    if (payload.length > MAX_MESSAGE_BYTES) return this.noteUnreadable(topic, 'It is larger than 1 MB');
    const text = payload.toString();
    const uplink = readFromBroker(this.source, topic, text, now);
    if (uplink === undefined) return 'taken';
    if (typeof uplink === 'string') return this.noteUnreadable(topic, uplink);
    if (uplink.message.fault) this.noteUnreadable(topic, uplink.message.fault.message);
    const store = (): Promise<MessageOutcome> => this.store(uplink);
    const outcome = await (isDated(uplink.message)
      ? store()
      : this.context.recent.storeOnce(this.source.id, { ...packet, text }, store));
    return outcome === 'unreadable'
      ? this.noteUnreadable(topic, "It cannot be stored, and the server's log says why")
      : outcome;
  }

  private noteUnreadable(topic: string, reason: string): MessageOutcome {
    this.status.last_unreadable = `${topic.slice(0, 200).replaceAll('\0', '')}: ${reason}`;
    return 'unreadable';
  }
}
