import { randomUUID } from 'node:crypto';

import { isEqual, once, pick } from 'es-toolkit';

import type { Intake } from '@/api/ingest/intake';
import type { Database } from '@/api/platform/database/types';
import type { Listener } from '@/api/platform/http/route';
import { LEASE_MS } from '@/api/platform/jobs/leases';
import type { Services } from '@/api/platform/services';
import { listMqttSources } from '@/domain/integrations/mqttSources';

import type { MqttSourceRow } from '../tables';
import { RecentMessages } from './repeats';
import { STATUS_COLUMNS, Subscriber } from './subscriber';

const [TOPIC] = listMqttSources.topics;
const RECHECK_AFTER = [TOPIC, 'org-deleted'];

/** Takes or renews the lease of each source that no other process holds. Only one process serves a SQLite file. */
async function claimSources(database: Database, holder: string): Promise<MqttSourceRow[]> {
  const enabled = await database.inline.read.selectFrom('mqtt_sources').selectAll().where('enabled', '=', 1).execute();
  if (database.engine === 'sqlite' || enabled.length === 0) return enabled;
  return database.write(({ db }) =>
    db
      .updateTable('mqtt_sources')
      .set({ holder, leased_until: Date.now() + LEASE_MS })
      .where('enabled', '=', 1)
      .where((source) => source('holder', '=', holder).or('leased_until', '<', Date.now()))
      .returningAll()
      .execute(),
  );
}

async function releaseSources(database: Database, holder: string): Promise<void> {
  await database.write(({ db }) =>
    db.updateTable('mqtt_sources').set({ holder: null, leased_until: 0 }).where('holder', '=', holder).execute(),
  );
}

async function saveStatus(database: Database, { source, status }: Subscriber): Promise<void> {
  if (isEqual(status, pick(source, STATUS_COLUMNS))) return;
  const saved = { ...status };
  await database.write(async (tx) => {
    const unedited = tx.db
      .updateTable('mqtt_sources')
      .where('id', '=', source.id)
      .where('version', '=', source.version);
    await unedited.set(saved).execute();
    tx.announce({ topic: TOPIC, org_id: source.org_id });
  });
  Object.assign(source, saved);
}

/** Keeps one subscriber for each source, in whichever process holds its lease. */
export function mqttSubscribers(services: Services, intake: Intake): Listener {
  const { database, log } = services;
  const holder = randomUUID();
  const subscribers = new Map<string, Subscriber>();
  const recentMessages = once(() => new RecentMessages());
  let renewal: NodeJS.Timeout | undefined;
  let lastTurn = Promise.resolve();

  async function stopAll(): Promise<void> {
    await Promise.all([...subscribers.values()].map((subscriber) => subscriber.stop()));
    subscribers.clear();
  }

  function inTurn(work: () => Promise<void>): void {
    if (!renewal) return;
    lastTurn = lastTurn.then(work).catch((err: unknown) => {
      // Without the database the leases run out, and the brokers queue for whoever takes them next.
      log.warn({ err }, 'MQTT sources wait for the database');
      return stopAll();
    });
  }

  async function saveStatuses(): Promise<void> {
    for (const subscriber of subscribers.values()) await saveStatus(database, subscriber);
  }

  async function followSources(): Promise<void> {
    const held = new Map((await claimSources(database, holder)).map((source) => [source.id, source]));
    for (const [id, subscriber] of subscribers) {
      if (held.get(id)?.version === subscriber.source.version) continue;
      subscribers.delete(id);
      await subscriber.stop();
      const remaining = database.inline.read.selectFrom('mqtt_sources').select('id').where('id', '=', id);
      if (!(await remaining.executeTakeFirst())) await subscriber.endSession();
    }
    for (const [id, source] of held) {
      if (subscribers.has(id)) continue;
      const context = { services, intake, recent: recentMessages(), onStateChange: () => inTurn(saveStatuses) };
      subscribers.set(id, new Subscriber(source, context));
    }
  }

  return {
    async start() {
      renewal = setInterval(() => [followSources, saveStatuses].forEach(inTurn), LEASE_MS / 3);
      database.onChanges((changes) => {
        if (changes === 'lost' || changes.some(({ topic }) => RECHECK_AFTER.includes(topic))) inTurn(followSources);
      });
      [followSources, saveStatuses].forEach(inTurn);
    },
    async stop() {
      inTurn(async () => {
        const holdsLeases = subscribers.size > 0;
        await stopAll();
        if (holdsLeases) await releaseSources(database, holder);
      });
      clearInterval(renewal);
      renewal = undefined;
      await lastTurn;
    },
  };
}
