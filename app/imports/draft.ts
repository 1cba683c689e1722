import type { Option } from '@/components/ui/Choices';
import type { NotificationPolicy } from '@/domain/alerts/schemas';
import { importCalls, type ImportOptions, type ImportResult, type Preview } from '@/domain/imports/calls';
import { KIND_NAMES, KINDS, type Kind } from '@/domain/imports/fields';
import { megabytes } from '@/domain/imports/limits';
import type { PickedFile } from '@/store/platform/files';
import { request, type OnProgress } from '@/store/server/request';

export const KIND_OPTIONS: Option<Kind>[] = KIND_NAMES.map((value) => ({ value, label: KINDS[value].label }));

/** A change to any of these needs a new preview. */
export type Choices = Pick<
  ImportOptions,
  'mapping' | 'sheet' | 'encoding' | 'answers' | 'go_by' | 'site_id' | 'template_id' | 'templates'
>;

/** These do not change which rows are created or updated. */
export type FinishingOptions = Pick<ImportOptions, 'use' | 'rules'> & { audience?: NotificationPolicy };

export interface Draft {
  kind: Kind;
  file: PickedFile;
  choices: Choices;
}

export type Previewed = ImportResult & { preview: Preview };

export function checkSize({ name, size }: PickedFile, mostBytes: number): void {
  if (size > mostBytes)
    throw new Error(`${name} is ${megabytes(size)}, and the limit is ${megabytes(mostBytes)}. Split it.`);
}

export function formOf(file: PickedFile, options: object): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries({ filename: file.name, ...options })) {
    if (value !== undefined) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', file.formPart);
  return form;
}

export function sendDraft(
  { kind, file, choices }: Draft,
  extra: FinishingOptions | { preview: 'true' },
  onProgress: OnProgress,
): Promise<ImportResult> {
  return request(importCalls[kind], { query: {} }, { bytes: formOf(file, { ...choices, ...extra }), onProgress });
}
