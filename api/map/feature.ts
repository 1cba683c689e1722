import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

export function mapFeature(_services: Services): Feature {
  return {};
}
