import type { ReactNode } from 'react';

import { ActionsDialog } from '@/components/ui/Dialog';
import type { Position } from '@/domain/devices/view';
import { formatPosition } from '@/domain/sites/coordinates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEstate } from '@/hooks/useEstate';

import type { MapRoute } from '../useMapRoute';

export interface PressedSpot {
  position: Position;
  /** The site that was pressed, or the nearest in sight. */
  siteId: string | null;
}

interface AddHereProps extends PressedSpot {
  onDraw: MapRoute['draw'];
  onClose(): void;
}

export function AddHereDialog({ position, siteId, onDraw, onClose }: AddHereProps): ReactNode {
  const { navigate } = useAppNavigation();
  const ownSites = [...useEstate('sites').sites.values()].filter((site) => !site.shared_by);
  const site = ownSites.find(({ id }) => id === siteId);
  const here = { lat: position.lat.toFixed(6), lon: position.lon.toFixed(6) };
  return (
    <ActionsDialog
      title={formatPosition(position)}
      onClose={onClose}
      actions={[
        ownSites.length > 0 && {
          label: 'Add a device here',
          detail: site?.name,
          icon: 'access-point-plus',
          onPress: () => navigate('DeviceEditor', { ...here, ...(site && { siteId: site.id }) }),
        },
        site !== undefined && {
          label: 'Draw an area here',
          detail: site.name,
          icon: 'vector-polygon',
          onPress: () => onDraw('area', site.id),
        },
        site !== undefined && {
          label: 'Draw a line here',
          detail: 'A track, pipe, channel, fence or creek',
          icon: 'vector-polyline',
          onPress: () => onDraw('line', site.id),
        },
        { label: 'Add a site here', icon: 'map-marker-plus', onPress: () => navigate('SiteEditor', here) },
      ]}
    />
  );
}
