import type { ReactNode } from 'react';

import { LAYER_KINDS } from '@/domain/layers/schemas';
import { useHasRole } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { layerToggled } from '@/store/layers/slice';

import { ReadView } from '../ReadView';
import { Card } from '../ui/Layout';
import { SectionHeader, ToggleRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { KeepOffline } from './KeepOffline';
import { useLayers } from './useMapLayers';

/** A switch for each of the organisation's layers, and what is kept of them for use without a signal. */
export function LayerChoices({ siteId }: { siteId?: string }): ReactNode {
  const dispatch = useAppDispatch();
  const hiddenIds = useAppSelector((state) => state.layers.hiddenIds);
  const who = useHasRole('admin') ? 'You' : 'An admin';
  return (
    <>
      <SectionHeader title="Layers" />
      <ReadView read={useLayers()}>
        {(layers) => (
          <>
            {layers.length === 0 ? (
              <Text variant="small" colour="muted">
                The world map is built in. {who} can add a drone photo, a road map or a site plan under More, Map
                layers.
              </Text>
            ) : (
              <Card flush>
                {layers.map(({ id, name, kind }) => (
                  <ToggleRow
                    key={id}
                    label={name}
                    detail={LAYER_KINDS[kind].label}
                    value={!hiddenIds.includes(id)}
                    onChange={() => dispatch(layerToggled(id))}
                  />
                ))}
              </Card>
            )}
            <KeepOffline layers={layers} siteId={siteId} />
          </>
        )}
      </ReadView>
    </>
  );
}
