import type { BodyOf } from '@/domain/call';
import { changesBetween } from '@/domain/patches';
import { createReport, deleteReport, getDownload, runReport, updateReport } from '@/domain/reports/calls';
import type { Download, Report } from '@/domain/reports/schemas';

import { store } from '../index';
import { saveDownload } from '../platform/files';
import { submitChange, submitNew, submitRemoval } from '../queue/listed';
import { submit } from '../queue/sender';
import { urlOf } from '../server/http';
import { toastShown } from '../toasts/slice';
import { newId } from './ids';

const TOGETHER = [
  ['source_type', 'source_id'],
  ['schedule', 'custom_interval_min'],
] as const;

/** Makes a new report, or sends how the fields differ from the `original` that the form showed. */
export async function saveReport(fields: BodyOf<typeof createReport>, original: Partial<Report>): Promise<string> {
  const id = original.id ?? newId();
  const label = `Save report ${fields.name}`;
  if (original.id) await submitChange(updateReport, id, changesBetween(original, fields, TOGETHER), label);
  else await submitNew(createReport, { ...fields, id }, label);
  return id;
}

export async function removeReport({ id, name }: Report): Promise<void> {
  await submitRemoval(deleteReport, id, `Delete report ${name}`);
}

export async function runReportNow({ id, name }: Report): Promise<void> {
  const { pending } = await submit(runReport, { params: { id } }, { label: `Run report ${name}` });
  if (pending) store.dispatch(toastShown('Pending: the report runs when the connection returns.', 'info'));
}

/** Opens the share sheet on a phone, and saves the file on the web. The app's own address for the server is used. */
export async function fetchFile({ id, name, content_type: type }: Download): Promise<void> {
  await saveDownload(name, type.split(';')[0], urlOf(getDownload, { params: { id } }));
}
