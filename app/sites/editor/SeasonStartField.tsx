import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';

import { Select } from '@/components/ui/Select';
import { formatTime } from '@/domain/clockText';

export function SeasonStartField({
  value,
  onChange,
}: {
  value: string | null;
  onChange(value: string | null): void;
}): ReactNode {
  const options = useMemo(() => {
    const days = range(365).map((day) => dayjs('2001-01-01').add(day, 'day'));
    return [
      { value: null, label: 'Midwinter', detail: '1 January, or 1 July south of the equator' },
      ...days.map((day) => ({ value: day.format('MM-DD'), label: formatTime(+day, 'longDay') })),
    ];
  }, []);
  return (
    <Select
      label="Season starts"
      hint="Degree days, chill and the season's totals count from this day."
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
