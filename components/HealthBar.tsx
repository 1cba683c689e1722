import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Palette } from '@/constants/theme';
import { BADGES } from '@/domain/devices/badge';
import { STATUS_INFO, STATUSES, worstStatus, type Status, type StatusCounts } from '@/domain/devices/status';
import { countOf, withThousands } from '@/domain/measures/format';
import { useIsLive } from '@/hooks/useSession';

import { useEdges, useFills } from './ui/colours';
import { Icon, type IconName } from './ui/Icon';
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

function Label({ icon, colour, text }: { icon: IconName; colour: keyof Palette; text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} colour={colour} />
      <Text variant="small" colour={colour}>
        {text}
      </Text>
    </Row>
  );
}

/** The worst status in a word or two: "2 warnings", "All OK". Nothing when there are no devices. */
export const HealthLabel = memo(function HealthLabel({ counts }: HealthProps): ReactNode {
  const live = useIsLive();
  const worst = worstStatus(counts);
  if (!worst) return null;
  if (worst === 'ok' && counts.blind > 0)
    return <Label icon={BADGES.no_data.icon} colour="warning" text={`${withThousands(counts.blind)} with no data`} />;
  const colour = worst === 'ok' && !live ? 'muted' : worst;
  const allOk = live ? 'All OK' : 'Was OK';
  const text = worst === 'ok' ? allOk : countOf(counts[worst], ...NOUNS[worst]);
  return <Label icon={STATUS_INFO[worst].icon} colour={colour} text={text} />;
}, sameCounts);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 6 },
  // One alarm among 10,000 devices must still be seen.
  share: { minWidth: 10, flexBasis: 0, borderRadius: 3, borderWidth: 1 },
});
