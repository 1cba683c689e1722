import { capitalize } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { tint } from '@/constants/theme';
import { describeAlert, watchedChannel } from '@/domain/alerts/describe';
import { SEVERITY_TONES, type Alert } from '@/domain/alerts/schemas';
import { describeNotified, describeResponse, startOf } from '@/domain/alerts/standing';
import { formatClock } from '@/domain/clockText';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { MINUTE } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity, useIsPending } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useHasRole, useMembership, useUnits } from '@/hooks/useSession';
import { usePalette } from '@/hooks/useTheme';

import { AlertActions } from './alerts/AlertActions';
import { useShownValue } from './DeviceRow';
import { Icon } from './ui/Icon';
import { Card, Column, Row } from './ui/Layout';
import { TONE_ICONS } from './ui/States';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

const STATE_ICONS = {
  active: 'bell-ring',
  acknowledged: 'check-bold',
  snoozed: 'bell-sleep',
  resolved: 'check-circle',
} as const;

interface AlertCardProps {
  alert: Alert;
  /** For a list of several devices' alerts: names the device and its site, and leads to Device Detail. */
  showDevice?: boolean;
  /** Whether Acknowledge is the yellow button. In a list, only the first card's is. */
  leading?: boolean;
}

/** An alert holds the value at which it opened, and a frost can have deepened since. */
function ValueNow({
  device,
  channel,
  unless,
}: {
  device: DeviceProfile;
  channel: ChannelSpec;
  unless: number | null;
}): ReactNode {
  const value = useEntity('states', device.id)?.values[channel.slot] ?? unless;
  const { text, age } = useShownValue(device, channel);
  const unbroken = (age ? `${text} ${age}` : `now ${text}`).replaceAll(' ', '\u00a0');
  return value !== unless && <Text variant="label">{` · ${unbroken}`}</Text>;
}

/** An alert, what has been done about it, and for operators what can be done. */
export const AlertCard = memo(function AlertCard({
  alert,
  showDevice,
  leading = !showDevice,
}: AlertCardProps): ReactNode {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const device = useEntity('devices', alert.device_id);
  const site = useEntity('sites', device?.site_id);
  const isOwn = useMembership()?.org_id === site?.org_id;
  const mayRespond = useHasRole('operator') && isOwn;
  const pending = useIsPending(alert.id);
  const now = useNow(MINUTE);
  const channel = watchedChannel(device, alert.channel_id);
  const problem = describeAlert(alert, channel, useUnits());
  const response = describeResponse(alert, now);
  const notified = describeNotified(alert, now);
  const notifiedTone = alert.notified?.all_failed ? 'warning' : 'muted';
  const isOpen = alert.state !== 'resolved';
  const tone = isOpen ? SEVERITY_TONES[alert.severity] : 'offline';

  const summary = (
    <Column gap="xs">
      <Row>
        <Text variant="strong" colour={isOpen ? tone : 'text'} style={styles.fill}>
          {alert.name}
        </Text>
        <Row gap="xs">
          <Icon name={TONE_ICONS[SEVERITY_TONES[alert.severity]]} size={14} colour={tone} />
          <Text variant="caption" colour={tone}>
            {capitalize(alert.severity)}
          </Text>
        </Row>
      </Row>
      {showDevice && (
        <Text variant="small" colour="muted">
          {[device?.name, site?.name].filter(Boolean).join(' · ')}
        </Text>
      )}
      <Text variant="small">
        {`${problem} ${isOpen ? 'since' : 'at'} ${formatClock(startOf(alert), now)}`}
        {isOpen && device && channel && <ValueNow device={device} channel={channel} unless={alert.value} />}
      </Text>
      {!!response && (
        <Row gap="xs">
          <Icon name={pending ? 'timer-sand' : STATE_ICONS[alert.state]} size={16} colour={isOpen ? 'info' : 'ok'} />
          <Text variant="small" colour={isOpen ? 'info' : 'ok'} style={styles.fill}>
            {pending ? `${response} · pending` : response}
          </Text>
        </Row>
      )}
      {!!notified && (
        <Row gap="xs">
          <Icon
            name={alert.notified?.all_failed ? 'bell-off-outline' : 'send-check-outline'}
            size={16}
            colour={notifiedTone}
          />
          <Text variant="small" colour={notifiedTone} style={styles.fill}>
            {notified}
          </Text>
        </Row>
      )}
      {!!alert.note && <Text variant="small" colour="muted">{`“${alert.note}”`}</Text>}
    </Column>
  );
  return (
    <Card
      role="group"
      aria-label={showDevice ? `${alert.name}, ${device?.name}` : alert.name}
      edge={tone}
      style={!showDevice && { backgroundColor: tint(palette[tone]) }}
    >
      {showDevice ? (
        <Touchable role="link" onPress={() => navigation.navigate('DeviceDetail', { id: alert.device_id })}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {/* A list reuses a card for another alert, which must not inherit an open dialog. */}
      {mayRespond && <AlertActions key={alert.id} alert={alert} leading={leading} />}
    </Card>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
