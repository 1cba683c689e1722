import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertCard } from '@/components/AlertCard';
import { DeviceRow } from '@/components/DeviceRow';
import { HealthLabel } from '@/components/HealthBar';
import { Icon } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCardRows } from '@/components/ui/useCardRows';
import { SPACE } from '@/constants/theme';
import { formatClock } from '@/domain/clockText';
import { STATUS_INFO } from '@/domain/devices/status';
import { formatHectares } from '@/domain/measures/format';
import type { Activity, Area } from '@/domain/sites/schemas';
import { MINUTE } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsPending } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';
import { useNow } from '@/hooks/useNow';
import { useCounts } from '@/hooks/useRollups';
import { useUnits } from '@/hooks/useSession';

import { useShowOnMap } from '../shared/opening';
import type { SiteRow } from './rows';

function AreaHeading({ area }: { area: Area }): ReactNode {
  const navigation = useAppNavigation();
  const showOnMap = useShowOnMap();
  const mayManage = useMayManage(area);
  const counts = useCounts('area', area.id);
  const facts = [
    area.purpose,
    formatHectares(area.hectares, useUnits()),
    counts.total === 0 && 'no devices',
    useIsPending(area.id) && 'pending',
  ];
  return (
    <Touchable
      style={styles.area}
      onPress={() => (mayManage ? navigation.navigate('AreaEditor', { id: area.id }) : showOnMap({ areaId: area.id }))}
    >
      <Row fill wrap style={styles.areaWords}>
        <Text variant="label" colour="accentText">
          {area.name}
        </Text>
        <Text variant="caption" colour="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <HealthLabel counts={counts} />
      <Icon name="chevron-right" size={18} colour="muted" />
    </Touchable>
  );
}

function ActivityEntry({ entry: { text, at, status, device_id: deviceId } }: { entry: Activity }): ReactNode {
  const navigation = useAppNavigation();
  const card = (
    <Card edge={status ?? 'info'}>
      <Row gap="m">
        <Icon name={status ? STATUS_INFO[status].icon : 'account-edit-outline'} size={20} colour={status ?? 'info'} />
        <Column fill gap="none">
          <Text variant="small">{text}</Text>
          <Text variant="caption" colour="muted">
            {formatClock(at, useNow(MINUTE))}
          </Text>
        </Column>
      </Row>
    </Card>
  );
  return deviceId ? (
    <Touchable onPress={() => navigation.navigate('DeviceDetail', { id: deviceId })}>{card}</Touchable>
  ) : (
    card
  );
}

export function SiteRowView({ row }: { row: SiteRow }): ReactNode {
  const cardRow = useCardRows();
  switch (row.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <SectionHeader title={row.title} detail={row.detail} />
        </View>
      );
    case 'area':
      return <AreaHeading area={row.area} />;
    case 'device':
      return <DeviceRow device={row.device} style={cardRow(row.first, row.last)} />;
    case 'alert':
      return (
        <View style={styles.entry}>
          <AlertCard showDevice alert={row.alert} leading={row.first} />
        </View>
      );
    case 'activity':
      return (
        <View style={styles.entry}>
          <ActivityEntry entry={row.entry} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACE.s },
  area: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.xs },
  areaWords: { alignItems: 'baseline', rowGap: 0 },
  entry: { paddingBottom: SPACE.s },
});
