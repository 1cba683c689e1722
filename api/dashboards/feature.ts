import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

import { annotationRoutes } from './annotationRoutes';
import { graphDataRoute } from './graphData';
import { dashboardRoutes, graphRoutes } from './viewRoutes';

export function dashboardFeature(_services: Services): Feature {
  return { routes: [graphDataRoute, ...dashboardRoutes, ...graphRoutes, ...annotationRoutes] };
}
