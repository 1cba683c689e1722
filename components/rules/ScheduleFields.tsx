import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { MONTH_NAMES, type Schedule } from '@/domain/alerts/schedule';
import { formatHour } from '@/domain/clockText';

import { Column, Row } from '../ui/Layout';
import { MultiSelect, Select } from '../ui/Select';

const MONTHS = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));
const HOURS = range(24).map((hour) => ({ value: hour, label: formatHour(hour) }));
const ALL_DAY = { value: null, label: 'All day' };
const FIRST_SPAN_HOURS = 8;

interface ScheduleFieldsProps {
  value: Schedule | null | undefined;
  onChange(value: Schedule | null): void;
}

/** The site's months and hours in which a rule opens alerts. */
export function ScheduleFields({ value, onChange }: ScheduleFieldsProps): ReactNode {
  const { months, hours } = value ?? {};
  const change = (schedule: Schedule): void => onChange(schedule.months || schedule.hours ? schedule : null);

  function changeStart(from: number | null): void {
    if (from === null) return change({ months });
    change({ months, hours: { from, to: hours && hours.to !== from ? hours.to : (from + FIRST_SPAN_HOURS) % 24 } });
  }

  return (
    <>
      <MultiSelect
        label="Months"
        placeholder="All year"
        options={MONTHS}
        value={months}
        onChange={(chosen) => change({ hours, months: chosen.length > 0 ? chosen.sort((a, b) => a - b) : undefined })}
      />
      <Row gap="m" style={{ alignItems: 'flex-start' }}>
        <Column fill>
          <Select<number | null>
            label={hours ? 'Hours from' : 'Hours'}
            hint="By the site's clock."
            options={[ALL_DAY, ...HOURS]}
            value={hours?.from ?? null}
            onChange={changeStart}
          />
        </Column>
        {hours && (
          <Column fill>
            <Select
              label="Until"
              options={HOURS.filter((hour) => hour.value !== hours.from)}
              value={hours.to}
              onChange={(to) => change({ months, hours: { from: hours.from, to } })}
            />
          </Column>
        )}
      </Row>
    </>
  );
}
