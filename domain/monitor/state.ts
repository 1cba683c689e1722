import type { Schedule } from '../alerts/schedule';
import type { Condition, Severity } from '../alerts/schemas';
import type { Flag } from '../calculations/flags';
import type { ChannelSpec } from '../devices/schemas';
import type { Standing } from '../devices/status';
import type { LastMessage } from '../readings/calls';

/** Another channel of the device, which must be above or below its threshold for an alert to open. */
export interface OnlyWhile {
  slot: number;
  condition: 'above' | 'below';
  threshold: number;
}

export interface WatchedRule {
  id: string;
  /** Null for an `offline` rule. */
  slot: number | null;
  condition: Condition;
  threshold: number;
  clear_threshold?: number | null;
  duration_s: number;
  severity: Severity;
  only_while?: OnlyWhile;
  schedule?: Schedule;
}

/** Only the rules in force: none that is disabled, and none at all for an archived device. */
export interface MonitorConfig {
  expected_interval_s: number;
  /** The site's. */
  timezone: string;
  channels: Pick<ChannelSpec, 'slot' | 'expected_interval_s' | 'quantity' | 'kind' | 'rules_judge_rise'>[];
  rules: WatchedRule[];
}

/** Where a rule stands. A rule with nothing under way has no entry. */
export interface RuleProgress {
  /** What the rule watched when this was noted, so that an edit can be recognised. */
  watched: Pick<WatchedRule, 'slot' | 'condition' | 'threshold' | 'only_while'>;
  /** The last number held against the threshold: a value, or a change per hour. */
  measure?: number;
  breach_since?: number;
  clear_since?: number;
  only_while_since?: number;
  alert?: { id: string; opened_at: number };
  /** The alert was resolved by hand while its condition still held. */
  dismissed?: true;
  blind_since?: number;
  blind_told?: true;
}

/** All that the engine remembers of a device. It is stored as JSON, so its fields are part of the data format. */
export interface MonitorState extends Standing {
  last_seen_at: number | null;
  values: (number | null)[];
  times: (number | null)[];
  rules: Record<string, RuleProgress>;
  fix?: [number, number];
  last_message?: LastMessage & { has_detail?: true };
  /** By slot: when a channel sent what no working probe can, if it has sent nothing good since. */
  failed_at?: Record<number, number>;
  /** The latest radio frames, by which repeats are known. */
  frames?: [digest: string, at: number][];
  /** When the device's check is scheduled. */
  check_at?: number;
  /** After an import, or a setback of the clock: the newest time that any stored reading may have. */
  high_water?: number;
  /** No correction of the device reaches past this. */
  corrected_until?: number;
  /** By slot: the time of a latest value that was taken back, as by a correction. */
  withdrawn_times?: Record<number, number>;
  /** By the slot of a calculated channel. */
  flags?: Record<number, Flag>;
  /** By slot: the per cent of a calculated channel's history that is worked out, until all is. */
  calculating?: Record<number, number>;
  /** The last batch flapped, so the rest of its message opens no more than one alert a rule and part. */
  flapped?: true;
}

export type ResolveCause = 'recovered' | 'by_hand' | 'rule_changed' | 'rule_removed';

export type MonitorEvent =
  | { type: 'opened'; rule_id: string; alert_id: string; at: number; started_at: number; value: number | null }
  | { type: 'resolved'; rule_id: string; alert_id: string; at: number; cause: ResolveCause }
  | { type: 'blind'; rule_id: string; at: number }
  | ({ type: 'status'; at: number } & Standing);

/** The engine's functions change `state` and add to `events`. They read no clock and do no I/O. */
export interface Monitor {
  config: MonitorConfig;
  state: MonitorState;
  events: MonitorEvent[];
  /** While a batch flaps: each rule's last alert, whose end is held back in case the rule breaches again. */
  flapping?: Map<string, { alert: RuleProgress['alert']; end: MonitorEvent | undefined }>;
  /** The readings being judged are a later part of a long message. */
  isLaterPart?: boolean;
  newAlertId(): string;
}

export function initialState(): MonitorState {
  return { status: 'offline', alert_level: 'ok', last_seen_at: null, values: [], times: [], rules: {} };
}

export function isBlind(state: MonitorState): boolean {
  return (
    state.status !== 'offline' && Object.values(state.rules).some((progress) => progress.blind_since !== undefined)
  );
}
