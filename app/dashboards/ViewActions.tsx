import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { ConfirmDialog, Menu } from '@/components/ui/Dialog';
import type { Dashboard, ViewKind } from '@/domain/dashboards/schemas';
import { deviceIdsOf } from '@/domain/graphs/channelSearch';
import { rangeParams, type Range } from '@/domain/graphs/ranges';
import { MAX_LINES } from '@/domain/graphs/schemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasRole } from '@/hooks/useSession';
import { removeView } from '@/store/writes/dashboards';

interface ViewActionsProps {
  kind: ViewKind;
  view: Pick<Dashboard, 'id' | 'name'>;
  channelIds: string[];
  /** The range on screen, which an export starts from. */
  range?: Range;
}

/** The header buttons of a dashboard or a saved graph. */
export function ViewActions({ kind, view, channelIds, range }: ViewActionsProps): ReactNode {
  const { navigate, goBack } = useAppNavigation();
  const [deleting, setDeleting] = useState(false);
  const source = { sourceType: kind, sourceId: view.id };
  const exportReadings = {
    label: 'Export readings',
    icon: 'download',
    onPress: () => navigate('ExportView', { ...source, ...(range && rangeParams(range)) }),
  } as const;
  if (!useHasRole('operator')) return <IconButton {...exportReadings} />;
  const deviceIds = deviceIdsOf(channelIds).slice(0, MAX_LINES).join();
  return (
    <>
      <IconButton
        icon="pencil"
        label={`Edit ${kind}`}
        onPress={() => navigate(kind === 'graph' ? 'GraphEditor' : 'DashboardEditor', { id: view.id })}
      />
      <Menu
        actions={[
          { label: 'Add event', icon: 'flag-plus', onPress: () => navigate('EventEditor', { deviceIds }) },
          {
            label: 'Schedule a report',
            icon: 'file-chart',
            onPress: () => navigate('ReportEditor', { ...source, name: view.name }),
          },
          exportReadings,
          { label: `Delete ${kind}`, icon: 'delete-outline', danger: true, onPress: () => setDeleting(true) },
        ]}
      />
      {deleting && (
        <ConfirmDialog
          danger
          title={`Delete ${view.name}?`}
          message="The readings are kept. Reports built from it will fail until they are given another source."
          confirmLabel="Delete"
          onConfirm={() => removeView(kind, view).then(goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
