import { getServerInfo } from '@/domain/accounts/calls';

import { useRead } from './useRead';
import { useAppSelector } from './useStore';

const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1])(:|\/|$)/;

/** The address to give to devices and other servers, and whether it works only on the server's own computer. */
export function useServerAddress(): { serverUrl: string; isLocal: boolean } {
  const appUrl = useAppSelector((state) => state.session.serverUrl);
  const publicUrl = useRead(getServerInfo, {}, { cache: true }).data?.public_url;
  const serverUrl = publicUrl && !LOOPBACK.test(publicUrl) ? publicUrl : appUrl || location.origin;
  return { serverUrl, isLocal: LOOPBACK.test(serverUrl) };
}

export const MQTT_PORT_IS_OFF =
  'Devices can publish straight to Lapwing once whoever runs this server has set LAPWING_MQTT_PORT.';

/** Where devices may publish, if the server has opened an MQTT port. */
export function useMqttAddress(): { host: string; port: number; tls: boolean } | undefined {
  const { serverUrl } = useServerAddress();
  const mqtt = useRead(getServerInfo, {}, { cache: true }).data?.mqtt;
  return mqtt && { ...mqtt, host: new URL(serverUrl).hostname };
}
