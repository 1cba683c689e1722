import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { planDueNotices } from '@/domain/notifications/due';
import { sendTimeInStorm } from '@/domain/notifications/group';
import { muteForMaintenance } from '@/domain/notifications/mute';
import { MINUTE } from '@/domain/time';

const LAST_MINUTE = 90;

const anyPeople = fc.subarray(['ana', 'ben', 'caz'], { minLength: 1 });
const anyRule = fc.record({
  first: fc.subarray(['ana', 'ben']),
  repeat: fc.constantFrom(5, 15, 60),
  steps: fc
    .array(fc.record({ after: fc.constantFrom(0, 5, 10, 15, 22, 40), people: anyPeople }), { maxLength: 3 })
    .map((steps) => steps.toSorted((a, b) => a.after - b.after)),
});
const anyEvents = fc.array(
  fc.record({
    minute: fc.integer({ min: 1, max: 50 }),
    type: fc.constantFrom('acknowledge', 'snooze', 'snooze', 'maintenance', 'outage', 'outage'),
    length: fc.constantFrom(1, 7, 20),
  }),
  { maxLength: 4 },
);

const during = (events, type, now) =>
  events.filter((event) => event.type === type && event.minute <= now && now < event.minute + event.length);

/** Nobody can respond while the server is down. */
const possible = (events) =>
  events.filter(({ type, minute }) => type === 'outage' || during(events, 'outage', minute).length === 0);

/** Escalation, a minute at a time: it counts the minutes in which somebody could have answered. */
function modelMessages({ first, repeat, steps }, events) {
  const messages = [];
  let [state, snoozeEnd, unanswered, stepsTaken, repeatAt] = ['active', 0, 0, 0, 0];
  for (const now of range(LAST_MINUTE)) {
    for (const { type, length } of events.filter(({ minute }) => minute === now)) {
      if (type === 'acknowledge') state = 'acknowledged';
      if (type === 'snooze') [state, snoozeEnd] = ['snoozed', now + length];
    }
    if (during(events, 'outage', now).length === 0) {
      if (state === 'snoozed' && now >= snoozeEnd) state = 'held';
      if (state === 'held') [state, repeatAt] = ['active', now];
      if (state === 'active' && during(events, 'maintenance', now).length > 0) state = 'held';
      if (state === 'active') {
        const reached = steps.filter(({ after }) => after <= unanswered);
        const everyone = [...first, ...reached.flatMap(({ people }) => people)];
        const repeats = now >= repeatAt && everyone.length > 0;
        const told = repeats ? everyone : reached.slice(stepsTaken).flatMap(({ people }) => people);
        messages.push(...uniq(told).map((name) => `${now} ${name}`));
        stepsTaken = reached.length;
        if (repeats) repeatAt = now + repeat;
      }
    }
    if (state === 'active') unanswered++;
  }
  return messages.sort();
}

/** The stages, run only when their own timer or a response asks for it, on nothing but what would be stored. */
function plannedMessages({ first, repeat, steps }, events) {
  const byEmail = (people) => ({ notify: ['email'], recipient_user_ids: people });
  const escalation = steps.map(({ after, people }) => ({ after_s: after * 60, ...byEmail(people) }));
  const messages = [];
  let timer = 0;
  let alert = {
    ...{ state: 'active', severity: 'critical', opened_at: 0, recorded_at: 0, snooze_until: null },
    ...{ notified_at: null, notified_severity: null, held: 0, escalated_after_s: null, paused_at: null, paused_ms: 0 },
    ...{ repeat_s: repeat * 60, policy: { ...byEmail(first), escalation }, addressed: [], maintenance_until: null },
  };
  for (const minute of range(LAST_MINUTE)) {
    const now = minute * MINUTE;
    for (const { type, length } of events.filter((event) => event.minute === minute)) {
      const [end, paused_at] = [now + length * MINUTE, alert.paused_at ?? now];
      if (type === 'acknowledge') Object.assign(alert, { state: 'acknowledged', snooze_until: null, paused_at });
      if (type === 'snooze') Object.assign(alert, { state: 'snoozed', snooze_until: end, paused_at });
      if (type === 'maintenance') alert.maintenance_until = Math.max(alert.maintenance_until, end);
      timer = Math.min(timer, now);
    }
    if (timer > now || during(events, 'outage', minute).length > 0) continue;
    const plan = muteForMaintenance(planDueNotices(alert, now), now);
    const sent = plan.notices.flatMap((notice) => (notice.mutedBecause ? [] : notice.destinations));
    messages.push(...sent.map(({ user_id: name }) => `${minute} ${name}`));
    const awake = plan.wakes && { state: 'active', snooze_until: null };
    alert = JSON.parse(
      JSON.stringify({ ...alert, ...plan.progress, ...awake, addressed: [...alert.addressed, ...sent] }),
    );
    timer = plan.next;
  }
  return messages.sort();
}

test('escalation and reminders agree with the reference model, whatever responses and restarts come between', () => {
  let count = 0;
  fc.assert(
    fc.property(anyRule, anyEvents.map(possible), (rule, events) => {
      const expected = modelMessages(rule, events);
      expect(plannedMessages(rule, events)).toEqual(expected);
      count += expected.length;
    }),
    { seed: 20_270_109, numRuns: 1500 },
  );
  expect(count).toBeGreaterThan(10_000);
});

test.each([
  ['email', [], 0],
  ['email', [400], 5],
  ['email', [1, 1, 1, 1], 5],
  ['email', [1, 8], 60],
  ['email', [1, 8, 200], 300],
  ['voice', [1], 60],
  ['voice', [1, 1], 300],
])('by %s, after messages of %j alerts of its name, the next waits %i s', (way, counts, seconds) => {
  const earlier = counts.map((count) => ({ send_at: 0, subject_count: count }));
  expect(sendTimeInStorm(earlier, way, 0)).toBe(seconds * 1000);
});
