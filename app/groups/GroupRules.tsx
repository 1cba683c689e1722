import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, Column } from '@/components/ui/Layout';
import { IconTile, ListRow, SectionHeader } from '@/components/ui/ListRow';
import { TONE_ICONS } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { describeTrigger } from '@/domain/alerts/describe';
import { SEVERITY_TONES } from '@/domain/alerts/schemas';
import { watchedBy } from '@/domain/groups/rules';
import type { GroupRule } from '@/domain/groups/schemas';
import { countOf, withThousands } from '@/domain/measures/format';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnits } from '@/hooks/useSession';
import type { MaybePending } from '@/hooks/useWithQueued';

import { useCoverage, useGroupRules } from './useGroupRules';

function RuleRow({ rule }: { rule: MaybePending<GroupRule> }): ReactNode {
  const navigation = useAppNavigation();
  const { members, unfit } = useCoverage(rule.group_id, rule);
  const tone = SEVERITY_TONES[rule.severity];
  const reach = `on ${unfit.length > 0 ? `${withThousands(members - unfit.length)} of ` : ''}${countOf(members, 'device')}`;
  const detail = [
    describeTrigger(rule, watchedBy(rule), useUnits(), watchedBy(rule.only_while)),
    rule.enabled ? reach : 'turned off',
    rule.pending,
  ];
  return (
    <ListRow
      title={rule.name}
      detail={detail.filter(Boolean).join(' · ')}
      leading={
        rule.enabled ? (
          <IconTile name={TONE_ICONS[tone]} colour={tone} />
        ) : (
          <IconTile name="bell-off-outline" colour="muted" />
        )
      }
      onPress={() => navigation.navigate('GroupRuleEditor', { id: rule.id, groupId: rule.group_id })}
    />
  );
}

export function GroupRules({ groupId }: { groupId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { rules, read } = useGroupRules(groupId);
  const unknown = read.failure ? 'Its rules will appear when the server can be reached.' : 'Loading…';
  return (
    <Column gap="none">
      <SectionHeader
        title="Alert rules"
        action={
          <Button
            kind="quiet"
            icon="plus"
            label="Add rule"
            style={{ paddingRight: 0 }}
            onPress={() => navigation.navigate('GroupRuleEditor', { groupId })}
          />
        }
      />
      {rules.length > 0 ? (
        <Card flush>
          {rules.map((rule) => (
            <RuleRow key={rule.id} rule={rule} />
          ))}
        </Card>
      ) : (
        <Text variant="small" colour="muted">
          {read.data ? 'A rule here goes to every member, now and in future.' : unknown}
        </Text>
      )}
    </Column>
  );
}
