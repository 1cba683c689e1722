import { useState, type ReactNode } from 'react';

import { Segmented } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { CONSOLE_PROTOCOLS, consoleSetup, type ConsoleProtocol } from '@/domain/devices/consoles';

import { SettingsCard } from './SettingsCard';

const OPTIONS = CONSOLE_PROTOCOLS.map((protocol) => ({ value: protocol, label: protocol }));

export function ConsoleSettings({ serverUrl, deviceKey }: { serverUrl: string; deviceKey: string }): ReactNode {
  const [protocol, setProtocol] = useState<ConsoleProtocol>('Ecowitt');
  const { fields, warnings } = consoleSetup(protocol, serverUrl, deviceKey);
  return (
    <>
      <Text variant="small" colour="muted">
        In the console’s app or web page, open Weather services, then Customized. Enable it and enter these. Choose
        Ecowitt if it is offered, since that sends every sensor.
      </Text>
      <Segmented<ConsoleProtocol> label="Protocol" options={OPTIONS} value={protocol} onChange={setProtocol} />
      <SettingsCard fields={fields} />
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
    </>
  );
}
