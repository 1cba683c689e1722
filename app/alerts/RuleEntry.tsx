import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import type { RuleWithWarnings } from '@/domain/alerts/calls';
import { describeTrigger, watchedChannel } from '@/domain/alerts/describe';
import { awaitsMark, markName } from '@/domain/alerts/followMark';
import { SEVERITY_TONES, WAY_INFO } from '@/domain/alerts/schemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useHasRole, useUnits } from '@/hooks/useSession';
import type { MaybePending } from '@/hooks/useWithQueued';

export function RuleEntry({
  rule,
  showDevice,
}: {
  rule: MaybePending<RuleWithWarnings>;
  showDevice?: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const mayEdit = useHasRole('operator');
  const device = useEntity('devices', rule.device_id);
  const channel = watchedChannel(device, rule.channel_id);
  const trigger = describeTrigger(rule, channel, useUnits(), watchedChannel(device, rule.only_while?.channel_id));
  const awaited = channel && awaitsMark(rule, channel) && rule.follows_mark;
  const whyOff = awaited ? `Starts once its ${markName(awaited, channel)} is set` : 'Turned off';
  const remarks = [
    rule.enabled ? capitalize(rule.severity) : whyOff,
    rule.notify.map((way) => WAY_INFO[way].label).join(', '),
    rule.escalation?.length && 'Escalates',
    rule.group_rule_id && 'From a group',
    rule.pending,
  ];
  const warnings =
    rule.channel_id && !channel ? ['Its channel has been removed, so it watches nothing.'] : rule.warnings;
  const edit = (): void =>
    rule.group_rule_id
      ? navigation.navigate('GroupRuleEditor', { id: rule.group_rule_id })
      : navigation.navigate('RuleEditor', { deviceId: rule.device_id, id: rule.id });
  return (
    <Card flush edge={rule.enabled ? SEVERITY_TONES[rule.severity] : 'offline'}>
      <ListRow
        title={showDevice && device ? `${rule.name} · ${device.name}` : rule.name}
        detail={`${trigger}\n${remarks.filter(Boolean).join(' · ')}`}
        onPress={mayEdit ? edit : undefined}
      />
      {rule.enabled && warnings.length > 0 && (
        <Text variant="caption" colour="warning" style={styles.warnings}>
          {warnings.join(' ')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ warnings: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.s } });
