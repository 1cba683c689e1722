import { sortBy } from 'es-toolkit';

import type { MeasuredChannel, MeasuredDevice } from '../../devices/measured';
import type { FigureSpec } from './specs';

function channelsOf<Channel extends MeasuredChannel>(device: MeasuredDevice<Channel>, spec: FigureSpec): Channel[] {
  const { quantities, otherwise, unless } = spec;
  // A channel that has never reported may still have imported history, which a period can use.
  const channels = device.channels.filter(({ latest }) => latest || (spec.period && quantities.length > 0));
  // The channel heard most recently stands for the device, since others may be sent only now and then.
  if (quantities.length === 0) return sortBy(channels, [({ latest }) => latest?.ts]).slice(-1);
  if (channels.some(({ quantity }) => quantity === unless)) return [];
  const wanted = channels.filter(({ quantity }) => quantity && quantities.includes(quantity));
  const standIns = channels.filter(({ quantity, latest }) => quantity === otherwise && latest);
  return standIns.length === 0 || wanted.some(({ latest }) => latest) ? wanted : standIns;
}

/** The outermost meter that counts what this one does. Meters that name each other agree on one of them. */
function mainMeterOf<Channel extends MeasuredChannel>(channel: Channel, meters: Map<string, Channel>): Channel {
  const path = [channel];
  for (;;) {
    const last = path[path.length - 1];
    const outer = meters.get(last.part_of ?? '');
    if (!outer) return last;
    if (path.includes(outer)) return path.slice(path.indexOf(outer)).reduce((a, b) => (a.id < b.id ? a : b));
    path.push(outer);
  }
}

/** The channels behind a figure, and the meters that are passed over as parts of a main one that `isHeard`. */
export function channelsFor<Channel extends MeasuredChannel>(
  spec: FigureSpec,
  devices: MeasuredDevice<Channel>[],
  isHeard: (channel: Channel) => boolean,
): { channels: Channel[]; parts: Channel[] } {
  const all = devices.flatMap((device) => channelsOf(device, spec));
  const preferred = devices.filter(({ type }) => type === spec.prefer).flatMap((device) => channelsOf(device, spec));
  const chosen = preferred.some(({ latest }) => latest) ? preferred : all;
  if (spec.combine !== 'sum') return { channels: chosen, parts: [] };
  const meters = new Map(all.filter(isHeard).map((channel) => [channel.id, channel]));
  const mains = new Set(chosen.map((channel) => mainMeterOf(channel, meters)));
  return { channels: [...mains], parts: chosen.filter((channel) => !mains.has(channel)) };
}
