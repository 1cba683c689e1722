import { differenceBy } from 'es-toolkit';

import {
  SEVERITIES,
  type AlertState,
  type NotificationPolicy,
  type EscalationStep,
  type NoticeKind,
  type Severity,
} from '../alerts/schemas';
import type { ResolveCause } from '../monitor/state';
import { SECOND } from '../time';
import { destinationKey, destinationsOf, type Destination, type Notice, type NoticeSubject } from './notices';

/** How far the notifying of an alert has come. */
export interface NotifyingProgress {
  /** When all who are to know were last told. Repeats count from here. */
  notified_at: number | null;
  notified_severity: Severity | null;
  /** 1 once maintenance has kept it quiet: it is to be announced when that ends. */
  held: 0 | 1;
  /** The `after_s` of the last escalation step that was taken. */
  escalated_after_s: number | null;
  /** Since when escalation has been paused, and for how long it was before. */
  paused_at: number | null;
  paused_ms: number;
}

type EscalationClock = Pick<NotifyingProgress, 'escalated_after_s' | 'paused_ms'> & {
  opened_at: number;
  recorded_at: number;
};

export interface TrackedAlert extends NoticeSubject, NotifyingProgress, EscalationClock {
  state: AlertState;
  snooze_until: number | null;
  resolve_cause: ResolveCause | null;
  policy: Required<NotificationPolicy>;
  /** Where a message about it has gone before. */
  addressed: Destination[];
}

/** What is to be done about an alert now. */
export interface Plan<Alert extends TrackedAlert = TrackedAlert> {
  alert: Alert;
  notices: Notice[];
  /** The snooze is over, and the alert is active again. */
  wakes?: boolean;
  progress: Partial<NotifyingProgress>;
  /** When to look again, or Infinity. */
  next: number;
}

/** A device whose clock runs ahead must not put escalation off. */
function openingOf(alert: EscalationClock): number {
  return Math.min(alert.opened_at, alert.recorded_at);
}

/** The steps are in the order of their `after_s`. */
export function nextEscalation(
  alert: EscalationClock,
  steps: EscalationStep[],
): { step: EscalationStep; at: number } | undefined {
  const step = steps.find(({ after_s: after }) => after > (alert.escalated_after_s ?? -1));
  return step && { step, at: openingOf(alert) + alert.paused_ms + step.after_s * SECOND };
}

function noticesOf(subject: NoticeSubject, byKind: [NoticeKind, Destination[]][]): Notice[] {
  return byKind.flatMap(([kind, destinations]) => (destinations.length > 0 ? { kind, subject, destinations } : []));
}

const without = (all: Destination[], others: Destination[]): Destination[] => differenceBy(all, others, destinationKey);

function repeatIsDue(alert: TrackedAlert, now: number): boolean {
  if (alert.notified_at === null || alert.state === 'snoozed' || alert.held) return true;
  // A notice dated well ahead was sent before the clock was set back.
  return Math.abs(now - alert.notified_at) >= alert.repeat_s * SECOND;
}

function planWhileUnanswered<Alert extends TrackedAlert>(alert: Alert, now: number): Plan<Alert> {
  const { policy, severity } = alert;
  const sinceOpening = now - openingOf(alert);
  const pausedMs = Math.min(alert.paused_ms + Math.max(0, now - (alert.paused_at ?? now)), sinceOpening);
  const reached = policy.escalation.filter((step) => step.after_s * SECOND <= sinceOpening - pausedMs);
  const justReached = reached.filter((step) => step.after_s > (alert.escalated_after_s ?? -1));

  const wasRaised = SEVERITIES.indexOf(severity) < SEVERITIES.indexOf(alert.notified_severity ?? severity);
  const informed = wasRaised ? [] : alert.addressed;
  const everyone = destinationsOf([policy, ...reached]);
  const opened = without(destinationsOf([policy]), informed);
  const escalated = without(everyone, [...opened, ...without(informed, destinationsOf(justReached))]);
  const tellsEveryone = everyone.length > 0 && (wasRaised || repeatIsDue(alert, now));
  const reminded = tellsEveryone ? without(everyone, [...opened, ...escalated]) : [];

  const clock = { paused_ms: pausedMs, escalated_after_s: justReached.at(-1)?.after_s ?? alert.escalated_after_s };
  const { opened_at, recorded_at } = alert;
  const nextStepAt = nextEscalation({ opened_at, recorded_at, ...clock }, policy.escalation)?.at ?? Infinity;
  const notifiedAt = tellsEveryone ? now : alert.notified_at;
  const nextRepeatAt = everyone.length > 0 ? (notifiedAt ?? now) + alert.repeat_s * SECOND : Infinity;
  return {
    alert,
    notices: noticesOf(alert, [
      ['opened', opened],
      ['escalated', escalated],
      ['reminder', reminded],
    ]),
    wakes: alert.state === 'snoozed',
    progress: { notified_at: notifiedAt, notified_severity: severity, held: 0, paused_at: null, ...clock },
    next: Math.min(nextStepAt, nextRepeatAt),
  };
}

/** The first stage. It follows from the stored facts alone, so it may be asked at any time. */
export function planDueNotices<Alert extends TrackedAlert>(alert: Alert, now: number): Plan<Alert> {
  const nothing = { alert, notices: [], progress: {}, next: Infinity };
  if (alert.snooze_until !== null && alert.snooze_until > now) return { ...nothing, next: alert.snooze_until };
  if (alert.state === 'active' || alert.state === 'snoozed') return planWhileUnanswered(alert, now);

  // One that was acknowledged, or was over, before anyone had been told is still told once.
  const isOver = alert.state === 'resolved';
  if (alert.notified_at !== null || (isOver && (alert.held || alert.resolve_cause !== 'recovered'))) return nothing;
  const notices = noticesOf(alert, [[isOver ? 'cleared' : 'opened', destinationsOf([alert.policy])]]);
  if (notices.length === 0) return nothing;
  return { ...nothing, notices, progress: { notified_at: now, notified_severity: alert.severity, held: 0 } };
}
