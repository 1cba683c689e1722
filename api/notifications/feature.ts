import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

import { alertTimers } from './alertTimers';
import { blindNotices } from './blindNotices';
import { deliveries, messageCleanup } from './delivery';
import { SEND_QUEUES } from './outbox';
import { notificationRoutes, testMessageRoute } from './routes';

export function notificationFeature(services: Services): Feature {
  return {
    routes: [...notificationRoutes, testMessageRoute()],
    jobs: [
      alertTimers(services),
      blindNotices(services),
      ...SEND_QUEUES.map((queue) => deliveries(services, queue)),
      messageCleanup(services),
    ],
  };
}
