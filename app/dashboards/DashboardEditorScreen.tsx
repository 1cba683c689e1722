import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormScreen } from '@/components/form/FormScreen';
import { WithSaved } from '@/components/WithSaved';
import { dashboardFields, type Dashboard } from '@/domain/dashboards/schemas';
import { changesBetween } from '@/domain/patches';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { addDashboard, changeDashboard } from '@/store/writes/dashboards';

import { NameFields } from './fields';
import { DASHBOARD } from './kinds';

const formSchema = dashboardFields.omit({ widgets: true });
const NEW_DASHBOARD = { name: '', visibility: 'team' } as const;

function DashboardForm({ dashboard }: { dashboard?: Dashboard }): ReactNode {
  const navigation = useAppNavigation();
  const form = useEditForm(formSchema, dashboard, dashboard ?? NEW_DASHBOARD, async (fields, original) => {
    if (!dashboard || !original) return navigation.replace('Dashboard', { id: await addDashboard(fields) });
    await changeDashboard(dashboard, changesBetween(original, fields));
    navigation.goBack();
  });
  return (
    <FormScreen form={form} title={dashboard ? 'Edit dashboard' : 'Add dashboard'}>
      <FormProvider {...form}>
        <NameFields ownerId={dashboard?.owner_id} />
      </FormProvider>
    </FormScreen>
  );
}

export function DashboardEditorScreen({ route: { params } }: ScreenProps<'DashboardEditor'>): ReactNode {
  if (!params?.id) return <DashboardForm />;
  return (
    <WithSaved kind={DASHBOARD} id={params.id}>
      {(dashboard) => <DashboardForm dashboard={dashboard} />}
    </WithSaved>
  );
}
