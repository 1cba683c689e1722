import { setTimeout as sleep } from 'node:timers/promises';

import { isKeyInUse } from '@/api/fleet/keys';
import type { RawMessage } from '@/api/ingest/decode';
import type { Intake, Refusal } from '@/api/ingest/intake';
import type { Taken } from '@/api/ingest/pipeline';
import type { Services } from '@/api/platform/services';
import { mayHoldReadings } from '@/domain/integrations/mqttTopics';

import type { MessageOutcome } from './connection';
import type { DeviceCalls } from './deviceSession';
import { RecentMessages } from './repeats';

const WAIT_FOR_ROOM_MS = 100;

function outcomeOf(outcome: Taken | Refusal): MessageOutcome | 'dated' {
  if (typeof outcome === 'string') return 'refused';
  if (outcome.fault) return 'unreadable';
  return outcome.isDated ? 'dated' : 'taken';
}

/** What the serving thread does for the devices on the MQTT port. */
export function deviceCalls({ database, now }: Services, intake: Intake): DeviceCalls {
  const recent = new RecentMessages();
  /** By sender: resolves when its last message that found no room has been let in. */
  const heldBack = new Map<string, Promise<void>>();

  async function waitForRoom(keyHash: string, bytes: number, earlier: Promise<void> | undefined): Promise<void> {
    await earlier;
    while (!intake.hasRoomFor({ keyHash }, bytes)) await sleep(WAIT_FOR_ROOM_MS);
  }

  /** MQTT cannot say "try later", so a message waits for room, and its sender's later ones wait behind it. */
  function submitInOrder(keyHash: string, message: RawMessage): Promise<Taken | Refusal> {
    const inbound = { sender: { keyHash }, message };
    const earlier = heldBack.get(keyHash);
    if (!earlier && intake.hasRoomFor(inbound.sender, message.text.length)) return intake.submit(inbound);
    return new Promise((resolve) => {
      const letIn = waitForRoom(keyHash, message.text.length, earlier).then(() => {
        if (heldBack.get(keyHash) === letIn) heldBack.delete(keyHash);
        resolve(intake.submit(inbound));
      });
      heldBack.set(keyHash, letIn);
    });
  }

  return {
    checkKey: (keyHash) =>
      isKeyInUse(database.inline.read, keyHash).then(
        (isKnown) => (isKnown ? 'accepted' : 'wrongKey'),
        () => 'unavailable',
      ),
    store(keyHash, topic, text, qos, dup, messageId) {
      if (!mayHoldReadings(topic, text)) return Promise.resolve('taken');
      const message: RawMessage = { format: 'mqtt', text, receivedAt: now(), topic };
      return recent.storeOnce(keyHash, { qos, dup, messageId, topic, text }, () =>
        submitInOrder(keyHash, message).then(outcomeOf),
      );
    },
  };
}
