import { isPlainObject } from 'es-toolkit';

import type { QueuedWrite } from './slice';

const IDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

function idsIn(...parts: unknown[]): string[] {
  return JSON.stringify(parts).match(IDS) ?? [];
}

/** The things that a write makes, changes or deletes. One without an id, such as the profile, goes by its address. */
function targetsOf({ url, body, edits }: QueuedWrite): string[] {
  const inBody = isPlainObject(body) ? [body.id, body.ids, body.rule_ids] : [];
  const ids = [...idsIn(url, inBody), ...edits.map(({ id }) => id)];
  return ids.length > 0 ? ids : [url];
}

/** The first write that neither has `failed`, nor changes or names a thing whose earlier write is still waiting. */
export function nextToSend(writes: QueuedWrite[], failed: ReadonlySet<string>): QueuedWrite | undefined {
  if (failed.size === 0) return writes.at(0);
  const waiting = new Set<string>();
  for (const write of writes) {
    const targets = targetsOf(write);
    if (!failed.has(write.id) && ![...targets, ...idsIn(write.body)].some((id) => waiting.has(id))) return write;
    for (const id of targets) waiting.add(id);
  }
  return undefined;
}
