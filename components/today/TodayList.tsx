import { countBy, groupBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { withThousands } from '@/domain/measures/format';
import type { TodayItem } from '@/domain/today/calls';
import { WORDINGS } from '@/domain/today/describe';
import { onePerField } from '@/domain/today/items';
import { useHasRole } from '@/hooks/useSession';

import { Button } from '../ui/Button';
import { Card, Column } from '../ui/Layout';
import { SectionHeader } from '../ui/ListRow';
import { SetMarksButton } from './SetMarksButton';
import { ShortList } from './ShortList';
import { TodayRow, type TodayRowProps } from './TodayRow';
import { useRound } from './useRound';
import type { TodayRead } from './useToday';

const NO_ITEMS: TodayItem[] = [];

interface TodayListProps extends Pick<TodayRowProps, 'showSite' | 'onOpen'> {
  today: TodayRead;
  /** How many rows of each section show before "Show more". */
  atFirst?: number;
  /** On a sheet, which is a card already. */
  bare?: boolean;
}

/** A section for each kind of place, the one with the most urgent first. */
export function TodayList({ today, atFirst = 25, bare, ...row }: TodayListProps): ReactNode {
  const { items, toggle } = useRound(today.data?.items ?? NO_ITEMS, today.asOf);
  const mayCheck = useHasRole('operator');
  const [showsEveryProbe, setShowsEveryProbe] = useState(false);
  const total = today.data?.total ?? 0;
  const cardStyle = bare && styles.bare;

  function sectionOf(places: TodayItem[]): ReactNode {
    const { title, detail, isRound } = WORDINGS[places[0].marks.style];
    const checked = places.filter((place) => place.checked_at).length;
    const inArea = countBy(places, (place) => place.area_id ?? '');
    const isSoil = places[0].marks.style === 'soil';
    // A list of one field is there to show its probes.
    const fields = isSoil && Object.keys(inArea).length > 1 ? onePerField(places) : places;
    return (
      <Column key={title} gap={bare ? 'none' : 's'}>
        <SectionHeader title={title} detail={isRound ? `${checked} of ${places.length} checked today` : detail} />
        <Card flush style={cardStyle}>
          <ShortList
            items={showsEveryProbe ? places : fields}
            atFirst={atFirst}
            last={
              fields.length < places.length && (
                <Button
                  kind="quiet"
                  label={showsEveryProbe ? 'Show one row a field' : 'Show every probe'}
                  onPress={() => setShowsEveryProbe(!showsEveryProbe)}
                />
              )
            }
          >
            {(item) => (
              <TodayRow
                key={item.channel_id}
                item={item}
                sharesArea={inArea[item.area_id ?? ''] > 1}
                onCheck={isRound && mayCheck ? (name) => toggle(item.device_id, name) : undefined}
                {...row}
              />
            )}
          </ShortList>
        </Card>
        {isSoil && !bare && <SetMarksButton probes={places} />}
      </Column>
    );
  }

  return (
    <>
      {Object.values(groupBy(items, ({ marks }) => marks.style)).map(sectionOf)}
      {today.loadAll && (
        <Button kind="quiet" label={`Load the other ${withThousands(total - items.length)}`} onPress={today.loadAll} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ bare: { marginHorizontal: -SPACE.m, borderWidth: 0 } });
