import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

import { groupRoutes } from './groups';
import { groupRuleRoutes } from './rules';
import { unfinishedSyncs } from './syncAll';

export function groupFeature(services: Services): Feature {
  return { routes: [...groupRoutes, ...groupRuleRoutes], jobs: [unfinishedSyncs(services)] };
}
