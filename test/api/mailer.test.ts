import { hostname } from 'node:os';

import { defaultSender, smtpMailer, withSmtpDefaults } from '@/api/platform/mailer';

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

test.each([
  ['smtps://mail.example.test', true],
  ['smtp://lapwing:secret@mail.example.test', true],
  ['smtp://lapwing:secret@127.0.0.1.example.test', true],
  ['smtp://mail.example.test?requireTLS=true', true],
  ['smtp://mail.example.test', false],
  ['smtps://lapwing:secret@[::1]', false],
])('whether the certificate of %s is checked: %s', (url, checked) => {
  expect(!withSmtpDefaults(url).includes('tls.rejectUnauthorized=false')).toBe(checked);
});

test.each([
  ['https://farm.example.test', 'mara%40example.test', 'lapwing@farm.example.test'],
  ['http://192.168.1.20:8080', 'mara%40example.test', 'mara@example.test'],
  ['http://192.168.1.20:8080', 'apikey', `lapwing@${hostname()}`],
  ['http://[fd00::20]:8080', '', `lapwing@${hostname()}`],
])('at %s with the login "%s", mail is from %s', (publicUrl, login, sender) => {
  expect(defaultSender(publicUrl, `smtps://${login}@mail.example.test`)).toBe(`Lapwing <${sender}>`);
});
