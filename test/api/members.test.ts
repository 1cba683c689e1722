import { countSending } from '@/api/platform/sendingCap';
import { Client } from '@/dev/client';
import { DAY, HOUR } from '@/domain/time';

import { listen } from '../support/live';
import { startMailbox } from '../support/mailbox';
import { newAdmin, newMember, signUp } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';
import { eventually } from '../support/waiting';

let server, mailbox, admin;
beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startTestServer({ env: { LAPWING_SMTP_URL: mailbox.url, LAPWING_EMAILS_PER_HOUR: '3' } });
});
beforeEach(async () => {
  admin = await newAdmin(server);
});
afterAll(async () => {
  await server.stop();
  await mailbox.stop();
});

const invite = (email = 'sam@example.test', by = admin) => by.post('/members', { email, role: 'operator' });
const accept = (person, { invite_token: token }) => person.send('POST', '/invites/accept', { token });
const pathOf = async (person) => `/members/${(await person.get('/me')).memberships[0].id}`;
const leave = (person) => person.send('POST', `/orgs/${person.orgId}/leave`);

describe('an invitation', () => {
  test('is mailed, and claimed once by its token, not by its address', async () => {
    const invited = await invite('kim@example.test');
    expect(invited).toMatchObject({ status: 'invited', emailed: true, user_id: null });
    expect(mailbox.to('kim@example.test')).toMatchObject([
      { subject: 'Join Riverbend Farms on Lapwing', text: expect.stringContaining(invited.invite_url) },
    ]);
    expect(await new Client(server.url).post('/invites/preview', { token: invited.invite_token })).toMatchObject({
      org_name: 'Riverbend Farms',
      role: 'operator',
    });
    expect(JSON.stringify(await admin.get('/members'))).not.toContain(invited.invite_token);

    const [namesake, holder] = [await signUp(server, 'kim@example.test'), await signUp(server)];
    expect((await namesake.get('/me')).memberships).toEqual([]);
    const joined = { status: 'active', user_id: holder.userId, email: holder.email };
    expect((await accept(holder, invited)).body).toMatchObject(joined);
    expect((await accept(holder, invited)).body).toMatchObject(joined);
    expect((await accept(namesake, invited)).status).toBe(404);
  });

  test('goes to one of two who accept together', async () => {
    const [invited, one, two] = [await invite(), await signUp(server), await signUp(server)];
    const answers = await Promise.all([accept(one, invited), accept(two, invited)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  test('ends when it is resent, expires or is withdrawn', async () => {
    const [first, person] = [await invite(), await signUp(server)];
    const second = await admin.post(`/members/${first.id}/resend`);
    expect((await accept(person, first)).status).toBe(404);
    await server.advance(14 * DAY);
    expect((await accept(person, second)).status).toBe(404);
    const third = await admin.post(`/members/${first.id}/resend`);
    expect((await accept(admin, third)).body.code).toBe('already_member');
    await admin.delete(`/members/${first.id}`);
    expect((await accept(person, third)).status).toBe(404);
  });

  test('does not let a removed admin back in, and nor does their share code', async () => {
    const leaver = await newMember(admin, 'admin');
    const spare = await invite('spare@example.test', leaver);
    const { code } = await leaver.post('/shares', { site_id: (await addSite(admin)).id });
    await admin.delete(await pathOf(leaver));
    expect((await accept(leaver, spare)).status).toBe(404);
    expect((await (await newAdmin(server)).send('POST', '/shares/accept', { code })).status).toBe(400);
  });

  test('is refused for a repeat, a viewer without sites, or a foreign site', async () => {
    await invite();
    const foreign = await addSite(await newAdmin(server));
    for (const [body, status, field] of [
      [{ email: 'SAM@example.test', role: 'admin' }, 409, 'email'],
      [{ email: admin.email, role: 'operator' }, 409, 'email'],
      [{ email: 'v@example.test', role: 'viewer' }, 400, 'site_ids'],
      [{ email: 'v@example.test', role: 'viewer', site_ids: [foreign.id] }, 404, 'site_ids'],
    ]) {
      expect(await admin.send('POST', '/members', body)).toMatchObject({ status, body: { details: [{ field }] } });
    }
    expect((await admin.get('/members')).items).toHaveLength(2);
  });

  test('still gives its link when the mail fails', async () => {
    await server.settle();
    mailbox.refusing = true;
    const invited = await invite().finally(() => {
      mailbox.refusing = false;
    });
    expect(invited.emailed).toBe(false);
    expect((await accept(await signUp(server), invited)).status).toBe(200);
  });

  test("is not mailed past the hour's cap, which leaves that of alerts whole", async () => {
    const emailed = [];
    for (const name of 'abcd') emailed.push((await invite(`${name}@example.test`)).emailed);
    expect(emailed).toEqual([true, true, true, false]);

    const { database, settings } = server.services;
    const alertMail = () =>
      database.write((tx) =>
        countSending(tx, settings, { org_id: admin.orgId, channel: 'email', purpose: 'critical' }),
      );
    const answers = await Promise.all([1, 2, 3, 4, 5].map(alertMail));
    expect(answers.filter(({ allowed }) => allowed)).toHaveLength(3);
    await server.advance(HOUR);
    expect((await invite()).emailed).toBe(true);
  });
});

describe('the last admin', () => {
  test('cannot be removed, be demoted or leave, even with another invited', async () => {
    await admin.post('/members', { email: 'next@example.test', role: 'admin' });
    const path = await pathOf(admin);
    for (const answer of [
      await admin.send('DELETE', path),
      await admin.send('PATCH', path, { role: 'operator' }),
      await leave(admin),
    ]) {
      expect(answer).toMatchObject({ status: 409, body: { code: 'last_admin' } });
    }
    await newMember(admin, 'admin');
    expect((await leave(admin)).status).toBe(204);
    expect((await admin.get('/me')).memberships).toEqual([]);
  });

  test.each([
    ['leave', (person) => leave(person)],
    ['remove one another', (person, other) => person.send('DELETE', other)],
    ['demote one another', (person, other) => person.send('PATCH', other, { role: 'operator' })],
  ])('remains when two admins %s at the same moment', async (_what, act) => {
    const second = await newMember(admin, 'admin');
    const paths = await Promise.all([pathOf(admin), pathOf(second)]);
    await Promise.all([act(admin, paths[1]), act(second, paths[0])]);
    const left = [...(await admin.get('/me')).memberships, ...(await second.get('/me')).memberships];
    expect(left.filter(({ role }) => role === 'admin')).toHaveLength(1);
  });
});

test("a viewer's socket carries only their sites, follows a change of them, and closes on removal", async () => {
  const [near, far] = [await addDevice(admin), await addDevice(admin)];
  const viewer = await newMember(admin, 'viewer', [near.site_id]);
  const live = await listen(viewer);
  const heard = () => live.upserts('states').map(({ values }) => values[0]);
  const snapshot = async () => JSON.stringify(await viewer.get('/snapshot'));

  await far.report({ moisture: 11 });
  await near.report({ moisture: 21 });
  await eventually(() => expect(heard()).toEqual([21]));
  expect(JSON.stringify(live.messages) + (await snapshot())).not.toMatch(new RegExp(`${far.id}|${far.site_id}`));

  const path = await pathOf(viewer);
  await admin.patch(path, { site_ids: [far.site_id] });
  await near.report({ moisture: 22 });
  await far.report({ moisture: 12 });
  await eventually(() => expect(heard()).toEqual([21, 12]));
  expect(live.messages.filter(({ type }) => type === 'ready')).toHaveLength(2);
  expect(await snapshot()).not.toContain(near.site_id);

  await admin.delete(path);
  await far.report({ moisture: 13 });
  expect(await live.closed).toBe(4403);
  expect(heard()).toEqual([21, 12]);
  expect((await viewer.send('GET', '/snapshot')).status).toBe(403);
});
