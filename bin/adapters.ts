import type { Adapters } from '@/api/platform/adapters';
import type { Environment } from '@/api/platform/settings';

/** An adapter is loaded only when its address is set. */
export async function loadAdapters(environment: Environment): Promise<Adapters> {
  const adapters: Adapters = {};
  for (const way of ['push', 'sms', 'voice'] as const) {
    if (environment[`LAPWING_${way.toUpperCase()}_URL`])
      adapters[way] = (await import('@/adapters/httpSender')).httpSender(environment, way);
  }
  if (environment.LAPWING_NTFY_URL) adapters.ntfy = (await import('@/adapters/ntfy')).ntfySender(environment);
  if (environment.LAPWING_WEATHER_URL)
    adapters.weather = (await import('@/adapters/httpWeather')).httpWeather(environment);
  return adapters;
}
