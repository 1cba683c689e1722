import type { ReactNode } from 'react';

import { FormConverted, FormNumber, FormSelect, FormText } from '@/components/form/Fields';
import { QUANTITY_OR_NONE, unitOptions } from '@/components/options';
import { LevelField } from '@/components/rules/LevelField';
import { Segmented } from '@/components/ui/Choices';
import { Card } from '@/components/ui/Layout';
import { ToggleRow } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import { Field } from '@/components/ui/TextField';
import { FORMULA_PARTS } from '@/domain/calculations/methods/formula';
import { CALCULATION_TYPES } from '@/domain/calculations/types';
import { QUANTITIES, type Quantity } from '@/domain/measures/quantities';
import { useUnits } from '@/hooks/useSession';

import { FieldPair } from './FieldPair';
import { needsSensorUnit, ratingValues, setValues } from './form';
import type { FieldsProps } from './InputFields';
import { TankSizeFields } from './TankSizeFields';

const SENSOR_OPTIONS = [
  { value: 'water_level', label: 'Depth' },
  { value: 'distance', label: 'Distance to water' },
  { value: 'pressure', label: 'Pressure' },
] as const;

const SCALE_OPTIONS = [
  { value: 'points', label: 'Two points' },
  { value: 'gain', label: 'Gain and offset' },
] as const;

interface SettingProps extends FieldsProps {
  /** That of the settings which are readings of the input. */
  inputUnit: string | undefined;
}

function TankFields({ form, values, inputs, inputUnit }: SettingProps): ReactNode {
  const input = inputs.find(values.inputs.value);
  return (
    <>
      <Field label="The sensor measures">
        <Segmented
          label="The sensor measures"
          options={SENSOR_OPTIONS}
          value={values.sensor}
          onChange={(sensor) => setValues(form, { sensor, sensor_unit: undefined })}
        />
      </Field>
      {input && needsSensorUnit(input) && (
        <Select
          label="Unit that it really sends"
          hint={`${input.label} takes this unit, and keeps its numbers.`}
          options={unitOptions(values.sensor, QUANTITIES[values.sensor].metric)}
          value={values.sensor_unit}
          error={form.formState.errors.sensor_unit?.message}
          onChange={(unit) => setValues(form, { sensor_unit: unit })}
        />
      )}
      <TankSizeFields
        value={values}
        unit={values.sensor_unit ?? inputUnit}
        errorOf={(name) => form.formState.errors[name]?.message}
        onChange={(size) => setValues(form, size)}
      />
    </>
  );
}

function ScaleFields({ form, values, inputUnit }: SettingProps): ReactNode {
  return (
    <>
      <Segmented
        label="Scale by"
        options={SCALE_OPTIONS}
        value={values.scale_by}
        onChange={(by) => setValues(form, { scale_by: by })}
      />
      {values.scale_by === 'gain' ? (
        <FieldPair key="gain">
          <FormNumber form={form} name="gain" label="Multiply by" placeholder="1" />
          <FormNumber form={form} name="offset" label="Then add" placeholder="0" unit={values.unit} />
        </FieldPair>
      ) : (
        <>
          <FieldPair>
            <FormNumber form={form} name="low_in" label="Low reading" placeholder="4" unit={inputUnit} />
            <FormNumber form={form} name="low_out" label="Low result" unit={values.unit} />
          </FieldPair>
          <FieldPair>
            <FormNumber form={form} name="high_in" label="High reading" placeholder="20" unit={inputUnit} />
            <FormNumber form={form} name="high_out" label="High result" unit={values.unit} />
          </FieldPair>
        </>
      )}
    </>
  );
}

function TableFields({ form, values, inputUnit }: SettingProps): ReactNode {
  const system = useUnits();
  const isDescribed = Boolean(values.label || values.unit);
  return (
    <>
      <FormText
        form={form}
        name="points"
        label="Table"
        multiline
        numberOfLines={6}
        autoCorrect={false}
        hint={`Paste two columns from a spreadsheet: the reading${inputUnit ? ` in ${inputUnit}` : ''}, then the result.`}
      />
      <Card flush>
        <ToggleRow
          label="It is a river's rating"
          detail="Follows a log curve between rows, not a straight line"
          value={values.is_rating}
          onChange={(isRating) =>
            setValues(form, isRating && !isDescribed ? ratingValues(system) : { is_rating: isRating })
          }
        />
      </Card>
      {values.is_rating && (
        <FormNumber
          form={form}
          name="log_offset"
          label="Offset"
          placeholder="0"
          unit={inputUnit}
          hint="The level at which nothing would flow, as the rating states it."
        />
      )}
    </>
  );
}

/** What the result is, where the type does not say. */
function ResultFields({ form, values }: FieldsProps): ReactNode {
  const system = useUnits();
  function measure(quantity: Quantity | null): void {
    setValues(form, { quantity });
    if (!quantity) return;
    const isOwnName = values.label && values.label !== (values.quantity && QUANTITIES[values.quantity].label);
    setValues(form, {
      unit: QUANTITIES[quantity][system],
      label: isOwnName ? values.label : QUANTITIES[quantity].label,
    });
  }
  return (
    <FieldPair>
      <Select label="The result is" options={QUANTITY_OR_NONE} value={values.quantity} onChange={measure} />
      {values.quantity ? (
        <FormSelect form={form} name="unit" label="Unit" options={unitOptions(values.quantity, values.unit)} />
      ) : (
        <FormText form={form} name="unit" label="Unit" autoCapitalize="none" />
      )}
    </FieldPair>
  );
}

function DegreeDayFields({ form, values, inputUnit }: SettingProps): ReactNode {
  const bindingOf = (name: 'base' | 'cap') =>
    ({
      condition: 'above',
      measure: { quantity: 'air_temperature', unit: inputUnit ?? '', kind: 'gauge' },
      value: values[name],
      error: form.formState.errors[name]?.message,
      onChange: (level: number | null) => setValues(form, { [name]: level }),
    }) as const;
  return (
    <FieldPair>
      <LevelField label="Growth starts at" {...bindingOf('base')} />
      <LevelField label="No faster above" placeholder="No cap" {...bindingOf('cap')} />
    </FieldPair>
  );
}

function OwnFields(props: SettingProps): ReactNode {
  const { form, values } = props;
  switch (values.type) {
    case 'tank':
      return <TankFields {...props} />;
    case 'scale':
      return <ScaleFields {...props} />;
    case 'table':
      return <TableFields {...props} />;
    case 'formula':
      return (
        <FormText
          form={form}
          name="expression"
          label="Formula"
          placeholder="a - b"
          autoCapitalize="none"
          autoCorrect={false}
          hint={`Use the inputs, ${FORMULA_PARTS}.`}
        />
      );
    case 'root_zone':
      return <FormConverted form={form} name="depth_cm" label="Roots reach down to" storedIn="cm" />;
    case 'et0':
      return <FormConverted form={form} name="wind_height_m" label="Wind is measured at a height of" storedIn="m" />;
    case 'degree_days':
      return <DegreeDayFields {...props} />;
    default:
      return null;
  }
}

export function SettingFields(props: SettingProps): ReactNode {
  const { type } = props.values;
  return (
    <>
      {!CALCULATION_TYPES[type].gives && <ResultFields {...props} />}
      <OwnFields key={type} {...props} />
    </>
  );
}
