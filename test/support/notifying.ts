import { recordingSenders } from '@/dev/recordingSenders';

import { givePhone } from './alerts';
import { startMailbox } from './mailbox';
import { newAdmin } from './people';
import { startTestServer } from './server';

/** A server with every sender set up, and a way to make admins whose messages can be read. */
export async function startNotifyingServer(env = {}) {
  const mailbox = await startMailbox();
  const senders = recordingSenders();
  const server = await startTestServer({
    startAt: Date.parse('2026-03-10T05:00:00Z'),
    env: { LAPWING_SMTP_URL: mailbox.url, ...env },
    adapters: senders,
  });
  return {
    server,
    mailbox,
    senders,
    async reachableAdmin() {
      const admin = await newAdmin(server);
      const { phone, pushToken } = await givePhone(admin);
      return Object.assign(admin, {
        phone,
        pushToken,
        /** Without the mail that confirms the address. */
        alertMails: () => mailbox.to(admin.email).filter(({ text }) => text.includes('?org=')),
        pushTitles: () => senders.push.to(pushToken).map(({ title }) => title),
      });
    },
    stop: () => server.stop().then(mailbox.stop),
  };
}
