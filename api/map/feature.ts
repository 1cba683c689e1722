import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

import { replayRoutes } from './replay';
import { trailRoute } from './trail';
import { viewRoutes } from './views';
import { weatherRoute } from './weather';

export function mapFeature(services: Services): Feature {
  return { routes: [...viewRoutes, ...replayRoutes, trailRoute, weatherRoute(services)] };
}
