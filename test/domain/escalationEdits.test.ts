import { withEscalationBefore, withMergedEscalation } from '@/domain/alerts/escalationEdits';

/** "10 ana ben, 20 caz" is two steps, after 10 and 20 minutes. */
const steps = (text: string) => ({
  escalation: text
    .split(', ')
    .filter(Boolean)
    .map((step) => step.split(' '))
    .map(([minutes, ...people]) => ({ after_s: minutes * 60, notify: ['sms'], recipient_user_ids: people })),
});

test.each([
  ['nobody else edits', '10 ana, 20 ben', '5 caz, 20 ana', '10 ana, 20 ben', '20 ana, 5 caz'],
  ['each adds a step', '10 ana', '10 ana, 20 ben', '10 ana, 30 caz', '10 ana, 30 caz, 20 ben'],
  ['both add the same step', '', '10 ana', '10 ana', '10 ana'],
  ['each adds a person to a step', '10 ana', '10 ana ben', '10 ana caz', '10 ana caz ben'],
  ['one changes the time and one the people', '10 ana', '5 ana', '10 ben', '5 ben'],
  ['one removes a step and one changes another', '10 ana, 20 ben', '10 ana, 25 ben', '20 ben', '25 ben'],
  ['each removes the person that the other leaves', '10 ana ben', '10 ana', '10 ben', '10 ana'],
])('escalation when %s', (_case, opened, mine, theirs, stored) => {
  const sent = withEscalationBefore(steps(opened), steps(mine));
  expect(withMergedEscalation(steps(theirs), sent)).toEqual(steps(stored));
});
