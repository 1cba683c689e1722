import { DAY, HOUR, MINUTE } from '@/domain/time';

import { addRule, alertsOf, statusOf } from '../support/alerts';
import { startMailbox } from '../support/mailbox';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';

const YEARS = 3 * 365 * DAY;
const systemTime = Date.now;

// `server.advance` is time that passes. `offset` moves the system's clock while none does.
let offset, mailbox, server, admin;
beforeEach(async () => {
  offset = 0;
  Date.now = () => systemTime() + offset;
  mailbox = stopAfter(await startMailbox());
  server = stopAfter(await startTestServer({ ticking: true, env: { LAPWING_SMTP_URL: mailbox.url } }));
  admin = await newAdmin(server);
  await server.advance(HOUR);
});
afterAll(() => {
  Date.now = systemTime;
});

async function stepClock(by: number, stopped = false) {
  if (stopped) await server.halt();
  offset += by;
  if (stopped) await server.resume();
  await server.settle();
}

const signInAgain = async () => {
  admin.token = (await admin.post('/auth/login', admin)).token;
};

async function addWatched() {
  const device = await addDevice(admin);
  await addRule(admin, device, { condition: 'offline', channel_id: null, repeat_s: 300 });
  await addRule(admin, device);
  await device.report({ moisture: 25 });
  return device;
}

test.each([
  ['ahead by minutes', 7 * MINUTE, false],
  ['ahead by years', YEARS, false],
  ['back by minutes', -7 * MINUTE, false],
  ['back by years', -YEARS, false],
  ['back by years while the server is stopped', -YEARS, true],
])('a step %s raises no false alert and hides no true one', async (_how, by, stopped) => {
  const longDead = await addWatched();
  await server.advance(4 * MINUTE);
  const [alive, dying] = [await addWatched(), await addWatched()];
  await stepClock(by, stopped);
  await signInAgain();
  expect(await statusOf(admin, longDead)).toBe('offline');
  for (const moisture of [25, 25, 18, 18]) {
    await alive.report({ moisture });
    await server.advance(MINUTE);
  }
  for (const [device, condition] of [
    [alive, 'below'],
    [dying, 'offline'],
    [longDead, 'offline'],
  ]) {
    expect(await alertsOf(admin, device)).toMatchObject([{ condition, state: 'active' }]);
    expect(mailbox.received.some(({ text }) => text.includes(device.id))).toBe(true);
  }
});

test('a clock that is years ahead for a moment costs no message, reminder or sign-in', async () => {
  const device = await addWatched();
  mailbox.refusing = true;
  await server.advance(4 * MINUTE);
  await stepClock(YEARS);
  await stepClock(-YEARS);
  mailbox.refusing = false;
  await server.advance(6 * MINUTE);
  const before = mailbox.received.length;
  await server.advance(6 * MINUTE);
  expect(mailbox.received.slice(before)).toMatchObject([{ subject: expect.stringContaining('still active') }]);
  expect(await alertsOf(admin, device)).toMatchObject([{ state: 'active' }]);
});
