import { mapValues, pickBy, sortBy } from 'es-toolkit';

import type { Client } from '@/dev/client';
import { ESTATE_KINDS, type Estate } from '@/domain/live/protocol';
import { unpackSnapshot } from '@/domain/live/snapshot';
import { Replica } from '@/store/estate/replica';
import { Replicator } from '@/store/live/replicator';

jest.mock('react-native', () => ({ AppState: { currentState: 'active' } }));

function inOrder(estate: Estate) {
  const groups = estate.groups.map((group) => ({ ...group, device_ids: group.device_ids.toSorted() }));
  return Object.fromEntries(ESTATE_KINDS.map((kind) => [kind, sortBy({ ...estate, groups }[kind], ['id'])]));
}

export async function freshEstate(person: Client) {
  return inOrder(unpackSnapshot(await person.get('/snapshot')));
}

/** The app's own replica of what a person sees. `asked` lists the paths that it has read. */
export function replicaOf(person: Client, stored?: string) {
  const asked: string[] = [];
  const replica = new Replica();
  const replicator = new Replicator(replica, (call, query = {}) => {
    asked.push(call.path);
    const given = pickBy(query, (value) => value !== undefined);
    return person.get(`${call.path}?${new URLSearchParams(mapValues(given, String))}`);
  });
  if (stored) replicator.restore(JSON.parse(stored), JSON.parse(stored).now);
  const { signal } = new AbortController();
  return {
    asked,
    estate: () => inOrder(replica.confirmedEstate()),
    catchUp: () => replicator.catchUp(signal),
    loadValues: () => replicator.loadValues(signal),
    take: (message) => replicator.take(message),
    store: () => JSON.stringify(replicator.toStored()),
  };
}
