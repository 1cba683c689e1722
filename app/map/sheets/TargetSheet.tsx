import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useEntity } from '@/hooks/useEstate';
import { useIsLive } from '@/hooks/useSession';
import type { MapTarget } from '@/map/protocol';

import { DetailSheet, type SheetActions } from './DetailSheet';
import { DeviceSheet } from './DeviceSheet';
import { LineSheet } from './LineSheet';
import { PlaceSheet } from './PlaceSheet';

export function TargetSheet({ target: { kind, id }, ...actions }: SheetActions & { target: MapTarget }): ReactNode {
  const device = useEntity('devices', kind === 'device' ? id : null);
  const area = useEntity('areas', kind === 'area' ? id : null);
  const line = useEntity('lines', kind === 'line' ? id : null);
  const site = useEntity('sites', kind === 'site' ? id : (device ?? area ?? line)?.site_id);
  const live = useIsLive();
  if (site && line) return <LineSheet line={line} site={site} {...actions} />;
  if (site && !device) return <PlaceSheet site={site} area={area} {...actions} />;
  if (site && device && !device.archived) return <DeviceSheet device={device} site={site} {...actions} />;
  return (
    <DetailSheet
      title={`${capitalize(kind)} not on the map`}
      leading={<IconTile name="map-marker-question-outline" />}
      onClose={actions.onClose}
    >
      <Text variant="small" colour="muted">
        {live || device
          ? 'It has been archived or deleted, or is not shared with you in this organisation.'
          : 'It is not in the stored copy of the map. If it is new, it appears when the connection returns.'}
      </Text>
    </DetailSheet>
  );
}
