import type { ReactNode } from 'react';

import {
  fixedRangeSchema,
  periodOf,
  ROLLING_RANGE_NAMES,
  ROLLING_RANGES,
  type FixedRange,
  type Range,
  type RollingRange,
} from '@/domain/graphs/ranges';
import { foreignZoneName, wallClockAt } from '@/domain/graphs/timeAxis';
import { instantOfWallClock, MINUTE, toIso } from '@/domain/time';
import { deviceTimeZone } from '@/store/platform/timeZone';
import { serverNow } from '@/store/server/clock';

import { Segmented, type Option } from '../ui/Choices';
import { DateTimeField } from '../ui/DateTimeField';
import { Column } from '../ui/Layout';
import { useSiteZone } from './useSiteZone';

const OPTIONS: Option<RollingRange | 'custom'>[] = [
  ...ROLLING_RANGE_NAMES.map((value) => ({ value, label: ROLLING_RANGES[value].label })),
  { value: 'custom', label: 'Custom' },
];

function nextWholeMinute(time: number): string {
  return toIso(Math.ceil(time / MINUTE) * MINUTE);
}

/** Why a range cannot be drawn, while its end is not after its start. */
export function rangeProblem(range: Range): string | undefined {
  return typeof range === 'string' ? undefined : fixedRangeSchema.safeParse(range).error?.issues[0].message;
}

/** The instant at which the clocks of one zone show what those of another show at `time`. */
function sameClockTime(time: string, from: string, to: string): string {
  return toIso(instantOfWallClock(+wallClockAt(Date.parse(time), from), to));
}

interface RangeFieldProps {
  /** Times are chosen on the clocks of the first one's site. */
  channelIds: string[];
  value: Range;
  onChange(range: Range): void;
}

export function RangeField({ channelIds, value, onChange }: RangeFieldProps): ReactNode {
  const [siteZone, phoneZone] = [useSiteZone(channelIds), deviceTimeZone()];
  function choose(choice: RollingRange | 'custom'): void {
    const { from, to } = periodOf(value, serverNow());
    onChange(choice === 'custom' ? { from: nextWholeMinute(from), to: nextWholeMinute(to) } : choice);
  }
  // The system's pickers know only the phone's zone.
  const endOf = (range: FixedRange, end: keyof FixedRange) => ({
    value: sameClockTime(range[end], siteZone, phoneZone),
    onChange: (time: string) => onChange({ ...range, [end]: sameClockTime(time, phoneZone, siteZone) }),
  });
  const isRolling = typeof value === 'string';
  return (
    <Column>
      <Segmented label="Time range" options={OPTIONS} value={isRolling ? value : 'custom'} onChange={choose} />
      {!isRolling && (
        <>
          <DateTimeField label="From" {...endOf(value, 'from')} />
          <DateTimeField
            label="To"
            hint={foreignZoneName(siteZone, phoneZone, periodOf(value, 0))}
            error={rangeProblem(value)}
            {...endOf(value, 'to')}
          />
        </>
      )}
    </Column>
  );
}
