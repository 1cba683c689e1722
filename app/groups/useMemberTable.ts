import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { orderDevices } from '@/domain/devices/order';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { countsAs, type Status } from '@/domain/devices/status';
import { orderByColumn, tableColumns, type TableColumn, type TableOrder } from '@/domain/groups/table';
import { useEstate, useListing } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useValuesOnScreen } from '@/hooks/useValuesOnScreen';
import { rollups } from '@/store/estate/rollups';

const NARROW = { name: 180, value: 86 };
const ROOMY = { name: 220, value: 104 };
const ROOMY_FROM = 540;

export const NAME_COLUMN: TableColumn = { id: 'name', label: 'Device' };

export interface MemberTable {
  members: DeviceProfile[];
  allColumns: TableColumn[];
  /** As many as there is room for. */
  columns: TableColumn[];
  columnWidth: number;
  /** Without one, the worst come first. */
  order: TableOrder | undefined;
  /** Ascending, then descending, then the worst first again. */
  sortBy(column: string): void;
  /** Takes the place of the column that has been shown longest. */
  showColumn(column: string): void;
}

export function useMemberTable(groupId: string, status: Status | undefined, width: number): MemberTable {
  const estate = useEstate('groups', 'devices', 'states', 'sites');
  const now = useNow();
  const widths = width < ROOMY_FROM ? NARROW : ROOMY;
  const columnWidth = widths.value * Math.min(useWindowDimensions().fontScale, 1.5);
  const [order, setOrder] = useState<TableOrder>();
  const [asked, setAsked] = useState<string[]>([]);
  const { devices } = rollups.group(groupId);
  useValuesOnScreen(order && order.column !== NAME_COLUMN.id ? devices : undefined);
  const { sort } = useListing('devices');
  const byName = useMemo(() => sort(devices), [sort, devices]);
  const allColumns = useMemo(() => tableColumns(byName), [byName]);
  const members = useMemo(() => {
    const wanted = status
      ? byName.filter(({ id }) => countsAs(estate.states.get(id) ?? { status: 'offline', alert_level: 'ok' }, status))
      : byName;
    if (!order) return orderDevices(wanted, 'worst', estate);
    if (order.column !== NAME_COLUMN.id) return orderByColumn(wanted, order, estate.states, now);
    return order.descending ? [...wanted].reverse() : wanted;
  }, [byName, status, order, estate, now]);

  const room = Math.max(1, Math.floor((width - widths.name) / columnWidth));
  const inSight = [...allColumns].sort((a, b) => asked.lastIndexOf(b.id) - asked.lastIndexOf(a.id)).slice(0, room);
  return {
    members,
    allColumns,
    columns: allColumns.filter((column) => inSight.includes(column)),
    columnWidth,
    order,
    sortBy(column) {
      if (order?.column !== column) setOrder({ column, descending: false });
      else setOrder(order.descending ? undefined : { column, descending: true });
    },
    showColumn(column) {
      setAsked([...asked, column]);
      if (order && order.column !== NAME_COLUMN.id) setOrder({ ...order, column });
    },
  };
}
