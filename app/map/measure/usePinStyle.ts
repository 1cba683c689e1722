import { useMemo } from 'react';

import type { PinStyle } from '@/components/map/pinStyle';
import { marginMeasurer, measurer, type ValueReader } from '@/domain/map/colouring';
import { channelMeasuring } from '@/domain/map/measuring';
import { formatNumber, formatValue, withUnit } from '@/domain/measures/format';
import { QUANTITIES, type Quantity } from '@/domain/measures/quantities';
import type { UnitSystem } from '@/domain/measures/units';
import { useUnits } from '@/hooks/useSession';
import type { PastStatuses } from '@/store/map/past';

import type { Replay } from '../replay/useReplay';
import { freshValues, useColouredQuantity } from './useColouring';

function measuredPins(
  quantity: Quantity,
  byMarks: boolean,
  units: UnitSystem,
  pastValues: ValueReader | undefined,
): PinStyle {
  const valueOf = measurer(quantity, units);
  const measure = byMarks ? marginMeasurer(quantity) : valueOf;
  return {
    measure: (device, _state, now) => measure(device, pastValues ?? freshValues(now)),
    label(device, state, now) {
      const value = valueOf(device, pastValues ?? freshValues(now));
      if (value === null) return { text: '' };
      const channel = pastValues ? undefined : channelMeasuring(device.channels, quantity);
      return {
        text: withUnit(formatNumber(value), QUANTITIES[quantity][units]),
        at: channel && state.times[channel.slot],
      };
    },
  };
}

function replayedPins(past: PastStatuses, units: UnitSystem): PinStyle {
  return {
    appearance: past.appearanceOf,
    label(device) {
      const value = past.pinValueOf(device);
      const [channel] = device.channels;
      return { text: value === null || !channel ? '' : formatValue(value, channel, units) };
    },
  };
}

/** How pins differ from their live appearance: by a measurement, by a replay, or by both. */
export function usePinStyle(replay: Replay | undefined, byMarks: boolean): PinStyle {
  const quantity = useColouredQuantity();
  const units = useUnits();
  const past = replay?.statusReader;
  return useMemo(
    () => ({
      ...(past && replayedPins(past, units)),
      ...(quantity && measuredPins(quantity, byMarks, units, past?.pinValueOf)),
    }),
    [quantity, byMarks, units, past],
  );
}
