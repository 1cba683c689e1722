import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { STATUS_INFO, STATUSES, worstStatus, type Status, type StatusCounts } from '@/domain/devices/status';
import { countOf } from '@/domain/measures/format';
import { useIsLive } from '@/hooks/useSession';

import { useEdges, useFills } from './ui/colours';
import { Icon } from './ui/Icon';
import { Row } from './ui/Layout';
import { Text } from './ui/Text';

const NOUNS: Record<Status, [singular: string, plural: string]> = {
  alarm: ['alarm', 'alarms'],
  warning: ['warning', 'warnings'],
  offline: ['offline', 'offline'],
  ok: ['ok', 'ok'],
};

interface HealthProps {
  counts: StatusCounts;
}

/** A list reuses a row for another site, which often has the same counts. */
const sameCounts = (a: HealthProps, b: HealthProps): boolean => shallowEqual(a.counts, b.counts);

/** The shares of each status, worst first. Like a pin, it is filled in only while it is live. */
export const HealthBar = memo(function HealthBar({ counts }: HealthProps): ReactNode {
  const [fills, edges] = [useFills(), useEdges()];
  const live = useIsLive();
  const present = STATUSES.filter((status) => counts[status] > 0);
  const words = present.map((status) => countOf(counts[status], ...NOUNS[status])).join(', ') || 'No devices';
  return (
    <View role="img" aria-label={live ? words : `${words}, not live`} style={styles.bar}>
      {present.length === 0 && <View style={[styles.share, edges.border, { flexGrow: 1 }]} />}
      {present.map((status) => (
        <View key={status} style={[styles.share, { flexGrow: counts[status] }, edges[status], live && fills[status]]} />
      ))}
    </View>
  );
}, sameCounts);

/** The worst status in a word or two: "2 warnings", "All OK". Nothing when there are no devices. */
export const HealthLabel = memo(function HealthLabel({ counts }: HealthProps): ReactNode {
  const live = useIsLive();
  const worst = worstStatus(counts);
  if (!worst) return null;
  const colour = worst === 'ok' && !live ? 'muted' : worst;
  const allOk = live ? 'All OK' : 'Was OK';
  return (
    <Row gap="xs">
      <Icon name={STATUS_INFO[worst].icon} size={16} colour={colour} />
      <Text variant="small" colour={colour}>
        {worst === 'ok' ? allOk : countOf(counts[worst], ...NOUNS[worst])}
      </Text>
    </Row>
  );
}, sameCounts);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 6 },
  // One alarm among 10,000 devices must still be seen.
  share: { minWidth: 10, flexBasis: 0, borderRadius: 3, borderWidth: 1 },
});
