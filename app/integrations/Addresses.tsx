import type { ReactNode } from 'react';

import { CopyButton } from '@/components/CopyButton';
import { Card } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useServerAddress } from '@/hooks/useServerAddress';

export function Addresses({ paths, hint }: { paths: Record<string, string>; hint: string }): ReactNode {
  const { serverUrl, isLocal } = useServerAddress();
  return (
    <>
      <SectionHeader title="How to connect" />
      <Text variant="small" colour="muted">
        {hint}
      </Text>
      {Object.entries(paths).map(([name, path]) => (
        <Card key={path} gap="s" role="group" aria-label={name}>
          <Text variant="label">{name}</Text>
          <Text selectable variant="value">
            {serverUrl + path}
          </Text>
          <CopyButton label="Copy address" value={serverUrl + path} />
        </Card>
      ))}
      {isLocal && (
        <Notice text="These addresses work only on the server's own computer. To reach it from elsewhere, set LAPWING_HOST and LAPWING_PUBLIC_URL." />
      )}
    </>
  );
}
