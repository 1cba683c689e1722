// Postfix starts only as root.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmodSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { hostname, tmpdir } from 'node:os';
import { join } from 'node:path';

import PostalMime from 'postal-mime';

import { smtpMailer } from '@/api/platform/mailer';
import { freePort } from '@/dev/processes';

import { signUp } from '../support/people';
import { startTestServer } from '../support/server';
import { stopAfter } from '../support/stopAfter';
import { eventually } from '../support/waiting';

const folder = mkdtempSync(join(tmpdir(), 'lapwing-postfix-'));
const PASSWORD = `p@ss/${randomUUID()}`;
const LOGIN = `alerts%40example.test:${encodeURIComponent(PASSWORD)}@`;
const NOBODY = 65_534;

/** Mail for example.test goes to one folder here, and every other way out is an error. */
const MAIN = `compatibility_level = 3.6
queue_directory = ${folder}/queue
data_directory = ${folder}/data
myhostname = mail.example.test
inet_interfaces = 127.0.0.1
inet_protocols = ipv4
mydestination =
alias_maps =
default_transport = error
relay_transport = error
local_transport = error
smtpd_relay_restrictions = reject_unauth_destination
smtpd_peername_lookup = no
virtual_mailbox_domains = example.test
virtual_mailbox_base = ${folder}/mail
virtual_mailbox_maps = static:inbox/
virtual_uid_maps = static:${NOBODY}
virtual_gid_maps = static:${NOBODY}
smtpd_tls_chain_files = ${folder}/key.pem, ${folder}/certificate.pem
cyrus_sasl_config_path = ${folder}/config/sasl
`;
const SASL = `pwcheck_method: auxprop
auxprop_plugin: sasldb
sasldb_path: ${folder}/data/logins
mech_list: PLAIN LOGIN
`;
const NEEDS_LOGIN = '-o smtpd_sasl_auth_enable=yes -o smtpd_client_restrictions=permit_sasl_authenticated,reject';
const LISTENERS = {
  plain: '',
  // As Debian installs it.
  offersTls: '-o smtpd_tls_security_level=may',
  plainLogin: NEEDS_LOGIN,
  submission: `-o smtpd_tls_security_level=encrypt ${NEEDS_LOGIN}`,
  smtps: `-o smtpd_tls_wrappermode=yes ${NEEDS_LOGIN}`,
};
const SERVICES = `cleanup unix n - n - 0 cleanup
qmgr unix n - n 300 1 qmgr
tlsmgr unix - - n 1000? 1 tlsmgr
rewrite unix - - n - - trivial-rewrite
bounce unix - - n - 0 bounce
defer unix - - n - 0 bounce
proxymap unix - - n - - proxymap
error unix - - n - - error
anvil unix - - n - 1 anvil
virtual unix - n n - - virtual
`;

const run = (command: string, args: string, input?: string) =>
  execFileSync(command, args.split(' '), { cwd: folder, input, stdio: 'pipe' });
const postfix = (action: string) => run('/usr/sbin/postfix', `-c ${folder}/config ${action}`);

const ports = {};
beforeAll(async () => {
  chmodSync(folder, 0o755);
  for (const name of ['config/sasl', 'queue', 'data', 'mail']) mkdirSync(join(folder, name), { recursive: true });
  let master = SERVICES;
  for (const [name, options] of Object.entries(LISTENERS)) {
    ports[name] = await freePort();
    master += `127.0.0.1:${ports[name]} inet n - n - - smtpd ${options}\n`;
  }
  for (const [name, text] of Object.entries({ 'main.cf': MAIN, 'master.cf': master, 'sasl/smtpd.conf': SASL }))
    writeFileSync(join(folder, 'config', name), text);
  run('openssl', 'req -x509 -newkey rsa:2048 -nodes -subj /CN=farm-office -keyout key.pem -out certificate.pem');
  run('/usr/sbin/saslpasswd2', `-p -c -f ${folder}/data/logins -u example.test alerts`, PASSWORD);
  run('chown', '-R postfix data');
  run('chown', `${NOBODY} mail`);
  postfix('start');
});
afterAll(() => {
  postfix('stop');
  rmSync(folder, { recursive: true });
});

const urlOf = (pattern: string) => pattern.replace(/\{(\w+)\}/, (_all, name) => `127.0.0.1:${ports[name]}`);

function deliveredTo(email: string) {
  const inbox = join(folder, 'mail/inbox/new');
  return eventually(() => {
    const mails = readdirSync(inbox).map((name) => readFileSync(join(inbox, name), 'utf8'));
    const mail = mails.find((text) => text.includes(`Delivered-To: ${email}`));
    expect(mail).toBeDefined();
    return PostalMime.parse(mail);
  });
}

// Postfix notes how it got a mail: S stands for TLS, and A for a login.
test.each([
  ['no TLS and no password', 'ESMTP', 'smtp://{plain}'],
  ['a self-signed certificate', 'ESMTPS', 'smtp://{offersTls}'],
  ['STARTTLS and a password', 'ESMTPSA', `smtp://${LOGIN}{submission}`],
  ['TLS from the start and a password', 'ESMTPSA', `smtps://${LOGIN}{smtps}`],
  ['a password that is allowed without TLS', 'ESMTPA', `smtp://${LOGIN}{plainLogin}?requireTLS=false`],
])("a server on a farm's network gets its mail through with %s", async (_what, protocol, url) => {
  const env = { LAPWING_PUBLIC_URL: 'http://192.168.1.20:8080', LAPWING_SIGNUP: 'open', LAPWING_SMTP_URL: urlOf(url) };
  const person = await signUp(stopAfter(await startTestServer({ env })));
  const { headers, from, text } = await deliveredTo(person.email);
  expect(headers.find(({ key }) => key === 'received').value).toContain(`with ${protocol} id`);
  expect(from.address).toBe(url.includes(LOGIN) ? 'alerts@example.test' : `lapwing@${hostname().toLowerCase()}`);
  await person.post('/auth/confirm', { token: /#(\S+)/.exec(text)[1] });
});

test.each([
  ['a sender at a bare IP address', /Bad sender address/, 'smtp://{plain}', 'lapwing@192.168.1.20'],
  ['a password with no TLS on offer', /STARTTLS/, `smtp://${LOGIN}{plainLogin}`, 'alerts@example.test'],
  [
    'a wrong password',
    /authentication failed/,
    'smtp://alerts%40example.test:wrong@{submission}',
    'alerts@example.test',
  ],
  [
    'a certificate that is to be checked',
    /self.signed/,
    'smtp://{offersTls}?tls.rejectUnauthorized=true',
    'alerts@example.test',
  ],
])('%s fails, and says why', async (_what, reason, url, sender) => {
  const sending = smtpMailer(urlOf(url), sender).send({ to: 'mara@example.test', subject: 'Frost', text: '' });
  await expect(sending).rejects.toMatchObject({ message: expect.stringMatching(reason) });
});
