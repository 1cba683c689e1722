import { useState, type ReactNode } from 'react';

import type { Condition, LevelTest } from '@/domain/alerts/schemas';
import { thresholdScale } from '@/domain/alerts/thresholds';
import { formatValue } from '@/domain/measures/format';
import type { Measure } from '@/domain/measures/quantities';
import { useUnits } from '@/hooks/useSession';

import type { Option } from '../ui/Choices';
import { NumberField, type NumberFieldProps } from '../ui/TextField';

/** Below and Above, or the two values of an on-or-off channel. */
export function levelOptions(measure: Measure | undefined): Option<LevelTest['condition']>[] {
  const isState = measure?.kind === 'state';
  return [
    { value: 'below', label: isState ? formatValue(0, measure, 'metric') : 'Below', icon: 'arrow-collapse-down' },
    { value: 'above', label: isState ? formatValue(1, measure, 'metric') : 'Above', icon: 'arrow-collapse-up' },
  ];
}

interface LevelFieldProps extends NumberFieldProps {
  condition: Condition;
  measure: Measure | undefined;
}

/** A number that is stored in the channel's unit, and shown and typed in the user's. */
export function LevelField({ condition, measure, value, onChange, ...field }: LevelFieldProps): ReactNode {
  const scale = thresholdScale(condition, measure, useUnits());
  // Converting there and back could change the digits under the user's fingers.
  const [typed, setTyped] = useState<number | null>(null);
  const stored = value ?? NaN;
  const converted = Number.isNaN(stored) ? null : scale.toShown(stored);

  function change(shown: number | null): void {
    setTyped(shown);
    onChange(shown === null ? null : scale.toStored(shown));
  }

  return (
    <NumberField
      {...field}
      unit={scale.unit}
      value={Object.is(scale.toStored(typed ?? NaN), stored) ? typed : converted}
      onChange={change}
    />
  );
}
