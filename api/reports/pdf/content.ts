import { readGraphData } from '@/api/dashboards/graphData';
import { visibleChannels, type VisibleChannel } from '@/api/fleet/channels';
import { loadStates } from '@/api/fleet/load';
import type { Db } from '@/api/platform/database/types';
import type { Scope } from '@/api/platform/scope';
import type { Widget } from '@/domain/dashboards/schemas';
import type { Status } from '@/domain/devices/status';
import { latestOf, type LatestValue } from '@/domain/devices/view';
import type { GraphData } from '@/domain/graphs/schemas';
import type { UnitSystem } from '@/domain/measures/units';

export interface ChannelNow {
  channel: VisibleChannel;
  status: Status;
  latest: LatestValue | null;
}

export type Section = { widget: Widget } & ({ graph: GraphData } | { table: ChannelNow[] });

/** All that the PDF shows, as plain data that can be handed to a thread. */
export interface PdfContent {
  title: string;
  orgName: string;
  time: number;
  timeZone: string;
  units: UnitSystem;
  sections: Section[];
}

export async function readSection(db: Db, scope: Scope, widget: Widget, now: number): Promise<Section> {
  if (widget.type === 'line')
    return {
      widget,
      graph: await readGraphData(db, scope, widget, now),
    };
  const channels = await visibleChannels(db, scope, widget.channel_ids);
  const states = await loadStates(
    db,
    scope,
    channels.map((channel) => channel.device_id),
    now,
  );
  const table = channels.flatMap((channel) => {
    const state = states.find(({ id }) => id === channel.device_id);
    return state ? { channel, status: state.status, latest: latestOf(channel, state, channel, now) } : [];
  });
  return { widget, table };
}

export function hasContent(section: Section): boolean {
  return 'graph' in section ? section.graph.series.some(({ points }) => points.length > 0) : section.table.length > 0;
}
