import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

export function memberFeature(_services: Services): Feature {
  return {};
}
