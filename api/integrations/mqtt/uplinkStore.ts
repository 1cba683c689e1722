import { setTimeout as sleep } from 'node:timers/promises';

import type { Intake } from '@/api/ingest/intake';
import type { Services } from '@/api/platform/services';
import type { Uplink } from '@/domain/integrations/uplinks';
import { SECOND } from '@/domain/time';

import { deliverUplink } from '../lorawan/deliver';
import type { MessageOutcome } from './connection';

/** Stores one source's messages: those of different devices together, and each device's in order. */
export function uplinkStore(
  services: Services,
  intake: Intake,
  orgId: string,
): (uplink: Uplink) => Promise<MessageOutcome> {
  const { database, log } = services;
  const newestUnderWay = new Map<string, Promise<MessageOutcome>>();
  const readingsTaken = (): number => intake.totals.accepted + intake.totals.duplicates;

  async function attempt(uplink: Uplink): Promise<MessageOutcome | 'failed'> {
    try {
      const outcome = await deliverUplink(services, intake, orgId, uplink);
      if (outcome === 'not_stored') return 'failed';
      return outcome === 'overloaded' ? 'refused' : 'taken';
    } catch (err) {
      log.error({ err }, 'An MQTT message could not be stored');
      return 'failed';
    }
  }

  async function storeAfter(earlier: Promise<MessageOutcome> | undefined, uplink: Uplink): Promise<MessageOutcome> {
    const before = { outages: database.outages(), readings: readingsTaken() };
    if ((await earlier) === 'refused') return 'refused';
    const first = await attempt(uplink);
    const result = first === 'failed' ? await sleep(SECOND).then(() => attempt(uplink)) : first;
    if (result !== 'failed') return result;
    // One that fails while others are stored would come back for ever, and hold up the broker's whole queue.
    const failsAlone = database.outages() === before.outages && readingsTaken() > before.readings;
    return failsAlone ? 'unreadable' : 'refused';
  }

  return async (uplink) => {
    const { externalId } = uplink;
    const result = storeAfter(newestUnderWay.get(externalId), uplink);
    newestUnderWay.set(externalId, result);
    await result;
    if (newestUnderWay.get(externalId) === result) newestUnderWay.delete(externalId);
    return result;
  };
}
