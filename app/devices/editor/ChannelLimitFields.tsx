import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { FormConverted, FormNumber } from '@/components/form/Fields';
import { ChannelPicker } from '@/components/graphs/ChannelPicker';
import type { ChannelDraft } from '@/domain/devices/channels';
import { MARK_STYLES, markStyleOf } from '@/domain/marks/marks';
import { formatNumber, withUnit } from '@/domain/measures/format';
import type { Quantity } from '@/domain/measures/quantities';
import { usualRiseLimit } from '@/domain/sums/counter';

const METERED: (Quantity | null)[] = ['water_volume', 'flow', 'energy', 'power'];

/** A soil sensor's depth, a level's marks, a counter's limit, and the meter that a meter is part of. */
export function ChannelLimitFields({
  form,
}: {
  form: { control: Control<ChannelDraft, unknown, ChannelDraft> };
}): ReactNode {
  const { control } = form;
  const [kind, unit, quantity, style] = useWatch({ control, name: ['kind', 'unit', 'quantity', 'mark_style'] });
  const { field: partOf } = useController({ control, name: 'part_of' });
  const names = MARK_STYLES[markStyleOf({ quantity, unit, mark_style: style })];
  const usualLimit = usualRiseLimit(unit);
  return (
    <>
      {quantity?.startsWith('soil_') && <FormConverted form={form} name="depth_cm" label="Depth" storedIn="cm" />}
      {kind === 'gauge' && (
        <>
          <FormNumber form={form} name="high_mark" label={`${names.high} mark`} unit={unit} />
          <FormNumber form={form} name="low_mark" label={`${names.low} mark`} unit={unit} />
        </>
      )}
      {kind === 'counter' && (
        <FormNumber
          form={form}
          name="max_rise_per_hour"
          label="Fastest believable rise"
          unit={withUnit(unit, 'an hour').trim()}
          placeholder={usualLimit === null ? 'No limit' : formatNumber(usualLimit)}
          hint="A faster jump is flagged and left out of totals."
        />
      )}
      {METERED.includes(quantity) && (
        <ChannelPicker
          label="Part of another meter"
          most={1}
          value={partOf.value ? [partOf.value] : []}
          onChange={(ids) => partOf.onChange(ids.at(-1) ?? null)}
        />
      )}
    </>
  );
}
