import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormSelect, FormText } from '@/components/form/Fields';
import { QUANTITY_OR_NONE, unitOptions } from '@/components/options';
import { Button } from '@/components/ui/Button';
import { Chip, type Option } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { Select } from '@/components/ui/Select';
import { Notice } from '@/components/ui/States';
import { Field } from '@/components/ui/TextField';
import { channelDraftSchema, limitsInUnit, suggestQuantity } from '@/domain/devices/channels';
import { checkMarks } from '@/domain/marks/setting';
import { conversionTo } from '@/domain/measures/conversion';
import { QUANTITIES, type ChannelKind, type Quantity } from '@/domain/measures/quantities';
import { findUnit } from '@/domain/measures/units';
import { useAppForm } from '@/hooks/useAppForm';
import { useUnits } from '@/hooks/useSession';

import { intervalOptions } from '../options';
import { ChannelLimitFields } from './ChannelLimitFields';
import type { EditedChannel } from './form';
import { UnitChangeFields } from './UnitChangeFields';

const KIND_OPTIONS: Option<ChannelKind>[] = [
  { value: 'gauge', label: 'A level', detail: 'The value at that moment, like a temperature' },
  { value: 'amount', label: 'An amount', detail: 'Since the last report, like rain. Amounts add up' },
  { value: 'counter', label: 'A running total', detail: 'Like a water meter. It may be reset' },
  { value: 'state', label: 'On or off', detail: '0 is off, and anything else is on' },
];

const JUDGED_OPTIONS: Option<boolean>[] = [
  { value: false, label: 'The total' },
  { value: true, label: 'Its rise', detail: 'Within one reporting interval, as for heavy rain' },
];

interface ChannelDialogProps {
  channel: EditedChannel;
  /** The unit of its stored readings. */
  storedUnit: string | undefined;
  /** The keys that feed the device's other channels. */
  takenKeys: string[];
  onSave(channel: EditedChannel): void;
  onClose(): void;
}

export function ChannelDialog({ channel, storedUnit, takenKeys, onSave, onClose }: ChannelDialogProps): ReactNode {
  const system = useUnits();
  const isAnswered = channel.unit !== storedUnit;
  const [changedAt, setChangedAt] = useState(isAnswered ? (channel.convert_before ?? null) : undefined);
  const isRelabelled = (newUnit: string): boolean => !!storedUnit && newUnit !== storedUnit && !channel.calculation;
  const canConvert = (newUnit: string): boolean =>
    isRelabelled(newUnit) && conversionTo(newUnit, { ...channel, unit: storedUnit ?? '' }) !== undefined;
  const schema = channelDraftSchema
    .refine((values) => !canConvert(values.unit) || changedAt !== undefined, {
      path: ['unit'],
      error: 'Say below why it changes',
    })
    .refine(({ key, aliases }) => ![...takenKeys, ...aliases].includes(key), {
      path: ['key'],
      error: 'This key already feeds a channel',
    })
    .superRefine(checkMarks);
  const form = useAppForm(schema, channel, async (values) => {
    onSave({
      ...channel,
      ...values,
      label: values.label || values.key,
      convert_before: (canConvert(values.unit) && changedAt) || undefined,
    });
    onClose();
  });
  const [key, label, unit, quantity, aliases, kind, judgesRise] = useWatch({
    control: form.control,
    name: ['key', 'label', 'unit', 'quantity', 'aliases', 'kind', 'rules_judge_rise'],
  });
  const suggested = quantity ? undefined : suggestQuantity(`${key} ${label}`);

  function chooseUnit(chosen: string): void {
    for (const [name, limit] of Object.entries(limitsInUnit(form.getValues(), chosen)))
      form.setValue(name as keyof ReturnType<typeof limitsInUnit>, limit);
    form.setValue('unit', chosen);
  }

  function measure(chosen: Quantity | null): void {
    form.setValue('quantity', chosen);
    if (!chosen) return;
    const info = QUANTITIES[chosen];
    form.setValue('unit', findUnit(info.dimension, unit)?.symbol ?? info[system]);
    form.setValue('kind', info.kind);
    if (!key) form.setValue('key', chosen);
    if (!label || label === key) form.setValue('label', info.label);
  }

  return (
    <Dialog
      title={channel.label || 'Add channel'}
      onClose={onClose}
      footer={<Button fill label="Done" onPress={form.submit} />}
    >
      <Select
        label="Measures"
        hint="Lets it be compared with other makes, and a failed probe be noticed."
        options={QUANTITY_OR_NONE}
        value={quantity}
        onChange={measure}
      />
      {suggested && (
        <Row>
          <Chip
            icon="lightbulb-outline"
            label={`Is it ${QUANTITIES[suggested].label}?`}
            onPress={() => measure(suggested)}
          />
        </Row>
      )}
      <FormText
        form={form}
        name="key"
        label="Key"
        hint="Exactly as the device sends it."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText form={form} name="label" label="Label" />
      {quantity ? (
        <Select
          label={channel.calculation ? 'Unit' : 'Unit that the device sends'}
          options={unitOptions(quantity, unit)}
          value={unit}
          onChange={chooseUnit}
        />
      ) : (
        <FormText form={form} name="unit" label="Unit" autoCapitalize="none" />
      )}
      {canConvert(unit) && (
        <UnitChangeFields
          oldUnit={storedUnit ?? ''}
          newUnit={unit}
          value={changedAt}
          error={form.formState.errors.unit && changedAt === undefined ? 'Choose one' : undefined}
          onChange={setChangedAt}
        />
      )}
      {isRelabelled(unit) && !canConvert(unit) && (
        <Notice
          tone="warning"
          text="Lapwing cannot convert between these units, so stored readings and thresholds keep their numbers."
        />
      )}
      <FormSelect form={form} name="kind" label="Each value is" options={KIND_OPTIONS} />
      {kind === 'counter' && (
        <Select
          label="Its rules judge"
          options={JUDGED_OPTIONS}
          value={judgesRise === true}
          onChange={(chosen) => form.setValue('rules_judge_rise', chosen || null)}
        />
      )}
      <ChannelLimitFields form={form} />
      {!channel.calculation && (
        <FormSelect
          form={form}
          name="expected_interval_s"
          label="Sent every"
          options={[{ value: null, label: 'Time the device reports' }, ...intervalOptions(channel.expected_interval_s)]}
        />
      )}
      {aliases.length > 0 && (
        <Field label="Other keys that feed it">
          <Row wrap>
            {aliases.map((alias) => (
              <Chip
                key={alias}
                icon="close"
                label={alias}
                name={`Remove ${alias}`}
                onPress={() =>
                  form.setValue(
                    'aliases',
                    aliases.filter((other) => other !== alias),
                  )
                }
              />
            ))}
          </Row>
        </Field>
      )}
    </Dialog>
  );
}
