import type { ReactNode } from 'react';

import { SavedList } from '@/components/SavedList';
import { FloatingButton } from '@/components/ui/Button';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { listReports } from '@/domain/reports/calls';
import { describeSchedule } from '@/domain/reports/schedule';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useHasRole } from '@/hooks/useSession';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactNode {
  const mayEdit = useHasRole('operator');
  const emptyText = mayEdit
    ? 'Make one to email a dashboard or a graph on a schedule, as PDF or CSV.'
    : 'Reports that are addressed to you appear here.';
  return (
    <Screen
      title="Reports"
      holdsList
      floating={mayEdit && <FloatingButton label="Add report" onPress={() => navigation.navigate('ReportEditor')} />}
    >
      <SavedList call={listReports} empty={<EmptyState icon="file-chart" title="No reports yet" text={emptyText} />}>
        {(report) => {
          const failed = report.last_status === 'failed';
          const detail = [
            describeSchedule(report),
            report.format.toUpperCase(),
            failed && 'last run failed',
            report.pending,
          ];
          return (
            <ListRow
              leading={failed ? <IconTile name="alert" colour="warning" /> : <IconTile name="file-chart" />}
              title={report.name}
              detail={detail.filter(Boolean).join(' · ')}
              onPress={() => navigation.navigate('Report', { id: report.id })}
            />
          );
        }}
      </SavedList>
    </Screen>
  );
}
