import type { ReactNode } from 'react';

import { ConvertedField } from '@/components/form/ConvertedField';

import { FieldPair } from './FieldPair';
import { depthOf, setValues, type CalculationForm, type CalculationValues } from './form';
import type { InputOption } from './useInputs';

interface DepthFieldsProps {
  form: CalculationForm;
  values: CalculationValues;
  /** The channels of this device. Those of another get their depth there. */
  own: InputOption[];
}

/** How deep each of a root zone's sensors lies. Few probes send that. */
export function DepthFields({ form, values, own }: DepthFieldsProps): ReactNode {
  return (
    <FieldPair>
      {Object.entries(values.inputs).flatMap(([role, reference]) => {
        const channel = own.find(({ value }) => value === reference)?.channel;
        if (!channel) return [];
        return (
          <ConvertedField
            key={channel.key}
            label={`${channel.label} is at`}
            placeholder="Depth"
            storedIn="cm"
            value={depthOf(channel, values)}
            error={form.formState.errors.inputs?.[role]?.message}
            onChange={(depth) => {
              const others = values.depths.filter(({ key }) => key !== channel.key);
              setValues(form, { depths: [...others, { key: channel.key, depth_cm: depth }] });
            }}
          />
        );
      })}
    </FieldPair>
  );
}
