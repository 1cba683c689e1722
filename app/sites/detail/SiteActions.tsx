import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Menu } from '@/components/ui/Dialog';
import { formatPosition } from '@/domain/sites/coordinates';
import type { Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMayManage } from '@/hooks/useMayManage';
import { useCounts } from '@/hooks/useRollups';

import { useShowOnMap } from '../shared/opening';
import { DeleteSiteDialog } from './DeleteSiteDialog';

export function SiteActions({ site }: { site: Site }): ReactNode {
  const { id: siteId } = site;
  const navigation = useAppNavigation();
  const showOnMap = useShowOnMap();
  const mayManage = useMayManage({ site_id: siteId });
  const hasDevices = useCounts('site', siteId).total > 0;
  const [deleting, setDeleting] = useState(false);
  const { areaWord } = USES[site.use];
  return (
    <>
      {mayManage && hasDevices && (
        <IconButton icon="plus" label="Add device" onPress={() => navigation.navigate('DeviceEditor', { siteId })} />
      )}
      {mayManage && (
        <IconButton icon="pencil" label="Edit site" onPress={() => navigation.navigate('SiteEditor', { id: siteId })} />
      )}
      <Menu
        label="Site actions"
        actions={[
          {
            label: 'Show on map',
            detail: `${formatPosition(site)} · ${site.timezone.replaceAll('_', ' ')}`,
            icon: 'map-outline',
            onPress: () => showOnMap({ siteId }),
          },
          hasDevices && {
            label: 'Compare',
            detail: 'Its devices on one graph',
            icon: 'chart-multiple',
            onPress: () => navigation.navigate('Compare', { siteId }),
          },
          mayManage && {
            label: `Draw a ${areaWord}`,
            detail: 'A boundary, or a circle',
            icon: 'vector-polygon',
            onPress: () => showOnMap({ drawAreaIn: siteId }),
          },
          mayManage && {
            label: 'Draw a line',
            detail: 'A track, pipe, channel, fence or creek',
            icon: 'vector-polyline',
            onPress: () => showOnMap({ drawLineIn: siteId }),
          },
          mayManage && {
            label: `Import ${areaWord}s`,
            detail: 'GeoJSON, KML or a shapefile',
            icon: 'vector-polyline-plus',
            onPress: () => navigation.navigate('Import', { kind: 'areas', siteId }),
          },
          mayManage && {
            label: 'Import devices',
            detail: 'From a spreadsheet',
            icon: 'file-import-outline',
            onPress: () => navigation.navigate('Import', { kind: 'devices', siteId }),
          },
          mayManage && { label: 'Delete site', icon: 'delete-outline', danger: true, onPress: () => setDeleting(true) },
        ]}
      />
      {deleting && <DeleteSiteDialog site={site} onClose={() => setDeleting(false)} />}
    </>
  );
}
