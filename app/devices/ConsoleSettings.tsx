import { useState, type ReactNode } from 'react';

import { CopyButton } from '@/components/CopyButton';
import { Segmented } from '@/components/ui/Choices';
import { Card, Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { CONSOLE_PROTOCOLS, consoleSetup, type ConsoleProtocol } from '@/domain/devices/consoles';

const OPTIONS = CONSOLE_PROTOCOLS.map((protocol) => ({ value: protocol, label: protocol }));
const EASY_TO_TYPE = 15;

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
      <Card>
        {fields.map(([name, value]) => (
          <Column key={name} gap="xs" role="group" aria-label={name}>
            <Text variant="caption" colour="muted">
              {name}
            </Text>
            <Text selectable variant="value">
              {value}
            </Text>
            {value.length > EASY_TO_TYPE && <CopyButton label={`Copy ${name.toLowerCase()}`} value={value} />}
          </Column>
        ))}
      </Card>
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
    </>
  );
}
