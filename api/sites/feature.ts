import { randomUUID } from 'node:crypto';

import timeZoneAt from '@photostructure/tz-lookup';

import { route, type Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';
import { createSite } from '@/domain/sites/calls';

import { recordActivity } from './activity';
import { loadSites } from './load';

export function siteFeature(_services: Services): Feature {
  return {
    routes: [
      route(createSite, ({ body: { id = randomUUID(), ...body }, scope, write }) =>
        write(async (tx) => {
          const defaults = {
            location_label: '',
            notes: '',
            use: 'agriculture' as const,
            timezone: timeZoneAt(body.lat, body.lon),
          };
          await tx.db
            .insertInto('sites')
            .values({ ...defaults, ...body, id, org_id: scope.org_id, created_at: tx.now })
            .execute();
          await recordActivity(tx, scope, [{ site_id: id, text: 'created the site' }]);
          tx.announce({ topic: 'sites', org_id: scope.org_id, ids: [id] });
          return (await loadSites(tx.db, scope, [id]))[0];
        }),
      ),
    ],
  };
}
