import { useState, type ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';

import { FormDateTime, FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useDeviceEvents } from '@/components/graphs/useDeviceEvents';
import { ReadView } from '@/components/ReadView';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Card, Row } from '@/components/ui/Layout';
import { ToggleRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Field } from '@/components/ui/TextField';
import { timeField } from '@/domain/fields';
import { CATEGORIES, CATEGORY_NAMES, newAnnotationSchema, type Annotation } from '@/domain/graphs/annotations';
import { getAnnotation, listAnnotations } from '@/domain/graphs/calls';
import { HOUR, toIso } from '@/domain/time';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { useRead } from '@/hooks/useRead';
import { useMembership } from '@/hooks/useSession';
import { useWithQueued } from '@/hooks/useWithQueued';
import { serverNow } from '@/store/server/clock';
import { removeEvent, saveEvent } from '@/store/writes/dashboards';

import { EventScopeFields } from './EventScopeFields';

function EventForm({
  event,
  deviceIds = '',
  at,
  until,
}: {
  event?: Annotation;
  deviceIds?: string;
  at?: string;
  until?: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const orgId = useMembership()?.org_id ?? '';
  const [deleting, setDeleting] = useState(false);
  const [draft] = useState(() => ({
    scope: deviceIds ? ('device' as const) : ('org' as const),
    scope_id: deviceIds.split(',')[0] || null,
    start_ts: timeField.catch(toIso(serverNow())).parse(at),
    end_ts: timeField.safeParse(until).data ?? null,
    text: '',
    category: CATEGORY_NAMES[0],
  }));
  const form = useEditForm(newAnnotationSchema, event, event ?? draft, async ({ id, ...fields }, original) => {
    await saveEvent({ ...fields, scope_id: fields.scope_id ?? orgId }, original);
    navigation.goBack();
  });
  const { field: category } = useController({ control: form.control, name: 'category' });
  const { field: end } = useController({ control: form.control, name: 'end_ts' });
  const anHourLater = (): string => toIso(Date.parse(form.getValues('start_ts')) + HOUR);
  return (
    <FormScreen
      form={form}
      title={event ? 'Edit event' : 'Add event'}
      actions={event && <IconButton icon="delete-outline" label="Delete event" onPress={() => setDeleting(true)} />}
    >
      <Field label="Category">
        <Row wrap style={{ rowGap: 0 }}>
          {CATEGORY_NAMES.map((name) => (
            <Chip
              key={name}
              {...CATEGORIES[name]}
              selected={name === category.value}
              onPress={() => category.onChange(name)}
            />
          ))}
        </Row>
      </Field>
      <FormText form={form} name="text" label="What happened" multiline />
      <FormDateTime form={form} name="start_ts" label="Time" />
      <Card flush>
        <ToggleRow
          label="Has an end time"
          value={!!end.value}
          onChange={(hasEnd) => end.onChange(hasEnd ? anHourLater() : null)}
        />
      </Card>
      {!!end.value && <FormDateTime form={form} name="end_ts" label="End time" />}
      <FormProvider {...form}>
        <EventScopeFields deviceIds={deviceIds} />
      </FormProvider>
      {event && deleting && (
        <ConfirmDialog
          danger
          title="Delete this event?"
          message="It is taken off every graph and report."
          confirmLabel="Delete"
          onConfirm={() => removeEvent(event).then(navigation.goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

/** Offline, the event comes from the queue or from the stored list of the graph's first device. */
function ExistingEvent({ id, deviceIds }: { id: string; deviceIds?: string }): ReactNode {
  const read = useRead(getAnnotation, { params: { id } });
  const ofDevice = useDeviceEvents(read.failure?.status === 0 ? deviceIds?.split(',')[0] : undefined).data;
  const known = useWithQueued(listAnnotations.path, read.data ? [read.data] : ofDevice, read.asOf);
  const event = known.find((other) => other.id === id);
  if (event) return <EventForm key={id} event={event} deviceIds={deviceIds} />;
  return (
    <Screen title="Event">
      <ReadView read={read}>{() => null}</ReadView>
    </Screen>
  );
}

export function EventEditorScreen({ route: { params = {} } }: ScreenProps<'EventEditor'>): ReactNode {
  return params.id ? <ExistingEvent id={params.id} deviceIds={params.deviceIds} /> : <EventForm {...params} />;
}
