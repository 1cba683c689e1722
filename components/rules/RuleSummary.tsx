import type { ReactNode } from 'react';

import { describeRule, type WatchedMeasure } from '@/domain/alerts/describe';
import { describePolicy } from '@/domain/alerts/reach';
import { SEVERITY_TONES, type NotificationPolicy, type LevelTest, type Trigger } from '@/domain/alerts/schemas';
import { useUnits } from '@/hooks/useSession';

import { Card } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useReach } from './useDefaultPolicy';

interface RuleSummaryProps {
  title: string;
  trigger: Trigger & { only_while?: LevelTest | null };
  watched: WatchedMeasure | undefined;
  /** What "Only while" looks at. */
  other: WatchedMeasure | undefined;
  policy: NotificationPolicy;
}

/** The rule that is being edited, read back in sentences. */
export function RuleSummary({ title, trigger, watched, other, policy }: RuleSummaryProps): ReactNode {
  const units = useUnits();
  const { data: reach } = useReach();
  return (
    <Card edge={SEVERITY_TONES[trigger.severity]} gap="xs" role="status">
      <Text variant="label">{title}</Text>
      <Text variant="small">
        {describeRule(trigger, watched, units, other)} {reach && describePolicy(policy, reach)}
      </Text>
    </Card>
  );
}
