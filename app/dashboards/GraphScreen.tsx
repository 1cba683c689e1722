import { useState, type ReactNode } from 'react';

import { RangedGraph } from '@/components/graphs/RangedGraph';
import { PendingNotice } from '@/components/PendingNotice';
import { Screen } from '@/components/ui/Screen';
import { WithSaved } from '@/components/WithSaved';
import type { Plot } from '@/domain/graphs/schemas';
import type { ScreenProps } from '@/hooks/useAppNavigation';

import { SAVED_GRAPH } from './kinds';
import { ViewActions } from './ViewActions';

/** Anyone can look at another range without changing the saved one. */
function Explorer({ plot }: { plot: Plot }): ReactNode {
  const [range, setRange] = useState(plot.range);
  return <RangedGraph plot={{ ...plot, range }} onRange={setRange} />;
}

export function GraphScreen({ route }: ScreenProps<'Graph'>): ReactNode {
  return (
    <WithSaved kind={SAVED_GRAPH} id={route.params.id}>
      {(graph) => (
        <Screen
          title={graph.name}
          broad
          actions={<ViewActions kind="graph" view={graph} channelIds={graph.channel_ids} />}
        >
          <PendingNotice of={graph} />
          <Explorer key={JSON.stringify(graph.range)} plot={graph} />
        </Screen>
      )}
    </WithSaved>
  );
}
