import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

import { invitationRoutes } from './invitations';
import { memberRoutes } from './members';
import { removalMailJob } from './removalMail';
import { shareRoutes } from './shares';

export function memberFeature(services: Services): Feature {
  return { routes: [...memberRoutes, ...invitationRoutes, ...shareRoutes], jobs: [removalMailJob(services)] };
}
