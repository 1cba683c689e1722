import type { ReactNode } from 'react';
import { z } from 'zod';

import { SharedWithYouScreen } from '@/components/NotAllowedScreen';
import { useSiteOptions } from '@/components/options';
import { MissingScreen } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { latField, lonField } from '@/domain/fields';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity, useEstateLoaded } from '@/hooks/useEstate';

import { EditDeviceForm } from './editor/EditDeviceForm';
import { NewDeviceForm } from './editor/NewDeviceForm';

const positionSchema = z.object({ lat: latField, lon: lonField });

export function DeviceEditorScreen({ navigation, route }: ScreenProps<'DeviceEditor'>): ReactNode {
  const { id, siteId, lat, lon } = route.params ?? {};
  const loaded = useEstateLoaded();
  const device = useEntity('devices', id);
  const sites = useSiteOptions();
  const site = useEntity('sites', sites.length === 1 ? sites[0].value : siteId);
  const sharedBy = useEntity('sites', device?.site_id)?.shared_by;

  if (!loaded || (id && !device)) return <MissingScreen thing="Device" />;
  if (sharedBy) return <SharedWithYouScreen sharedBy={sharedBy} />;
  if (device) return <EditDeviceForm key={id} device={device} />;
  if (sites.length === 0) {
    return (
      <Screen title="Add device">
        <EmptyState
          icon="map-marker-plus"
          title="Add a site first"
          text="Every device belongs to a site: a farm, a plant or a stretch of river."
        >
          <Button label="Add site" onPress={() => navigation.navigate('SiteEditor')} />
        </EmptyState>
      </Screen>
    );
  }
  return <NewDeviceForm site={site} position={positionSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data} />;
}
