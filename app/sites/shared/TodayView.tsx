import type { ReactNode } from 'react';

import { ReadView } from '@/components/ReadView';
import { MachineList } from '@/components/today/MachineList';
import { TodayList } from '@/components/today/TodayList';
import type { TodayRead } from '@/components/today/useToday';
import { EmptyState } from '@/components/ui/States';

/** Today for a group or a project. */
export function TodayView({ today }: { today: TodayRead }): ReactNode {
  return (
    <ReadView read={today}>
      {({ items, machines }) =>
        items.length + machines.length === 0 ? (
          <EmptyState
            icon="calendar-today"
            title="Nothing to rank yet"
            text="Soil probes, tanks, rivers and machines appear here once they report. So does any channel that an admin gives marks."
          />
        ) : (
          <>
            <TodayList today={today} showSite={items.some((item) => item.site_id !== items[0].site_id)} />
            <MachineList today={today} />
          </>
        )
      }
    </ReadView>
  );
}
