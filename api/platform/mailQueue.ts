import type { Tx } from './database/types';
import { scheduleJobs, type JobHandler } from './jobs/schedule';
import type { Mail } from './mailer';
import type { Services } from './services';

const JOB = 'mail.send';
const RETRIES = 4;

/** A job that sends one email for each key, and gives up after a few tries. `what` names the email in the log. */
export function mailJob(
  { log }: Services,
  { kind, what }: { kind: string; what: string },
  send: (key: string, signal: AbortSignal) => Promise<void>,
): JobHandler {
  return {
    kind,
    batchSize: 1,
    concurrency: 4,
    async run([{ key, attempts }], signal) {
      await send(key, signal).catch((error: Error) => {
        if (attempts < RETRIES || signal.aborted) throw error;
        log.warn(`${what} was given up: ${error.message}`);
      });
    },
  };
}

/** For short emails about things that no longer exist when they are sent. Each is stored whole, as its job's key. */
export function queueMails(tx: Tx, mails: Omit<Mail, 'attachments'>[]): Promise<void> {
  const jobs = mails.map((mail) => ({ key: JSON.stringify(mail), due_at: tx.now }));
  return scheduleJobs(tx, JOB, jobs);
}

export function queuedMailJob(services: Services): JobHandler {
  return mailJob(services, { kind: JOB, what: 'An email about an account or organisation' }, async (key, signal) =>
    services.mailer?.send(JSON.parse(key) as Mail, signal),
  );
}
