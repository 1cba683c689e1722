import { useMemo, type ReactNode } from 'react';

import { LayerChoices } from '@/components/map/LayerChoices';
import { Chip } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { COMPARABLE_QUANTITIES } from '@/domain/map/measuring';
import { QUANTITIES, type Quantity } from '@/domain/measures/quantities';
import { useEstate } from '@/hooks/useEstate';
import { rememberMap } from '@/store/map/memory';

import { useColouredQuantity } from './useColouring';

function useMeasuredQuantities(): Quantity[] {
  const estate = useEstate('devices');
  return useMemo(() => {
    const makes = new Set(
      [...estate.devices.values()].filter((device) => !device.archived).map((device) => device.channels),
    );
    const measured = new Set([...makes].flat().map((channel) => channel.quantity));
    return COMPARABLE_QUANTITIES.filter((quantity) => measured.has(quantity));
  }, [estate]);
}

export function LayersDialog({ siteId, onClose }: { siteId: string | undefined; onClose(): void }): ReactNode {
  const chosen = useColouredQuantity();
  const quantities = useMeasuredQuantities();
  return (
    <Dialog title="Layers and colours" onClose={onClose}>
      <SectionHeader title="Colour by" />
      <Row wrap gap="none" style={{ columnGap: SPACE.s }}>
        {[null, ...quantities].map((quantity) => (
          <Chip
            key={quantity}
            label={quantity ? QUANTITIES[quantity].label : 'Status'}
            icon={quantity ? QUANTITIES[quantity].icon : 'list-status'}
            selected={quantity === chosen}
            onPress={() => (rememberMap({ quantity }), onClose())}
          />
        ))}
      </Row>
      {quantities.length === 0 && (
        <Text variant="small" colour="muted">
          Once a channel says what it measures, the map can be coloured by it.
        </Text>
      )}
      <LayerChoices siteId={siteId} />
    </Dialog>
  );
}
