import type { ReactNode } from 'react';

import { judgedBy, watchedLabel, type WatchedMeasure } from '@/domain/alerts/describe';
import type { LevelTest } from '@/domain/alerts/schemas';
import { STATE_THRESHOLD } from '@/domain/alerts/thresholds';

import { Segmented } from '../ui/Choices';
import { Select } from '../ui/Select';
import { LevelField, levelOptions } from './LevelField';

const ALWAYS = { value: null, label: 'No other condition' };

interface OnlyWhileFieldsProps<Id> {
  /** The device's other channels, or for a group's rule the other quantities. */
  choices: { id: Id; watched: WatchedMeasure | undefined }[];
  chosenId: Id | undefined;
  test: LevelTest | null | undefined;
  error?: string;
  onChange(choice: { id: Id; test: LevelTest } | null): void;
}

/** The second channel on which a rule depends, as in "no flow, only while running". */
export function OnlyWhileFields<Id extends string>(props: OnlyWhileFieldsProps<Id>): ReactNode {
  const { choices, chosenId, test, error, onChange } = props;
  const chosen = choices.find(({ id }) => id === chosenId);
  if (choices.length === 0) return null;

  function choose(id: Id | null): void {
    if (id === chosenId) return;
    const isState = choices.find((choice) => choice.id === id)?.watched?.kind === 'state';
    onChange(id === null ? null : { id, test: { condition: 'above', threshold: isState ? STATE_THRESHOLD : NaN } });
  }

  return (
    <>
      <Select<Id | null>
        label="Only while"
        hint={chosen ? undefined : 'For a rule such as no flow, only while the pump is running.'}
        options={[ALWAYS, ...choices.map(({ id, watched }) => ({ value: id, label: watchedLabel(watched) }))]}
        value={chosen?.id ?? null}
        onChange={choose}
      />
      {chosen && test && (
        <Segmented
          label={`${watchedLabel(chosen.watched)} is`}
          options={levelOptions(chosen.watched)}
          value={test.condition}
          onChange={(condition) => onChange({ id: chosen.id, test: { condition, threshold: test.threshold } })}
        />
      )}
      {chosen && test && chosen.watched?.kind !== 'state' && (
        <LevelField
          label={`${watchedLabel(judgedBy(test, chosen.watched))} ${test.condition}`}
          error={error}
          condition={test.condition}
          measure={chosen.watched}
          value={test.threshold}
          onChange={(level) =>
            onChange({ id: chosen.id, test: { condition: test.condition, threshold: level ?? NaN } })
          }
        />
      )}
    </>
  );
}
