import { uniq } from 'es-toolkit';

import { setFileExpiry } from '@/api/files/store';
import type { JobHandler } from '@/api/platform/jobs/schedule';
import { found } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { countOf } from '@/domain/measures/format';

import { offerDownloads } from './downloads';
import { planEditions } from './editions';
import { reasonOfFailure } from './failure';
import { mailFiles } from './mail';
import { linkRecipients } from './recipients';
import { buildEdition, type Building } from './reportFiles';
import { discardFiles, SEND_JOB } from './runs';
import type { RunRow } from './tables';

type Outcome = Pick<RunRow, 'status' | 'note'>;

async function buildAndSend(services: Services, building: Building, runId: string): Promise<Outcome> {
  const { database, report } = building;
  const recipients = await database.write(async (tx) => {
    // A try that was cut short may have left files.
    await discardFiles(tx, [runId]);
    return linkRecipients(tx, report);
  });
  const { editions, skipped } = await planEditions(database.read, report, recipients);
  const problems: string[] = [];
  let sent = 0;
  for (const edition of editions) {
    const { files, channels } = await buildEdition(building, edition);
    if (files.length === 0) {
      if (edition === editions[0]) return { status: 'failed', note: 'There are no readings in its time range.' };
      skipped.push(...edition.emails.map((email) => `Skipped ${email}: it has no readings from their sites.`));
      continue;
    }
    await database.write(async (tx) => {
      found(await tx.db.selectFrom('report_runs').select('id').where('id', '=', runId).executeTakeFirst(), 'report');
      await offerDownloads(tx, runId, files, { user_ids: edition.user_ids, team: edition.team, sites: channels });
      await setFileExpiry(
        tx,
        files.map(({ id }) => id),
        null,
      );
    });
    const mailed = await mailFiles(services, building, files, edition.emails);
    sent += mailed.sent;
    problems.push(...mailed.problems);
  }
  const summary = sent > 0 ? [`Sent to ${countOf(sent, 'address', 'addresses')}.`] : [];
  return { status: problems.length > 0 ? 'failed' : 'ok', note: [...summary, ...uniq(problems), ...skipped].join(' ') };
}

export function sendReportsJob(services: Services): JobHandler {
  const { database, log } = services;
  return {
    kind: SEND_JOB,
    batchSize: 1,
    concurrency: 2,
    async run([{ key: runId }], signal) {
      const run = await database.read
        .selectFrom('report_runs')
        .innerJoin('reports', 'reports.id', 'report_runs.report_id')
        .innerJoin('orgs', 'orgs.id', 'reports.org_id')
        .selectAll('reports')
        .select(['ts as time', 'orgs.name as orgName'])
        .where('report_runs.id', '=', runId)
        .where('status', '=', 'running')
        .executeTakeFirst();
      if (!run) return;
      const { time, orgName, ...report } = run;
      const outcome = await buildAndSend(services, { database, report, orgName, time, signal }, runId).catch(
        (error: unknown): Outcome => ({ status: 'failed', note: reasonOfFailure(error, signal, log) }),
      );
      await database.write(async (tx) => {
        await tx.db.updateTable('report_runs').set(outcome).where('id', '=', runId).execute();
        await tx.db
          .updateTable('reports')
          .set({ last_run_at: time, last_status: outcome.status })
          .where('id', '=', report.id)
          .execute();
        tx.announce({ topic: 'reports', org_id: report.org_id });
      });
    },
  };
}
