import { importReadings, type ReadingOptions, type ReadingResult } from '@/domain/loggers/calls';
import type { PickedFile } from '@/store/platform/files';
import type { Failure } from '@/store/server/http';
import { request, type OnProgress } from '@/store/server/request';

import { formOf } from '../draft';

/** These hold for all the files of an import. */
export type SharedChoices = Pick<ReadingOptions, 'device_id' | 'timezone' | 'columns' | 'stations'>;
export type FileChoices = Pick<
  ReadingOptions,
  'device_id' | 'station_column' | 'date_order' | 'decimal_mark' | 'sheet' | 'encoding'
>;

export interface FileOutcome {
  result?: ReadingResult;
  failure?: Failure;
}

export function sendReadings(
  file: PickedFile,
  choices: SharedChoices & FileChoices & { preview?: true },
  onProgress: OnProgress,
): Promise<ReadingResult> {
  return request(importReadings, { query: {} }, { bytes: formOf(file, choices), onProgress });
}

/** None of its rows could be given to a device. */
export function lacksDevice(result: ReadingResult | undefined): boolean {
  const stations = result?.mapping.stations ?? [];
  return stations.length > 0 && stations.every((station) => !station.device_id);
}

/** The one device that the files are named after, or several. Undefined leaves it to the user. */
export function choicesByName(named: (string | undefined)[]): SharedChoices | undefined {
  if (!named.some(Boolean)) return undefined;
  return { device_id: named.every((id) => id === named[0]) ? named[0] : undefined };
}

export function hasOpenDates(result: ReadingResult | undefined): boolean {
  return (result?.preview?.date_choices.length ?? 0) > 1;
}
