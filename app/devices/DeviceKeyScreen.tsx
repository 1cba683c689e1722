import { useEffect, useState, type ReactNode } from 'react';

import { MissingScreen } from '@/components/ReadView';
import { SecretBox } from '@/components/SecretBox';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Loading, Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { ValueTiles } from '@/components/ValueTile';
import { getDevice } from '@/domain/devices/calls';
import type { DeviceProfile } from '@/domain/devices/schemas';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';
import { useRead } from '@/hooks/useRead';
import { serverNow } from '@/store/server/clock';
import { forgetKey, heldKey } from '@/store/writes/deviceKeys';

import { NewKeyDialog } from './DeviceDialogs';
import { LastMessagePanel } from './LastMessagePanel';
import { MatchFieldsNotice } from './MatchFieldsNotice';
import { WaysToConnect } from './WaysToConnect';

/** Only what comes after the screen opened counts: an earlier reading says nothing of a new key. */
function Arrival({ device }: { device: DeviceProfile }): ReactNode {
  const [since] = useState(serverNow);
  const lastSeenAt = useEntity('states', device.id)?.last_seen_at ?? null;
  if (lastSeenAt === null || lastSeenAt < since)
    return (
      <Notice
        text={`Waiting for the ${lastSeenAt === null ? 'first' : 'next'} reading. It appears here when it comes.`}
      />
    );
  return (
    <>
      <Notice tone="ok" text={`${device.name} is connected.`} />
      <ValueTiles device={device} />
    </>
  );
}

export function DeviceKeyScreen({ navigation, route }: ScreenProps<'DeviceKey'>): ReactNode {
  const { id } = route.params;
  // A new device can be here before the live socket has told of it.
  const mirrored = useEntity('devices', id);
  const read = useRead(getDevice, mirrored ? null : { params: { id } });
  const device = mirrored ?? read.data;
  const mayManage = useMayManage(device);
  const [key, setKey] = useState(() => heldKey(id));
  const [renewing, setRenewing] = useState(false);
  useEffect(forgetKey, [key]);

  if (!device && read.failure) return <MissingScreen thing="Device" />;
  if (!device)
    return (
      <Screen title="Connect">
        <Loading />
      </Screen>
    );
  return (
    <Screen
      title={`Connect ${device.name}`}
      footer={<Button label="Done" onPress={() => navigation.popTo('DeviceDetail', { id })} />}
    >
      {key ? (
        <SecretBox label="Device key" value={key} />
      ) : (
        <>
          <Text variant="small">
            The key was shown once, when it was made. If it is lost, an admin can issue a new one.
          </Text>
          {mayManage && (
            <Button kind="secondary" icon="key-change" label="Issue a new key" onPress={() => setRenewing(true)} />
          )}
        </>
      )}
      <Arrival key={key} device={device} />
      <MatchFieldsNotice device={device} />
      <LastMessagePanel device={device} />
      <WaysToConnect device={device} deviceKey={key ?? 'DEVICE_KEY'} />
      {renewing && (
        <NewKeyDialog device={device} onIssued={() => setKey(heldKey(id))} onClose={() => setRenewing(false)} />
      )}
    </Screen>
  );
}
