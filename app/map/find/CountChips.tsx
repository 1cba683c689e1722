import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { BADGES } from '@/domain/devices/badge';
import { STATUS_INFO, STATUSES, type Status } from '@/domain/devices/status';
import { withThousands } from '@/domain/measures/format';
import { useIsLive } from '@/hooks/useSession';

import { useOverview } from '../OverviewProvider';
import { useMapFilters, useSetMapFilters } from '../useMapFilters';

export function CountChips(): ReactNode {
  const { counts, inMaintenance } = useOverview();
  const { statuses = [], ...others } = useMapFilters();
  const setFilters = useSetMapFilters();
  const live = useIsLive();
  const isAllMaintenance = (status: Status): boolean => counts[status] > 0 && counts[status] === inMaintenance[status];
  return (
    <Row wrap gap="none" style={styles.chips}>
      {STATUSES.map((status) => (
        <Chip
          key={status}
          label={withThousands(counts[status])}
          name={`${STATUS_INFO[status].label}: ${counts[status]}`}
          icon={isAllMaintenance(status) ? BADGES.maintenance.icon : STATUS_INFO[status].icon}
          iconColour={counts[status] === inMaintenance[status] || (status === 'ok' && !live) ? 'muted' : status}
          selected={statuses.includes(status)}
          onPress={() => setFilters({ ...others, statuses: xor(statuses, [status]) })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: 6, pointerEvents: 'box-none' } });
