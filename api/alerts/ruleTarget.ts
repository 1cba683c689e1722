import { invalid } from '@/api/platform/http/errors';
import type { RuleChanges } from '@/domain/alerts/calls';
import { clearThresholdFault } from '@/domain/alerts/clearing';
import { watchedChannel } from '@/domain/alerts/describe';
import { followedMark, levelsAtMark, markName } from '@/domain/alerts/followMark';
import type { Trigger } from '@/domain/alerts/schemas';
import { splitChannelId } from '@/domain/devices/channelId';
import type { DeviceProfile } from '@/domain/devices/schemas';

import type { NewRule } from './rules';

type Device = Pick<DeviceProfile, 'id' | 'channels'>;
type Levels = Pick<Trigger, 'condition' | 'threshold' | 'clear_threshold'>;

export function requireValidLevels(levels: Levels): void {
  const fault = clearThresholdFault(levels);
  if (fault) throw invalid('clear_threshold', fault);
}

function slotOf(device: Device, channelId: string | null | undefined, field: string): number {
  const channel = watchedChannel(device, channelId);
  if (!channel || splitChannelId(channelId ?? '').deviceId !== device.id)
    throw invalid(field, 'Choose a channel of this device');
  return channel.slot;
}

/** What a rule watches on its device, checked and in the form in which it is stored. */
export function targetOf(
  device: Device,
  rule: RuleChanges & Pick<Trigger, 'condition'>,
): Required<Levels & Pick<NewRule, 'slot' | 'only_while' | 'follows_mark'>> {
  const channel = watchedChannel(device, rule.channel_id);
  const mark = followedMark(rule);
  const atMark = channel && levelsAtMark(rule, channel);
  const { condition, threshold, clear_threshold = null, only_while: onlyWhile } = { ...rule, ...atMark };
  if (condition === 'offline')
    return { condition, slot: null, threshold: 0, clear_threshold: null, follows_mark: null, only_while: null };
  const slot = slotOf(device, rule.channel_id, 'channel_id');
  if (mark && !atMark) throw invalid('follows_mark', `Set the channel's ${markName(mark, channel)} first`);
  if (typeof threshold !== 'number') throw invalid('threshold', 'Enter a number');
  const levels = { condition, threshold, clear_threshold, follows_mark: mark };
  requireValidLevels(levels);
  if (!onlyWhile) return { ...levels, slot, only_while: null };
  const { channel_id: otherId, ...test } = onlyWhile;
  const otherSlot = slotOf(device, otherId, 'only_while.channel_id');
  if (otherSlot === slot) throw invalid('only_while.channel_id', 'Choose another channel than the one that is watched');
  return { ...levels, slot, only_while: { slot: otherSlot, ...test } };
}
