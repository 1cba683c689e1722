import { DAY, HOUR, MINUTE, toIso } from '@/domain/time';

import { startMailbox } from '../support/mailbox';
import { membershipPath, newAdmin, newMember } from '../support/people';
import { evenly, postHistory } from '../support/readings';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

const OUTSIDER = 'consultant@example.test';

let mailbox, server, admin, orchard, vineyard;
beforeEach(async () => {
  mailbox = await startMailbox();
  server = await startTestServer({
    startAt: Date.UTC(2027, 2, 26, 12),
    env: { LAPWING_SMTP_URL: mailbox.url, LAPWING_EMAILS_PER_HOUR: '8' },
  });
  admin = await newAdmin(server, { timezone: 'Europe/Madrid' });
  [orchard, vineyard] = [
    await addDevice(admin, { name: 'Orchard probe' }),
    await addDevice(admin, { name: 'Vineyard probe' }),
  ];
  for (const device of [orchard, vineyard]) await postHistory(device, evenly(server.now(), HOUR, 48));
});
afterEach(() => server.stop().then(mailbox.stop));

const widget = (type: string, range = '24h') => ({
  type,
  range,
  channel_ids: [orchard, vineyard].map(({ channels }) => channels[0].id),
});

async function addReport(person, fields = {}, source = {}) {
  const { id } = await person.post('/dashboards', {
    name: 'Soil',
    visibility: 'team',
    widgets: [widget('line')],
    ...source,
  });
  return person.post('/reports', {
    source_type: 'dashboard',
    source_id: id,
    format: 'csv',
    schedule: 'daily',
    recipients: [OUTSIDER],
    ...fields,
  });
}

const runsOf = async (person, { id }) => (await person.get(`/reports/${id}/runs`)).items;

async function runNow(person, report) {
  await server.advance(1);
  await person.post(`/reports/${report.id}/run`);
  await server.settle();
  return (await runsOf(person, report))[0];
}

const filesMailedTo = (address: string) =>
  mailbox.to(address).flatMap(({ attachments }) => attachments.map(({ content }) => Buffer.from(content).toString()));

const remove = async (member) => admin.delete(await membershipPath(admin, member));

test('run now mails each reading once, logs the run and leaves the schedule alone', async () => {
  const report = await addReport(admin, {}, { widgets: [widget('line'), widget('line', '1h')] });
  const run = await runNow(admin, report);
  expect(run).toMatchObject({
    status: 'ok',
    note: 'Sent to 1 address.',
    files: [{ rows: 48, name: 'Soil 2027-03-26 1300.csv' }],
  });
  expect(filesMailedTo(OUTSIDER)).toEqual([(await admin.get(run.file_url)).toString()]);
  expect(await admin.get(`/reports/${report.id}`)).toMatchObject({
    next_run_at: '2027-03-27T12:00:00.000Z',
    last_run_at: run.ts,
  });
  await admin.delete(`/reports/${report.id}`);
  expect((await admin.send('GET', run.file_url)).status).toBe(404);
});

test('a PDF embeds a font for other alphabets and runs on to further pages', async () => {
  const widgets = [widget('line'), widget('value'), widget('status'), widget('line', '7d'), widget('line', '1y')];
  const run = await runNow(admin, await addReport(admin, { format: 'pdf', name: 'Влажность почвы' }, { widgets }));
  expect(run.status).toBe('ok');
  expect(mailbox.to(OUTSIDER)[0]).toMatchObject({
    subject: 'Влажность почвы, 26 Mar 2027, 13:00',
    attachments: [{ mimeType: 'application/pdf' }],
  });
  expect(filesMailedTo(OUTSIDER)[0]).toMatch(/^%PDF.*DejaVuSans.*\/Count 2/s);
});

test('runs keep their local time over a clock change, and downtime makes one run', async () => {
  const report = await addReport(admin, { first_run_local: '2027-03-27T07:00' }, { widgets: [widget('line', '30d')] });
  await server.advance(18 * HOUR - MINUTE);
  expect(await runsOf(admin, report)).toEqual([]);
  await server.advance(MINUTE);
  await admin.patch(`/reports/${report.id}`, { name: 'Renamed' });
  await server.advance(23 * HOUR);
  await server.restart(5 * DAY + HOUR);
  await server.settle();
  expect((await runsOf(admin, report)).map(({ ts }) => ts.slice(5, 16))).toEqual([
    '04-02T06:00',
    '03-28T05:00',
    '03-27T06:00',
  ]);
  expect(filesMailedTo(OUTSIDER)).toHaveLength(3);
  expect((await admin.get(`/reports/${report.id}`)).next_run_at).toBe('2027-04-03T05:00:00.000Z');
});

test('a viewer sees only reports addressed to them, holding only their sites', async () => {
  const [viewer, bystander] = [await newMember(admin, 'viewer', [orchard.site_id]), await newMember(admin, 'viewer')];
  const invited = { email: 'invited@example.test', role: 'viewer', site_ids: [orchard.site_id] };
  await admin.post('/members', invited);
  const report = await addReport(admin, { recipients: [OUTSIDER, viewer.email, invited.email] });
  const whole = await runNow(admin, report);
  const [own] = await runsOf(viewer, report);
  const text = (await viewer.get(own.file_url)).toString();
  expect(text).toContain('Orchard probe');
  expect(text).not.toContain('Vineyard probe');
  expect(filesMailedTo(invited.email)).toEqual([]);
  expect(filesMailedTo(viewer.email)).toEqual([text]);
  expect(filesMailedTo(OUTSIDER)[0]).toContain('Vineyard probe');
  expect((await viewer.get('/reports')).items).toMatchObject([{ recipients: [viewer.email] }]);
  expect((await bystander.get('/reports')).items).toEqual([]);
  for (const person of [viewer, bystander]) expect((await person.send('GET', whole.file_url)).status).toBe(404);
});

test('a removed member is no longer mailed, even after the report is saved again', async () => {
  const operator = await newMember(admin, 'operator');
  const report = await addReport(operator, { recipients: [OUTSIDER, operator.email] });
  await remove(operator);
  expect(await runNow(admin, report)).toMatchObject({
    status: 'failed',
    note: expect.stringContaining('Save it again'),
  });
  await admin.patch(`/reports/${report.id}`, { recipients: report.recipients });
  expect(await runNow(admin, report)).toMatchObject({
    status: 'ok',
    note: `Sent to 1 address. Skipped ${operator.email}: no longer a member.`,
  });
  expect(filesMailedTo(operator.email)).toEqual([]);
});

test("the report of a private dashboard is its maker's alone", async () => {
  const operator = await newMember(admin, 'operator');
  const report = await addReport(admin, {}, { visibility: 'private' });
  expect((await operator.get('/reports')).items).toEqual([]);
  for (const [method, end = '', body] of [['GET'], ['GET', '/runs'], ['POST', '/run'], ['PATCH', '', {}], ['DELETE']])
    expect((await operator.send(method, `/reports/${report.id}${end}`, body)).status).toBe(404);
  expect(await runNow(admin, report)).toMatchObject({ status: 'ok' });
  await admin.patch(`/dashboards/${report.source_id}`, { visibility: 'team' });
  expect((await operator.get('/reports')).items).toHaveLength(1);
});

test.each([
  ['weekly', 96],
  ['hourly', 2],
])('a %s CSV of value tiles holds the readings since the run before', async (schedule, rows) => {
  const report = await addReport(admin, { schedule }, { widgets: [widget('value')] });
  expect((await runNow(admin, report)).files).toMatchObject([{ rows }]);
});

test('when a share ends, its site leaves the report and earlier files are refused', async () => {
  const partner = await newAdmin(server);
  const shares = [];
  for (const { site_id } of [orchard, vineyard]) {
    shares.push(await admin.post('/shares', { site_id }));
    await partner.post('/shares/accept', { code: shares.at(-1).code });
  }
  const report = await addReport(partner);
  const before = await runNow(partner, report);
  await admin.delete(`/shares/${shares[1].id}`);
  await runNow(partner, report);
  expect(filesMailedTo(OUTSIDER).map((text) => text.includes('Vineyard probe'))).toEqual([true, false]);
  expect((await partner.send('GET', before.file_url)).status).toBe(404);
});

test('an empty range, deleted channels or a deleted source fail with the reason, and mail nothing', async () => {
  const failure = (reason: string) => ({ status: 'failed', files: [], note: expect.stringContaining(reason) });
  const longAgo = { widgets: [{ ...widget('line'), range: { from: toIso(DAY), to: toIso(2 * DAY) } }] };
  for (const format of ['pdf', 'csv'])
    expect(await runNow(admin, await addReport(admin, { format }, longAgo))).toMatchObject(failure('no readings'));
  const report = await addReport(admin);
  for (const { id } of [orchard, vineyard]) await admin.delete(`/devices/${id}`);
  expect(await runNow(admin, report)).toMatchObject(failure('has no channels'));
  await admin.delete(`/dashboards/${report.source_id}`);
  expect(await runNow(admin, report)).toMatchObject(failure('has been deleted'));
  expect(mailbox.to(OUTSIDER)).toEqual([]);
});

test('a mail server that refuses or is down fails the run, whose file can still be downloaded', async () => {
  const report = await addReport(admin);
  await eventually(() => expect(mailbox.to(admin.email)).toHaveLength(1));
  mailbox.refusing = true;
  expect(await runNow(admin, report)).toMatchObject({
    status: 'failed',
    note: expect.stringContaining('451 Try again later'),
  });
  await mailbox.stop();
  const run = await runNow(admin, report);
  expect(run).toMatchObject({ status: 'failed', note: expect.stringContaining('could not be reached') });
  expect((await admin.send('GET', run.file_url)).status).toBe(200);
});

test('failed mail is tried again for whoever may still have it, unless it was refused for good', async () => {
  const leaver = await newMember(admin, 'operator');
  const report = await addReport(admin, { recipients: [OUTSIDER, leaver.email, 'typo@example.test'] });
  Object.assign(mailbox, { refusing: true, unknown: ['typo@example.test'] });
  const first = await runNow(admin, report);
  expect(first.note).toMatch(/It will be tried again.$/);
  await remove(leaver);
  await server.advance(5 * MINUTE);
  Object.assign(mailbox, { refusing: false, unknown: [] });
  for (const wait of [5 * MINUTE, HOUR]) await server.advance(wait);
  expect(report.recipients.flatMap(filesMailedTo)).toEqual([(await admin.get(first.file_url)).toString()]);
  expect(await runsOf(admin, report)).toEqual([
    {
      ...first,
      note: `Sent to 1 address. Not sent to typo@example.test: the mail server answered "550 No such user". Skipped ${leaver.email}: no longer a member.`,
    },
  ]);
});

test('failed mail is given up within a day', async () => {
  const report = await addReport(admin, { schedule: 'weekly' });
  await eventually(() => expect(mailbox.to(admin.email)).toHaveLength(1));
  await mailbox.stop();
  await runNow(admin, report);
  await server.advance(13 * HOUR);
  expect(await runsOf(admin, report)).toMatchObject([{ note: expect.stringMatching(/could not be reached.$/) }]);
});

test('report mail stops at the hourly cap, and the rest follows in the next hour', async () => {
  const recipients = Array.from({ length: 10 }, (_unused, index) => `reader${index}@example.test`);
  const run = await runNow(admin, await addReport(admin, { recipients }));
  expect(run).toMatchObject({ status: 'failed', note: expect.stringMatching(/^Sent to 8 addresses.*limit of emails/) });
  expect(recipients.flatMap(filesMailedTo)).toHaveLength(8);
  await server.advance(HOUR);
  expect(recipients.map((address) => filesMailedTo(address).length)).toEqual(Array(10).fill(1));
  expect((await admin.get(`/reports/${run.report_id}`)).last_status).toBe('ok');
});

test('bad schedules and addresses are refused with their field', async () => {
  const { id } = await addReport(admin);
  for (const [body, field] of [
    [{ schedule: 'custom' }, 'custom_interval_min'],
    [{ schedule: 'custom', custom_interval_min: 14 }, 'custom_interval_min'],
    [{ first_run_local: '2027-02-29T07:00' }, 'first_run_local'],
    [{ first_run_local: '2027-02-01T07:00Z' }, 'first_run_local'],
    [{ timezone: 'Mars/Olympus' }, 'timezone'],
    [{ recipients: ['nobody'] }, 'recipients.0'],
  ])
    expect(await admin.send('PATCH', `/reports/${id}`, body)).toMatchObject({
      status: 400,
      body: { details: [{ field }] },
    });
});
