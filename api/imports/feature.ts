import { pipeline } from 'node:stream/promises';
import { retry } from 'es-toolkit';

import { loadTemplates } from '@/api/devices/templates';
import { loadReach } from '@/api/members/people';
import { locationOf } from '@/api/platform/database/open';
import { lockOrg } from '@/api/platform/database/queries';
import { canBeShared } from '@/api/platform/database/reader';
import type { Db } from '@/api/platform/database/types';
import { unavailable } from '@/api/platform/http/errors';
import { ANSWERED, route, type Feature, type Route } from '@/api/platform/http/route';
import { finishPlans } from '@/api/platform/plans/apply';
import { lastTurnIn, stagePlan } from '@/api/platform/plans/plans';
import type { Services } from '@/api/platform/services';
import { defaultPolicy } from '@/domain/alerts/reach';
import { ASSET_TYPES, exportAssetCalls, importCalls, importOptionsSchema } from '@/domain/imports/calls';
import { KIND_NAMES, type Kind } from '@/domain/imports/fields';

import { exportedText } from './export';
import { prepareImport } from './prepare';
import { fileReader } from './thread';
import { receiveUpload, uploadIn } from './upload';

const MOST_REPLANS = 10;
const OUTDATED = unavailable(
  'Sites or devices keep changing while the file is being matched to them. Try again shortly.',
);

/** Changes whenever something that a plan rests on is made or deleted. */
async function countThings(db: Db, orgId: string): Promise<string> {
  const counts = [];
  for (const table of ['sites', 'areas', 'lines', 'devices', 'projects', 'device_groups'] as const) {
    counts.push(await db.selectFrom(table).select(db.fn.countAll().as('count')).where('org_id', '=', orgId).execute());
  }
  return JSON.stringify(counts);
}

/** Every edit is recorded as activity. With many sites, this takes too long for a write. */
async function countEdits(db: Db, orgId: string): Promise<number> {
  const { count } = await db
    .selectFrom('activity')
    .select(db.fn.countAll<number>().as('count'))
    .where('site_id', 'in', db.selectFrom('sites').select('id').where('org_id', '=', orgId))
    .executeTakeFirstOrThrow();
  return count;
}

export function importFeature(services: Services): Feature {
  const { database } = services;
  const location = locationOf(services.settings);
  const readFile = fileReader();

  const importRoute = (kind: Kind): Route =>
    route(
      importCalls[kind],
      async ({ scope, request, response, db, write }) => {
        const upload = uploadIn(request);
        const options = importOptionsSchema.parse(upload.options);
        const templates = await loadTemplates(db, scope.org_id);
        const audience = {
          ...defaultPolicy(scope.user_id, await loadReach(db, services, scope.org_id)),
          ...options.audience,
        };

        async function planAndApply(): Promise<string> {
          await finishPlans(database, scope.org_id);
          const things = await countThings(db, scope.org_id);
          const edits = await countEdits(db, scope.org_id);
          const job = { scope, options, templates, audience, now: services.now() };
          const reply = await readFile({
            bytes: upload.bytes,
            kind,
            job,
            location: canBeShared(location) ? location : undefined,
          });
          const { answerJson, changes } = 'file' in reply ? await prepareImport(db, kind, { ...job, ...reply }) : reply;
          if (!changes) return answerJson;

          const commit = await stagePlan(database, scope.org_id, changes.plan);
          if (edits !== (await countEdits(db, scope.org_id))) throw OUTDATED;
          const recorded = await write(async (tx) => {
            await lockOrg(tx, scope.org_id);
            const isBusy = (await lastTurnIn(tx.db, scope.org_id)) > 0;
            if (isBusy || things !== (await countThings(tx.db, scope.org_id))) throw OUTDATED;
            await commit(tx);
            return changes.resultWithoutKeys;
          });
          // Otherwise an earlier request with the same idempotency key got in first.
          return recorded === changes.resultWithoutKeys ? answerJson : JSON.stringify(recorded);
        }
        const json = await retry(planAndApply, { retries: MOST_REPLANS, shouldRetry: (error) => error === OUTDATED });
        response.type('json').end(json);
        return ANSWERED;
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
