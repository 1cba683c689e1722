import { capitalize } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { SEVERITIES, type Condition, type Severity, type Trigger } from '@/domain/alerts/schemas';
import { STATE_THRESHOLD, thresholdScale } from '@/domain/alerts/thresholds';
import { formatValue } from '@/domain/measures/format';
import type { Measure } from '@/domain/measures/quantities';
import { useUnits } from '@/hooks/useSession';

import { Segmented, type Option } from '../ui/Choices';
import { Column } from '../ui/Layout';
import { Select } from '../ui/Select';
import { Field, NumberField, TextField } from '../ui/TextField';
import { periodOptions } from './periods';

const DURATION_MINUTES = [0, 1, 2, 5, 10, 15, 30, 60, 120, 360, 720, 1440];

const SEVERITY_HINTS: Record<Severity, string> = {
  critical: 'Turns the pin red.',
  warning: 'Turns the pin orange.',
  info: 'Leaves the pin as it is.',
};

function conditionOptions(measure: Measure | undefined): Option<Condition>[] {
  const isState = measure?.kind === 'state';
  return [
    { value: 'below', label: isState ? formatValue(0, measure, 'metric') : 'Below', icon: 'arrow-collapse-down' },
    { value: 'above', label: isState ? formatValue(1, measure, 'metric') : 'Above', icon: 'arrow-collapse-up' },
    { value: 'rate_change', label: 'Rate of change', detail: 'Rising or falling fast', icon: 'trending-up' },
    { value: 'offline', label: 'Offline', detail: 'Silent for three reporting intervals', icon: 'wifi-off' },
  ];
}

interface TriggerFieldsProps {
  /** The threshold is NaN until a number is typed. */
  value: Trigger;
  onChange(value: Trigger): void;
  /** What is watched. The threshold is kept in its unit, and shown in the user's. */
  measure: Measure | undefined;
  errors?: Partial<Record<keyof Trigger, { message?: string }>>;
  /** The name that the rule gets if none is typed. */
  defaultName?: string;
  /** The picker of what is watched, which an `offline` rule does without. */
  children?: ReactNode;
}

function ThresholdField({ value, onChange, measure, errors }: TriggerFieldsProps): ReactNode {
  const scale = thresholdScale(value.condition, measure, useUnits());
  // Converting there and back could change the digits under the user's fingers.
  const [typed, setTyped] = useState<number | null>(null);
  const storedOf = (shown: number | null): number => scale.toStored(shown ?? NaN);
  const converted = Number.isNaN(value.threshold) ? null : scale.toShown(value.threshold);
  return (
    <NumberField
      label="Threshold"
      unit={scale.unit}
      hint={value.condition === 'rate_change' ? 'Use a negative number to watch for a fall.' : undefined}
      error={errors?.threshold?.message}
      value={Object.is(storedOf(typed), value.threshold) ? typed : converted}
      onChange={(shown) => (setTyped(shown), onChange({ ...value, threshold: storedOf(shown) }))}
    />
  );
}

/** What a rule watches for, how serious that is, and what the problem is called. */
export function TriggerFields(props: TriggerFieldsProps): ReactNode {
  const { value, onChange, measure, errors, defaultName, children } = props;
  const isSwitch = (condition: Condition): boolean => measure?.kind === 'state' && condition !== 'rate_change';

  function changeCondition(condition: Condition): void {
    const isLevel = (name: Condition): boolean => name === 'above' || name === 'below';
    const kept = condition === value.condition || (isLevel(condition) && isLevel(value.condition));
    const fixed = condition === 'offline' ? 0 : isSwitch(condition) ? STATE_THRESHOLD : undefined;
    onChange({ ...value, condition, threshold: fixed ?? (kept ? value.threshold : NaN) });
  }

  const watchesValues = value.condition !== 'offline';
  return (
    <Column>
      {watchesValues && children}
      <Select
        label="Condition"
        options={conditionOptions(measure)}
        value={value.condition}
        onChange={changeCondition}
      />
      {watchesValues && !(isSwitch(value.condition) && value.threshold === STATE_THRESHOLD) && (
        <ThresholdField {...props} />
      )}
      {watchesValues && (
        <Select
          label="Duration"
          hint="How long it must last to open the alert, and be over to resolve it."
          options={periodOptions(DURATION_MINUTES, value.duration_s)}
          value={value.duration_s}
          onChange={(seconds) => onChange({ ...value, duration_s: seconds })}
        />
      )}
      <Field label="Severity" hint={SEVERITY_HINTS[value.severity]}>
        <Segmented
          label="Severity"
          options={SEVERITIES.map((severity) => ({ value: severity, label: capitalize(severity) }))}
          value={value.severity}
          onChange={(severity) => onChange({ ...value, severity })}
        />
      </Field>
      <TextField
        label="Rule name"
        hint="How the problem reads on the map and in messages."
        placeholder={defaultName}
        error={errors?.name?.message}
        value={value.name}
        onChangeText={(name) => onChange({ ...value, name })}
      />
    </Column>
  );
}
