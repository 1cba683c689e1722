import { asyncNoop } from 'es-toolkit';

import { requireOwned } from '@/api/fleet/store';
import { route, type Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';
import { importReadings, listReadingImports, readingOptionsSchema, undoReadingImport } from '@/domain/loggers/calls';

import { importHistory } from './history';
import { loggerFileReader } from './reader';
import { beginUndo, finishImport, finishUndo, importCleanup, pageOfImports } from './records';
import { withSpooledUpload } from './spool';

export function readingImportFeature(services: Services): Feature {
  const { database, now } = services;
  const withFile = loggerFileReader();
  return {
    jobs: [importCleanup(services)],
    routes: [
      route(importReadings, ({ scope, request, response, db, write }) =>
        withSpooledUpload(request, response, async (file, given) => {
          const options = readingOptionsSchema.parse(given);
          if (options.device_id) await requireOwned(db, scope, 'device', [options.device_id], 'device_id');
          const result = await withFile({ file, options, now: now() }, (opened) =>
            importHistory(services, scope, opened, options),
          );
          const { id } = result;
          if (!id) return result;
          return write(async (tx) => ({ ...result, id: (await finishImport(tx, id)).isRecorded ? id : null }));
        }),
      ),
      route(listReadingImports, ({ db, scope, query }) => pageOfImports(db, scope, query, now())),
      route(undoReadingImport, async ({ params: { id }, scope, write }) => {
        await database.write((tx) => beginUndo(tx, scope, id));
        await finishUndo(database, scope.org_id, id);
        // Open screens are told only now, when the readings are gone.
        await write(asyncNoop);
      }),
    ],
  };
}
