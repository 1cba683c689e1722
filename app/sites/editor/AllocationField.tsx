import type { ReactNode } from 'react';

import { NumberField } from '@/components/ui/TextField';
import { convertValue } from '@/domain/measures/units';
import { useUnits } from '@/hooks/useSession';

/** Water rights are written in megalitres or acre-feet. */
const UNITS = {
  metric: { unit: 'ML', cubicMetres: 1000 },
  us: { unit: 'ac·ft', cubicMetres: convertValue(1, 'volume', 'ac·ft', 'm³') ?? 1 },
};

interface AllocationFieldProps {
  /** In cubic metres. */
  value: number | null | undefined;
  error?: string;
  onChange(value: number | null): void;
}

export function AllocationField({ value, error, onChange }: AllocationFieldProps): ReactNode {
  const { unit, cubicMetres } = UNITS[useUnits()];
  return (
    <NumberField
      label="Water allocation"
      hint="For one season. Today shows how much of it has been used."
      unit={unit}
      error={error}
      value={value && Number((value / cubicMetres).toFixed(6))}
      onChange={(typed) => onChange(typed && typed * cubicMetres)}
    />
  );
}
