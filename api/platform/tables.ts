import type { Generated, Selectable } from 'kysely';

/** Both engines store a yes or no as an integer, JSON as text, and a time as epoch milliseconds. */
export type Flag = 0 | 1;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

export interface PlatformTables {
  jobs: {
    kind: string;
    key: string;
    due_at: number;
    attempts: Generated<number>;
    rescheduled: Generated<Flag>;
    lease: string | null;
    leased_until: Generated<number>;
  };
  plans: {
    id: string;
    queue: string;
    created_at: number;
    /** The plan's place in its queue. Null until it is committed, and once it is finished. */
    turn: number | null;
    step_count: Generated<number>;
    /** The next step to apply, and the next item within it. */
    step: Generated<number>;
    item: Generated<number>;
    /** How many items were left out, and why the first was. */
    refused: Generated<number>;
    refusal: string | null;
  };
  plan_steps: { plan_id: string; step: number; content: string };
  revisions: { org_id: string; number: number; stamp: string; edits: string };
  counters: { name: string; value: number };
  idempotency_records: {
    user_id: string;
    org_id: string | null;
    key: string;
    fingerprint: string;
    answer: string;
    created_at: number;
  };
}

export type PlanRow = Selectable<PlatformTables['plans']>;
