import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

import { acknowledgeLinkRoutes } from './acknowledgeLinks';
import { blindNotices } from './blindNotices';
import { messageCleanup, sendJobs } from './delivery';
import { ntfyRoutes } from './ntfyTopics';
import { alertJobs } from './pipeline';
import { notificationRoutes, testMessageRoute } from './routes';

export function notificationFeature(services: Services): Feature {
  return {
    routes: [...notificationRoutes, testMessageRoute(), ...acknowledgeLinkRoutes, ...ntfyRoutes],
    jobs: [...alertJobs(services), blindNotices(services), ...sendJobs(services), messageCleanup(services)],
  };
}
