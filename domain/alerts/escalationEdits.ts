// Escalation steps have no ids, so an edit says which steps it started from, and only the differences are applied.
import { isEqual, uniqWith } from 'es-toolkit';

import { changesBetween, withWholeLists } from '../patches';
import { notificationPolicySchema, type EscalationStep } from './schemas';

export const escalationEditFields = {
  escalation_before: notificationPolicySchema.shape.escalation.describe(
    'The steps that `escalation` was edited from. With it, what others have changed in them since is kept',
  ),
};

interface EscalationEdit {
  escalation?: EscalationStep[];
  escalation_before?: EscalationStep[];
}

/** From the surest to the weakest. */
const SIGNS_OF_SAME_STEP: ((a: EscalationStep, b: EscalationStep) => boolean)[] = [
  isEqual,
  (a, b) => a.after_s === b.after_s,
  (a, b) => a.recipient_user_ids.some((id) => b.recipient_user_ids.includes(id)),
];

/** What each earlier step has become, unless it was removed, and the steps that are new. */
function followSteps(
  before: EscalationStep[],
  after: EscalationStep[],
): { became: Map<EscalationStep, EscalationStep>; added: EscalationStep[] } {
  const became = new Map<EscalationStep, EscalationStep>();
  const unmatched = new Set(after);
  for (const isSame of SIGNS_OF_SAME_STEP) {
    for (const step of before) {
      const match = !became.has(step) && [...unmatched].find((other) => isSame(step, other));
      if (!match) continue;
      became.set(step, match);
      unmatched.delete(match);
    }
  }
  return { became, added: [...unmatched] };
}

function mergeSteps(before: EscalationStep[], edited: EscalationStep[], stored: EscalationStep[]): EscalationStep[] {
  const [mine, theirs] = [followSteps(before, edited), followSteps(before, stored)];
  const remaining = before.flatMap((step) => {
    const [myStep, theirStep] = [mine.became.get(step), theirs.became.get(step)];
    if (!myStep) return [];
    if (!theirStep) return isEqual(myStep, step) ? [] : myStep;
    const both = { ...theirStep, ...withWholeLists(theirStep, changesBetween(step, myStep)) };
    // Where each removed whom the other left, the step would tell nobody.
    return both.notify.length > 0 && both.recipient_user_ids.length > 0 ? both : myStep;
  });
  return uniqWith([...remaining, ...theirs.added, ...mine.added], isEqual);
}

/** A form's changes to a rule, as they are sent. */
export function withEscalationBefore<Changes extends object>(original: EscalationEdit, changes: Changes): Changes {
  return 'escalation' in changes ? { ...changes, escalation_before: original.escalation ?? [] } : changes;
}

/** The patch with its steps as they will be stored. */
export function withMergedEscalation<Changes extends EscalationEdit>(rule: EscalationEdit, patch: Changes): Changes {
  const { escalation, escalation_before: before } = patch;
  const merged = escalation && before ? mergeSteps(before, escalation, rule.escalation ?? []) : escalation;
  return { ...patch, escalation: merged, escalation_before: undefined };
}
