import type { ReactNode } from 'react';

import { aroundExtreme, findSpike } from '@/domain/corrections/spike';
import { splitChannelId } from '@/domain/devices/channelId';
import type { Line } from '@/domain/graphs/lines';
import type { Period } from '@/domain/graphs/ranges';
import { countOf, formatValue } from '@/domain/measures/format';
import { toIso } from '@/domain/time';
import { useEstate } from '@/hooks/useEstate';
import { useRawReadings } from '@/hooks/useRawReadings';
import { useHasRole } from '@/hooks/useSession';
import { serverNow } from '@/store/server/clock';

import type { MenuActions } from '../ui/Dialog';
import { CorrectionDialog, type CorrectionDraft } from './CorrectionDialog';

interface SelectedSpan {
  lines: Line[];
  timeZone: string;
  span: Period;
}

/** The ways to correct a span of a graph, for those who may. `show` is given the dialog, and then null. */
export function useCorrectionActions(
  { lines, timeZone, span }: SelectedSpan,
  show: (dialog: ReactNode) => void,
): MenuActions {
  const { devices, sites } = useEstate('devices', 'sites');
  const isOperator = useHasRole('operator');
  const own = lines.flatMap((line) => {
    const { deviceId, slot } = splitChannelId(line.channel_id);
    const device = devices.get(deviceId);
    const channel = device?.channels.find((each) => each.slot === slot);
    return isOperator && device && channel && !sites.get(device.site_id)?.shared_by ? { line, channel } : [];
  });
  // On a year's graph a fingertip covers weeks, so the spike itself is looked for among the readings.
  const sole = own.length === 1 && own[0].channel.kind !== 'state' ? own[0] : undefined;
  const around = useRawReadings(sole?.line.channel_id, sole && aroundExtreme(sole.line, span));
  const spike =
    sole && around && findSpike(around, { from: span.from - sole.line.bucket, to: span.to + sole.line.bucket });
  if (own.length === 0) return [];

  function open(action: CorrectionDraft['action'], { from, to }: Period, reason = ''): void {
    const draft = { action, reason, from: toIso(from), to: toIso(Math.min(to, serverNow())) };
    show(
      <CorrectionDialog
        draft={draft}
        lines={own.map(({ line }) => line)}
        timeZone={timeZone}
        onClose={() => show(null)}
      />,
    );
  }
  return [
    spike !== undefined &&
      sole !== undefined && {
        label: 'Leave out only the spike',
        detail: `${formatValue(spike.peak.value, sole.channel, sole.line.system)} · ${countOf(spike.count, 'reading')}`,
        icon: 'pulse',
        onPress: () => open('exclude', spike, 'Spike'),
      },
    { label: 'Leave these readings out', icon: 'eye-off-outline', onPress: () => open('exclude', span) },
    { label: 'Correct an offset or drift', icon: 'tune-vertical', onPress: () => open('offset', span) },
  ];
}
