import { route } from '@/api/platform/http/route';
import { getSnapshot, packSnapshot } from '@/domain/live/snapshot';

import { loadEstate } from './estate';

export const liveRoutes = [
  route(getSnapshot, async ({ scope, services }) => packSnapshot(await loadEstate(services, scope), services.now())),
];
