import { importReadings, type ReadingOptions, type ReadingResult } from '@/domain/loggers/calls';
import type { PickedFile } from '@/store/platform/files';
import type { Failure } from '@/store/server/http';
import { request, type OnProgress } from '@/store/server/request';

import { formOf } from '../draft';

/** These hold for all the files of an import. */
export type SharedChoices = Pick<ReadingOptions, 'device_id' | 'timezone' | 'columns' | 'stations'>;
export type FileChoices = Pick<ReadingOptions, 'station_column' | 'date_order' | 'decimal_mark' | 'sheet' | 'encoding'>;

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

export function hasOpenDates(result: ReadingResult | undefined): boolean {
  return (result?.preview?.date_choices.length ?? 0) > 1;
}
