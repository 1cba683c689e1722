import { useState, type ReactNode } from 'react';

import { CopyButton } from '@/components/CopyButton';
import { Chip } from '@/components/ui/Choices';
import { Card, Row } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { fillPath } from '@/domain/call';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { postWithKeyInPath } from '@/domain/messages/calls';
import { useServerAddress } from '@/hooks/useServerAddress';

import { ConsoleSettings } from './ConsoleSettings';
import { MqttSettings } from './MqttSettings';
import { Snippets } from './Snippets';

interface WayProps {
  device: DeviceProfile;
  deviceKey: string;
  serverUrl: string;
}

function PostAddress({ serverUrl, deviceKey, advice }: WayProps & { advice: string }): ReactNode {
  const address = serverUrl + fillPath(postWithKeyInPath.path, { key: deviceKey });
  return (
    <Card gap="s">
      <Text variant="small" colour="muted">
        {advice} The address holds the key, so keep it private.
      </Text>
      <Text selectable variant="value">
        {address}
      </Text>
      <CopyButton label="Copy address" value={address} />
    </Card>
  );
}

const WAYS: Record<string, (props: WayProps) => ReactNode> = {
  'Your own code': Snippets,
  'Weather console': ConsoleSettings,
  MQTT: MqttSettings,
  'Any JSON': (way) => (
    <PostAddress
      {...way}
      advice="Have the device or its gateway post its own JSON here. Each field becomes a channel."
    />
  ),
  'Logger file': (way) => (
    <PostAddress
      {...way}
      advice="Have the logger post its newest rows here as TOA5 or CSV, with their header. If its clock keeps standard time all year, end the address with its offset, as in ?timezone=-06:00."
    />
  ),
};

export function WaysToConnect({ device, deviceKey }: Omit<WayProps, 'serverUrl'>): ReactNode {
  const [chosen, setChosen] = useState(device.type === 'weather_station' ? 'Weather console' : 'Your own code');
  const { serverUrl, isLocal } = useServerAddress();
  const Way = WAYS[chosen];
  return (
    <>
      <SectionHeader title="Send a reading" />
      <Row wrap gap="s">
        {Object.keys(WAYS).map((name) => (
          <Chip key={name} label={name} selected={name === chosen} onPress={() => setChosen(name)} />
        ))}
      </Row>
      <Way device={device} deviceKey={deviceKey} serverUrl={serverUrl} />
      {isLocal && (
        <Notice text="This address works only on the server's own computer. For devices elsewhere, start Lapwing with LAPWING_HOST and LAPWING_PUBLIC_URL set." />
      )}
    </>
  );
}
