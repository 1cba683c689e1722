import { setTimeout } from 'node:timers/promises';

import { once } from 'es-toolkit';

import { MINUTE, SECOND } from '@/domain/time';

/** Ends a send to a server that keeps the line busy without ever finishing. Long enough for a report on a poor link. */
const LONGEST_SEND = 10 * MINUTE;
const LONGEST_CHECK = 8 * SECOND;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  send(mail: Mail, signal?: AbortSignal): Promise<void>;
  /** Whether the mail server turns away a connection or the login, or does not answer while a person would wait. */
  isDown(): Promise<boolean>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const address = new URL(url);
  // Nodemailer reads its options from the URL, and would otherwise wait ten minutes on a server that hangs.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(option)) address.searchParams.set(option, String(20 * SECOND));
  }
  // Otherwise the password goes out in the clear whenever the server, or someone in between, offers no STARTTLS.
  if (address.password && !address.searchParams.has('requireTLS')) address.searchParams.set('requireTLS', 'true');
  const loadTransport = once(async () => (await import('nodemailer')).createTransport(address.href, { from }));
  return {
    async send(mail, signal) {
      const transport = await loadTransport();
      const timeout = AbortSignal.timeout(LONGEST_SEND);
      const abortable = { ...mail, signal: signal ? AbortSignal.any([signal, timeout]) : timeout };
      // `any` holds its signals weakly, so this also keeps the time-out from being collected.
      await transport.sendMail(abortable).catch((error: unknown) => Promise.reject(timeout.reason ?? error));
    },
    async isDown() {
      const verdict = (await loadTransport()).verify().then(
        () => false,
        () => true,
      );
      return Promise.race([verdict, setTimeout(LONGEST_CHECK, true, { ref: false })]);
    },
  };
}
