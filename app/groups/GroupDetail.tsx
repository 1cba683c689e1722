import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LiveList } from '@/components/LiveList';
import { AsOf, MissingScreen } from '@/components/ReadView';
import { useToday } from '@/components/today/useToday';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip, Segmented } from '@/components/ui/Choices';
import { Menu } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import type { Status } from '@/domain/devices/status';
import { canCarryRules } from '@/domain/groups/rules';
import type { Group } from '@/domain/groups/schemas';
import { countOf } from '@/domain/measures/format';
import { appearsInToday } from '@/domain/today/items';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity, useIsPending } from '@/hooks/useEstate';
import { useRollups } from '@/hooks/useRollups';
import { useHasRole } from '@/hooks/useSession';
import { removeGroup } from '@/store/writes/groups';

import { DeleteDialog } from '../sites/shared/DeleteDialog';
import { DetailFrame } from '../sites/shared/DetailFrame';
import { HealthSummary } from '../sites/shared/HealthSummary';
import { useShowOnMap } from '../sites/shared/opening';
import { TodayView } from '../sites/shared/TodayView';
import { describeMembership } from './filterParts';
import { GroupRules } from './GroupRules';
import { MemberRow, TableHeadings } from './MemberTable';
import { useMemberTable } from './useMemberTable';

const TABS = [
  { value: 'today', label: 'Today' },
  { value: 'members', label: 'Members and rules' },
];

function GroupContent({ group }: { group: Group }): ReactNode {
  const { id: groupId, name } = group;
  const navigation = useAppNavigation();
  const showOnMap = useShowOnMap();
  const [isAdmin, isOperator] = [useHasRole('admin'), useHasRole('operator')];
  const estate = useRollups();
  const [status, setStatus] = useState<Status>();
  const [width, setWidth] = useState(0);
  const [deleting, setDeleting] = useState(false);
  const table = useMemberTable(groupId, status, width);
  const { counts, devices } = estate.rollups.group(groupId);
  const [tab, setTab] = useState(() => (devices.some(appearsInToday) ? 'today' : 'members'));
  const today = useToday('group', groupId);
  const isToday = tab === 'today';
  const facts = [
    describeMembership(group, estate),
    countOf(counts.total, 'device'),
    useIsPending(groupId) && 'pending',
  ];
  function filterBy(chosen: Status | undefined): void {
    setStatus(chosen);
    setTab('members');
  }
  const edit = (): void => navigation.navigate('GroupEditor', { id: groupId });

  const actions = isAdmin && (
    <>
      <IconButton icon="pencil" label="Edit group" onPress={edit} />
      <Menu
        label="Group actions"
        actions={[{ label: 'Delete group', icon: 'delete-outline', danger: true, onPress: () => setDeleting(true) }]}
      />
    </>
  );
  const header = (
    <Column onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}>
      <Text variant="small" colour="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <AsOf />
      <HealthSummary counts={counts} status={status} onChange={filterBy} />
      {counts.total > 0 && (
        <Row wrap>
          <Button fill kind="secondary" icon="map-outline" label="Show on map" onPress={() => showOnMap({ groupId })} />
          <Button
            fill
            kind="secondary"
            icon="chart-multiple"
            label="Compare"
            onPress={() => navigation.navigate('Compare', { groupId })}
          />
        </Row>
      )}
      <Segmented<string> label="About the group" options={TABS} value={tab} onChange={setTab} />
      {isToday && <TodayView today={today} />}
      {!isToday && isOperator && canCarryRules(group) && <GroupRules groupId={groupId} />}
      {!isToday && table.members.length > 0 && (
        <>
          <SectionHeader title="Latest values" detail={table.order ? undefined : 'Worst first'} />
          {table.allColumns.length > table.columns.length && (
            <ScrollView horizontal contentContainerStyle={styles.chips}>
              {table.allColumns.map((column) => (
                <Chip
                  key={column.id}
                  label={column.label}
                  selected={table.columns.includes(column)}
                  onPress={() => table.showColumn(column.id)}
                />
              ))}
            </ScrollView>
          )}
          <TableHeadings table={table} />
        </>
      )}
    </Column>
  );
  const nothing = status ? (
    <EmptyState icon="filter-variant" title="No member has this status" text="Tap its count again to see them all." />
  ) : (
    <EmptyState
      icon="group"
      title="No members now"
      text={
        group.filter
          ? 'A device joins as soon as it passes the filter.'
          : 'An admin picks the devices that belong here.'
      }
    >
      {isAdmin && (
        <Button kind="secondary" label={group.filter ? 'Change the filter' : 'Pick devices'} onPress={edit} />
      )}
    </EmptyState>
  );
  return (
    <DetailFrame title={name} actions={actions}>
      <LiveList
        data={isToday ? [] : table.members}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MemberRow device={item} table={table} lead={today.data?.items.find((each) => each.device_id === item.id)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={isToday ? null : nothing}
      />
      {deleting && (
        <DeleteDialog
          name={name}
          message="Its devices stay, but lose any rules that the group gave them."
          onDelete={() => removeGroup(group)}
          onClose={() => setDeleting(false)}
        />
      )}
    </DetailFrame>
  );
}

export function GroupDetail({ id }: { id: string }): ReactNode {
  const group = useEntity('groups', id);
  return group ? <GroupContent key={id} group={group} /> : <MissingScreen thing="Group" />;
}

export function GroupDetailScreen({ route }: ScreenProps<'GroupDetail'>): ReactNode {
  return <GroupDetail id={route.params.id} />;
}

const styles = StyleSheet.create({ chips: { gap: SPACE.s } });
