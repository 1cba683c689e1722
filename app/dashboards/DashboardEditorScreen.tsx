import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormScreen } from '@/components/form/FormScreen';
import { WithSaved } from '@/components/WithSaved';
import { dashboardFields, type Dashboard } from '@/domain/dashboards/schemas';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { addDashboard, changeDashboard } from '@/store/dashboards';

import { NameFields } from './fields';
import { DASHBOARD } from './kinds';

const formSchema = dashboardFields.omit({ widgets: true });

function DashboardForm({ dashboard }: { dashboard?: Dashboard }): ReactNode {
  const navigation = useAppNavigation();
  const form = useAppForm(formSchema, dashboard ?? { name: '', visibility: 'team' }, async (fields) => {
    if (!dashboard) return navigation.replace('Dashboard', { id: await addDashboard(fields) });
    await changeDashboard(dashboard, fields);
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
