import type { ReactNode } from 'react';

import type { Range } from '@/domain/graphs/ranges';
import type { Plot } from '@/domain/graphs/schemas';

import { Card } from '../ui/Layout';
import { Graph } from './Graph';
import { RangeField, rangeProblem } from './RangeField';

/** A graph on a card, under the buttons that change its range. */
export function RangedGraph({ plot, onRange }: { plot: Plot; onRange(range: Range): void }): ReactNode {
  return (
    <>
      <RangeField channelIds={plot.channel_ids} value={plot.range} onChange={onRange} />
      {!rangeProblem(plot.range) && (
        <Card>
          <Graph plot={plot} onRange={onRange} />
        </Card>
      )}
    </>
  );
}
