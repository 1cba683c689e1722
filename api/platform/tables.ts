import type { Generated } from 'kysely';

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
  counters: { name: string; value: number };
  idempotency_records: { user_id: string; key: string; fingerprint: string; answer: string; created_at: number };
}
