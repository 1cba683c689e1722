import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { KeepOffline } from '@/components/map/KeepOffline';
import { useLayers } from '@/components/map/useMapLayers';
import { ReadView } from '@/components/ReadView';
import { Button, FloatingButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { formatBytes, LAYER_KINDS, LAYER_LIMITS } from '@/domain/layers/schemas';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEstate } from '@/hooks/useEstate';
import { useHasRole } from '@/hooks/useSession';

import { describeLayer } from './describe';

export function MapLayersScreen({ navigation }: ScreenProps<'MapLayers'>): ReactNode {
  const read = useLayers();
  const { sites } = useEstate('sites');
  const isAdmin = useHasRole('admin');
  const add = { label: 'Add layer', onPress: () => navigation.navigate('AddLayer') };
  return (
    <Screen title="Map layers" floating={isAdmin && !!read.data?.length && <FloatingButton {...add} />}>
      <ReadView read={read}>
        {(layers) =>
          layers.length === 0 ? (
            <EmptyState
              icon="layers-outline"
              title="Put your own ground under the pins"
              text="Add a drone photo, a road map of the district or a site plan. Layers stay on your server, and only members see them."
            >
              {isAdmin && <Button icon="plus" {...add} />}
            </EmptyState>
          ) : (
            <>
              <SectionHeader
                title="Layers"
                detail={`${formatBytes(sumBy(layers, ({ bytes }) => bytes))} of ${formatBytes(LAYER_LIMITS.bytesInOrg)}`}
              />
              <Card flush>
                {layers.map((layer) => (
                  <ListRow
                    key={layer.id}
                    icon={LAYER_KINDS[layer.kind].icon}
                    title={layer.name}
                    detail={`${sites.get(layer.site_id)?.name ?? 'All sites'} · ${describeLayer(layer)}`}
                    onPress={isAdmin ? () => navigation.navigate('LayerEditor', { id: layer.id }) : undefined}
                  />
                ))}
              </Card>
              <KeepOffline layers={layers} />
            </>
          )
        }
      </ReadView>
    </Screen>
  );
}
