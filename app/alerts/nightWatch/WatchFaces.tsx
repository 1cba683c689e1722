import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, Column } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { describeAlert, watchedChannel } from '@/domain/alerts/describe';
import type { Alert } from '@/domain/alerts/schemas';
import { startOf } from '@/domain/alerts/standing';
import { formatClock } from '@/domain/clockText';
import { countOf } from '@/domain/measures/format';
import { MINUTE } from '@/domain/time';
import { useAction } from '@/hooks/useAction';
import { useEntity } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useHasRole, useMembership, useUnits } from '@/hooks/useSession';
import { acknowledgeAll } from '@/store/writes/alerts';

import { SERVER_LOST_MINUTES } from './hooks';

const MOST_LISTED = 3;

export function QuietFace({ live, silencedCount }: { live: boolean; silencedCount: number }): ReactNode {
  const now = useNow(MINUTE);
  const orgName = useMembership()?.org_name;
  const standing =
    silencedCount > 0
      ? `${countOf(silencedCount, 'critical alert')} silenced here`
      : 'No critical alert needs an answer';
  return (
    <Column gap="s" style={styles.middle}>
      <Text variant="figure" maxFontSizeMultiplier={1} style={styles.clock}>
        {formatClock(now, now)}
      </Text>
      <Text role="status" style={styles.centred}>
        {live ? `Watching ${orgName}\n${standing}` : 'Not connected to the server.\nNew alerts cannot arrive.'}
      </Text>
    </Column>
  );
}

function AlarmEntry({ alert }: { alert: Alert }): ReactNode {
  const device = useEntity('devices', alert.device_id);
  const site = useEntity('sites', device?.site_id);
  const problem = describeAlert(alert, watchedChannel(device, alert.channel_id), useUnits());
  const since = formatClock(startOf(alert), useNow(MINUTE));
  return (
    <Card edge="alarm" gap="xs">
      <Text variant="title" colour="alarm">
        {alert.name}
      </Text>
      <Text variant="strong">{[device?.name, site?.name].filter(Boolean).join(' · ')}</Text>
      <Text>{`${problem} since ${since}`}</Text>
    </Card>
  );
}

/** Alerts that the user may not acknowledge, as a viewer or on a shared site, are silenced on this device only. */
export function AlarmFace({ alerts, onSilence }: { alerts: Alert[]; onSilence(ids: string[]): void }): ReactNode {
  const isOperator = useHasRole('operator');
  const [answerable, others] = partition(alerts, (alert) => isOperator && alert.rule_id !== null);
  const [answer] = useAction(async () => {
    onSilence(others.map(({ id }) => id));
    if (answerable.length > 0) await acknowledgeAll(answerable);
  });
  const acknowledgeLabel = answerable.length > 1 ? `Acknowledge ${countOf(answerable.length, 'alert')}` : 'Acknowledge';
  return (
    <>
      <Column role="alert" style={styles.middle}>
        {alerts.slice(0, MOST_LISTED).map((alert) => (
          <AlarmEntry key={alert.id} alert={alert} />
        ))}
        {alerts.length > MOST_LISTED && (
          <Text style={styles.centred}>{`And ${countOf(alerts.length - MOST_LISTED, 'more', 'more')}`}</Text>
        )}
      </Column>
      <Button label={answerable.length > 0 ? acknowledgeLabel : 'Silence'} onPress={answer} style={styles.answer} />
    </>
  );
}

export function LostServerFace({ onSilence }: { onSilence(): void }): ReactNode {
  return (
    <>
      <EmptyState
        icon="cloud-off-outline"
        tone="alarm"
        title="The server is lost"
        text={`Nothing has been heard from it for ${SERVER_LOST_MINUTES} minutes, so alerts cannot arrive. Check the power and the network.`}
      />
      <Button label="Silence" onPress={onSilence} style={styles.answer} />
    </>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  centred: { textAlign: 'center' },
  clock: { fontSize: 64, lineHeight: 76, textAlign: 'center' },
  answer: { minHeight: 88 },
});
