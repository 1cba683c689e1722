import { useState, type ReactNode } from 'react';

import { PendingNotice } from '@/components/PendingNotice';
import { ReadView } from '@/components/ReadView';
import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmDialog, Menu } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { WithSaved } from '@/components/WithSaved';
import { formatMoment } from '@/domain/clockText';
import { countOf } from '@/domain/measures/format';
import { listReportRuns } from '@/domain/reports/calls';
import { describeSchedule, nextRunAfter } from '@/domain/reports/schedule';
import type { Report, ReportRun } from '@/domain/reports/schemas';
import { MINUTE } from '@/domain/time';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { useHasRole } from '@/hooks/useSession';
import type { MaybePending } from '@/hooks/useWithQueued';
import { removeReport, runReportNow } from '@/store/writes/reports';

import { FileRow } from './FileRow';
import { REPORT } from './kind';
import { useSources } from './useSources';

const RUN_BADGES = {
  running: { label: 'Running', tone: 'info', icon: 'progress-clock' },
  ok: { label: 'OK', tone: 'ok', icon: 'check-circle' },
  failed: { label: 'Failed', tone: 'alarm', icon: 'alert-octagon' },
} as const;

function RunCard({ run, timeZone }: { run: ReportRun; timeZone: string }): ReactNode {
  const { label, tone, icon } = RUN_BADGES[run.status];
  const status = (
    <Row gap="xs">
      <Icon name={icon} size={16} colour={tone} />
      <Text variant="small" colour={tone}>
        {label}
      </Text>
    </Row>
  );
  return (
    <Card flush edge={tone}>
      <ListRow title={formatMoment(run.ts, timeZone)} detail={run.note} trailing={status} />
      {run.files.map((file) => (
        <FileRow key={file.id} file={file} />
      ))}
    </Card>
  );
}

function Runs({ report }: { report: Report }): ReactNode {
  return (
    <ReadView read={useRead(listReportRuns, { params: report }, { cache: true })}>
      {({ items }) =>
        items.length > 0 ? (
          items.map((run) => <RunCard key={run.id} run={run} timeZone={report.timezone} />)
        ) : (
          <Text variant="small" colour="muted">
            It has not run yet. Each run is listed here, with its file.
          </Text>
        )
      }
    </ReadView>
  );
}

function ReportView({ report }: { report: MaybePending<Report> }): ReactNode {
  const { id, name, recipients, timezone } = report;
  const { navigate, goBack } = useAppNavigation();
  const mayEdit = useHasRole('operator');
  const source = useSources()?.find(({ value }) => value === report.source_id);
  const nextRun = nextRunAfter(report, useNow(MINUTE));
  const [run, busy] = useAction(() => runReportNow(report));
  const [deleting, setDeleting] = useState(false);
  const actions = (
    <>
      <IconButton icon="pencil" label="Edit report" onPress={() => navigate('ReportEditor', { id })} />
      <Menu
        actions={[{ label: 'Delete report', icon: 'delete-outline', danger: true, onPress: () => setDeleting(true) }]}
      />
    </>
  );
  return (
    <Screen title={name} actions={mayEdit && actions}>
      <PendingNotice of={report} />
      <Card flush>
        <ListRow
          icon={source?.icon ?? 'file-chart'}
          title={source?.label ?? `A ${report.source_type} that you cannot open`}
          detail={`Sent as ${report.format.toUpperCase()}`}
          onPress={source && (() => navigate(source.kind === 'graph' ? 'Graph' : 'Dashboard', { id: source.value }))}
        />
        <ListRow
          icon="calendar-clock"
          title={describeSchedule(report)}
          detail={`Next on ${formatMoment(nextRun, timezone)} · ${timezone.replaceAll('_', ' ')}`}
        />
        <ListRow
          icon="email"
          title={countOf(recipients.length, 'recipient')}
          detail={recipients.join(', ') || 'Its files are only kept here'}
        />
      </Card>
      {mayEdit && <Button icon="send" label="Run now" busy={busy} onPress={run} />}
      <SectionHeader title="Past runs" />
      <Runs report={report} />
      {deleting && (
        <ConfirmDialog
          danger
          title={`Delete ${name}?`}
          message="It is no longer sent, and the files of its past runs are deleted."
          confirmLabel="Delete"
          onConfirm={() => removeReport(report).then(goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  return (
    <WithSaved kind={REPORT} id={route.params.id}>
      {(report) => <ReportView report={report} />}
    </WithSaved>
  );
}
