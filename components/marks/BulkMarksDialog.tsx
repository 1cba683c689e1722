import { intersection, union, uniq } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';

import type { DeviceProfile } from '@/domain/devices/schemas';
import { MARK_STYLES, MARKED_QUANTITIES, markStyleOf } from '@/domain/marks/marks';
import { sharedMarksSchema } from '@/domain/marks/setting';
import { countOf } from '@/domain/measures/format';
import { QUANTITIES, type Quantity } from '@/domain/measures/quantities';
import { useAppForm } from '@/hooks/useAppForm';
import { useUnits } from '@/hooks/useSession';
import { saveSharedMarks, saveUsualMarks } from '@/store/writes/marks';

import { FormNumber } from '../form/Fields';
import { Button } from '../ui/Button';
import { Segmented } from '../ui/Choices';
import { Dialog } from '../ui/Dialog';
import { Select } from '../ui/Select';
import { Notice } from '../ui/States';
import { Text } from '../ui/Text';

const SOURCES = [
  { value: 'history', label: 'Each its own' },
  { value: 'typed', label: 'The same for all' },
] as const;

const typedMarksSchema = sharedMarksSchema.refine((marks) => (marks.low_mark ?? marks.high_mark ?? null) !== null, {
  path: ['high_mark'],
  error: 'Enter at least one mark',
});

interface BulkMarksProps {
  devices: DeviceProfile[];
  onChanged?(): void;
  onClose(): void;
}

function MarksForm({
  devices,
  quantities,
  onChanged,
  onClose,
}: BulkMarksProps & { quantities: Quantity[] }): ReactNode {
  const system = useUnits();
  const measureOf = (quantity: Quantity) => ({ quantity, unit: QUANTITIES[quantity][system] });
  const [measure, setMeasure] = useState(measureOf(quantities[0]));
  const [source, setSource] = useState<(typeof SOURCES)[number]['value']>('history');
  const style = markStyleOf(measure);
  // Soil moves between its marks every week or so. A river's past says little of where it floods.
  const isFromHistory = style === 'soil' && source === 'history';
  const ids = devices
    .filter(({ channels }) => channels.some(({ quantity }) => quantity === measure.quantity))
    .map(({ id }) => id);
  const form = useAppForm(isFromHistory ? sharedMarksSchema : typedMarksSchema, measure, async (marks) => {
    await (isFromHistory ? saveUsualMarks(ids, marks.quantity) : saveSharedMarks(ids, marks));
    onClose();
    onChanged?.();
  });
  return (
    <Dialog
      title={`Marks for ${countOf(ids.length, 'device')}`}
      onClose={onClose}
      footer={<Button fill label="Save" busy={form.busy} onPress={form.submit} />}
    >
      <Select
        label="On channels that measure"
        options={quantities.map((value) => ({ ...QUANTITIES[value], value }))}
        value={measure.quantity}
        onChange={(quantity) => {
          setMeasure(measureOf(quantity));
          form.reset(measureOf(quantity));
        }}
      />
      {style === 'soil' && (
        <Segmented
          label="Marks"
          options={SOURCES}
          value={source}
          onChange={(chosen) => {
            setSource(chosen);
            form.reset(measure);
          }}
        />
      )}
      {isFromHistory ? (
        <Text variant="small" colour="muted">
          Each probe’s usual high becomes Full, and its usual low Refill, so sand and clay each get their own range.
          This takes a week of readings. You can then drag a mark on its graph.
        </Text>
      ) : (
        <>
          <FormNumber form={form} name="high_mark" label={MARK_STYLES[style].high} unit={measure.unit} />
          <FormNumber
            form={form}
            name="low_mark"
            label={MARK_STYLES[style].low}
            unit={measure.unit}
            hint="A mark left empty stays as it is."
          />
        </>
      )}
      {!!form.problem && <Notice tone="alarm" text={form.problem} />}
    </Dialog>
  );
}

export function BulkMarksDialog(props: BulkMarksProps): ReactNode {
  const { devices, onClose } = props;
  const quantities = useMemo(() => {
    const channels = uniq(devices.map((device) => device.channels)).flat();
    const levels = uniq(channels.flatMap(({ kind, quantity }) => (kind === 'gauge' && quantity) || []));
    return union(intersection<Quantity>(['root_zone', ...MARKED_QUANTITIES], levels), levels);
  }, [devices]);
  if (quantities.length > 0) return <MarksForm {...props} quantities={quantities} />;
  return (
    <Dialog title="Marks" onClose={onClose}>
      <Notice text="First say what these devices’ channels measure, such as soil moisture, in each device’s editor." />
    </Dialog>
  );
}
