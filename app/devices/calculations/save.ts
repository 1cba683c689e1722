import type { NotificationPolicy } from '@/domain/alerts/schemas';
import { WATER_SHORTAGE } from '@/domain/devices/builtInTemplates';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import type { Site } from '@/domain/sites/schemas';
import { saveDevice } from '@/store/writes/devices';
import { saveRule } from '@/store/writes/rules';
import { changeSite } from '@/store/writes/sites';

import { deviceChanges, draftChannel } from './draft';
import type { CalculationOutput } from './form';

interface Saving {
  device: DeviceProfile;
  site: Site;
  /** The channel that takes the calculation. Without one, a channel is added. */
  target: ChannelSpec | undefined;
  /** Given to add "Water shortage" too. */
  alarmPolicy: NotificationPolicy | undefined;
}

export async function saveCalculation(
  output: CalculationOutput,
  { device, site, target, alarmPolicy }: Saving,
): Promise<void> {
  if (typeof output.elevation_m === 'number') await changeSite(site, { elevation_m: output.elevation_m });
  const draft = draftChannel(output, device.channels, target);
  await saveDevice(device, deviceChanges(output, draft));
  if (!alarmPolicy) return;
  const { channel, only_while, ...trigger } = WATER_SHORTAGE;
  await saveRule({
    ...trigger,
    ...alarmPolicy,
    enabled: true,
    device_id: device.id,
    channel_id: null,
    channel_key: draft.key,
  });
}
