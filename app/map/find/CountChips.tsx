import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { STATUS_INFO, STATUSES } from '@/domain/devices/status';
import { withThousands } from '@/domain/measures/format';
import { useIsLive } from '@/hooks/useSession';
import { rememberMap } from '@/store/map/memory';

import { useOverview } from '../OverviewProvider';
import { useMapFilters } from '../useMapFilters';

export function CountChips(): ReactNode {
  const { counts } = useOverview();
  const { statuses = [], ...others } = useMapFilters();
  const live = useIsLive();
  return (
    <Row wrap gap="none" style={styles.chips}>
      {STATUSES.map((status) => (
        <Chip
          key={status}
          label={withThousands(counts[status])}
          name={`${STATUS_INFO[status].label}: ${counts[status]}`}
          icon={STATUS_INFO[status].icon}
          iconColour={counts[status] === 0 || (status === 'ok' && !live) ? 'muted' : status}
          selected={statuses.includes(status)}
          onPress={() => rememberMap({ filters: { ...others, statuses: xor(statuses, [status]) } })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: 6, pointerEvents: 'box-none' } });
