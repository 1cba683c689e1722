import { smtpMailer } from '@/api/platform/mailer';

import { startMailbox } from '../support/mailbox';
import { stopAfter } from '../support/stopAfter';

test.each([
  ['is kept from a server without TLS', '', 'ETLS'],
  ['is sent without TLS when the address says so', '?requireTLS=false', 'EAUTH'],
])('a password %s', async (_what, options, code) => {
  const { url } = stopAfter(await startMailbox());
  const mailer = smtpMailer(url.replace('//', '//lapwing:wrong@') + options, 'lapwing@example.test');
  await expect(mailer.send({ to: 'grower@example.test', subject: 'Frost', text: '' })).rejects.toMatchObject({ code });
});
