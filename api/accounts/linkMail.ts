import { randomInt } from 'node:crypto';

import { hash } from '@node-rs/argon2';

import type { Db, Tx } from '@/api/platform/database/types';
import { conflict } from '@/api/platform/http/errors';
import { scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import { mailJob } from '@/api/platform/mailQueue';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import { toFlag } from '@/api/platform/tables';
import { MAGIC_LINK_MINUTES, webLink } from '@/domain/accounts/links';
import { CODE_DIGITS } from '@/domain/accounts/schemas';
import { DAY, MINUTE } from '@/domain/time';

const JOB = 'accounts.mail';
const CONFIRMATION_DAYS = 7;

const MAGIC_TERMS = `Either works once, for ${MAGIC_LINK_MINUTES} minutes. If you did not ask for this, ignore it.`;
const MAGIC = { purpose: 'magic', lasts: MAGIC_LINK_MINUTES * MINUTE } as const;

const LETTERS = {
  signIn: {
    ...MAGIC,
    subject: 'Sign in to Lapwing',
    text: (link: string, code: string) =>
      `Your sign-in code is ${code}\n\nOr open this link:\n${link}\n\n${MAGIC_TERMS}`,
  },
  reset: {
    ...MAGIC,
    subject: 'Choose a new Lapwing password',
    text: (link: string, code: string) =>
      `Your code to choose a new password is ${code}\n\nOr open this link:\n${link}\n\n${MAGIC_TERMS}`,
  },
  confirm: {
    purpose: 'confirm',
    lasts: CONFIRMATION_DAYS * DAY,
    subject: 'Confirm your address for Lapwing',
    text: (link: string) =>
      `Open this link within ${CONFIRMATION_DAYS} days to confirm your address:\n${link}\n\nIf you did not ask for this, ignore it.`,
  },
} as const;
type Letter = keyof typeof LETTERS;

export async function queueLinkMail(tx: Tx, { mailer }: Services, letter: Letter, email: string): Promise<void> {
  if (!mailer) throw conflict('no_mail', 'This server cannot send email. Whoever runs it can reset your password.');
  await scheduleJobs(tx, JOB, [{ key: `${letter} ${email}`, due_at: tx.now }]);
}

const ENDS_PASSWORD =
  'This address has not been confirmed yet, so signing in this way ends your present password and your other sign-ins. You then choose a new password.';

async function isUnconfirmed(db: Db, email: string): Promise<boolean> {
  const user = await db.selectFrom('users').select('email_confirmed').where('email', '=', email).executeTakeFirst();
  return user?.email_confirmed === 0;
}

/** The token and the code are made only now, so that they are never stored in a form that could be read. */
async function sendLink(
  { database, mailer, publicUrl }: Services,
  letter: Letter,
  email: string,
  signal: AbortSignal,
): Promise<void> {
  const { purpose, lasts, subject, text } = LETTERS[letter];
  const token = newSecret('link');
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const hashes = { token_hash: hashSecret(token), code_hash: purpose === 'magic' ? await hash(code) : null };
  await database.write((tx) => {
    const link = { ...hashes, code_tries: 0, resets_password: toFlag(letter === 'reset'), expires_at: tx.now + lasts };
    return tx.db
      .insertInto('mailed_links')
      .values({ email, purpose, ...link })
      .onConflict((clash) => clash.columns(['email', 'purpose']).doUpdateSet(link))
      .execute();
  });
  const paragraphs = [text(webLink({ kind: purpose, token, server: publicUrl }), code)];
  if (letter === 'signIn' && (await isUnconfirmed(database.read, email))) paragraphs.push(ENDS_PASSWORD);
  await mailer?.send({ to: email, subject, text: paragraphs.join('\n\n') }, signal);
}

export function linkMailJob(services: Services): JobHandler {
  return mailJob(services, { kind: JOB, what: 'A sign-in or confirmation email' }, (key, signal) => {
    const [letter, email] = key.split(' ');
    return sendLink(services, letter as Letter, email, signal);
  });
}
