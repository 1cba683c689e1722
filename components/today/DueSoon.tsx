import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { withThousands } from '@/domain/measures/format';
import type { TodayItem } from '@/domain/today/calls';

import { SectionHeader } from '../ui/ListRow';
import { ShortList } from './ShortList';
import { TodayRow } from './TodayRow';

/** What is past its mark or will be within two days, on all sites. */
export function DueSoon({ items, onOpen }: { items: TodayItem[]; onOpen(deviceId: string): void }): ReactNode {
  if (items.length === 0) return null;
  return (
    <View style={{ paddingHorizontal: SPACE.xs }}>
      <View style={{ paddingHorizontal: SPACE.m, paddingTop: SPACE.s }}>
        <SectionHeader title="Due soon" detail={withThousands(items.length)} />
      </View>
      <ShortList items={items} atFirst={5}>
        {(item) => <TodayRow key={item.channel_id} item={item} showSite onOpen={onOpen} />}
      </ShortList>
    </View>
  );
}
