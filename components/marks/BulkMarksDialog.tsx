import { uniq } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormNumber } from '@/components/form/Fields';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Select } from '@/components/ui/Select';
import { Notice } from '@/components/ui/States';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { MARK_STYLES, markStyleOf } from '@/domain/marks/marks';
import { sharedMarksSchema } from '@/domain/marks/setting';
import { countOf } from '@/domain/measures/format';
import { QUANTITIES, type Quantity } from '@/domain/measures/quantities';
import { useAppForm } from '@/hooks/useAppForm';
import { useUnits } from '@/hooks/useSession';
import { changeDevices } from '@/store/writes/devices';

interface BulkMarksProps {
  devices: DeviceProfile[];
  onClose(): void;
}

function MarksForm({ devices, quantities, onClose }: BulkMarksProps & { quantities: Quantity[] }): ReactNode {
  const system = useUnits();
  const measureOf = (quantity: Quantity) => ({ quantity, unit: QUANTITIES[quantity][system] });
  const form = useAppForm(sharedMarksSchema, measureOf(quantities[0]), async (values) => {
    const marks = { ...values, low_mark: values.low_mark ?? undefined, high_mark: values.high_mark ?? undefined };
    await changeDevices(
      devices.map(({ id }) => id),
      { marks },
    );
    onClose();
  });
  const measure = measureOf(useWatch({ control: form.control, name: 'quantity' }));
  const names = MARK_STYLES[markStyleOf(measure)];
  return (
    <Dialog
      title={`Marks for ${countOf(devices.length, 'device')}`}
      onClose={onClose}
      footer={<Button fill label="Save" busy={form.busy} onPress={form.submit} />}
    >
      <Select
        label="On channels that measure"
        options={quantities.map((value) => ({ ...QUANTITIES[value], value }))}
        value={measure.quantity}
        onChange={(quantity) => form.reset(measureOf(quantity))}
      />
      <FormNumber form={form} name="high_mark" label={names.high} unit={measure.unit} />
      <FormNumber
        form={form}
        name="low_mark"
        label={names.low}
        unit={measure.unit}
        hint="A mark left empty stays as it is."
      />
      {!!form.problem && <Notice tone="alarm" text={form.problem} />}
    </Dialog>
  );
}

export function BulkMarksDialog(props: BulkMarksProps): ReactNode {
  const { devices, onClose } = props;
  const quantities = useMemo(() => {
    const channels = uniq(devices.map((device) => device.channels)).flat();
    return uniq(channels.flatMap(({ kind, quantity }) => (kind === 'gauge' && quantity) || []));
  }, [devices]);
  if (quantities.length > 0) return <MarksForm {...props} quantities={quantities} />;
  return (
    <Dialog title="Marks" onClose={onClose}>
      <Notice text="First say what these devices’ channels measure, such as soil moisture, in each device’s editor." />
    </Dialog>
  );
}
