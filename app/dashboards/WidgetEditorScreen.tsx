import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';

import { FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Segmented } from '@/components/ui/Choices';
import { WithSaved } from '@/components/WithSaved';
import { WIDGET_TYPES, widgetSchema, widgetTypeField, type Dashboard, type Widget } from '@/domain/dashboards/schemas';
import { withWidgetIds } from '@/domain/dashboards/widgetChanges';
import { PLOT_DEFAULTS } from '@/domain/graphs/schemas';
import { changesBetween } from '@/domain/patches';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { changeDashboard } from '@/store/writes/dashboards';
import { newId } from '@/store/writes/ids';

import { ChannelsField, GraphOptionFields } from './fields';
import { DASHBOARD } from './kinds';
import { Preview } from './Preview';

const NEW_WIDGET: Widget = { type: 'line', title: '', channel_ids: [], ...PLOT_DEFAULTS };
const TYPE_OPTIONS = widgetTypeField.options.map((value) => ({ value, label: WIDGET_TYPES[value].label }));

const formSchema = widgetSchema.refine((widget) => widget.channel_ids.length > 0, {
  path: ['channel_ids'],
  error: 'Choose a channel',
});

function WidgetForm({ dashboard, id }: { dashboard: Dashboard; id?: string }): ReactNode {
  const navigation = useAppNavigation();
  const widget = withWidgetIds(dashboard.widgets).find((each) => each.id === id);
  const form = useEditForm(formSchema, widget, widget ?? NEW_WIDGET, async (fields, original) => {
    const change = original
      ? { change_widget: { ...changesBetween(original, fields), id: original.id } }
      : { add_widget: { ...fields, id: newId() } };
    await changeDashboard(dashboard, change);
    navigation.goBack();
  });
  const { field: type } = useController({ control: form.control, name: 'type' });
  return (
    <FormScreen form={form} title={widget ? 'Edit widget' : 'Add widget'}>
      <FormProvider {...form}>
        <Segmented label="Type of widget" options={TYPE_OPTIONS} value={type.value} onChange={type.onChange} />
        <FormText form={form} name="title" label="Title" placeholder={WIDGET_TYPES[type.value].label} />
        <ChannelsField most={WIDGET_TYPES[type.value].mostChannels} />
        {type.value === 'line' && <GraphOptionFields />}
        <Preview />
      </FormProvider>
    </FormScreen>
  );
}

export function WidgetEditorScreen({ route: { params } }: ScreenProps<'WidgetEditor'>): ReactNode {
  return (
    <WithSaved kind={DASHBOARD} id={params.dashboardId}>
      {(dashboard) => <WidgetForm dashboard={dashboard} id={params.id} />}
    </WithSaved>
  );
}
