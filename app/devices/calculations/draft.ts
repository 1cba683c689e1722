// The channel that the editor makes, and the edit that saves it.
import { pick } from 'es-toolkit';
import type { z } from 'zod';

import { belongsOnPin, channelWithKey, inputsOf } from '@/domain/calculations/inputs';
import { TANK_SENSOR_NAMES } from '@/domain/calculations/tanks';
import { CALCULATION_TYPES } from '@/domain/calculations/types';
import type { ChannelChange, channelChangesSchema } from '@/domain/devices/channelChanges';
import { completeChannel } from '@/domain/devices/channels';
import type { ChannelSpec, DeviceProfile, DeviceState } from '@/domain/devices/schemas';

import type { CalculationOutput } from './form';

/** Only the server gives out slots. */
const NEW_SLOT = -1;

/** A template's level that the device has never fed. The calculation goes there, where the rules already are. */
export function waitingTankLevel({ channels }: DeviceProfile, state: DeviceState | undefined): ChannelSpec | undefined {
  return channels.find(
    ({ quantity, calculation, slot }) => quantity === 'tank_level' && !calculation && !state?.times[slot],
  );
}

/** Not the bare type, which a console may one day send as a field of its own. */
function freeKey(type: string, channels: ChannelSpec[], attempt = 1): string {
  const key = `${type}_calculated${attempt > 1 ? `_${attempt}` : ''}`;
  return channelWithKey(channels, key) ? freeKey(type, channels, attempt + 1) : key;
}

export function draftChannel(
  output: CalculationOutput,
  channels: ChannelSpec[],
  target: ChannelSpec | undefined,
): ChannelSpec {
  const { type, label, unit, quantity, calculation } = output;
  const base = target ?? completeChannel({ key: freeKey(type, channels) }, NEW_SLOT);
  if (CALCULATION_TYPES[type].gives) return { ...base, label, calculation };
  // Counts and amounts stay so when they are scaled or added up. Anything else, even a dam's volume, is a level.
  const [first, ...rest] = inputsOf(calculation).flatMap(([, key]) => channelWithKey(channels, key)?.kind ?? []);
  const keepsKind = type !== 'table' && first && first !== 'state' && rest.every((kind) => kind === first);
  return { ...base, label, calculation, unit, quantity, kind: target?.kind ?? (keepsKind ? first : 'gauge') };
}

/** Only what the editor has changed, so that it undoes nobody else's edit. */
export function deviceChanges(output: CalculationOutput, draft: ChannelSpec): z.infer<typeof channelChangesSchema> {
  const { type, sensor, sensor_unit: unit } = output;
  const name = draft.slot < 0 ? { key: draft.key } : { slot: draft.slot };
  const changes: ChannelChange[] = [{ ...name, ...pick(draft, ['label', 'unit', 'quantity', 'kind', 'calculation']) }];
  if (type === 'tank' && unit) {
    const { label } = TANK_SENSOR_NAMES[sensor];
    changes.push({ key: output.inputs.value, label, quantity: sensor, unit, low_mark: null, high_mark: null });
  }
  if (type === 'root_zone')
    changes.push(...output.depths.filter(({ key }) => Object.values(output.inputs).includes(key)));
  const goesOnPin = draft.slot === NEW_SLOT && belongsOnPin(draft);
  return { change_channels: changes, channel_order: goesOnPin ? [draft.key] : [] };
}
