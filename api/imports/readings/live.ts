import { minBy } from 'es-toolkit';

import { findKeyHolder } from '@/api/fleet/select';
import type { PostedFileHandler } from '@/api/ingest/endpoint';
import { REFUSALS, submitOrThrow } from '@/api/ingest/http';
import type { Intake } from '@/api/ingest/intake';
import { joinResults } from '@/api/ingest/parts';
import { toApiError } from '@/api/platform/http/errors';
import { ownScope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import type { Batch } from '@/domain/loggers/batches';
import type { DateReading } from '@/domain/loggers/calendar';
import { readingOptionsSchema, type ReadingOptions } from '@/domain/loggers/calls';
import { placeSeries, type MappedSeries } from '@/domain/loggers/channels';
import type { DateOrder } from '@/domain/loggers/times';
import type { IngestResult } from '@/domain/readings/calls';
import { faultyMessage, type DecodedMessage } from '@/domain/readings/decode';
import { DAY } from '@/domain/time';

import { refuseOpenQuestions } from './history';
import { loggerFileReader, type LoggerFile } from './reader';
import { distinctTargets, findTargets, planOf } from './targets';

/** A fleet of loggers posts on the hour. */
const MOST_IN_HAND = 500;
const READINGS_IN_A_MESSAGE = 5000;
const RECENT = 3 * DAY;

const postOptionsSchema = readingOptionsSchema.pick({
  filename: true,
  timezone: true,
  date_order: true,
  decimal_mark: true,
  encoding: true,
  station_column: true,
});

/** Nobody can be asked, but a logger posts its newest rows. */
function orderEndingNow(readings: DateReading[], now: number): DateOrder | undefined {
  const age = ({ last }: DateReading): number => Math.abs(now - last);
  return minBy(
    readings.filter((reading) => age(reading) < RECENT),
    age,
  )?.order;
}

function failuresIn({ missingAt }: Batch, columns: MappedSeries[]): DecodedMessage['failures'] {
  return columns.flatMap(({ series, field }) => {
    const ts = missingAt[series.index];
    return ts ? { key: field.key, ts } : [];
  });
}

function messageOf({ readings, skipped }: Batch, placed: MappedSeries[]): DecodedMessage {
  return {
    readings: placed.flatMap(({ series, field }) => {
      const { times = [], values = [], rows = [] } = readings.find((own) => own.series === series.index) ?? {};
      const { key, unit } = field;
      return Array.from(times, (ts, place) => ({
        index: rows[place],
        key,
        ts,
        value: values[place],
        unit: unit || undefined,
        about: field,
      }));
    }),
    rejected: skipped.listed.map(({ row, reason }) => ({ index: row, reason })),
    ignored: placed.flatMap(({ series, leftOut }) => (leftOut ? { field: series.key, reason: leftOut } : [])),
    makersFormat: true,
  };
}

/** A file that a logger posts with its key is read as any other, and then takes the path of a message. */
export function postedFileHandler({ database, now }: Services, intake: Intake): PostedFileHandler {
  // These threads are not those of imports, so that no alarm waits for somebody's years of history.
  const withFile = loggerFileReader(MOST_IN_HAND);

  return async ({ keyHash, bytes, text, query }) => {
    const device = await findKeyHolder(database.read, keyHash);
    if (!device) throw REFUSALS.unknown_key;
    const scope = ownScope(device.org_id);
    const submit = (message: DecodedMessage): Promise<IngestResult> =>
      submitOrThrow(intake, { sender: { keyHash }, message: { ...message, text } });

    async function submitAll({ survey, batches }: LoggerFile, given: ReadingOptions): Promise<IngestResult> {
      const options = { ...given, date_order: given.date_order ?? orderEndingNow(survey.dateReadings, now()) };
      const targets = await findTargets(database.read, scope, survey, options);
      // A logger whose probes have all failed is still heard from.
      if (survey.series.some(({ sample }) => sample)) refuseOpenQuestions(survey, targets, options);
      const placed = distinctTargets(targets).flatMap((target) => target.placed);
      const valueless = distinctTargets(targets).flatMap((target) =>
        placeSeries(
          survey.series.filter(({ sample, station }) => !sample && targets[station] === target),
          target.device,
        ),
      );
      const order = options.date_order ?? survey.dateReadings[0].order;
      const results: IngestResult[] = [];
      for await (const batch of batches({
        ...planOf(survey, targets),
        order,
        now: now(),
        batchSize: READINGS_IN_A_MESSAGE,
      }))
        results.push(
          await submit({ ...messageOf(batch, placed), failures: failuresIn(batch, [...placed, ...valueless]) }),
        );
      return joinResults(results);
    }

    try {
      const options = { ...postOptionsSchema.parse(Object.fromEntries(query)), device_id: device.id };
      return await withFile({ file: bytes, options, now: now() }, (file) => submitAll(file, options));
    } catch (error) {
      const { status, details } = toApiError(error);
      if (status !== 400) throw error;
      // Last message then shows why, and the logger is answered with the same reason.
      return submit(faultyMessage(details[0].field, details[0].message));
    }
  };
}
