import { randomUUID } from 'node:crypto';

import type { Selectable } from 'kysely';

import { locked } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { DEFAULT_PREFERENCES, type Preferences, type User } from '@/domain/accounts/schemas';

import type { AccountTables } from './tables';

export type UserRow = Selectable<AccountTables['users']>;

export async function loadUser(db: Db, id: string): Promise<User> {
  const { password_hash, created_at, ...row } = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const phones = await db.selectFrom('sessions').select('push_token').where('user_id', '=', id).execute();
  return {
    ...row,
    preferences: JSON.parse(row.preferences) as Preferences,
    email_confirmed: row.email_confirmed === 1,
    must_set_password: password_hash === null,
    push_tokens: phones.flatMap((phone) => phone.push_token ?? []),
  };
}

/** Whatever changes a user's password or sign-ins locks their row first. */
export function lockUser(tx: Tx, by: 'id' | 'email', value: string): Promise<UserRow | undefined> {
  return locked(tx, tx.db.selectFrom('users').selectAll().where(by, '=', value)).executeTakeFirst();
}

export async function insertUser(
  tx: Tx,
  fields: Pick<UserRow, 'email' | 'password_hash' | 'email_confirmed'> & { display_name?: string },
): Promise<string> {
  const id = randomUUID();
  await tx.db
    .insertInto('users')
    .values({
      ...fields,
      id,
      display_name: fields.display_name || fields.email.split('@')[0].slice(0, 64),
      preferences: JSON.stringify(DEFAULT_PREFERENCES),
      created_at: tx.now,
    })
    .execute();
  return id;
}
