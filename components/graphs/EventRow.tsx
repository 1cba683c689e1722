import type { ReactNode } from 'react';

import { formatClock } from '@/domain/clockText';
import { CATEGORIES, type Annotation } from '@/domain/graphs/annotations';
import { MINUTE } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useHasRole } from '@/hooks/useSession';
import type { MaybePending } from '@/hooks/useWithQueued';

import { ListRow } from '../ui/ListRow';

/** `deviceIds` are those of the graph, to which the editor offers to move the event. */
export function EventRow({ event, deviceIds }: { event: MaybePending<Annotation>; deviceIds: string[] }): ReactNode {
  const navigation = useAppNavigation();
  const mayEdit = useHasRole('operator');
  const now = useNow(MINUTE);
  const place = useEntity(event.scope === 'site' ? 'sites' : 'devices', event.scope_id);
  const detail = [
    CATEGORIES[event.category].label,
    formatClock(event.start_ts, now) + (event.end_ts ? ` to ${formatClock(event.end_ts, now)}` : ''),
    event.scope === 'org' ? 'All sites' : place?.name,
    event.pending,
  ];
  return (
    <ListRow
      icon={CATEGORIES[event.category].icon}
      title={event.text}
      detail={detail.filter(Boolean).join(' · ')}
      onPress={
        mayEdit ? () => navigation.navigate('EventEditor', { id: event.id, deviceIds: deviceIds.join() }) : undefined
      }
    />
  );
}
