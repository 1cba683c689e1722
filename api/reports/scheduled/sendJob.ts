import { compact, uniq } from 'es-toolkit';

import { setFileExpiry } from '@/api/files/store';
import type { Tx } from '@/api/platform/database/types';
import { scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import { found } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { countOf } from '@/domain/measures/format';
import { DAY, MINUTE } from '@/domain/time';

import { offerDownloads, type BuiltFile, type FileAccess } from '../downloads/downloads';
import { reasonOfFailure } from '../failure';
import type { RunRow } from '../tables';
import { buildEdition, type BuildContext } from './buildEdition';
import { planEditions } from './editions';
import { mailFiles, type MailFailure } from './mail';
import { linkRecipients } from './recipients';
import { discardFiles, SEND_JOB } from './runs';

const FIRST_RETRY_DELAY = 5 * MINUTE;
const RETRIED_FOR = DAY;

type Run = Pick<RunRow, 'id' | 'status' | 'settled'>;
type Outcome = Pick<RunRow, 'status' | 'note'> & { worthRetrying?: boolean };

async function keepForDownload(tx: Tx, runId: string, files: BuiltFile[], access: FileAccess): Promise<void> {
  found(await tx.db.selectFrom('report_runs').select('id').where('id', '=', runId).executeTakeFirst(), 'report');
  await offerDownloads(tx, runId, files, access);
  await setFileExpiry(
    tx,
    files.map(({ id }) => id),
    null,
  );
}

/** A retry builds its files afresh, so that it mails only what each may see by then, and leaves the downloads alone. */
async function buildAndSend(services: Services, building: BuildContext, run: Run): Promise<Outcome> {
  const { database, report } = building;
  const isRetry = run.status === 'failed';
  const settled = JSON.parse(run.settled) as Record<string, string | null>;
  async function settle(address: string, refusal: string | null): Promise<void> {
    settled[address] = refusal;
    await database.write(({ db }) =>
      db
        .updateTable('report_runs')
        .set({ settled: JSON.stringify(settled) })
        .where('id', '=', run.id)
        .execute(),
    );
  }

  const recipients = await database.write(async (tx) => {
    // A try that was cut short may have left files.
    if (!isRetry) await discardFiles(tx, [run.id]);
    return linkRecipients(tx, report);
  });
  const { editions, skipped } = await planEditions(database.read, report, recipients);
  const mailFailures: MailFailure[] = [];
  for (const edition of editions) {
    const { files, channels } = await buildEdition(building, edition);
    if (files.length === 0) {
      if (edition === editions[0]) return { status: 'failed', note: 'There are no readings in its time range.' };
      skipped.push(...edition.emails.map((email) => `Skipped ${email}: it has no readings from their sites.`));
      continue;
    }
    const access = { user_ids: edition.user_ids, team: edition.team, sites: channels };
    if (!isRetry) await database.write((tx) => keepForDownload(tx, run.id, files, access));
    const addresses = edition.emails.filter((email) => !(email in settled));
    mailFailures.push(...(await mailFiles(services, building, files, { addresses, settle })));
  }

  const refusals = compact(Object.values(settled));
  const sent = Object.keys(settled).length - refusals.length;
  const summary = sent > 0 ? [`Sent to ${countOf(sent, 'address', 'addresses')}.`] : [];
  const problems = [...refusals, ...uniq(mailFailures.map(({ sentence }) => sentence))];
  return {
    status: problems.length > 0 ? 'failed' : 'ok',
    note: [...summary, ...problems, ...skipped].join(' '),
    worthRetrying: mailFailures.some(({ mayPass }) => mayPass),
  };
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
        .select(['ts as time', 'orgs.name as orgName', 'status', 'settled'])
        .where('report_runs.id', '=', runId)
        .where('status', '!=', 'ok')
        .executeTakeFirst();
      if (!run) return;
      const { time, orgName, status, settled, ...report } = run;
      const building = { database, report, orgName, time, signal };
      const outcome = await buildAndSend(services, building, { id: runId, status, settled }).catch(
        (error: unknown): Outcome => ({ status: 'failed', note: reasonOfFailure(error, signal, log) }),
      );
      await database.write(async (tx) => {
        // Waiting as long as the run is old doubles the delay each time.
        const retryAt = tx.now + Math.max(tx.now - time, FIRST_RETRY_DELAY);
        const retries = outcome.worthRetrying && retryAt < time + RETRIED_FOR;
        if (retries) await scheduleJobs(tx, SEND_JOB, [{ key: runId, due_at: retryAt }]);
        const note = retries ? `${outcome.note} It will be tried again.` : outcome.note;
        await tx.db.updateTable('report_runs').set({ status: outcome.status, note }).where('id', '=', runId).execute();
        await tx.db
          .updateTable('reports')
          .set({ last_run_at: time, last_status: outcome.status })
          .where('id', '=', report.id)
          .where((row) => row('last_run_at', 'is', null).or('last_run_at', '<=', time))
          .execute();
        tx.announce({ topic: 'reports', org_id: report.org_id });
      });
    },
  };
}
