import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

import { areaRoutes } from './areas';
import { projectRoutes } from './projects';
import { siteRoutes } from './sites';

export function siteFeature(_services: Services): Feature {
  return { routes: [...siteRoutes, ...areaRoutes, ...projectRoutes] };
}
