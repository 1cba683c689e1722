import type { ReactNode } from 'react';

import { Card, Column } from '../ui/Layout';
import { SectionHeader } from '../ui/ListRow';
import { MachineRow } from './MachineRow';
import { ShortList } from './ShortList';
import type { TodayRead } from './useToday';

export function MachineList({ today, atFirst = 25 }: { today: TodayRead; atFirst?: number }): ReactNode {
  const machines = today.data?.machines ?? [];
  if (machines.length === 0) return null;
  return (
    <Column gap="s">
      <SectionHeader title="Machines" detail="Run today" />
      <Card flush>
        <ShortList items={machines} atFirst={atFirst}>
          {(machine) => <MachineRow key={machine.channel_id} machine={machine} />}
        </ShortList>
      </Card>
    </Column>
  );
}
