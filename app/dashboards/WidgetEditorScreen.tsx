import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';

import { FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Segmented } from '@/components/ui/Choices';
import { WithSaved } from '@/components/WithSaved';
import { WIDGET_TYPES, widgetSchema, widgetTypeField, type Dashboard, type Widget } from '@/domain/dashboards/schemas';
import { PLOT_DEFAULTS } from '@/domain/graphs/schemas';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { changeDashboard } from '@/store/dashboards';

import { ChannelsField, GraphOptionFields } from './fields';
import { DASHBOARD } from './kinds';
import { Preview } from './Preview';

const NEW_WIDGET: Widget = { type: 'line', title: '', channel_ids: [], ...PLOT_DEFAULTS };
const TYPE_OPTIONS = widgetTypeField.options.map((value) => ({ value, label: WIDGET_TYPES[value].label }));

const formSchema = widgetSchema.refine((widget) => widget.channel_ids.length > 0, {
  path: ['channel_ids'],
  error: 'Choose a channel',
});

function WidgetForm({ dashboard, index }: { dashboard: Dashboard; index: number }): ReactNode {
  const navigation = useAppNavigation();
  const [original] = useState<Widget | undefined>(dashboard.widgets[index]);
  const form = useAppForm(formSchema, original ?? NEW_WIDGET, async (widget) => {
    const widgets = [...dashboard.widgets];
    // If someone has moved or changed the widget meanwhile, this one is added, so that neither's work is lost.
    widgets[original && isEqual(widgets[index], original) ? index : widgets.length] = widget;
    await changeDashboard(dashboard, { widgets });
    navigation.goBack();
  });
  const { field: type } = useController({ control: form.control, name: 'type' });
  return (
    <FormScreen form={form} title={original ? 'Edit widget' : 'Add widget'}>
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
      {(dashboard) => <WidgetForm dashboard={dashboard} index={Number(params.index ?? -1)} />}
    </WithSaved>
  );
}
