import { pipeline } from 'node:stream/promises';
import { retry } from 'es-toolkit';

import { loadTemplates } from '@/api/devices/templates';
import { loadReach } from '@/api/members/people';
import { lockOrg } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { unavailable } from '@/api/platform/http/errors';
import { route, type Feature, type Route } from '@/api/platform/http/route';
import { finishPlans } from '@/api/platform/plans/apply';
import { lastTurnIn, stagePlan } from '@/api/platform/plans/plans';
import type { Services } from '@/api/platform/services';
import { defaultAudience } from '@/domain/alerts/reach';
import {
  ASSET_TYPES,
  exportAssetCalls,
  importCalls,
  importOptionsSchema,
  type ImportResult,
} from '@/domain/imports/calls';
import { KIND_NAMES, type Kind } from '@/domain/imports/fields';

import { exportedText } from './export';
import type { Planner } from './plan';
import { planAreas } from './planAreas';
import { planDevices } from './planDevices';
import { planSites } from './planSites';
import { previewOf, resultOf } from './result';
import { templatesByKey } from './templateChoice';
import { badFile, fileReader } from './thread';
import { receiveUpload, uploadIn } from './upload';

const PLANNERS: Record<Kind, Planner> = { sites: planSites, devices: planDevices, areas: planAreas };

const MOST_REPLANS = 10;
const OUTDATED = unavailable(
  'Sites or devices keep changing while the file is being matched to them. Try again shortly.',
);

/** Changes whenever something that a plan rests on is made, edited or deleted, since edits are recorded as activity. */
async function estateStamp(db: Db, orgId: string): Promise<string> {
  const count = db.fn.countAll<number>().as('count');
  const siteIds = db.selectFrom('sites').select('id').where('org_id', '=', orgId);
  const counts = [await db.selectFrom('activity').select(count).where('site_id', 'in', siteIds).execute()];
  for (const table of ['sites', 'areas', 'devices', 'projects', 'device_groups'] as const) {
    counts.push(await db.selectFrom(table).select(count).where('org_id', '=', orgId).execute());
  }
  return JSON.stringify(counts);
}

export function importFeature(services: Services): Feature {
  const { database } = services;
  const readFile = fileReader();

  const importRoute = (kind: Kind): Route =>
    route(
      importCalls[kind],
      async ({ scope, request, db, write }) => {
        const upload = uploadIn(request);
        const options = importOptionsSchema.parse(upload.options);
        const templates = await loadTemplates(db, scope.org_id);
        const audience = {
          ...defaultAudience(scope.user_id, await loadReach(db, services, scope.org_id)),
          ...options.audience,
        };
        const file = await readFile({
          bytes: upload.bytes,
          kind,
          sheet: options.sheet,
          encoding: options.encoding,
          mapping: options.mapping ?? {},
          templateKeys: [...templatesByKey(templates).keys()],
        });
        if (file.layout.problem && !options.preview) throw badFile(file.layout.problem);

        async function planAndApply(): Promise<ImportResult> {
          await finishPlans(database, scope.org_id);
          const stamp = await estateStamp(db, scope.org_id);
          const plan = await PLANNERS[kind](db, { scope, options, file, templates, audience, now: services.now() });
          const result = resultOf(file, plan);
          if (options.preview) return { ...result, preview: previewOf(file, plan) };
          if (options.dry_run) return result;

          const { steps, keys } = await plan.prepare();
          const commit = await stagePlan(database, scope.org_id, steps);
          return write(async (tx) => {
            await lockOrg(tx, scope.org_id);
            const isBusy = (await lastTurnIn(tx.db, scope.org_id)) > 0;
            if (isBusy || stamp !== (await estateStamp(tx.db, scope.org_id))) throw OUTDATED;
            await commit(tx);
            return { ...result, keys };
          });
        }
        return retry(planAndApply, { retries: MOST_REPLANS, shouldRetry: (error) => error === OUTDATED });
      },
      { before: [receiveUpload] },
    );

  const exportRoute = (kind: Kind): Route =>
    route(exportAssetCalls[kind], async ({ query: { format }, scope, response }) => {
      response.attachment(`${kind}.${format}`).type(ASSET_TYPES[format]);
      await pipeline(exportedText(database.read, scope, kind, format), response);
    });

  return { routes: KIND_NAMES.flatMap((kind) => [importRoute(kind), exportRoute(kind)]) };
}
