import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

export function alertFeature(_services: Services): Feature {
  return {};
}
