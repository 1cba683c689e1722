import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShownValue } from '@/components/DeviceRow';
import { StatusPin } from '@/components/StatusPin';
import { TrendLine } from '@/components/today/TrendLine';
import { useTodayItem } from '@/components/today/useTodayItem';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCardRows } from '@/components/ui/useCardRows';
import { SPACE } from '@/constants/theme';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { cellText, columnChannels, type TableColumn } from '@/domain/groups/table';
import type { TodayItem } from '@/domain/today/calls';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useUnits } from '@/hooks/useSession';
import { usePalette } from '@/hooks/useTheme';

import { NAME_COLUMN, type MemberTable } from './useMemberTable';

function ColumnHeading({
  column,
  table: { order, sortBy, columnWidth },
}: {
  column: TableColumn;
  table: MemberTable;
}): ReactNode {
  const sorted = order?.column === column.id ? order : undefined;
  const direction = sorted?.descending ? 'descending' : 'ascending';
  return (
    <Touchable
      aria-label={sorted ? `Sorted by ${column.label}, ${direction}` : `Sort by ${column.label}`}
      onPress={() => sortBy(column.id)}
      style={[
        styles.heading,
        column === NAME_COLUMN ? styles.fill : { width: columnWidth, justifyContent: 'flex-end' },
      ]}
    >
      <Text variant="caption" colour={sorted ? 'accentText' : 'muted'} numberOfLines={2} style={styles.headingText}>
        {column.label}
      </Text>
      <Icon
        name={sorted ? (sorted.descending ? 'arrow-down' : 'arrow-up') : 'unfold-more-horizontal'}
        size={14}
        colour={sorted ? 'accentText' : 'muted'}
      />
    </Touchable>
  );
}

export function TableHeadings({ table }: { table: MemberTable }): ReactNode {
  return (
    <View
      style={[useCardRows()(true, false), styles.row, { borderBottomWidth: 1, borderBottomColor: usePalette().border }]}
    >
      {[NAME_COLUMN, ...table.columns].map((column) => (
        <ColumnHeading key={column.id} column={column} table={table} />
      ))}
    </View>
  );
}

function Value({ device, channel }: { device: DeviceProfile; channel: ChannelSpec }): ReactNode {
  const value = useEntity('states', device.id)?.values[channel.slot] ?? null;
  const shown = useShownValue(device, channel);
  const units = useUnits();
  const { text, comparable } = value === null ? { ...shown, comparable: true } : cellText(value, channel, units);
  const remark = [!shown.stale && !comparable && 'unit unknown', shown.age].filter(Boolean).join('\n');
  return (
    <>
      <Text variant="value" colour={shown.colour} style={styles.value}>
        {text}
      </Text>
      {!!remark && (
        <Text variant="caption" colour="muted">
          {remark}
        </Text>
      )}
    </>
  );
}

function Outlook({ item }: { item: TodayItem }): ReactNode {
  const shown = useTodayItem(item);
  if (!shown || item.standing === 'stale') return null;
  return (
    <Row>
      <TrendLine item={item} colour={shown.tone} width={36} />
      <Text variant="caption" colour={shown.tone} style={styles.fill}>
        {shown.status}
      </Text>
    </Row>
  );
}

interface MemberRowProps {
  device: DeviceProfile;
  table: MemberTable;
  /** Its first place in the group's Today. */
  lead?: TodayItem;
}

export function MemberRow({ device, table, lead }: MemberRowProps): ReactNode {
  const navigation = useAppNavigation();
  const site = useEntity('sites', device.site_id);
  const card = useCardRows()(false, device === table.members[table.members.length - 1]);
  return (
    <Touchable
      style={[card, styles.row, styles.member]}
      onPress={() => navigation.navigate('DeviceDetail', { id: device.id })}
    >
      <StatusPin device={device} />
      <Column fill gap="none" style={styles.names}>
        <Text variant="label" numberOfLines={2}>
          {device.name}
        </Text>
        <Text variant="caption" colour="muted" numberOfLines={1}>
          {site?.name}
        </Text>
        {lead && <Outlook item={lead} />}
      </Column>
      {table.columns.map(({ id }) => {
        const channel = columnChannels(device).get(id);
        return (
          <View key={id} style={[styles.cell, { width: table.columnWidth }]}>
            {channel && <Value device={device} channel={channel} />}
          </View>
        );
      })}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.m },
  member: { minHeight: 56, paddingVertical: SPACE.s },
  names: { paddingLeft: SPACE.m },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  headingText: { flexShrink: 1, textAlign: 'right' },
  fill: { flex: 1 },
  cell: { alignItems: 'flex-end' },
  value: { textAlign: 'right' },
});
