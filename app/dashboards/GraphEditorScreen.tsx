import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormScreen } from '@/components/form/FormScreen';
import { WithSaved } from '@/components/WithSaved';
import { graphFields, type SavedGraph } from '@/domain/dashboards/schemas';
import { rangeIn } from '@/domain/graphs/ranges';
import { MAX_LINES, PLOT_DEFAULTS } from '@/domain/graphs/schemas';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { saveGraph } from '@/store/writes/dashboards';

import { ChannelsField, GraphOptionFields, NameFields } from './fields';
import { SAVED_GRAPH } from './kinds';
import { Preview } from './Preview';

function GraphForm({ graph }: { graph: Partial<SavedGraph> }): ReactNode {
  const navigation = useAppNavigation();
  const values = { ...PLOT_DEFAULTS, visibility: 'team' as const, ...graph };
  const form = useEditForm(graphFields, graph, values, async (fields, original) => {
    const id = await saveGraph(fields, original);
    if (graph.id) navigation.goBack();
    else navigation.replace('Graph', { id });
  });
  return (
    <FormScreen form={form} title={graph.id ? 'Edit graph' : 'Add graph'}>
      <FormProvider {...form}>
        <NameFields ownerId={graph.owner_id} />
        <ChannelsField most={MAX_LINES} />
        <GraphOptionFields />
        <Preview />
      </FormProvider>
    </FormScreen>
  );
}

export function GraphEditorScreen({ route: { params = {} } }: ScreenProps<'GraphEditor'>): ReactNode {
  if (params.id) {
    return (
      <WithSaved kind={SAVED_GRAPH} id={params.id}>
        {(graph) => <GraphForm graph={graph} />}
      </WithSaved>
    );
  }
  const range = rangeIn(params) ?? PLOT_DEFAULTS.range;
  return <GraphForm graph={{ name: params.name ?? '', channel_ids: params.channelIds?.split(',') ?? [], range }} />;
}
