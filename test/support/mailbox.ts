import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Give `url` as LAPWING_SMTP_URL. */
export async function startMailbox() {
  const mailbox = {
    url: '',
    /** While true, every message gets a temporary refusal. */
    refusing: false,
    /** These addresses are refused for good. */
    unknown: [],
    received: [],
    to: (address: string) => mailbox.received.filter((mail) => mail.recipients.includes(address)),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(mailbox.unknown.includes(address) ? new Error('No such user') : null),
    async onData(stream, { envelope }, done) {
      // A server that is killed breaks its message off.
      const bytes = await buffer(stream).catch((error) => void done(error));
      if (!bytes) return;
      const mail = await PostalMime.parse(bytes.toString());
      if (mailbox.refusing) return done(Object.assign(new Error('Try again later'), { responseCode: 451 }));
      mailbox.received.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
    },
  });
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  mailbox.url = `smtp://127.0.0.1:${server.server.address().port}`;
  return mailbox;
}
