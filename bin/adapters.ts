import type { Adapters } from '@/api/platform/adapters';
import type { Environment } from '@/api/platform/settings';

export async function loadAdapters(_environment: Environment): Promise<Adapters> {
  return {};
}
