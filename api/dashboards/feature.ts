import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

export function dashboardFeature(_services: Services): Feature {
  return {};
}
