import { capitalize, isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { clearThresholdAfterEdit, clearThresholdFault, proposedClearThreshold } from '@/domain/alerts/clearing';
import { followedMark, markName } from '@/domain/alerts/followMark';
import { SEVERITIES, type Condition, type LevelTest, type Severity, type Trigger } from '@/domain/alerts/schemas';
import { STATE_THRESHOLD } from '@/domain/alerts/thresholds';
import { MARK_SIDES, marksOf, type MarkSide } from '@/domain/marks/marks';
import type { Measure } from '@/domain/measures/quantities';
import { useUnits } from '@/hooks/useSession';

import { Button } from '../ui/Button';
import { Segmented, type Option } from '../ui/Choices';
import { Column } from '../ui/Layout';
import { Select } from '../ui/Select';
import { Field, TextField } from '../ui/TextField';
import { DurationField } from './DurationField';
import { LevelField, levelOptions } from './LevelField';
import { ScheduleFields } from './ScheduleFields';

const SEVERITY_HINTS: Record<Severity, string> = {
  critical: 'Turns the pin red.',
  warning: 'Turns the pin orange.',
  info: 'Leaves the pin as it is.',
};

const OTHER_CONDITIONS: Option<Condition>[] = [
  { value: 'rate_change', label: 'Rate of change', detail: 'Rising or falling fast', icon: 'trending-up' },
  { value: 'offline', label: 'Offline', detail: 'Silent for three reporting intervals', icon: 'wifi-off' },
];

interface TriggerFieldsProps<Value> {
  /** The threshold is NaN until a number is typed. */
  value: Value;
  onChange(value: Value): void;
  /** What is watched. The threshold is stored in its unit, and shown in the user's. */
  measure: Measure | undefined;
  /** The rule goes to many channels, each with marks of its own. */
  hasOwnMarks?: boolean;
  errors?: Partial<Record<keyof Trigger, { message?: string }>>;
  /** The name that the rule gets if none is typed. */
  defaultName?: string;
  /** The picker of what is watched, which an `offline` rule does without. */
  children?: ReactNode;
  onlyWhileFields: ReactNode;
}

/** What a rule watches for, how serious that is, and what the problem is called. */
export function TriggerFields<Value extends Trigger & { only_while?: LevelTest | null }>(
  props: TriggerFieldsProps<Value>,
): ReactNode {
  const { value, onChange, measure, hasOwnMarks, errors, defaultName, children, onlyWhileFields } = props;
  const units = useUnits();
  const [first] = useState({ value, measure });
  const [clearsAtWasTyped, setClearsAtWasTyped] = useState(false);
  const [limitsOpened, setLimitsOpened] = useState(Boolean(value.only_while ?? value.schedule));
  const isSwitch = (condition: Condition): boolean => measure?.kind === 'state' && condition !== 'rate_change';
  const withProposal = (trigger: Value): Value => ({
    ...trigger,
    clear_threshold: trigger.follows_mark ? null : proposedClearThreshold(trigger, measure, units),
  });

  function changeCondition(condition: Condition): void {
    if (condition === value.condition) return;
    const isLevel = (name: Condition): boolean => name === 'above' || name === 'below';
    const carriedOver = isLevel(condition) && isLevel(value.condition) ? value.threshold : NaN;
    const threshold = condition === 'offline' ? 0 : isSwitch(condition) ? STATE_THRESHOLD : carriedOver;
    setClearsAtWasTyped(false);
    onChange(withProposal({ ...value, condition, threshold, follows_mark: followedMark({ ...value, condition }) }));
  }

  function changeThreshold(threshold: number | null): void {
    const changed = { ...value, threshold: threshold ?? NaN };
    if (clearsAtWasTyped) return onChange(changed);
    const keepsMargin = !Number.isNaN(changed.threshold) && isEqual(measure, first.measure);
    const moved = keepsMargin ? clearThresholdAfterEdit(first.value, changed) : null;
    onChange(moved === null ? withProposal(changed) : { ...changed, clear_threshold: moved });
  }

  const marks = measure && marksOf(measure);
  function changeMark(side: MarkSide | null): void {
    const threshold = side ? (marks?.[side] ?? 0) : NaN;
    onChange({ ...value, follows_mark: side, threshold, clear_threshold: null });
  }

  function changeClearsAt(level: number | null): void {
    setClearsAtWasTyped(true);
    onChange({ ...value, clear_threshold: level });
  }

  const watchesValues = value.condition !== 'offline';
  const hasLevels = watchesValues && !(isSwitch(value.condition) && value.threshold === STATE_THRESHOLD);
  const markOptions = MARK_SIDES.filter(
    (side) =>
      followedMark({ ...value, follows_mark: side }) &&
      (hasOwnMarks || side === first.value.follows_mark || typeof marks?.[side] === 'number'),
  ).map((side) => ({ value: side, label: `Its ${markName(side, measure)}`, detail: 'The rule moves with the mark' }));
  return (
    <Column>
      {watchesValues && children}
      <Select
        label="Condition"
        options={[...levelOptions(measure), ...OTHER_CONDITIONS]}
        value={value.condition}
        onChange={changeCondition}
      />
      {measure?.kind === 'gauge' && markOptions.length > 0 && (
        <Select<MarkSide | null>
          label="Compared with"
          options={[{ value: null, label: 'A number' }, ...markOptions]}
          value={value.follows_mark ?? null}
          onChange={changeMark}
        />
      )}
      {hasLevels && !value.follows_mark && (
        <>
          <LevelField
            label="Threshold"
            hint={value.condition === 'rate_change' ? 'Use a negative number to watch for a fall.' : undefined}
            error={errors?.threshold?.message}
            condition={value.condition}
            measure={measure}
            value={value.threshold}
            onChange={changeThreshold}
          />
          <LevelField
            label="Clears at"
            placeholder="The threshold"
            hint="The alert stays open until the value is back here, so one that hovers alerts only once."
            error={clearThresholdFault(value) ?? errors?.clear_threshold?.message}
            condition={value.condition}
            measure={measure}
            value={value.clear_threshold}
            onChange={changeClearsAt}
          />
        </>
      )}
      {watchesValues && (
        <DurationField
          label="Duration"
          hint="How long it must last to open the alert, and be over to resolve it."
          value={value.duration_s}
          onChange={(seconds) => onChange({ ...value, duration_s: seconds })}
        />
      )}
      {limitsOpened || value.only_while || value.schedule ? (
        <>
          {watchesValues && onlyWhileFields}
          <ScheduleFields value={value.schedule} onChange={(schedule) => onChange({ ...value, schedule })} />
        </>
      ) : (
        <Button
          kind="secondary"
          icon="filter-outline"
          label="Limit when it applies"
          onPress={() => setLimitsOpened(true)}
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
