import type { ReactNode } from 'react';

import { deviceIdsOf } from '@/domain/graphs/channelSearch';
import type { FixedRange, Period } from '@/domain/graphs/ranges';
import { formatSiteClock } from '@/domain/graphs/timeAxis';
import { countOf } from '@/domain/measures/format';
import { getStats } from '@/domain/sums/stats';
import { MINUTE, toIso } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { useHasRole } from '@/hooks/useSession';

import { useCorrectionActions } from '../corrections/useCorrectionActions';
import { ActionsDialog, type MenuActions } from '../ui/Dialog';
import type { GraphContent } from './useGraph';

interface SpanDialogProps {
  content: GraphContent;
  span: Period;
  onZoom(range: FixedRange): void;
  /** Shows a dialog that outlasts this one. */
  onFollowUp(dialog: ReactNode): void;
  onClose(): void;
}

/** What can be done with the span that was dragged out on a graph. */
export function SpanDialog({
  content: { lines, timeZone },
  span,
  onZoom,
  onFollowUp,
  onClose,
}: SpanDialogProps): ReactNode {
  const { navigate } = useAppNavigation();
  const now = useNow(MINUTE);
  const range = { from: toIso(span.from), to: toIso(span.to) };
  const channelIds = lines.map((line) => line.channel_id);
  const stats = useRead(getStats, lines.length === 1 ? { params: { id: channelIds[0] }, query: range } : null).data;
  const actions: MenuActions = [
    { label: 'Zoom in', icon: 'magnify-plus-outline', onPress: () => onZoom(range) },
    ...useCorrectionActions({ lines, timeZone, span }, onFollowUp),
    useHasRole('operator') && {
      label: 'Add event',
      icon: 'calendar-plus',
      onPress: () =>
        navigate('EventEditor', { deviceIds: deviceIdsOf(channelIds).join(), at: range.from, until: range.to }),
    },
  ];
  return (
    <ActionsDialog
      title={[span.from, span.to].map((time) => formatSiteClock(time, timeZone, now)).join(' to ')}
      detail={stats ? `${countOf(stats.count, 'reading')} · site time` : 'Site time'}
      actions={actions}
      onClose={onClose}
    />
  );
}
