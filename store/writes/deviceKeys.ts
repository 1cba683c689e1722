import type { BodyOf } from '@/domain/call';
import { createDevice, renewKey } from '@/domain/devices/calls';

import { failureOf } from '../server/http';
import { request } from '../server/request';

/** A new key passes to the screen that shows it through memory alone: never a URL, the store or the phone's storage. */
let held: { id: string; key: string | undefined } | undefined;

export function heldKey(deviceId: string): string | undefined {
  return held?.id === deviceId ? held.key : undefined;
}

export function forgetKey(): void {
  held = undefined;
}

export async function issueKey(id: string): Promise<void> {
  held = { id, key: (await request(renewKey, { params: { id } })).key };
}

export async function addDevice(body: BodyOf<typeof createDevice> & { id: string }): Promise<void> {
  const { id } = body;
  try {
    held = { id, key: (await request(createDevice, { body })).key };
  } catch (error) {
    // On a poor signal an earlier try may have made the device, and only its answer was lost.
    if (failureOf(error).code !== 'duplicate') throw error;
    await issueKey(id);
  }
}
