import { upperFirst } from 'es-toolkit';

import type { Tone } from '@/constants/theme';
import { getMqttSource, listMqttSources, type MqttSource } from '@/domain/integrations/mqttSources';
import type { MaybePending } from '@/hooks/useWithQueued';

export const MQTT_SOURCE = { title: 'MQTT source', list: listMqttSources, get: getMqttSource };
export const MQTT_ICON = 'access-point-network';

const STATES: Record<MqttSource['state'], { label: string; tone: Tone }> = {
  connecting: { label: 'Connecting', tone: 'info' },
  connected: { label: 'Connected', tone: 'ok' },
  failing: { label: 'Not connected', tone: 'alarm' },
  off: { label: 'Off', tone: 'offline' },
};

export function stateOf({ pending, state }: MaybePending<MqttSource>): { label: string; tone: Tone } {
  // One that was just made has no state until the list is read again.
  return pending ? { label: upperFirst(pending), tone: 'info' } : (STATES[state] ?? STATES.connecting);
}
