import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { BodyOf } from '@/domain/call';
import { newCorrectionSchema, type createCorrection } from '@/domain/corrections/calls';
import { correctionSpan } from '@/domain/corrections/wording';
import { splitChannelId } from '@/domain/devices/channelId';
import type { Line } from '@/domain/graphs/lines';
import { useAppForm } from '@/hooks/useAppForm';
import { useEntity } from '@/hooks/useEstate';
import { addCorrection } from '@/store/writes/corrections';

import { FormDateTime, FormNumber, FormSelect, FormText } from '../form/Fields';
import { Button } from '../ui/Button';
import { Segmented } from '../ui/Choices';
import { Dialog } from '../ui/Dialog';
import { PickerField } from '../ui/Select';
import { Notice } from '../ui/States';

const ACTION_OPTIONS = [
  { value: 'offset', label: 'Offset' },
  { value: 'drift', label: 'Drift' },
] as const;

const AMOUNT_FIELDS = {
  offset: { label: 'Add to every reading', hint: 'Use a minus sign if the sensor read too high.' },
  drift: { label: 'Add at the end', hint: 'Nothing is added at the start, and evenly more up to this.' },
};

export type CorrectionDraft = Omit<BodyOf<typeof createCorrection>, 'channel_id'>;

interface CorrectionDialogProps {
  draft: CorrectionDraft;
  /** Those that may be corrected. */
  lines: Line[];
  timeZone: string;
  onClose(): void;
}

export function CorrectionDialog({ draft, lines, timeZone, onClose }: CorrectionDialogProps): ReactNode {
  const [editsTimes, setEditsTimes] = useState(false);
  const options = lines.map((line) => ({ value: line.channel_id, label: line.name }));
  const form = useAppForm(newCorrectionSchema, { channel_id: lines[0].channel_id, reason: '', ...draft }, (fields) =>
    addCorrection(fields, options.find(({ value }) => value === fields.channel_id)?.label ?? '').then(onClose),
  );
  const [channelId, action, from, to] = useWatch({
    control: form.control,
    name: ['channel_id', 'action', 'from', 'to'],
  });
  const { deviceId, slot } = splitChannelId(channelId);
  const channel = useEntity('devices', deviceId)?.channels.find((each) => each.slot === slot);
  return (
    <Dialog
      title={action === 'exclude' ? 'Leave readings out' : 'Correct readings'}
      onClose={onClose}
      footer={
        <Button fill label={action === 'exclude' ? 'Leave out' : 'Save'} busy={form.busy} onPress={form.submit} />
      }
    >
      {lines.length > 1 && <FormSelect form={form} name="channel_id" label="Channel" options={options} />}
      {editsTimes || form.problem ? (
        <>
          <FormDateTime form={form} name="from" label="From" />
          <FormDateTime form={form} name="to" label="Until" hint="Both in your own time zone." />
        </>
      ) : (
        <PickerField
          label="When"
          icon="pencil"
          text={correctionSpan({ action, from, to }, timeZone)}
          onPress={() => setEditsTimes(true)}
        />
      )}
      {action !== 'exclude' && (
        <>
          <Segmented
            label="Kind of error"
            options={ACTION_OPTIONS}
            value={action}
            onChange={(chosen) => form.setValue('action', chosen)}
          />
          <FormNumber form={form} name="amount" unit={channel?.unit} {...AMOUNT_FIELDS[action]} />
        </>
      )}
      <FormText
        form={form}
        name="reason"
        label="Reason"
        hint="The readings as sent are kept. Undo it under Corrections, on the device."
      />
      {!!form.problem && <Notice tone="alarm" text={form.problem} />}
    </Dialog>
  );
}
