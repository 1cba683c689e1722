import type { ChannelDraft } from '../devices/channels';
import { QUANTITIES } from '../measures/quantities';
import type { FieldValue } from './values';

/** What is known of the channel that a field feeds. */
export type FieldDescription = Pick<ChannelDraft, 'key' | 'label' | 'unit' | 'kind' | 'quantity' | 'depth_cm'> & {
  expected_interval_s?: number | null;
  /** The unit is only the usual one for a name that anyone may use. */
  isUnitGuessed?: boolean;
};

export interface ArrivingField extends Partial<FieldValue> {
  key: string;
  /** What the message's format itself says of the field. Other fields of that quantity are taken to repeat it. */
  about?: Partial<FieldDescription>;
}

/** A field that repeats another is stored, but loses its quantity, so that nothing counts it twice. */
export function asRepeat<Field extends FieldDescription>(field: Field): Field {
  const hasOwnLabel = !field.quantity || field.label !== QUANTITIES[field.quantity].label;
  const quantity = field.quantity === 'rain' ? 'other_rain' : null;
  return { ...field, label: hasOwnLabel ? field.label : field.key, quantity, kind: 'gauge' };
}
