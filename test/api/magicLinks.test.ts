import { randomUUID } from 'node:crypto';

import { Client } from '@/dev/client';
import { MINUTE } from '@/domain/time';

import { startMailbox } from '../support/mailbox';
import { newAdmin, signUp } from '../support/people';
import { startTestServer } from '../support/server';

let server, mailbox, guest;
beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startTestServer({
    env: {
      LAPWING_SMTP_URL: mailbox.url,
      LAPWING_PUBLIC_URL: 'https://farm.example.test',
      LAPWING_SIGNUP: 'open',
      LAPWING_LOG_LEVEL: 'silent',
    },
  });
  guest = new Client(server.url);
});
afterAll(async () => {
  await server.stop();
  await mailbox.stop();
});

async function newestMail(email, from = server) {
  await from.settle();
  const { text } = mailbox.to(email).at(-1);
  return { text, token: /#(\S+)/.exec(text)[1], code: /is (\d{8})/.exec(text)?.[1] };
}

async function ask(email, options = {}) {
  await server.settle();
  await guest.post('/auth/magic-link', { email, ...options });
  return newestMail(email);
}

async function confirmed() {
  const person = await signUp(server);
  await person.post('/auth/confirm', { token: (await newestMail(person.email)).token });
  return person;
}

const redeem = (body) => guest.send('POST', '/auth/magic-link/redeem', body);
const logIn = ({ email, password }) => guest.send('POST', '/auth/login', { email, password });

test('the link or its code works once, and leaves a confirmed account as it was', async () => {
  const person = await confirmed();
  const { email } = person;
  const first = await ask(email);
  expect(first.text).toContain(`https://farm.example.test/app/magic#${first.token}`);
  const answers = await Promise.all([redeem({ token: first.token }), redeem({ token: first.token })]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
  expect((await redeem({ email, code: first.code })).status).toBe(401);

  const second = await ask(email);
  expect((await redeem({ email, code: second.code.replace(/..../, '$& ') })).body.user).toMatchObject({
    id: person.userId,
    must_set_password: false,
  });
  expect((await redeem({ token: second.token })).status).toBe(401);
  expect((await person.get('/me')).user.email_confirmed).toBe(true);
});

test('both end after ten minutes', async () => {
  const { email } = await confirmed();
  const { token, code } = await ask(email);
  await server.advance(10 * MINUTE);
  expect([(await redeem({ token })).status, (await redeem({ email, code })).status]).toEqual([401, 401]);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong codes the right one answers %i, and the link is spent', async (wrong, status) => {
  const { email } = await confirmed();
  const { token, code } = await ask(email);
  const other = code.replace(/\d/, (digit) => (Number(digit) + 1) % 10);
  await Promise.all(Array.from({ length: wrong }, () => redeem({ email, code: other })));
  expect((await redeem({ email, code })).status).toBe(status);
  expect((await redeem({ token })).status).toBe(401);
});

test("an address's owner takes it back from whoever registered it", async () => {
  const squatter = await signUp(server);
  const { token, user } = (await redeem({ token: (await ask(squatter.email)).token })).body;
  expect(user).toMatchObject({ email_confirmed: true, must_set_password: true });
  expect((await squatter.send('GET', '/me')).status).toBe(401);
  expect((await logIn(squatter)).status).toBe(401);
  const password = randomUUID();
  await new Client(server.url, token).post('/auth/password', { new_password: password });
  expect((await logIn({ ...squatter, password })).body.user.must_set_password).toBe(false);
});

test('a forgotten password ends only when the link is used', async () => {
  const person = await confirmed();
  const { token } = await ask(person.email, { reset_password: true });
  expect((await logIn(person)).status).toBe(200);
  expect((await redeem({ token })).body.user.must_set_password).toBe(true);
  expect((await logIn(person)).status).toBe(401);
});

test('a confirmation link signs nobody in and confirms no other account', async () => {
  const [person, other] = [await signUp(server), await signUp(server)];
  await server.settle();
  await person.post('/auth/confirm/resend');
  const { token } = await newestMail(person.email);
  expect(mailbox.to(person.email)).toHaveLength(2);
  expect((await redeem({ token })).status).toBe(401);
  expect((await other.send('POST', '/auth/confirm', { token })).status).toBe(404);
  expect((await person.get('/me')).user.email_confirmed).toBe(false);
});

test('a mail that the SMTP server puts off is sent later', async () => {
  mailbox.refusing = true;
  await guest.post('/auth/magic-link', { email: 'later@example.test' });
  await server.settle();
  mailbox.refusing = false;
  await server.advance(MINUTE);
  expect((await redeem({ token: (await newestMail('later@example.test')).token })).status).toBe(200);
});

test('one inbox cannot be flooded', async () => {
  const email = 'flooded@example.test';
  for (let count = 0; count < 5; count++) await ask(email);
  expect((await guest.send('POST', '/auth/magic-link', { email })).status).toBe(429);
  expect(mailbox.to(email)).toHaveLength(5);
});

test('on an invite-only server a link makes an account only for an invited address, and claims nothing', async () => {
  const closed = await startTestServer({ env: { LAPWING_SMTP_URL: mailbox.url, LAPWING_SIGNUP: 'invite' } });
  try {
    await (await newAdmin(closed)).post('/members', { email: 'invited@example.test', role: 'operator' });
    const visitor = new Client(closed.url);
    for (const email of ['stranger@example.test', 'invited@example.test'])
      await visitor.post('/auth/magic-link', { email });
    const { token } = await newestMail('invited@example.test', closed);
    expect(mailbox.to('stranger@example.test')).toEqual([]);
    const signedIn = await visitor.post('/auth/magic-link/redeem', { token });
    expect((await new Client(closed.url, signedIn.token).get('/me')).memberships).toEqual([]);
  } finally {
    await closed.stop();
  }
});

test('while the mail server is down, members and strangers alike are told that nothing was sent', async () => {
  const closed = await startMailbox();
  await closed.stop();
  const cutOff = await startTestServer({ env: { LAPWING_SMTP_URL: closed.url, LAPWING_LOG_LEVEL: 'silent' } });
  try {
    for (const email of [(await signUp(cutOff)).email, 'stranger@example.test']) {
      const answer = await new Client(cutOff.url).send('POST', '/auth/magic-link', { email, reset_password: true });
      expect([answer.status, answer.body.code]).toEqual([503, 'mail_down']);
    }
  } finally {
    await cutOff.stop();
  }
});
