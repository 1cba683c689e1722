import fc from 'fast-check';

import { isoWithOffset } from '@/domain/reports/isoWithOffset';
import { nextRunAfter, SCHEDULE_NAMES, type ScheduleName } from '@/domain/reports/schedule';
import { DAY, toIso } from '@/domain/time';

function timing(schedule: ScheduleName, first: string, timezone = 'UTC', minutes: number | null = null) {
  return { schedule, first_run_local: first, timezone, custom_interval_min: minutes };
}

/** The first runs, as instants in UTC. */
function runs(of: ReturnType<typeof timing>, count: number) {
  let time = 0;
  return Array.from({ length: count }, () => {
    time = nextRunAfter(of, time);
    return toIso(time).slice(0, 16);
  });
}

test('07:00 stays 07:00 across both clock changes', () => {
  expect(runs(timing('daily', '2027-03-27T07:00', 'Europe/Madrid'), 3)).toEqual([
    '2027-03-27T06:00',
    '2027-03-28T05:00',
    '2027-03-29T05:00',
  ]);
  expect(runs(timing('weekly', '2027-11-01T07:00', 'America/Chicago'), 2)).toEqual([
    '2027-11-01T12:00',
    '2027-11-08T13:00',
  ]);
  expect(runs(timing('custom', '2027-10-30T07:00', 'Europe/Madrid', 720), 3)).toEqual([
    '2027-10-30T05:00',
    '2027-10-30T17:00',
    '2027-10-31T06:00',
  ]);
});

test('a time that a clock change skips or repeats runs once, and returns the next day', () => {
  expect(runs(timing('daily', '2027-03-27T02:30', 'Europe/Madrid'), 3)).toEqual([
    '2027-03-27T01:30',
    '2027-03-28T01:30',
    '2027-03-29T00:30',
  ]);
  expect(runs(timing('daily', '2027-10-30T02:30', 'Europe/Madrid'), 3)).toEqual([
    '2027-10-30T00:30',
    '2027-10-31T00:30',
    '2027-11-01T01:30',
  ]);
});

test('an hourly report runs in both copies of the repeated hour', () => {
  expect(runs(timing('hourly', '2027-10-31T01:15', 'Europe/Madrid'), 4)).toEqual([
    '2027-10-30T23:15',
    '2027-10-31T00:15',
    '2027-10-31T01:15',
    '2027-10-31T02:15',
  ]);
});

test('the 31st returns after shorter months', () => {
  expect(runs(timing('monthly', '2027-12-31T07:00', 'Europe/London'), 6)).toEqual([
    '2027-12-31T07:00',
    '2028-01-31T07:00',
    '2028-02-29T07:00',
    '2028-03-31T06:00',
    '2028-04-30T06:00',
    '2028-05-31T06:00',
  ]);
});

test('29 February returns in the next leap year', () => {
  const days = runs(timing('yearly', '2028-02-29T07:00'), 5).map((run) => run.slice(0, 10));
  expect(days).toEqual(['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']);
});

test('from any moment between two runs, the next is the later of them', () => {
  const zones = fc.constantFrom('Europe/Madrid', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu');
  const share = fc.double({ min: 0, max: 0.999, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...SCHEDULE_NAMES),
      zones,
      fc.nat(365 * 24 * 60),
      fc.integer({ min: 15, max: 5000 }),
      share,
      (schedule, zone, minute, interval, part) => {
        const of = timing(schedule, toIso(Date.UTC(2027, 0, 1, 0, minute)).slice(0, 16), zone, interval);
        for (let run = nextRunAfter(of, 0), count = 0; count < 30; count++) {
          const next = nextRunAfter(of, run);
          expect(next).toBeGreaterThan(run);
          expect(nextRunAfter(of, Math.floor(run + part * (next - run)))).toBe(next);
          run = next;
        }
      },
    ),
    { seed: 6 },
  );
  expect(toIso(nextRunAfter(timing('monthly', '2001-01-31T07:00'), Date.UTC(2027, 1, 1) + DAY))).toBe(
    '2027-02-28T07:00:00.000Z',
  );
});

test('exported times carry the offset of their own moment', () => {
  const write = isoWithOffset('America/St_Johns');
  const change = Date.parse('2027-11-07T04:30:00Z');
  expect([change - 1, change].map(write)).toEqual(['2027-11-07T01:59:59.999-02:30', '2027-11-07T01:00:00.000-03:30']);
});
