import { mapValues } from 'es-toolkit';

import type { Option } from '@/components/ui/Choices';
import type { Audience } from '@/domain/alerts/schemas';
import { importCalls, type ImportOptions, type ImportResult, type Preview } from '@/domain/imports/calls';
import { KIND_NAMES, KINDS, type Kind } from '@/domain/imports/fields';
import type { pickFile } from '@/store/files';
import { request, type OnProgress } from '@/store/request';

export const KIND_OPTIONS: Option<Kind>[] = KIND_NAMES.map((value) => ({ value, label: KINDS[value].label }));

export type PickedFile = NonNullable<Awaited<ReturnType<typeof pickFile>>>;

/** A change to any of these needs a new preview. */
export type Choices = Pick<ImportOptions, 'mapping' | 'sheet' | 'site_id' | 'template_id' | 'templates'>;

/** These do not change which rows are created or updated. */
export type Finish = Pick<ImportOptions, 'use' | 'rules'> & { audience?: Audience };

export interface Draft {
  kind: Kind;
  file: PickedFile;
  choices: Choices;
}

export type Previewed = ImportResult & { preview: Preview };

export async function sendDraft(
  { kind, file, choices }: Draft,
  extra: Finish | { preview: 'true' },
  onProgress: OnProgress,
): Promise<ImportResult> {
  const query = mapValues({ filename: file.name, ...choices, ...extra }, (value) =>
    typeof value === 'object' ? JSON.stringify(value) : value,
  );
  return request(importCalls[kind], { query }, { bytes: await file.read(), onProgress });
}
