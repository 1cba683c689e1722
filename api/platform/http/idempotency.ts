import type { Request } from 'express';
import { omit } from 'es-toolkit';

import type { Call } from '@/domain/call';
import { DAY } from '@/domain/time';

import type { Database, Db, FollowUp, Tx } from '../database/types';
import type { JobHandler } from '../jobs/schedule';
import { hashSecret } from '../secrets';
import { conflict, invalid } from './errors';

/** Long enough for a phone that spends a season in a drawer with a write in its queue. */
const KEPT_FOR = 120 * DAY;
const MAX_KEY_LENGTH = 200;

export interface Attempt {
  user_id: string;
  org_id: string | null;
  key: string;
  fingerprint: string;
}

export function attemptOf(request: Request, userId: string | null | undefined, orgId?: string): Attempt | undefined {
  const key = request.get('Idempotency-Key');
  if (!key || !userId || request.method === 'GET') return undefined;
  if (key.length > MAX_KEY_LENGTH) throw invalid('Idempotency-Key', `Use at most ${MAX_KEY_LENGTH} characters`);
  const body: unknown = Buffer.isBuffer(request.body) ? request.body.length : request.body;
  // A fast hash of a password could be reversed, so passwords stay out of the fingerprint.
  const withoutPasswords = (name: string, value: unknown): unknown => (name.endsWith('password') ? undefined : value);
  const described = JSON.stringify(
    [request.method, request.originalUrl, request.get('X-Org-Id'), body],
    withoutPasswords,
  );
  return { user_id: userId, org_id: orgId ?? null, key, fingerprint: hashSecret(described) };
}

export async function earlierAnswer(db: Db, attempt: Attempt): Promise<{ answer: unknown } | undefined> {
  const record = await db
    .selectFrom('idempotency_records')
    .selectAll()
    .where('user_id', '=', attempt.user_id)
    .where('key', '=', attempt.key)
    .executeTakeFirst();
  if (record && record.fingerprint !== attempt.fingerprint) {
    throw conflict('key_reused', 'This Idempotency-Key was already used for a different request.');
  }
  return record && { answer: JSON.parse(record.answer) as unknown };
}

/** The key is taken before the work, so that a repeat arriving meanwhile waits for the first and gets its answer. */
export async function runOnce(
  tx: Tx,
  call: Call,
  attempt: Attempt,
  work: () => Promise<unknown>,
  afterRepeat: FollowUp,
): Promise<unknown> {
  const taken = await tx.db
    .insertInto('idempotency_records')
    .values({ ...attempt, answer: 'null', created_at: tx.now })
    .onConflict((clash) => clash.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (!taken) {
    tx.afterCommit(afterRepeat);
    return (await earlierAnswer(tx.db, attempt))?.answer;
  }
  const answer = await work();
  const kept = call.secrets ? omit(answer as Record<string, unknown>, call.secrets) : answer;
  await tx.db
    .updateTable('idempotency_records')
    .set({ answer: JSON.stringify(kept ?? null) })
    .where('user_id', '=', attempt.user_id)
    .where('key', '=', attempt.key)
    .execute();
  return answer;
}

export function idempotencyCleanup(database: Database): JobHandler {
  return {
    kind: 'idempotency.cleanup',
    batchSize: 1,
    every: DAY,
    async run() {
      await database.write((tx) =>
        tx.db
          .deleteFrom('idempotency_records')
          .where('created_at', '<', tx.now - KEPT_FOR)
          .execute(),
      );
    },
  };
}
