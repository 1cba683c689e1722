import type { BodyOf } from '@/domain/call';
import { createReport, deleteReport, getDownload, runReport, updateReport } from '@/domain/reports/calls';
import type { Download, Report } from '@/domain/reports/schemas';

import { saveFile } from './files';
import { urlOf } from './http';
import { newId } from './ids';
import { store } from './index';
import { submit } from './queue/sender';
import { download } from './request';
import { toastShown } from './toasts';

/** Without an id, makes a new report. */
export async function saveReport(body: BodyOf<typeof createReport>, existingId?: string): Promise<string> {
  const id = existingId ?? newId();
  const label = `Save report ${body.name}`;
  if (existingId) await submit(updateReport, { params: { id }, body }, { label });
  else await submit(createReport, { body: { ...body, id } }, { label });
  return id;
}

export async function removeReport({ id, name }: Report): Promise<void> {
  await submit(deleteReport, { params: { id } }, { label: `Delete report ${name}` });
}

export async function runReportNow({ id, name }: Report): Promise<void> {
  const { pending } = await submit(runReport, { params: { id } }, { label: `Run report ${name}` });
  if (pending) store.dispatch(toastShown('Pending: the report runs when the connection returns.', 'info'));
}

/** Opens the share sheet on a phone, and saves the file on the web. The app's own address for the server is used. */
export async function fetchFile({ id, name, content_type: type }: Download): Promise<void> {
  await saveFile(name, type.split(';')[0], await download(urlOf(getDownload, { params: { id } })));
}
