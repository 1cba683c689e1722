import { once } from 'node:events';
import { uniq } from 'es-toolkit';

import { visibleChannels, type VisibleChannel } from '@/api/fleet/channels';
import type { Database } from '@/api/platform/database/types';
import { startThread } from '@/api/platform/threads';
import type { Preferences } from '@/domain/accounts/schemas';
import { mergePeriods, periodOf } from '@/domain/graphs/ranges';
import { wallClockAt } from '@/domain/graphs/timeAxis';
import { stepBefore } from '@/domain/reports/schedule';

import type { BuiltFile } from '../downloads/downloads';
import { storePacked } from '../downloads/packedFiles';
import { hasContent, readSection, type PdfContent, type Section } from '../pdf/content';
import { readSlices } from '../spreadsheets/slices';
import { expectRows, storeRows } from '../spreadsheets/storeRows';
import type { ReportRow } from '../tables';
import type { Edition } from './editions';

export interface BuildContext {
  database: Database;
  report: ReportRow;
  orgName: string;
  /** Where rolling ranges end. */
  time: number;
  signal: AbortSignal;
}

function fileName({ report, time }: BuildContext): string {
  const name = report.name.replace(/[\\/:*?"<>|\p{Cc}]/gu, '_');
  return `${name} ${wallClockAt(time, report.timezone).format('YYYY-MM-DD HHmm')}`;
}

/** A channel that several widgets show is written once, over all the time that they cover. */
async function buildCsv(context: BuildContext, { widgets }: Edition, channels: VisibleChannel[]): Promise<BuiltFile[]> {
  const { database, report, time, signal } = context;
  // Tiles and lists have no range of their own, and so cover the report's.
  const sinceLastRun = { from: stepBefore(report, time) + 1, to: time + 1 };
  const selections = channels.flatMap((channel) => {
    const showing = widgets.filter((widget) => widget.channel_ids.includes(channel.id));
    const periods = showing.map(({ type, range }) => (type === 'line' ? periodOf(range, time) : sinceLastRun));
    return mergePeriods(periods).map((period) => ({ channel, period }));
  });
  await expectRows(database.read, selections);
  return storeRows(
    database,
    { orgId: report.org_id, name: fileName(context), format: 'csv' },
    readSlices(database, selections, signal),
  );
}

async function buildPdf(context: BuildContext, { scope, widgets }: Edition): Promise<BuiltFile[]> {
  const { database, report, orgName, time } = context;
  const sections: Section[] = [];
  for (const widget of widgets) sections.push(await database.snapshot((db) => readSection(db, scope, widget, time)));
  if (!sections.some(hasContent)) return [];
  const owner = await database.read
    .selectFrom('users')
    .select('preferences')
    .where('id', '=', report.owner_id)
    .executeTakeFirstOrThrow();
  const { units } = JSON.parse(owner.preferences) as Preferences;
  const content: PdfContent = { title: report.name, orgName, time, timeZone: report.timezone, units, sections };
  const pdf = (await once(startThread('pdfWorker', { workerData: content }), 'message')) as [Uint8Array];
  const description = { org_id: report.org_id, name: `${fileName(context)}.pdf`, content_type: 'application/pdf' };
  return [{ ...(await storePacked(database, description, pdf)), rows: null }];
}

/** Gives no files when there is nothing to show. */
export async function buildEdition(
  context: BuildContext,
  edition: Edition,
): Promise<{ files: BuiltFile[]; channels: VisibleChannel[] }> {
  const channelIds = uniq(edition.widgets.flatMap((widget) => widget.channel_ids));
  const channels = await visibleChannels(context.database.read, edition.scope, channelIds);
  const build = context.report.format === 'csv' ? buildCsv : buildPdf;
  return { files: await build(context, edition, channels), channels };
}
