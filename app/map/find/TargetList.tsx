import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { DeviceRow } from '@/components/DeviceRow';
import { HealthLabel } from '@/components/HealthBar';
import { ListRow } from '@/components/ui/ListRow';
import { SPACE } from '@/constants/theme';
import { LINE_KINDS } from '@/domain/lines/kinds';
import { countOf } from '@/domain/measures/format';
import { USES } from '@/domain/sites/uses';
import { useEntity } from '@/hooks/useEstate';
import { useCounts } from '@/hooks/useRollups';
import type { MapTarget } from '@/map/protocol';

import { IconDisc } from '../IconDisc';
import { RowList } from '../RowList';

interface RowProps {
  id: string;
  onPress(): void;
}

function PlaceRow({ kind, id, onPress }: RowProps & { kind: 'site' | 'area' }): ReactNode {
  const area = useEntity('areas', kind === 'area' ? id : null);
  const site = useEntity('sites', area?.site_id ?? id);
  const counts = useCounts(kind, id);
  if (!site) return null;
  const detail = [...(area ? [site.name, area.purpose] : [site.location_label]), countOf(counts.total, 'device')];
  return (
    <ListRow
      title={(area ?? site).name}
      detail={detail.filter(Boolean).join(' · ')}
      leading={<IconDisc name={area ? 'vector-polygon' : USES[site.use].icon} colour="accentText" />}
      trailing={<HealthLabel counts={counts} />}
      onPress={onPress}
      style={styles.row}
    />
  );
}

function LineRow({ id, onPress }: RowProps): ReactNode {
  const line = useEntity('lines', id);
  const site = useEntity('sites', line?.site_id);
  if (!line || !site) return null;
  const { label, icon } = LINE_KINDS[line.kind];
  return (
    <ListRow
      title={line.name}
      detail={`${site.name} · ${label}`}
      leading={<IconDisc name={icon} colour="accentText" />}
      trailing={null}
      onPress={onPress}
      style={styles.row}
    />
  );
}

function PinRow({ id, onPress }: RowProps): ReactNode {
  const device = useEntity('devices', id);
  return device && <DeviceRow showSite device={device} onPress={onPress} style={styles.row} />;
}

/** The list draws its rows again as it grows, which they need not follow. */
const TargetRow = memo(function TargetRow({
  kind,
  id,
  onPick,
}: MapTarget & { onPick(target: MapTarget): void }): ReactNode {
  const row = { id, onPress: () => onPick({ kind, id }) };
  if (kind === 'line') return <LineRow {...row} />;
  return kind === 'device' ? <PinRow {...row} /> : <PlaceRow kind={kind} {...row} />;
});

export function TargetList({ targets, onPick }: { targets: MapTarget[]; onPick(target: MapTarget): void }): ReactNode {
  return (
    <RowList
      data={targets}
      keyExtractor={({ kind, id }) => kind + id}

      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      renderItem={({ item }) => <TargetRow kind={item.kind} id={item.id} onPick={onPick} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.l },
});
