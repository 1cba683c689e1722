import type { Intake } from '@/api/ingest/intake';
import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

import { keyRoutes } from './keys';
import { adoptionRoutes } from './lorawan/adopt';
import { unknownDeviceCleanup, unknownDeviceRoutes } from './lorawan/unknownDevices';
import { uplinkRoutes } from './lorawan/uplinks';
import { mqttDevicePort } from './mqtt/devicePort';
import { mqttSourceRoutes } from './mqtt/routes';
import { mqttSubscribers } from './mqtt/subscribers';
import { webhookDeliveries } from './webhooks/deliver';
import { webhookRoutes } from './webhooks/routes';
import { stoppedNotices } from './webhooks/stoppedNotices';
import { webhookTrimming } from './webhooks/trim';

export function integrationFeature(services: Services, intake: Intake): Feature {
  const { mqttPort } = services.settings;
  return {
    routes: [
      ...webhookRoutes(),
      ...keyRoutes,
      ...mqttSourceRoutes,
      ...uplinkRoutes(services, intake),
      ...unknownDeviceRoutes,
      ...adoptionRoutes(services, intake),
    ],
    jobs: [
      webhookDeliveries(services),
      stoppedNotices(services),
      webhookTrimming(services),
      unknownDeviceCleanup(services),
    ],
    listeners: [...(mqttPort ? [mqttDevicePort(services, intake, mqttPort)] : []), mqttSubscribers(services, intake)],
  };
}
