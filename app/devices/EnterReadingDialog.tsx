import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormDateTime, FormNumber, FormSelect, FormText } from '@/components/form/Fields';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/States';
import { enterReading } from '@/domain/corrections/calls';
import { manualReadingProblem } from '@/domain/corrections/manual';
import { channelIdOf } from '@/domain/devices/channelId';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { toIso } from '@/domain/time';
import { useAppForm } from '@/hooks/useAppForm';
import { serverNow } from '@/store/server/clock';
import { addManualReading } from '@/store/writes/corrections';

export function EnterReadingDialog({ device, onClose }: { device: DeviceProfile; onClose(): void }): ReactNode {
  const measured = device.channels.filter(({ calculation, slot }) => !calculation && slot >= 0);
  const channels = new Map(measured.map((channel) => [channelIdOf(device.id, channel.slot), channel]));
  const options = [...channels].map(([value, { label }]) => ({ value, label }));
  // Checked here too, since without a signal the server's refusal would come only when the gauge is far behind.
  const schema = enterReading.body.superRefine((reading, context) => {
    const channel = channels.get(reading.channel_id);
    const problem = channel && manualReadingProblem(channel, reading, serverNow());
    if (problem) context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
  });
  const [start] = useState(() => ({ channel_id: options.at(0)?.value, ts: toIso(serverNow()), reason: '' }));
  const form = useAppForm(schema, start, (reading) =>
    addManualReading(reading, channels.get(reading.channel_id)?.label ?? '').then(onClose),
  );
  const channel = channels.get(useWatch({ control: form.control, name: 'channel_id' }));
  return (
    <Dialog
      title="Enter a reading"
      onClose={onClose}
      footer={<Button fill label="Save" busy={form.busy} onPress={form.submit} />}
    >
      <FormSelect form={form} name="channel_id" label="Channel" options={options} />
      <FormNumber
        form={form}
        name="value"
        label="Value"
        unit={channel?.unit}
        hint={channel?.kind === 'state' ? '1 is on, and 0 is off.' : undefined}
      />
      <FormDateTime form={form} name="ts" label="Taken at" />
      <FormText
        form={form}
        name="reason"
        label="Note"
        hint="It goes into graphs, sums and exports. The pin and the rules go only by what the device sends."
      />
      {!!form.problem && <Notice tone="alarm" text={form.problem} />}
    </Dialog>
  );
}
