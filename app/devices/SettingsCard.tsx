import type { ReactNode } from 'react';

import { CopyButton } from '@/components/CopyButton';
import { Card, Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const EASY_TO_TYPE = 15;

/** What to enter on a device's own settings page. */
export function SettingsCard({ fields }: { fields: [name: string, value: string][] }): ReactNode {
  return (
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
  );
}
