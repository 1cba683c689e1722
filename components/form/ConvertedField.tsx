import { round } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { rounded } from '@/domain/measures/conversion';
import { convertValue, type Dimension, type UnitSystem } from '@/domain/measures/units';
import { useUnits } from '@/hooks/useSession';

import { NumberField, type NumberFieldProps } from '../ui/TextField';

/** `size` is one of this unit in the unit that is stored. */
type TypedUnits = Record<UnitSystem, { unit: string; size: number }>;

function typedUnits(dimension: Dimension, stored: string, us: string): TypedUnits {
  return { metric: { unit: stored, size: 1 }, us: { unit: us, size: convertValue(1, dimension, us, stored) ?? 1 } };
}

/** By the unit that is stored. */
const TYPED_UNITS = {
  cm: typedUnits('length', 'cm', 'in'),
  m: typedUnits('length', 'm', 'ft'),
  // Water rights are written in megalitres or acre-feet.
  'm³': { ...typedUnits('volume', 'm³', 'ac·ft'), metric: { unit: 'ML', size: 1000 } },
};

export interface ConvertedFieldProps extends Omit<NumberFieldProps, 'unit'> {
  storedIn: keyof typeof TYPED_UNITS;
}

/** A setting that is stored in a metric unit, and typed in the reader's own. */
export function ConvertedField({ storedIn, value, onChange, ...props }: ConvertedFieldProps): ReactNode {
  const { unit, size } = TYPED_UNITS[storedIn][useUnits()];
  const [typed, setTyped] = useState<number | null>(null);
  const toStored = (shown: number | null): number | null => shown && rounded(shown * size);
  // 2 m reads 6.56 ft, but what is being typed keeps all of its digits.
  const shown = toStored(typed) === value ? typed : value && round(value / size, 2);
  return (
    <NumberField
      {...props}
      unit={unit}
      value={shown}
      onChange={(next) => {
        setTyped(next);
        onChange(toStored(next));
      }}
    />
  );
}
