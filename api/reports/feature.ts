import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

import { downloadRoute } from './downloads/downloads';
import { exportJob } from './exports/job';
import { exportRoutes } from './exports/routes';
import { reportRoutes } from './scheduled/routes';
import { dueReportsJob } from './scheduled/runs';
import { sendReportsJob } from './scheduled/sendJob';

export function reportFeature(services: Services): Feature {
  return {
    routes: [...exportRoutes, ...reportRoutes, downloadRoute],
    jobs: [exportJob(services), dueReportsJob(services), sendReportsJob(services)],
  };
}
