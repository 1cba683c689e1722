import type { ReactNode } from 'react';

import { Select } from '@/components/ui/Select';
import { NumberField } from '@/components/ui/TextField';
import { thresholdScale } from '@/domain/alerts/thresholds';
import type { Tank } from '@/domain/calculations/methods/tank';
import { LITRES } from '@/domain/calculations/tanks';
import { useUnits } from '@/hooks/useSession';

import { FieldPair } from './FieldPair';

const SHAPE_OPTIONS = [
  { value: 'upright', label: 'Upright', detail: 'Round or square, with straight sides' },
  { value: 'horizontal_cylinder', label: 'Lying', detail: 'A cylinder on its side' },
] as const;

export interface TankSize {
  empty?: number | null;
  full?: number | null;
  shape?: Tank['shape'];
  capacity_l?: number | null;
}

interface TankSizeFieldsProps {
  value: TankSize;
  /** The sensor's. */
  unit: string | undefined;
  errorOf(name: keyof TankSize): string | undefined;
  onChange(changes: TankSize): void;
}

export function TankSizeFields({ value, unit, errorOf, onChange }: TankSizeFieldsProps): ReactNode {
  const volume = thresholdScale('above', LITRES, useUnits());
  return (
    <>
      <FieldPair>
        <NumberField
          label="Reads when empty"
          unit={unit}
          value={value.empty}
          error={errorOf('empty')}
          onChange={(empty) => onChange({ empty })}
        />
        <NumberField
          label="Reads when full"
          unit={unit}
          value={value.full}
          error={errorOf('full')}
          onChange={(full) => onChange({ full })}
        />
      </FieldPair>
      <FieldPair>
        <Select
          label="Shape"
          options={SHAPE_OPTIONS}
          value={value.shape ?? 'upright'}
          onChange={(shape) => onChange({ shape })}
        />
        <NumberField
          label="Holds"
          unit={volume.unit}
          placeholder="Optional"
          value={value.capacity_l && volume.toShown(value.capacity_l)}
          error={errorOf('capacity_l')}
          onChange={(capacity) => onChange({ capacity_l: capacity && volume.toStored(capacity) })}
        />
      </FieldPair>
    </>
  );
}
