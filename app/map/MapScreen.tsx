import type { ReactNode } from 'react';

import { DeviceRow } from '@/components/DeviceRow';
import { OrgHeader } from '@/components/OrgHeader';
import { Card } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useEstate } from '@/hooks/useEstate';

export function MapScreen(): ReactNode {
  const { devices } = useEstate('devices');
  return (
    <Screen title="Map" header={<OrgHeader />}>
      <Card flush>
        {[...devices.values()].map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </Card>
    </Screen>
  );
}
