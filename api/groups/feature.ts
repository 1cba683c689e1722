import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

import { groupRoutes } from './groups';
import { groupRuleRoutes } from './rules';

export function groupFeature(_services: Services): Feature {
  return { routes: [...groupRoutes, ...groupRuleRoutes] };
}
