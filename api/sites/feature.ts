import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

import { activityRoute } from './activityRoute';
import { areaRoutes } from './areas';
import { figuresRoute } from './figures/route';
import { lineRoutes } from './lines';
import { projectRoutes } from './projects';
import { siteRoutes } from './sites';

export function siteFeature(services: Services): Feature {
  return {
    routes: [...siteRoutes, activityRoute, figuresRoute(services), ...areaRoutes, ...lineRoutes, ...projectRoutes],
  };
}
