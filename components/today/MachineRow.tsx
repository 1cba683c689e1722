import type { ReactNode } from 'react';

import { countOf, formatHours } from '@/domain/measures/format';
import type { Machine } from '@/domain/today/calls';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';

import { StatusPin } from '../StatusPin';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function MachineRow({
  machine: { device_id: id, channel_id: channelId, today, week },
}: {
  machine: Machine;
}): ReactNode {
  const { navigate } = useAppNavigation();
  const device = useEntity('devices', id);
  if (!device) return null;
  return (
    <ListRow
      title={device.name}
      detail={`This week ${formatHours(week.hours)}, ${countOf(week.starts, 'start')}${week.gaps ? ' · has gaps' : ''}`}
      leading={<StatusPin device={device} />}
      trailing={
        <Column gap="none" style={{ alignItems: 'flex-end' }}>
          <Text variant="value">{formatHours(today.hours)}</Text>
          <Text variant="caption" colour="muted">
            {countOf(today.starts, 'start')}
          </Text>
        </Column>
      }
      onPress={() => navigate('DeviceDetail', { id, channelId, range: '7d' })}
    />
  );
}
