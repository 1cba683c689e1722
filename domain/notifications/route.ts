import { groupBy } from 'es-toolkit';

import type { NoticeGroup } from './group';
import { destinationKey, type Destination, type Notice } from './notices';

/** Each has a queue and an hourly allowance of its own, so that a first critical notice waits for none of the others. */
export const PRIORITIES = ['critical', 'lesser', 'critical_reminder', 'lesser_reminder', 'cleared'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** What one person is to be told of one group, in one way. */
export interface RoutedMessage extends Destination {
  priority: Priority;
  /** The same for the messages of one storm to one person. */
  stormKey: string;
  notices: Notice[];
}

function priorityOf(notices: Notice[]): Priority {
  const [{ kind }] = notices;
  if (kind === 'cleared') return 'cleared';
  const urgency = notices.some(({ subject }) => subject.severity === 'critical') ? 'critical' : 'lesser';
  return kind === 'reminder' ? `${urgency}_reminder` : urgency;
}

export function routeGroup({ key, notices }: NoticeGroup): RoutedMessage[] {
  const addressed = notices.flatMap((notice) => notice.destinations.map((destination) => ({ destination, notice })));
  const byDestination = groupBy(addressed, ({ destination }) => destinationKey(destination));
  return Object.entries(byDestination).map(([destination, entries]) => {
    const own = entries.map(({ notice }) => notice);
    const priority = priorityOf(own);
    return { ...entries[0].destination, priority, stormKey: `${destination} ${priority} ${key}`, notices: own };
  });
}
