import { accountFeature } from './accounts/feature';
import { alertFeature } from './alerts/feature';
import { calculationJobs } from './calculations/recalculate';
import { correctionRoutes } from './corrections/routes';
import { dashboardFeature } from './dashboards/feature';
import { deletionFeature } from './deletion/feature';
import { deviceFeature } from './devices/feature';
import { fileCleanup } from './files/store';
import { deviceChecks } from './fleet/monitor/checks';
import { readingRoutes } from './graphs/routes';
import { groupFeature } from './groups/feature';
import { importFeature } from './imports/feature';
import { readingImportFeature } from './imports/readings/feature';
import type { Intake } from './ingest/intake';
import { integrationFeature } from './integrations/feature';
import { layerFeature } from './layers/feature';
import { liveRoutes } from './live/routes';
import { mapFeature } from './map/feature';
import { memberFeature } from './members/feature';
import { notificationFeature } from './notifications/feature';
import type { Feature } from './platform/http/route';
import type { Services } from './platform/services';
import { readingJobs } from './readings/jobs';
import { reportFeature } from './reports/feature';
import { siteFeature } from './sites/feature';
import { todayFeature } from './today/feature';

export function createFeatures(services: Services, intake: Intake): Feature[] {
  return [
    { routes: liveRoutes(services), jobs: [deviceChecks(services), fileCleanup(services)] },
    { routes: readingRoutes, jobs: readingJobs(services) },
    { routes: correctionRoutes, jobs: calculationJobs(services) },
    accountFeature(services),
    memberFeature(services),
    siteFeature(services),
    groupFeature(services),
    todayFeature(services),
    deviceFeature(services),
    importFeature(services),
    readingImportFeature(services),
    alertFeature,
    notificationFeature(services),
    mapFeature(services),
    layerFeature(services),
    dashboardFeature(services),
    reportFeature(services),
    integrationFeature(services, intake),
    deletionFeature(services),
  ];
}
