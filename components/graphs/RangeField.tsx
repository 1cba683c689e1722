import type { ReactNode } from 'react';

import {
  fixedRangeSchema,
  periodOf,
  ROLLING_RANGE_NAMES,
  ROLLING_RANGES,
  type Range,
  type RollingRange,
} from '@/domain/graphs/ranges';
import { MINUTE, toIso } from '@/domain/time';
import { serverNow } from '@/store/clock';

import { Segmented, type Option } from '../ui/Choices';
import { DateTimeField } from '../ui/DateTimeField';
import { Column } from '../ui/Layout';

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

export function RangeField({ value, onChange }: { value: Range; onChange(range: Range): void }): ReactNode {
  function choose(choice: RollingRange | 'custom'): void {
    const { from, to } = periodOf(value, serverNow());
    onChange(choice === 'custom' ? { from: nextWholeMinute(from), to: nextWholeMinute(to) } : choice);
  }
  const isRolling = typeof value === 'string';
  return (
    <Column>
      <Segmented label="Time range" options={OPTIONS} value={isRolling ? value : 'custom'} onChange={choose} />
      {!isRolling && (
        <>
          <DateTimeField label="From" value={value.from} onChange={(from) => onChange({ ...value, from })} />
          <DateTimeField
            label="To"
            value={value.to}
            error={rangeProblem(value)}
            onChange={(to) => onChange({ ...value, to })}
          />
        </>
      )}
    </Column>
  );
}
