import { capitalize } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, type Tone } from '@/constants/theme';
import { listOrgsInAlarm } from '@/domain/accounts/calls';
import { countOf } from '@/domain/measures/format';
import { MINUTE } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRead } from '@/hooks/useRead';
import { useMayCreateOrgs, useMembership } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { LinkStatus } from '@/store/live/slice';
import { orgChosen } from '@/store/session/slice';

import { ActionsDialog, type MenuAction } from './ui/Dialog';
import { Icon, type IconName } from './ui/Icon';
import { Row } from './ui/Layout';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

const ALARM_ICON = 'bell-ring';
const LINK_BADGES: Record<LinkStatus, { label: string; tone: Tone; icon: IconName }> = {
  connecting: { label: 'Connecting', tone: 'offline', icon: 'sync' },
  live: { label: 'Live', tone: 'ok', icon: 'circle-medium' },
  reconnecting: { label: 'Reconnecting', tone: 'warning', icon: 'sync' },
  offline: { label: 'Offline', tone: 'warning', icon: 'cloud-off-outline' },
};

/** The header of each tab's first screen: the organisation switcher, and whether what is shown is live. */
export function OrgHeader(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const active = useMembership();
  const memberships = useAppSelector((state) => state.session.me?.memberships) ?? [];
  const link = LINK_BADGES[useAppSelector((state) => state.connection.status)];
  const [open, setOpen] = useState(false);
  const mayCreate = useMayCreateOrgs();
  // The live socket follows only the active organisation.
  const alarms = useRead(listOrgsInAlarm, memberships.length > 1 ? {} : null, { everyMs: MINUTE }).data?.items ?? [];
  const elsewhere = alarms.filter((alarm) => alarm.org_id !== active?.org_id);
  const choices = memberships.map((membership): MenuAction => {
    const alarm = elsewhere.find(({ org_id: orgId }) => orgId === membership.org_id);
    const choice = { label: membership.org_name, onPress: () => dispatch(orgChosen(membership.org_id)) };
    const role = capitalize(membership.role);
    return alarm
      ? { ...choice, danger: true, icon: ALARM_ICON, detail: `${role} · ${countOf(alarm.devices, 'device')} in alarm` }
      : { ...choice, icon: membership === active ? 'check' : 'domain', detail: role };
  });
  return (
    <Row style={styles.header}>
      <Touchable
        aria-label={`Switch organisation: ${active?.org_name}${elsewhere.length > 0 ? '. Another has an alarm' : ''}`}
        onPress={() => setOpen(true)}
        style={styles.switcher}
      >
        <Text variant="title" numberOfLines={1} style={styles.name}>
          {active?.org_name}
        </Text>
        <Icon name="chevron-down" colour="muted" />
        {elsewhere.length > 0 && <Icon name={ALARM_ICON} size={18} colour="alarm" />}
      </Touchable>
      <Row gap="xs" role="status">
        <Icon name={link.icon} size={16} colour={link.tone} />
        <Text variant="caption" colour={link.tone}>
          {link.label}
        </Text>
      </Row>
      {open && (
        <ActionsDialog
          title="Organisations"
          actions={[
            ...choices,
            mayCreate && {
              label: 'Create organisation',
              icon: 'plus',
              onPress: () => navigation.navigate('CreateOrg'),
            },
          ]}
          onClose={() => setOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACE.l, justifyContent: 'space-between' },
  switcher: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, flexShrink: 1 },
  name: { flexShrink: 1 },
});
