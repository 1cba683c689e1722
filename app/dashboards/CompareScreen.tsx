import { useMemo, useState, type ReactNode } from 'react';

import { RangedGraph } from '@/components/graphs/RangedGraph';
import { MissingScreen } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { MultiSelect, Select } from '@/components/ui/Select';
import { EmptyState, Notice } from '@/components/ui/States';
import { comparisonsOf, type Comparison } from '@/domain/graphs/compare';
import { rangeParams, type Range } from '@/domain/graphs/ranges';
import { MAX_LINES, PLOT_DEFAULTS } from '@/domain/graphs/schemas';
import { countOf, withThousands } from '@/domain/measures/format';
import { QUANTITIES, type Quantity } from '@/domain/measures/quantities';
import { shortListOf } from '@/domain/names';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEstate, useListing } from '@/hooks/useEstate';
import { useHasRole } from '@/hooks/useSession';
import { rollups } from '@/store/estate/rollups';

const MOST_NAMED = 10;

function leftOutText(names: string[]): string {
  return `Left out, as the unit is not known: ${shortListOf(names, MOST_NAMED)}.`;
}

function firstDepths(channels: Comparison['channels']): Comparison['channels'] {
  return channels.filter(({ isOtherDepth }) => !isOtherDepth);
}

function Comparer({ comparisons, place }: { comparisons: Comparison[]; place: string }): ReactNode {
  const navigation = useAppNavigation();
  const maySave = useHasRole('operator');
  const [choice, setChoice] = useState<{ quantity?: Quantity; ids?: string[] }>({});
  const [range, setRange] = useState<Range>(PLOT_DEFAULTS.range);
  const { quantity, channels, leftOut } =
    comparisons.find((other) => other.quantity === choice.quantity) ?? comparisons[0];
  const options = useMemo(
    () => channels.map(({ id, deviceName, label }) => ({ value: id, label: deviceName, detail: label })),
    [channels],
  );
  const shown =
    choice.ids ??
    firstDepths(channels)
      .slice(0, MAX_LINES)
      .map(({ id }) => id);
  const draft = { name: `${QUANTITIES[quantity].label}, ${place}`, channelIds: shown.join(), ...rangeParams(range) };
  return (
    <>
      <Select
        label="Quantity"
        value={quantity}
        onChange={(chosen) => setChoice({ quantity: chosen })}
        options={comparisons.map((other) => ({
          ...QUANTITIES[other.quantity],
          value: other.quantity,
          detail: countOf(firstDepths(other.channels).length, 'sensor'),
        }))}
      />
      {leftOut.length > 0 && <Notice tone="warning" text={leftOutText(leftOut)} />}
      {shown.length > 0 && <RangedGraph plot={{ ...PLOT_DEFAULTS, channel_ids: shown, range }} onRange={setRange} />}
      {channels.length > 1 && (
        <MultiSelect
          label="Devices"
          hint={`${shown.length} of ${withThousands(channels.length)} shown. A graph holds up to ${MAX_LINES}.`}
          options={options}
          value={shown}
          onChange={(ids) => setChoice({ quantity, ids: ids.slice(-MAX_LINES) })}
        />
      )}
      {maySave && shown.length > 0 && (
        <Button
          kind="secondary"
          icon="content-save"
          label="Save as a graph"
          onPress={() => navigation.navigate('GraphEditor', draft)}
        />
      )}
    </>
  );
}

export function CompareScreen({ route: { params: { siteId = '', groupId } = {} } }: ScreenProps<'Compare'>): ReactNode {
  const estate = useEstate('sites', 'groups');
  const { sort } = useListing('devices');
  const { place, comparisons } = useMemo(
    () => ({
      place: groupId ? estate.groups.get(groupId) : estate.sites.get(siteId),
      comparisons: comparisonsOf(sort((groupId ? rollups.group(groupId) : rollups.site(siteId)).devices)),
    }),
    [estate, sort, siteId, groupId],
  );
  if (!place) return <MissingScreen thing={groupId ? 'Group' : 'Site'} />;
  return (
    <Screen title={`Compare: ${place.name}`}>
      {comparisons.length > 0 ? (
        <Comparer key={place.id} comparisons={comparisons} place={place.name} />
      ) : (
        <EmptyState
          icon="chart-multiple"
          title="Nothing to compare yet"
          text="Channels are compared by what they measure, such as soil moisture. An admin sets that on each device."
        />
      )}
    </Screen>
  );
}
