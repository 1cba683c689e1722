import { useState, type ReactNode } from 'react';

import { RangedGraph } from '@/components/graphs/RangedGraph';
import { PendingNotice } from '@/components/PendingNotice';
import { Screen } from '@/components/ui/Screen';
import { WithSaved } from '@/components/WithSaved';
import type { SavedGraph } from '@/domain/dashboards/schemas';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import type { MaybePending } from '@/hooks/useWithQueued';

import { SAVED_GRAPH } from './kinds';
import { ViewActions } from './ViewActions';

/** Anyone can look at another range without changing the saved one. */
function Explorer({ graph }: { graph: MaybePending<SavedGraph> }): ReactNode {
  const [range, setRange] = useState(graph.range);
  const actions = <ViewActions kind="graph" view={graph} channelIds={graph.channel_ids} range={range} />;
  return (
    <Screen title={graph.name} broad actions={actions}>
      <PendingNotice of={graph} />
      <RangedGraph plot={{ ...graph, range }} onRange={setRange} />
    </Screen>
  );
}

export function GraphScreen({ route }: ScreenProps<'Graph'>): ReactNode {
  return (
    <WithSaved kind={SAVED_GRAPH} id={route.params.id}>
      {(graph) => <Explorer key={JSON.stringify(graph.range)} graph={graph} />}
    </WithSaved>
  );
}
