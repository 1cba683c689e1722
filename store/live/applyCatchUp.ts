import { difference } from 'es-toolkit';

import type { DeviceState } from '@/domain/devices/schemas';
import { hasProblem, NO_PROBLEM, type CatchUp } from '@/domain/live/catchUp';
import { ESTATE_KINDS, type Changes } from '@/domain/live/protocol';

import type { Replica } from '../estate/replica';

type IdsByKind = Changes['removed'];

function heldButNotAmong(replica: Replica, remaining: IdsByKind): IdsByKind {
  const gone: IdsByKind = {};
  for (const kind of ESTATE_KINDS) {
    const ids = remaining[kind];
    if (ids) gone[kind] = difference(replica.confirmedIds(kind), ids);
  }
  return gone;
}

/** Returns the ids of the devices that have become OK. */
export function applyCatchUp(replica: Replica, { upserts, removed, remaining, problems }: CatchUp): string[] {
  const whole = upserts.states ?? [];
  const settledIds = new Set([...whole.map(({ id }) => id), ...(removed.devices ?? [])]);
  const standings = new Map(problems.map(({ alerts: _alerts, ...standing }) => [standing.id, standing]));
  const amended: DeviceState[] = [];
  for (const state of replica.maps.states.values()) {
    if (settledIds.has(state.id)) continue;
    const standing = standings.get(state.id);
    if (standing || hasProblem(state)) amended.push({ ...state, ...(standing ?? NO_PROBLEM) });
  }
  const alerts = problems.flatMap((problem) => problem.alerts);
  const gone = heldButNotAmong(replica, { ...remaining, alerts: alerts.map(({ id }) => id) });

  replica.awaitStates(replica.confirmedIds('states'));
  replica.apply({ upserts: { ...upserts, alerts, states: [...whole, ...amended] }, removed: { ...removed, ...gone } });
  // These have their new status, and still their old values.
  const amendedIds = amended.map(({ id }) => id);
  replica.awaitStates(amendedIds);
  return amendedIds.filter((id) => !standings.has(id));
}
