import { groupBy } from 'es-toolkit';

import type { Alert } from '../alerts/schemas';
import { startOf } from '../alerts/standing';
import { BADGES } from '../devices/badge';
import type { DeviceProfile, DeviceState } from '../devices/schemas';
import { inMaintenance } from '../devices/view';

const WORST_FIRST = ['critical', 'warning', 'offline', 'blind', 'info', 'awaiting'] as const;
type ProblemKind = (typeof WORST_FIRST)[number];

export interface Problem {
  key: string;
  device: DeviceProfile;
  title: string;
  /** Lower is worse. */
  rank: number;
  since: number | null;
  alert?: Alert;
}

const NONE: readonly Problem[] = [];

/** Within a kind, what nobody has acknowledged or snoozed comes first. */
function rankOf(kind: ProblemKind, attended = false): number {
  return 2 * WORST_FIRST.indexOf(kind) + Number(attended);
}

/** All that is wrong with a device, which is nothing while it is in maintenance. */
export function problemsOf(
  device: DeviceProfile,
  state: Pick<DeviceState, 'status' | 'blind' | 'last_seen_at'> | undefined,
  openAlerts: readonly Alert[],
  now: number,
): readonly Problem[] {
  if ((state?.status === 'ok' && !state.blind && openAlerts.length === 0) || inMaintenance(device, now)) return NONE;
  const alerts = openAlerts.filter(
    (alert) => alert.severity !== 'info' || (alert.state === 'active' && alert.condition !== 'offline'),
  );
  const problems = alerts.map((alert): Problem => {
    const rank = rankOf(alert.severity, alert.state !== 'active');
    return { key: alert.id, device, title: alert.name, rank, since: Date.parse(startOf(alert)), alert };
  });
  const add = (kind: ProblemKind, title: string, since: number | null = null): void =>
    void problems.push({ key: device.id, device, title, rank: rankOf(kind), since });

  if (!state?.last_seen_at) add('awaiting', BADGES.awaiting.label);
  else if (state.status !== 'offline' && state.blind) add('blind', 'A rule gets no data');
  else if (state.status === 'offline' && !alerts.some(({ condition }) => condition === 'offline'))
    add('offline', 'Not reporting', state.last_seen_at);
  return problems;
}

/** Among equals, the one that has lasted longest. */
export function worstFirst(a: Problem, b: Problem): number {
  return a.rank - b.rank || (a.since ?? 0) - (b.since ?? 0);
}

/** The same problem on several devices, worst first. */
export interface ProblemGroup {
  key: string;
  problems: Problem[];
}

/** A frost on nine stations is one problem and not nine. A group stands where the worst of it did. */
export function foldProblems(problems: Problem[]): (Problem | ProblemGroup)[] {
  const keyOf = ({ rank, title }: Problem): string => `${WORST_FIRST[Math.floor(rank / 2)]} ${title}`;
  const groups = groupBy(problems, keyOf);
  return problems.flatMap((problem): (Problem | ProblemGroup)[] => {
    const key = keyOf(problem);
    if (groups[key].length === 1) return [problem];
    return problem === groups[key][0] ? [{ key, problems: groups[key] }] : [];
  });
}
