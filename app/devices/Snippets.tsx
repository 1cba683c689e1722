import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CopyButton } from '@/components/CopyButton';
import { Segmented } from '@/components/ui/Choices';
import { Card } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { FONT_SIZE } from '@/constants/theme';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { SNIPPETS, type SnippetName } from '@/domain/devices/snippets';

const OPTIONS = Object.keys(SNIPPETS).map((name) => ({ value: name as SnippetName, label: name }));

export function Snippets({
  device,
  deviceKey,
  serverUrl,
}: {
  device: DeviceProfile;
  deviceKey: string;
  serverUrl: string;
}): ReactNode {
  const [name, setName] = useState<SnippetName>('curl');
  const channels = device.channels.filter(({ calculation }) => !calculation);
  const code = SNIPPETS[name]({ serverUrl, key: deviceKey, device: { ...device, channels } });
  const counters = channels.flatMap(({ kind, key }) => (kind === 'counter' ? key : []));
  return (
    <>
      <Segmented<SnippetName> label="Language" options={OPTIONS} value={name} onChange={setName} />
      <Card>
        <CopyButton label="Copy code" value={code} />
        <ScrollView horizontal tabIndex={0} role="group" aria-label={`Code for ${name}`}>
          <Text selectable variant="value" style={styles.code}>
            {code}
          </Text>
        </ScrollView>
        <Text variant="caption" colour="muted">
          The values are examples. Running the code stores them.
          {counters.length > 0 &&
            ` Send the meter’s own count as ${counters.join(' and ')}: a made-up one would spoil its totals.`}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ code: { fontSize: FONT_SIZE.caption, lineHeight: 18 } });
