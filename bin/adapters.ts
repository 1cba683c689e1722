import type { Adapters } from '@/api/platform/adapters';
import type { Environment } from '@/api/platform/settings';

/** An adapter is loaded only when its address is set. */
export async function loadAdapters(environment: Environment): Promise<Adapters> {
  const adapters: Adapters = {};
  for (const way of ['push', 'sms', 'voice'] as const) {
    const prefix = `LAPWING_${way.toUpperCase()}`;
    if (environment[`${prefix}_URL`])
      adapters[way] = (await import('@/adapters/httpSender')).httpSender(environment, prefix);
  }
  if (environment.LAPWING_WEATHER_URL)
    adapters.weather = (await import('@/adapters/httpWeather')).httpWeather(environment);
  return adapters;
}
