import { randomUUID } from 'node:crypto';

import { Client } from '@/dev/client';

import { listen } from '../support/live';
import { startMailbox } from '../support/mailbox';
import { inOrg, membershipPath, newAdmin, newMember, signUp } from '../support/people';
import { startTestServer } from '../support/server';
import { addSite, shareSite } from '../support/things';
import { eventually } from '../support/waiting';

let server, mailbox, admin, guest;
beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startTestServer({ env: { LAPWING_SMTP_URL: mailbox.url } });
  admin = await newAdmin(server);
  guest = new Client(server.url);
});
afterAll(async () => {
  await server.stop();
  await mailbox.stop();
});

async function invite(email = `${randomUUID()}@example.test`) {
  const { id, invite_token: shown } = await admin.post('/members', { email, role: 'operator' });
  return { id, email, shown, mailed: /invite#([\w-]+)/.exec(mailbox.to(email).at(-1).text)[1] };
}

describe('joining', () => {
  test.each([
    ['mailed', true],
    ['shown', false],
  ])('with the %s link confirms the address: %s', async (link, confirmed) => {
    const invitation = await invite();
    const { email } = invitation;
    const { user } = await guest.post('/auth/signup', {
      email,
      password: randomUUID(),
      invite_token: invitation[link],
    });
    await server.settle();
    expect([user.email_confirmed, mailbox.to(email).length]).toEqual([confirmed, confirmed ? 1 : 2]);
  });

  test('with an account confirms it only if the invitation was mailed to its address', async () => {
    const [invitee, friend] = [await signUp(server), await signUp(server)];
    await server.settle();
    await invitee.post('/invites/accept', { token: (await invite(invitee.email)).mailed });
    await friend.post('/invites/accept', { token: (await invite()).mailed });
    expect((await invitee.get('/me')).user.email_confirmed).toBe(true);
    expect((await friend.get('/me')).user.email_confirmed).toBe(false);
  });

  test('with a mailed link that has been replaced is refused', async () => {
    const { id, mailed } = await invite();
    await admin.post(`/members/${id}/resend`);
    expect((await guest.send('POST', '/invites/preview', { token: mailed })).status).toBe(404);
  });
});

test('a sign-in email warns only those whose password it will end', async () => {
  const { email } = await signUp(server);
  await server.settle();
  async function askForLink() {
    await guest.post('/auth/magic-link', { email });
    await server.settle();
    return mailbox.to(email).at(-1).text;
  }
  const first = await askForLink();
  expect(first).toContain('ends your present password');
  await guest.post('/auth/magic-link/redeem', { token: /magic#([\w-]+)/.exec(first)[1] });
  expect(await askForLink()).not.toContain('password');
});

test.each([
  ['+44 (0)7700 900123', '+447700900123'],
  ['+61 0491 570 156', '+61491570156'],
  ['+39 02 1234 5678', '+390212345678'],
  [' +1 (202) 555-0100', '+12025550100'],
  ['07700 900123', undefined],
  ['+44 7700', undefined],
])('the phone number %s is stored as %s', async (typed, stored) => {
  const { status, body } = await admin.send('PATCH', '/me', { phone: typed });
  expect([status, body.phone]).toEqual([stored ? 200 : 400, stored]);
});

test('someone who is removed hears of it by email, and in the app while another organisation is open', async () => {
  const member = await newMember(admin, 'operator');
  const own = await member.post('/orgs', { name: 'Own farm', timezone: 'UTC' });
  const live = await listen(inOrg(member, own.id));
  await admin.delete(await membershipPath(admin, member));
  await eventually(() => expect(live.messages.flatMap(({ stale = [] }) => stale)).toContain('me'));
  await server.settle();
  expect(mailbox.to(member.email).map(({ subject }) => subject)).toContain(
    'You were removed from Riverbend Farms on Lapwing',
  );
  live.socket.close();
});

test('a viewer loses a site whose share ends, and does not regain it with the next share', async () => {
  const owner = await newAdmin(server);
  const [weir, home] = [await addSite(owner), await addSite(admin)];
  const share = await shareSite(owner, weir.id, admin);
  const viewer = await newMember(admin, 'viewer', [weir.id, home.id]);
  await owner.delete(`/shares/${share.id}`);
  expect((await admin.get(await membershipPath(admin, viewer))).site_ids).toEqual([home.id]);
  await shareSite(owner, weir.id, admin);
  expect((await viewer.get('/sites')).items).toMatchObject([{ id: home.id }]);
});
