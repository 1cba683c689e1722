import { createTransport } from 'nodemailer';

import { SECOND } from '@/domain/time';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const withTimeouts = new URL(url);
  // Nodemailer reads its options from the URL, and would otherwise wait ten minutes on a server that hangs.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!withTimeouts.searchParams.has(option)) withTimeouts.searchParams.set(option, String(20 * SECOND));
  }
  const transport = createTransport(withTimeouts.href, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
