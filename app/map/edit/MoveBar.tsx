import type { ReactNode } from 'react';

import { OffSiteNotice } from '@/components/map/OffSiteNotice';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsPending } from '@/hooks/useEstate';

import { MapCard } from '../MapCard';
import type { Move } from './useMove';

export function MoveBar({ move: { id, name, device, toSite, undo, finish } }: { move: Move }): ReactNode {
  const outcome = useIsPending(id) ? 'Moved. Saving is pending.' : 'Moved and saved.';
  return (
    <MapCard role="group" aria-label="Moving">
      <Text variant="strong" numberOfLines={1}>
        Move {name}
      </Text>
      <Text role="status" variant="small" colour="muted">
        {undo ? outcome : 'Drag the pin, or tap where it belongs.'}
      </Text>
      {undo && device && device.lat !== null && device.lon !== null && (
        <OffSiteNotice
          subject="device"
          position={{ lat: device.lat, lon: device.lon }}
          siteId={device.site_id}
          deviceId={id}
          onChangeSite={toSite}
        />
      )}
      <Row>
        <Button fill kind="secondary" icon="undo" label="Undo" disabled={!undo} onPress={() => undo?.()} />
        <Button fill label="Done" onPress={finish} />
      </Row>
    </MapCard>
  );
}
