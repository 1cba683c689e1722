import Bowser from 'bowser';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';

import { paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { found } from '@/api/platform/scope';
import { deleteSignIn, listSignIns } from '@/domain/accounts/calls';
import type { SignIn } from '@/domain/accounts/schemas';
import { toIso } from '@/domain/time';

import { announceProfile } from './profile';
import { endSessions } from './sessions';

function signInsOf(db: Db, userId: string) {
  const withIds = db
    .selectFrom('sessions')
    .selectAll()
    .select(sql<string>`substr(token_hash, 1, 16)`.as('id'))
    .where('user_id', '=', userId);
  return db.selectFrom(withIds.as('sign_ins')).selectAll();
}

function describeClient(userAgent: string | null): Pick<SignIn, 'client' | 'mobile'> {
  // React Native leaves the header to each system's HTTP library.
  if (userAgent?.startsWith('okhttp/')) return { client: 'Lapwing app on Android', mobile: true };
  if (userAgent?.startsWith('Lapwing/')) return { client: 'Lapwing app on iOS', mobile: true };
  const parsed = userAgent ? Bowser.parse(userAgent) : undefined;
  return {
    client: compact([parsed?.browser.name, parsed?.os.name]).join(' on ') || 'Unknown app or browser',
    mobile: parsed?.platform.type === 'mobile',
  };
}

export const signInRoutes = [
  route(listSignIns, ({ db, session, query }) =>
    paginate(signInsOf(db, session.user_id), query, { newestFirst: 'sign_ins.last_used_at' }, (row) => ({
      id: row.id,
      ...describeClient(row.user_agent),
      current: row.token_hash === session.token_hash,
      gets_push: row.push_token !== null,
      created_at: toIso(row.created_at),
      last_used_at: toIso(row.last_used_at),
    })),
  ),

  route(deleteSignIn, ({ session: { user_id: userId }, params, write }) =>
    write(async (tx) => {
      const signIn = await signInsOf(tx.db, userId).where('id', '=', params.id).executeTakeFirst();
      await endSessions(tx, userId, { only: found(signIn, 'sign-in').token_hash });
      await announceProfile(tx, userId);
    }),
  ),
];
