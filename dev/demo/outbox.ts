import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { mapValues } from 'es-toolkit';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { Adapters, OutgoingMessage } from '@/api/platform/adapters';

import { recordingSenders } from '../recordingSenders';

type Print = (text: string) => void;

export function printMessages(print: Print): Adapters {
  return mapValues(recordingSenders(), (sender, way) => ({
    async send(message: OutgoingMessage) {
      await sender.send(message);
      print(`To ${message.to} by ${way}: ${message.text}`);
    },
  }));
}

/** A mail server on loopback that prints what it is sent, sign-in codes included. Returns its URL. */
export async function printMail(print: Print): Promise<string> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const mail = await PostalMime.parse(await text(stream));
      print(`Email to ${envelope.rcptTo.map(({ address }) => address).join(', ')}: ${mail.subject}\n${mail.text}`);
      done();
    },
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
