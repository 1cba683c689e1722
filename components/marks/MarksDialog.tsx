import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { thresholdScale } from '@/domain/alerts/thresholds';
import { channelIdOf } from '@/domain/devices/channelId';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { MARK_SIDES, MARK_STYLES, marksOf, marksSchema, markStyleOf, type MarkSide } from '@/domain/marks/marks';
import { MARKS_HISTORY, marksProblem, offeredMarks, roundMark } from '@/domain/marks/setting';
import { getReadings } from '@/domain/readings/calls';
import { toIso } from '@/domain/time';
import { useAppForm } from '@/hooks/useAppForm';
import { useRead } from '@/hooks/useRead';
import { useUnits } from '@/hooks/useSession';
import { serverNow } from '@/store/server/clock';
import { saveMarks } from '@/store/writes/devices';

import { FormNumber, FormSelect } from '../form/Fields';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Choices';
import { Dialog } from '../ui/Dialog';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/States';

const STYLE_OPTIONS = [
  { value: 'soil', label: 'Refill and full', detail: 'Soil. It is due at the low mark' },
  { value: 'tank', label: 'Empty and full', detail: 'A tank or trough. It is due at the low mark' },
  { value: 'river', label: 'Normal and flood', detail: 'A river or dam. The high mark is the bad one' },
  { value: 'limits', label: 'Low and high', detail: 'It should stay between the two' },
];

interface MarksDialogProps {
  device: DeviceProfile;
  channel: ChannelSpec;
  /** Where a mark was dragged to, in the reader's unit. */
  dragged?: Partial<Record<MarkSide, number>>;
  onClose(): void;
}

export function MarksDialog({ device, channel, dragged, onClose }: MarksDialogProps): ReactNode {
  const { unit, toShown, toStored } = thresholdScale('above', channel, useUnits());
  const [from] = useState(() => toIso(serverNow() - MARKS_HISTORY));
  const history = useRead(getReadings, { params: { id: channelIdOf(device.id, channel.slot) }, query: { from } });
  const [low, high] = MARK_SIDES.map((side) => marksOf(channel)?.[side] ?? null);
  const fieldsOf = (marks: ReturnType<typeof marksSchema.parse>) => ({
    low_mark: marks.low === null ? null : toStored(marks.low),
    high_mark: marks.high === null ? null : toStored(marks.high),
    mark_style: marks.style === markStyleOf({ ...channel, mark_style: null }) ? null : marks.style,
  });
  const schema = marksSchema.superRefine((marks, context) => {
    const message = marksProblem({ ...channel, ...fieldsOf(marks) });
    if (message) context.addIssue({ code: 'custom', path: ['high'], message });
  });
  const start = { low: low === null ? null : toShown(low), high: high === null ? null : toShown(high) };
  const form = useAppForm(schema, { ...start, ...dragged, style: markStyleOf(channel) }, (marks) =>
    saveMarks(device, channel, fieldsOf(marks)).then(onClose),
  );
  const style = useWatch({ control: form.control, name: 'style' });
  const offers = offeredMarks(history.data?.points ?? [], style);
  const shownOffers = [...offers.low, ...offers.high].map(({ value }) => toShown(value));
  const spread = Math.max(...shownOffers) - Math.min(...shownOffers);

  return (
    <Dialog
      title={`Marks for ${channel.label || channel.key}`}
      onClose={onClose}
      footer={<Button fill label="Save" busy={form.busy} onPress={form.submit} />}
    >
      {(['high', 'low'] as const).map((side) => (
        <Column key={side} gap="none">
          <FormNumber form={form} name={side} label={MARK_STYLES[style][side]} unit={unit} />
          <Row wrap style={{ rowGap: 0 }}>
            {offers[side].map(({ label, value }) => {
              const shown = roundMark(toShown(value), spread);
              return (
                <Chip
                  key={label}
                  icon="history"
                  label={`${label} ${shown}`}
                  onPress={() => form.setValue(side, shown)}
                />
              );
            })}
          </Row>
        </Column>
      ))}
      <FormSelect form={form} name="style" label="The marks mean" options={STYLE_OPTIONS} />
      {!!form.problem && <Notice tone="alarm" text={form.problem} />}
    </Dialog>
  );
}
