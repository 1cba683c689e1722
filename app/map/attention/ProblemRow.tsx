import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { DeviceRow, useShownValue, ValueWithAge } from '@/components/DeviceRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { watchedChannel } from '@/domain/alerts/describe';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import type { Problem } from '@/domain/map/problems';
import { formatAge } from '@/domain/measures/format';
import { useEntity, useIsPending } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import type { MapTarget } from '@/map/protocol';

const NO_BREAK_SPACE = '\u00a0';

interface ProblemRowProps {
  problem: Problem;
  showSite?: boolean;
  /** Under a row that names the problem, it goes by its device's name. */
  inGroup: boolean;
  onShow(target: MapTarget): void;
}

function ValueInBreach({ device, channel }: { device: DeviceProfile; channel: ChannelSpec }): ReactNode {
  const shown = useShownValue(device, channel);
  return <ValueWithAge {...shown} colour={shown.stale ? 'muted' : shown.colour} />;
}

/** What is wrong, where, and for how long. Each overview makes its problems anew, so they are compared by content. */
export const ProblemRow = memo(
  function ProblemRow({
    problem: { device, title, since, alert },
    showSite,
    inGroup,
    onShow,
  }: ProblemRowProps): ReactNode {
    const site = useEntity('sites', showSite ? device.site_id : null);
    const now = useNow();
    const pending = useIsPending(alert?.id ?? '');
    const channel = alert && watchedChannel(device, alert.channel_id);
    const age = since !== null && formatAge(now - since).replace(' ', NO_BREAK_SPACE);
    const detail = [
      !inGroup && device.name,
      site?.name,
      channel && age,
      alert?.state !== 'active' && alert?.state,
      pending && 'pending',
    ];
    return (
      <DeviceRow
        device={device}
        title={inGroup ? device.name : title}
        detail={detail.filter(Boolean).join(' · ')}
        trailing={
          channel ? (
            <ValueInBreach device={device} channel={channel} />
          ) : (
            <Text variant="value" colour="muted">
              {age}
            </Text>
          )
        }
        onPress={() => onShow({ kind: 'device', id: device.id })}
        style={[styles.row, inGroup && styles.indented]}
      />
    );
  },
  (before, after) =>
    shallowEqual(before.problem, after.problem) && before.inGroup === after.inGroup && before.onShow === after.onShow,
);

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.l }, indented: { paddingLeft: 2 * SPACE.l } });
