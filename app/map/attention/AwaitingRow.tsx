import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SPACE } from '@/constants/theme';
import { BADGES } from '@/domain/devices/badge';
import { countOf } from '@/domain/measures/format';

import { IconDisc } from '../IconDisc';

/** Stands for all the devices that have yet to report. With `onToggle` it opens to list them. */
export function AwaitingRow({
  count,
  open,
  onToggle,
}: {
  count: number;
  open?: boolean;
  onToggle?(): void;
}): ReactNode {
  return (
    <ListRow
      title={BADGES.awaiting.label}
      detail={countOf(count, 'device')}
      leading={<IconDisc name={BADGES.awaiting.icon} colour="offline" />}
      trailing={onToggle && <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="muted" />}
      aria-expanded={open}
      onPress={onToggle}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.l } });
