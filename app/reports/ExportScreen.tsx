import { minBy, uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';

import { FormScreen } from '@/components/form/FormScreen';
import { MissingScreen } from '@/components/ReadView';
import { Segmented } from '@/components/ui/Choices';
import { Card } from '@/components/ui/Layout';
import { ToggleRow } from '@/components/ui/ListRow';
import { Field } from '@/components/ui/TextField';
import { WithSaved } from '@/components/WithSaved';
import type { Widget } from '@/domain/dashboards/schemas';
import { channelIdOf } from '@/domain/devices/channelId';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { periodOf, rangeIn, rangeSchema, type Range } from '@/domain/graphs/ranges';
import { createExport } from '@/domain/reports/calls';
import { EXPORT_FORMATS, exportChoices, MAX_EXPORT_CHANNELS, type Export } from '@/domain/reports/schemas';
import { DAY, toIso } from '@/domain/time';
import { useAppForm } from '@/hooks/useAppForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity, useEstate } from '@/hooks/useEstate';
import { serverNow } from '@/store/server/clock';
import { request } from '@/store/server/request';

import { ChannelsField, TimeRangeField } from '../dashboards/fields';
import { DASHBOARD, SAVED_GRAPH } from '../dashboards/kinds';
import { ExportDialog } from './ExportDialog';

const formSchema = exportChoices.extend({ range: rangeSchema });
const FORMAT_OPTIONS = EXPORT_FORMATS.map((value) => ({ value, label: value.toUpperCase() }));

function ExportForm({ channelIds, range = '7d' }: { channelIds: string[]; range?: Range }): ReactNode {
  const [started, setStarted] = useState<Export>();
  const form = useAppForm(
    formSchema,
    { channel_ids: uniq(channelIds), range, format: 'csv' },
    async ({ range: chosen, ...choices }) => {
      const { from, to } = periodOf(chosen, serverNow());
      setStarted(await request(createExport, { body: { ...choices, from: toIso(from), to: toIso(to), wait: false } }));
    },
  );
  const { field: format } = useController({ control: form.control, name: 'format' });
  const { field: asSent } = useController({ control: form.control, name: 'as_sent' });
  return (
    <FormScreen form={form} title="Export" submitLabel="Export">
      <FormProvider {...form}>
        <ChannelsField most={MAX_EXPORT_CHANNELS} />
        <TimeRangeField />
      </FormProvider>
      <Field
        label="Format"
        hint="One row for each reading, in the unit that the device sends and the time zone of its site."
      >
        <Segmented label="Format" options={FORMAT_OPTIONS} value={format.value ?? 'csv'} onChange={format.onChange} />
      </Field>
      <Card flush>
        <ToggleRow
          label="Readings as sent"
          detail="Without corrections"
          value={asSent.value ?? false}
          onChange={asSent.onChange}
        />
      </Card>
      {started && <ExportDialog started={started} onClose={() => setStarted(undefined)} />}
    </FormScreen>
  );
}

function channelIdsOf(device: DeviceProfile): string[] {
  return device.channels.map(({ slot }) => channelIdOf(device.id, slot));
}

export function ExportScreen({ route: { params } }: ScreenProps<'Export'>): ReactNode {
  const device = useEntity('devices', params?.deviceId);
  if (params?.deviceId && !device) return <MissingScreen thing="Device" />;
  return <ExportForm channelIds={device ? channelIdsOf(device) : []} range={rangeIn(params)} />;
}

/** Starts from every reading of the organisation's own devices, archived ones too. */
export function ExportAllScreen(): ReactNode {
  const { devices, sites, loaded } = useEstate('devices', 'sites');
  if (!loaded) return <MissingScreen thing="Export" />;
  const own = [...devices.values()].filter((device) => !sites.get(device.site_id)?.shared_by);
  return <ExportForm channelIds={own.flatMap(channelIdsOf)} range={{ from: toIso(0), to: toIso(serverNow() + DAY) }} />;
}

function earliestRange(widgets: Widget[]): Range | undefined {
  const ranges = widgets.filter(({ type }) => type === 'line').map(({ range }) => range);
  return minBy(ranges, (range) => periodOf(range, serverNow()).from);
}

/** Starts from the channels and the range of a dashboard or a saved graph. */
export function ExportViewScreen({ route: { params } }: ScreenProps<'ExportView'>): ReactNode {
  return params.sourceType === 'graph' ? (
    <WithSaved kind={SAVED_GRAPH} id={params.sourceId}>
      {(graph) => <ExportForm channelIds={graph.channel_ids} range={rangeIn(params) ?? graph.range} />}
    </WithSaved>
  ) : (
    <WithSaved kind={DASHBOARD} id={params.sourceId}>
      {({ widgets }) => (
        <ExportForm channelIds={widgets.flatMap((widget) => widget.channel_ids)} range={earliestRange(widgets)} />
      )}
    </WithSaved>
  );
}
