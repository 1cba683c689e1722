import type { ReactNode } from 'react';

import type { TodayItem } from '@/domain/today/calls';
import { useEntity } from '@/hooks/useEstate';

import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TrendLine } from './TrendLine';
import { useTodayItem } from './useTodayItem';

/** The first place of a site's Today, in one line for its card. */
export function LeadFigure({ item }: { item: TodayItem }): ReactNode {
  const shown = useTodayItem(item);
  const field = useEntity('areas', item.marks.style === 'soil' ? item.area_id : null);
  if (!shown) return null;
  const { device, channel, site, status, figure, tone } = shown;
  const name = field?.name ?? (device.name === site.name ? channel.label : device.name);
  return (
    <Row>
      <Text variant="small" numberOfLines={2} style={{ flex: 1 }}>
        {name}{' '}
        <Text variant="caption" colour={tone === 'ok' ? 'muted' : tone}>
          {status}
        </Text>
      </Text>
      <TrendLine item={item} colour={tone} width={48} />
      <Text variant="value" colour={tone === 'muted' ? 'text' : tone}>
        {figure}
      </Text>
    </Row>
  );
}
