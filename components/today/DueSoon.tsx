import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { withThousands } from '@/domain/measures/format';
import type { TodayItem } from '@/domain/today/calls';
import { onePerField } from '@/domain/today/items';
import { useEstate } from '@/hooks/useEstate';

import { SectionHeader } from '../ui/ListRow';
import { ShortList } from './ShortList';
import { TodayRow } from './TodayRow';

/** What is past its mark or will be within two days, on all sites. */
export function DueSoon({ items, onOpen }: { items: TodayItem[]; onOpen(deviceId: string): void }): ReactNode {
  const hasSeveralSites = useEstate('sites').sites.size > 1;
  const places = onePerField(items);
  if (places.length === 0) return null;
  return (
    <View style={{ paddingHorizontal: SPACE.xs }}>
      <View style={{ paddingHorizontal: SPACE.m, paddingTop: SPACE.s }}>
        <SectionHeader title="Due soon" detail={withThousands(places.length)} />
      </View>
      <ShortList items={places} atFirst={5}>
        {(item) => <TodayRow key={item.channel_id} item={item} showSite={hasSeveralSites} onOpen={onOpen} />}
      </ShortList>
    </View>
  );
}
