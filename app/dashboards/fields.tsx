import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { FormSelect, FormText } from '@/components/form/Fields';
import { ChannelPicker } from '@/components/graphs/ChannelPicker';
import { RangeField } from '@/components/graphs/RangeField';
import { Card } from '@/components/ui/Layout';
import { ToggleRow } from '@/components/ui/ListRow';
import { Field } from '@/components/ui/TextField';
import { VISIBILITIES, visibilityField, type Dashboard } from '@/domain/dashboards/schemas';
import { aggregationField, GRAPH_AGGREGATIONS, type Plot } from '@/domain/graphs/schemas';
import { useUser } from '@/hooks/useSession';

// These find their form through a `FormProvider`.

/** `ownerId` is absent while the server has not yet seen the dashboard or graph, which is then the user's own. */
export function NameFields({ ownerId }: { ownerId?: string | null }): ReactNode {
  const form = useFormContext<Pick<Dashboard, 'name' | 'visibility'>>();
  const isOwner = ownerId === useUser()?.id || ownerId === undefined;
  const options = visibilityField.options
    .filter((value) => isOwner || value !== 'private')
    .map((value) => ({ value, ...VISIBILITIES[value] }));
  return (
    <>
      <FormText form={form} name="name" label="Name" />
      <FormSelect form={form} name="visibility" label="Who sees it" options={options} />
    </>
  );
}

export function ChannelsField({ most }: { most: number }): ReactNode {
  const { field, fieldState } = useController<Plot, 'channel_ids'>({ name: 'channel_ids' });
  return (
    <ChannelPicker
      label="Channels"
      most={most}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function TimeRangeField(): ReactNode {
  const { field } = useController<Plot, 'range'>({ name: 'range' });
  const channelIds = useWatch<Plot, 'channel_ids'>({ name: 'channel_ids' });
  return (
    <Field label="Time range">
      <RangeField channelIds={channelIds} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

const AGGREGATION_OPTIONS = aggregationField.options.map((value) => ({
  value,
  label: GRAPH_AGGREGATIONS[value],
  detail:
    value === 'raw' ? 'Every reading, or their spread when there are over 500' : 'One point for each step of time',
}));

export function GraphOptionFields(): ReactNode {
  const form = useFormContext<Plot>();
  const { field } = useController<Plot, 'show_annotations'>({ name: 'show_annotations' });
  return (
    <>
      <TimeRangeField />
      <FormSelect
        form={form}
        name="aggregation"
        label="Aggregation"
        hint="Rain and meters are always drawn as totals."
        options={AGGREGATION_OPTIONS}
      />
      <Card flush>
        <ToggleRow label="Show events" value={field.value} onChange={field.onChange} />
      </Card>
    </>
  );
}
