import { randomUUID } from 'node:crypto';

import { retry, sortBy } from 'es-toolkit';

import type { Database } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { writeInTurn } from '@/api/platform/plans/apply';
import type { Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { byChannel, includes } from '@/api/readings/columns';
import { scanPoints } from '@/api/readings/read';
import { quoted } from '@/domain/imports/cells';
import type { ReadingOptions, ReadingResult } from '@/domain/loggers/calls';
import { addSkipped, noSkippedRows } from '@/domain/loggers/skipped';
import type { Survey } from '@/domain/loggers/survey';
import { toIso } from '@/domain/time';

import { badFile } from '../threadPool';
import { CHANNELS_CHANGED, makeChannels, planChannels, type ChannelPlan } from './channels';
import type { LoggerFile } from './reader';
import { beginImport, storeSlice } from './records';
import { reportOf } from './report';
import { destinationsOf, slicesOf, type Slice } from './slices';
import { distinctTargets, findTargets, planOf, type Target } from './targets';

/** Enough that even a wide file fills whole blocks, and only a few megabytes. */
const BATCH_READINGS = 260_000;
const MOST_REPLANS = 5;

/** A preview shows these as questions. */
export function refuseOpenQuestions(survey: Survey, targets: (Target | string)[], options: ReadingOptions): void {
  const { dateReadings, stations, series, layout } = survey;
  if (!series.some(({ sample }) => sample)) throw badFile('The file has dates, but no column of measured numbers.');
  if (dateReadings.length > 1 && !options.date_order) {
    const ways = dateReadings.map(({ order, first }) => `${toIso(first).slice(0, 10)} (${order})`);
    throw invalid(
      'date_order',
      `Day and month cannot be told apart: the file may start on ${ways.join(' or ')}. Say which`,
    );
  }
  if (distinctTargets(targets).length === 0) {
    if (layout.station === undefined) throw invalid('device_id', 'Choose a device, as the file has no station column');
    const names = stations.slice(0, 3).map(({ name }) => quoted(name));
    const column = layout.headings[layout.station].key;
    throw invalid(
      'stations',
      `The column "${column}" names stations (${names.join(', ')}), and none is the name or external id of ${options.device_id ? 'this' : 'a single'} device. Say which is which, or leave station_column empty`,
    );
  }
}

function countMissing(database: Database, { device, readings }: Slice): Promise<number> {
  return database.snapshot(async (db) => {
    let missing = 0;
    for (const [slot, { times }] of byChannel(readings)) {
      const range = { from: times[0], to: times[times.length - 1] + 1 };
      missing += times.length;
      for await (const page of scanPoints(db, { device_id: device.id, device_no: device.no, slot }, range))
        missing -= page.filter(({ ts }) => includes(times, ts)).length;
    }
    return missing;
  });
}

/** Finds the devices and their channels. With an `id` it also records the import, and makes the channels that are new. */
async function prepare(
  database: Database,
  scope: Scope,
  survey: Survey,
  options: ReadingOptions,
  id: string | null,
): Promise<{ targets: (Target | string)[]; plans: ChannelPlan[] }> {
  const targets = await findTargets(database.read, scope, survey, options);
  if (!options.preview) refuseOpenQuestions(survey, targets, options);
  const plans: ChannelPlan[] = [];
  for (const target of distinctTargets(targets)) plans.push(await database.snapshot((db) => planChannels(db, target)));
  if (!id) return { targets, plans };

  const deviceIds = plans.map(({ target }) => target.device.id);
  await database.write((tx) => beginImport(tx, { id, org_id: scope.org_id, filename: options.filename }, deviceIds));
  for (const plan of plans.filter(({ edit }) => edit)) {
    await writeInTurn(database, (tx) => makeChannels(tx, scope, id, plan));
    plan.target.device.channels = plan.channels;
  }
  return { targets, plans };
}

/** Stores a file's readings as history, a short write at a time. If it is interrupted, importing again adds the rest. */
export async function importHistory(
  { database, now }: Services,
  scope: Scope,
  file: LoggerFile,
  options: ReadingOptions,
): Promise<ReadingResult> {
  const { survey } = file;
  const id = options.dry_run || options.preview ? null : randomUUID();
  // Another file or a message may give a device channels meanwhile.
  const { targets, plans } = await retry(() => prepare(database, scope, survey, options, id), {
    retries: MOST_REPLANS,
    shouldRetry: (error) => error === CHANNELS_CHANGED,
  });

  const destinations = destinationsOf(plans);
  const order = options.date_order ?? survey.dateReadings[0].order;
  const skipped = noSkippedRows();
  let offered = 0;
  let accepted = 0;
  for await (const batch of file.batches({
    ...planOf(survey, targets),
    order,
    now: now(),
    batchSize: BATCH_READINGS,
  })) {
    addSkipped(skipped, batch.skipped);
    for (const slice of slicesOf(batch.readings, destinations, skipped)) {
      offered += slice.readings.length;
      accepted += await (id ? writeInTurn(database, (tx) => storeSlice(tx, id, slice)) : countMissing(database, slice));
    }
  }
  return {
    id,
    accepted,
    duplicates: offered - accepted,
    skipped: sortBy(skipped.listed, ['row']),
    skipped_count: skipped.count,
    ...reportOf(survey, targets, destinations, options),
  };
}
