import { isIP } from 'node:net';
import { hostname } from 'node:os';
import { unescape } from 'node:querystring';
import { setTimeout } from 'node:timers/promises';

import { once } from 'es-toolkit';

import { emailField } from '@/domain/fields';
import { MINUTE, SECOND } from '@/domain/time';

import { isLoopback } from './settings';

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

/** Mail servers refuse a sender at a bare IP address, and those that take a login mostly want it as the sender. */
export function defaultSender(publicUrl: string, smtpUrl: string): string {
  const host = new URL(publicUrl).hostname;
  if (host.includes('.') && !isIP(host)) return `Lapwing <lapwing@${host}>`;
  const login = emailField.safeParse(unescape(new URL(smtpUrl).username)).data;
  return `Lapwing <${login ?? `lapwing@${hostname()}`}>`;
}

/** The address with Lapwing's defaults for whatever options it does not give itself. */
export function withSmtpDefaults(url: string): string {
  const address = new URL(url);
  const options = address.searchParams;
  const setDefault = (name: string, value: number | boolean): void =>
    options.set(name, options.get(name) ?? String(value));
  // Nodemailer reads its options from the URL, and would otherwise wait ten minutes on a server that hangs.
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) setDefault(name, 20 * SECOND);
  // Otherwise the password goes out in the clear whenever the server, or someone in between, offers no STARTTLS.
  if (address.password) setDefault('requireTLS', true);
  // Checking a certificate protects nothing on this machine, or where mail would go without any TLS just as well.
  const needsTls =
    address.protocol === 'smtps:' || ['requireTLS', 'secure'].some((name) => options.get(name) === 'true');
  if (!needsTls || isLoopback(address.hostname)) setDefault('tls.rejectUnauthorized', false);
  return address.href;
}

export function smtpMailer(url: string, from: string): Mailer {
  const loadTransport = once(async () => (await import('nodemailer')).createTransport(withSmtpDefaults(url), { from }));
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
