import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { SPACE } from '@/constants/theme';
import { BADGES } from '@/domain/devices/badge';
import { isFiltering } from '@/domain/map/filters';
import { countOf } from '@/domain/measures/format';
import { useIsLive } from '@/hooks/useSession';

import { useOverview } from '../OverviewProvider';
import { useMapFilters } from '../useMapFilters';

/** Accounts for what the list leaves out. It is green only when all is well with every device, right now. */
export function QuietRow({ isSomethingDue }: { isSomethingDue: boolean }): ReactNode {
  const { problems, counts, shownDevices, inMaintenance } = useOverview();
  const filters = useMapFilters();
  const live = useIsLive();
  const { statuses = [] } = filters;
  const { alarm, warning, offline, total } = inMaintenance;
  if (statuses.length === 0 ? total > 0 : statuses.some((status) => inMaintenance[status] > 0)) {
    const detail = [
      alarm && countOf(alarm, 'alarm'),
      warning && countOf(warning, 'warning'),
      offline && `${offline} offline`,
      'nobody is told until it ends',
    ];
    return (
      <ListRow
        icon={BADGES.maintenance.icon}
        colour="info"
        title={`${countOf(total, 'device')} in maintenance`}
        detail={detail.filter(Boolean).join(' · ')}
        style={styles.row}
      />
    );
  }
  if (problems.length > 0 || isSomethingDue) return null;
  if (isFiltering(filters)) {
    const title =
      shownDevices > 0
        ? `No problems on the ${countOf(shownDevices, 'device')} shown`
        : 'No devices match these filters';
    return (
      <ListRow icon="filter-variant" title={title} detail="Clear the filters to see every device." style={styles.row} />
    );
  }
  return (
    <ListRow
      icon="check-circle"
      colour={live ? 'ok' : 'muted'}
      title={live ? 'All clear' : 'All clear at the last update'}
      detail={`${countOf(counts.ok, 'device')} OK`}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.l } });
