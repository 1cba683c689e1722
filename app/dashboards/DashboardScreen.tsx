import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingNotice } from '@/components/PendingNotice';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog, type MenuActions } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { WithSaved } from '@/components/WithSaved';
import { SPACE } from '@/constants/theme';
import { MAX_WIDGETS, widgetTitle, type Dashboard, type Widget } from '@/domain/dashboards/schemas';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useHasRole } from '@/hooks/useSession';
import { useIsWide } from '@/hooks/useTheme';
import type { MaybePending } from '@/hooks/useWithQueued';
import { changeDashboard } from '@/store/dashboards';

import { DASHBOARD } from './kinds';
import { ViewActions } from './ViewActions';
import { WidgetCard } from './WidgetCard';

function DashboardView({ dashboard }: { dashboard: MaybePending<Dashboard> }): ReactNode {
  const { id: dashboardId, name, widgets } = dashboard;
  const { navigate } = useAppNavigation();
  const mayEdit = useHasRole('operator');
  const isGrid = useIsWide() && widgets.length > 1;
  const [removal, setRemoval] = useState<{ title: string; others: Widget[] }>();
  const without = (index: number): Widget[] => widgets.filter((_widget, other) => other !== index);
  const [move] = useAction((from: number, to: number) => {
    const moved = without(from);
    moved.splice(to, 0, widgets[from]);
    return changeDashboard(dashboard, { widgets: moved });
  });

  const actionsOf = (index: number): MenuActions => [
    {
      label: 'Edit widget',
      icon: 'pencil',
      onPress: () => navigate('WidgetEditor', { dashboardId, index: String(index) }),
    },
    index > 0 && { label: 'Move earlier', icon: 'arrow-up', onPress: () => move(index, index - 1) },
    index < widgets.length - 1 && { label: 'Move later', icon: 'arrow-down', onPress: () => move(index, index + 1) },
    {
      label: 'Remove widget',
      icon: 'delete-outline',
      danger: true,
      onPress: () => setRemoval({ title: widgetTitle(widgets[index]), others: without(index) }),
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
          <View key={index} style={[styles.cell, isGrid && styles.half]}>
            <WidgetCard widget={widget} actions={mayEdit ? actionsOf(index) : []} />
          </View>
        ))}
      </View>
      {widgets.length > 0 && addButton}
      {removal && (
        <ConfirmDialog
          danger
          title={`Remove ${removal.title}?`}
          message="Its readings are kept."
          confirmLabel="Remove"
          onConfirm={() => changeDashboard(dashboard, { widgets: removal.others })}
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
