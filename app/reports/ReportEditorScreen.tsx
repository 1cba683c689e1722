import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormNumber, FormSelect, FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTimeZone } from '@/components/TimeZoneSelect';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Select } from '@/components/ui/Select';
import { WithSaved } from '@/components/WithSaved';
import { wallClockAt } from '@/domain/graphs/timeAxis';
import { LOCAL_TIME_FORMAT, SCHEDULE_NAMES, SCHEDULES, type ScheduleName } from '@/domain/reports/schedule';
import { newReportSchema, type Report } from '@/domain/reports/schemas';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { useMembership } from '@/hooks/useSession';
import { deviceTimeZone } from '@/store/platform/timeZone';
import { serverNow } from '@/store/server/clock';
import { saveReport } from '@/store/writes/reports';

import { REPORT } from './kind';
import { RecipientsField } from './RecipientsField';
import { useSources } from './useSources';

const FORMAT_OPTIONS = [
  { value: 'pdf', label: 'PDF', detail: 'Graphs and tables, to read' },
  { value: 'csv', label: 'CSV', detail: 'Every reading, for a spreadsheet' },
];
const SCHEDULE_OPTIONS = SCHEDULE_NAMES.map((value) => ({ value, label: SCHEDULES[value].label }));
const USUAL_HOUR = 7;

function dailyFromTomorrow(timezone: string): Partial<Report> {
  const firstRun = wallClockAt(serverNow(), timezone).add(1, 'day').hour(USUAL_HOUR).minute(0);
  return {
    format: 'pdf',
    schedule: 'daily',
    custom_interval_min: null,
    first_run_local: firstRun.format(LOCAL_TIME_FORMAT),
    timezone,
    recipients: [],
  };
}

function ReportForm({ report }: { report: Partial<Report> }): ReactNode {
  const navigation = useAppNavigation();
  const orgZone = useMembership()?.timezone ?? deviceTimeZone();
  const sources = useSources();
  const [defaults] = useState(() => dailyFromTomorrow(orgZone));
  const form = useEditForm(newReportSchema, report, { ...defaults, ...report }, async (fields, original) => {
    const id = await saveReport(fields, original);
    if (report.id) navigation.goBack();
    else navigation.replace('Report', { id });
  });
  const { control } = form;
  const source = useController({ control, name: 'source_id' });
  const schedule = useController({ control, name: 'schedule' });
  const firstRun = useController({ control, name: 'first_run_local' });
  const recipients = useController({ control, name: 'recipients' });

  function chooseSource(id: string): void {
    const chosen = sources?.find(({ value }) => value === id);
    if (!chosen) return;
    form.setValue('source_type', chosen.kind);
    if (!form.getValues('name')) form.setValue('name', chosen.label, { shouldValidate: true });
    source.field.onChange(id);
  }

  function chooseSchedule(chosen: ScheduleName): void {
    schedule.field.onChange(chosen);
    if (chosen !== 'custom') form.setValue('custom_interval_min', null, { shouldValidate: true });
  }

  return (
    <FormScreen form={form} title={report.id ? 'Edit report' : 'Add report'}>
      <Select
        label="Source"
        hint={
          sources?.length === 0
            ? 'Make a dashboard or a graph first, on the Dashboards tab.'
            : 'Each graph covers its own time range.'
        }
        options={sources ?? []}
        value={source.field.value}
        error={source.fieldState.error?.message}
        onChange={chooseSource}
      />
      <FormText form={form} name="name" label="Name" />
      <FormSelect form={form} name="format" label="Format" options={FORMAT_OPTIONS} />
      <Select label="Schedule" options={SCHEDULE_OPTIONS} value={schedule.field.value} onChange={chooseSchedule} />
      {schedule.field.value === 'custom' && (
        <FormNumber form={form} name="custom_interval_min" label="Every" unit="min" />
      )}
      <DateTimeField
        label="First run"
        hint="On the clocks of the time zone below. Later runs are counted from it."
        value={dayjs(firstRun.field.value).toISOString()}
        error={firstRun.fieldState.error?.message}
        onChange={(instant) => firstRun.field.onChange(dayjs(instant).format(LOCAL_TIME_FORMAT))}
      />
      <FormTimeZone form={form} name="timezone" />
      <RecipientsField
        value={recipients.field.value ?? []}
        error={recipients.fieldState.error}
        onChange={recipients.field.onChange}
      />
    </FormScreen>
  );
}

export function ReportEditorScreen({ route: { params = {} } }: ScreenProps<'ReportEditor'>): ReactNode {
  const { id, name = '', sourceType = 'dashboard', sourceId } = params;
  if (!id) return <ReportForm report={{ name, source_type: sourceType, source_id: sourceId }} />;
  return (
    <WithSaved kind={REPORT} id={id}>
      {(report) => <ReportForm report={report} />}
    </WithSaved>
  );
}
