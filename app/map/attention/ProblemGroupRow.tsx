import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StatusPin } from '@/components/StatusPin';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SPACE } from '@/constants/theme';
import type { DeviceProfile } from '@/domain/devices/schemas';
import type { ProblemGroup } from '@/domain/map/problems';
import { markStyleOf } from '@/domain/marks/marks';
import { countOf, formatAge } from '@/domain/measures/format';
import { useEntity } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';

function nounFor({ type, channels }: DeviceProfile): string {
  if (type === 'weather_station' || channels[0]?.quantity === 'water_level') return 'station';
  if (type === 'pump') return 'pump';
  if (channels.some(({ quantity }) => quantity === 'tank_level')) return 'tank';
  return channels.some((channel) => markStyleOf(channel) === 'soil') ? 'probe' : 'device';
}

interface ProblemGroupRowProps {
  group: ProblemGroup;
  open: boolean;
  onToggle(): void;
}

/** "Frost risk · 9 stations", which opens to list them. */
export function ProblemGroupRow({ group: { problems }, open, onToggle }: ProblemGroupRowProps): ReactNode {
  const [worst] = problems;
  const site = useEntity('sites', worst.device.site_id);
  const now = useNow();
  const devices = uniq(problems.map(({ device }) => device));
  const nouns = uniq(devices.map(nounFor));
  const siteCount = new Set(devices.map((device) => device.site_id)).size;
  const began = problems.reduce((earliest, { since }) => Math.min(earliest, since ?? Infinity), Infinity);
  const inState = (state: string): string | false => {
    const count = problems.filter(({ alert }) => alert?.state === state).length;
    return count > 0 && `${count} ${state}`;
  };
  const detail = [
    siteCount > 1 ? countOf(siteCount, 'site') : site?.name,
    began < Infinity && formatAge(now - began),
    inState('acknowledged'),
    inState('snoozed'),
  ];
  return (
    <ListRow
      title={`${worst.title} · ${countOf(devices.length, nouns.length === 1 ? nouns[0] : 'device')}`}
      detail={detail.filter(Boolean).join(' · ')}
      leading={<StatusPin device={worst.device} />}
      trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} colour="muted" />}
      aria-expanded={open}
      onPress={onToggle}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.l } });
