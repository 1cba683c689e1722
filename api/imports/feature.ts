import { pipeline } from 'node:stream/promises';
import express from 'express';

import { loadTemplates } from '@/api/devices/templates';
import { loadReach } from '@/api/members/people';
import { lockOrg } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { route, type Feature, type Route } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';
import { defaultAudience } from '@/domain/alerts/reach';
import { ASSET_TYPES, exportAssetCalls, importCalls } from '@/domain/imports/calls';
import { KIND_NAMES, type Kind } from '@/domain/imports/fields';
import { MAX_FILE_BYTES } from '@/domain/imports/limits';

import { exportedText } from './export';
import type { ImportJob, Planner } from './plan';
import { planAreas } from './planAreas';
import { planDevices } from './planDevices';
import { planSites } from './planSites';
import { previewOf, resultOf } from './result';
import { templatesByKey } from './templateChoice';
import { badFile, fileReader } from './thread';

const PLANNERS: Record<Kind, Planner> = { sites: planSites, devices: planDevices, areas: planAreas };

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
      async ({ query: options, scope, request, db, write }) => {
        const templates = await loadTemplates(db, scope.org_id);
        const audience = {
          ...defaultAudience(scope.user_id, await loadReach(db, services, scope.org_id)),
          ...options.audience,
        };
        const file = await readFile({
          bytes: (request.body as Buffer | undefined) ?? new Uint8Array(),
          kind,
          sheet: options.sheet,
          mapping: options.mapping ?? {},
          templateKeys: [...templatesByKey(templates).keys()],
        });
        if (file.layout.problem && !options.preview) throw badFile(file.layout.problem);

        const job: ImportJob = { scope, options, file, templates, audience };
        const stamp = await estateStamp(db, scope.org_id);
        const draft = await PLANNERS[kind](db, job);
        if (options.preview) return { ...resultOf(file, draft), preview: previewOf(file, draft) };
        if (options.dry_run) return resultOf(file, draft);

        return write(async (tx) => {
          // The plan was made ahead to keep this short. It is made again only if something got in between.
          await lockOrg(tx, scope.org_id);
          const plan = stamp === (await estateStamp(tx.db, scope.org_id)) ? draft : await PLANNERS[kind](tx.db, job);
          await plan.write(tx);
          return { ...resultOf(file, plan), keys: plan.keys };
        });
      },
      { before: [express.raw({ type: () => true, limit: MAX_FILE_BYTES })] },
    );

  const exportRoute = (kind: Kind): Route =>
    route(exportAssetCalls[kind], async ({ query: { format }, scope, response }) => {
      response.attachment(`${kind}.${format}`).type(ASSET_TYPES[format]);
      await pipeline(exportedText(database.read, scope, kind, format), response);
    });

  return { routes: KIND_NAMES.flatMap((kind) => [importRoute(kind), exportRoute(kind)]) };
}
