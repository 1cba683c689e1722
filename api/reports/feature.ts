import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

import { downloadRoute } from './downloads';
import { exportJob } from './exportJob';
import { exportRoutes } from './exportRoutes';
import { reportRoutes } from './reportRoutes';
import { dueReportsJob } from './runs';
import { sendReportsJob } from './sendJob';

export function reportFeature(services: Services): Feature {
  return {
    routes: [...exportRoutes, ...reportRoutes, downloadRoute],
    jobs: [exportJob(services), dueReportsJob(services), sendReportsJob(services)],
  };
}
