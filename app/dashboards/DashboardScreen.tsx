import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingNotice } from '@/components/PendingNotice';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog, type MenuActions } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { WithSaved } from '@/components/WithSaved';
import { SPACE } from '@/constants/theme';
import { MAX_WIDGETS, widgetTitle, type Dashboard } from '@/domain/dashboards/schemas';
import { withWidgetIds, type PlacedWidget } from '@/domain/dashboards/widgetChanges';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useHasRole } from '@/hooks/useSession';
import { useIsWide } from '@/hooks/useTheme';
import type { MaybePending } from '@/hooks/useWithQueued';
import { changeDashboard } from '@/store/writes/dashboards';

import { DASHBOARD } from './kinds';
import { ViewActions } from './ViewActions';
import { WidgetCard } from './WidgetCard';

function DashboardView({ dashboard }: { dashboard: MaybePending<Dashboard> }): ReactNode {
  const { id: dashboardId, name } = dashboard;
  const widgets = useMemo(() => withWidgetIds(dashboard.widgets), [dashboard.widgets]);
  const { navigate } = useAppNavigation();
  const mayEdit = useHasRole('operator');
  const isGrid = useIsWide() && widgets.length > 1;
  const [removal, setRemoval] = useState<PlacedWidget>();
  const [move] = useAction(({ id }: PlacedWidget, by: number) =>
    changeDashboard(dashboard, { move_widget: { id, by } }),
  );

  const actionsOf = (widget: PlacedWidget, index: number): MenuActions => [
    {
      label: 'Edit widget',
      icon: 'pencil',
      onPress: () => navigate('WidgetEditor', { dashboardId, id: widget.id }),
    },
    index > 0 && { label: 'Move earlier', icon: 'arrow-up', onPress: () => move(widget, -1) },
    index < widgets.length - 1 && { label: 'Move later', icon: 'arrow-down', onPress: () => move(widget, 1) },
    {
      label: 'Remove widget',
      icon: 'delete-outline',
      danger: true,
      onPress: () => setRemoval(widget),
    },
  ];

  const addButton = mayEdit && widgets.length < MAX_WIDGETS && (
    <Button
      kind={widgets.length > 0 ? 'secondary' : 'primary'}
      icon="plus"
      label="Add widget"
      onPress={() => navigate('WidgetEditor', { dashboardId })}
    />
  );

  return (
    <Screen
      title={name}
      broad
      actions={
        <ViewActions kind="dashboard" view={dashboard} channelIds={widgets.flatMap((widget) => widget.channel_ids)} />
      }
    >
      <PendingNotice of={dashboard} />
      {widgets.length === 0 && (
        <EmptyState
          icon="view-dashboard"
          title="No widgets yet"
          text={
            mayEdit
              ? 'Add a line graph, a value tile or a status list.'
              : 'Nothing from your sites is on this dashboard.'
          }
        >
          {addButton}
        </EmptyState>
      )}
      <View style={styles.grid}>
        {widgets.map((widget, index) => (
          <View key={widget.id} style={[styles.cell, isGrid && styles.half]}>
            <WidgetCard widget={widget} actions={mayEdit ? actionsOf(widget, index) : []} />
          </View>
        ))}
      </View>
      {widgets.length > 0 && addButton}
      {removal && (
        <ConfirmDialog
          danger
          title={`Remove ${widgetTitle(removal)}?`}
          message="Its readings are kept."
          confirmLabel="Remove"
          onConfirm={() => changeDashboard(dashboard, { remove_widget: { id: removal.id } })}
          onClose={() => setRemoval(undefined)}
        />
      )}
    </Screen>
  );
}

export function DashboardScreen({ route }: ScreenProps<'Dashboard'>): ReactNode {
  return (
    <WithSaved kind={DASHBOARD} id={route.params.id}>
      {(dashboard) => <DashboardView dashboard={dashboard} />}
    </WithSaved>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.m / 2 },
  cell: { width: '100%', padding: SPACE.m / 2 },
  half: { width: '50%' },
});
