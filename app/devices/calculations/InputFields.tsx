import { omit } from 'es-toolkit';
import type { ReactNode } from 'react';
import { get } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { MultiSelect, Select } from '@/components/ui/Select';
import { isSolarEnergy } from '@/domain/calculations/methods/radiation';
import { MAX_INPUTS } from '@/domain/calculations/schemas';
import { probeInputs, WEATHER_TYPES } from '@/domain/calculations/suggest';
import { WEATHER_ROLES } from '@/domain/calculations/types';
import { QUANTITIES, type Quantity } from '@/domain/measures/quantities';
import { findUnit } from '@/domain/measures/units';

import { DepthFields } from './DepthFields';
import { sensorOf, setValues, type CalculationForm, type CalculationValues } from './form';
import type { InputOption, Inputs } from './useInputs';

const FORMULA_NAMES = [...'abcdefghijklmnopqrstuvwxyz'].slice(0, MAX_INPUTS);

export interface FieldsProps {
  form: CalculationForm;
  values: CalculationValues;
  inputs: Inputs;
}

function couldMeasure({ channel }: InputOption, quantity: Quantity): boolean {
  const { dimension } = QUANTITIES[quantity];
  if (quantity === 'solar_radiation' && isSolarEnergy(channel)) return true;
  if (!findUnit(dimension, channel.unit)) return false;
  // Degree days are counted in soil too, but no battery's per cent is a humidity.
  return (
    !channel.quantity ||
    channel.quantity === quantity ||
    (dimension !== 'share' && QUANTITIES[channel.quantity].dimension === dimension) ||
    (quantity === 'humidity' && channel.quantity === 'indoor_humidity')
  );
}

/** The channels that the calculation is made from. */
export function InputFields({ form, values, inputs }: FieldsProps): ReactNode {
  const { type, inputs: chosen } = values;
  const errorAt = (path: string): string | undefined => get(form.formState.errors, `${path}.message`);

  function picker(role: string, label: string, options: InputOption[]): ReactNode {
    const choose = (reference: string): void =>
      setValues(form, {
        inputs: { ...chosen, [role]: reference },
        sensor: sensorOf(inputs.find(reference)),
        sensor_unit: undefined,
      });
    return (
      <Select
        key={role}
        label={label}
        options={options}
        value={chosen[role]}
        error={errorAt(`inputs.${role}`)}
        hint={options.length === 0 ? 'No channel here measures this, in a known unit.' : undefined}
        onChange={choose}
      />
    );
  }

  if (type === 'root_zone') {
    const probes = inputs.all.filter(
      (option) =>
        couldMeasure(option, 'soil_moisture') &&
        (inputs.own.includes(option) || typeof option.channel.depth_cm === 'number'),
    );
    return (
      <>
        <MultiSelect
          label="Sensors"
          hint={probes.length === 0 ? 'No channel here measures soil moisture.' : undefined}
          options={probes}
          value={Object.values(chosen).filter((reference) => reference !== undefined)}
          error={errorAt('inputs')}
          onChange={(references) => setValues(form, { inputs: probeInputs(references) })}
        />
        <DepthFields form={form} values={values} own={inputs.own} />
      </>
    );
  }
  if (type === 'formula') {
    const names = Object.keys(chosen);
    const last = names[names.length - 1];
    const next = FORMULA_NAMES.find((name) => !names.includes(name));
    return (
      <>
        {names.map((name, index) => picker(name, `Input ${name}`, index === 0 ? inputs.own : inputs.all))}
        <Row wrap>
          {!!next && (
            <Button
              kind="quiet"
              icon="plus"
              label="Add an input"
              onPress={() => setValues(form, { inputs: { ...chosen, [next]: '' } })}
            />
          )}
          {names.length > 1 && (
            <Button
              kind="quiet"
              icon="minus"
              label={`Remove ${last}`}
              onPress={() => setValues(form, { inputs: omit(chosen, [last]) })}
            />
          )}
        </Row>
      </>
    );
  }
  const roles = WEATHER_TYPES[type];
  if (!roles) return picker('value', 'Calculated from', inputs.own);
  return roles.map((role) => {
    const { quantity } = WEATHER_ROLES[role];
    const takesDewPoint = type === 'et0' && role === 'humidity';
    const options = inputs.all.filter(
      (option) => couldMeasure(option, quantity) || (takesDewPoint && option.channel.quantity === 'dew_point'),
    );
    return picker(role, takesDewPoint ? 'Humidity or dew point' : QUANTITIES[quantity].label, options);
  });
}
