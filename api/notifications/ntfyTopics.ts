import { randomBytes } from 'node:crypto';

import type { AlertTables } from '@/api/alerts/tables';
import type { Database } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { toFlag } from '@/api/platform/tables';
import { confirmNtfyTopic, getNtfyTopic, replaceNtfyTopic } from '@/domain/notifications/calls';

/** A user's topic is made when it is first needed. Its name is its password. */
export async function ntfyTopicOf(database: Database, userId: string): Promise<AlertTables['ntfy_topics']> {
  const known = await database.read
    .selectFrom('ntfy_topics')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (known) return known;
  return database.write(({ db }) =>
    db
      .insertInto('ntfy_topics')
      .values({ user_id: userId, topic: `lapwing-${randomBytes(16).toString('hex')}`, subscribed: 0 })
      // Changes nothing, but returns the topic that another request has just made.
      .onConflict((clash) => clash.column('user_id').doUpdateSet({ user_id: userId }))
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export const ntfyRoutes = [
  route(getNtfyTopic, async ({ session, services: { adapters, database } }) => {
    const appPush = Boolean(adapters.push);
    if (!adapters.ntfy) return { url: null, subscribed: false, app_push: appPush };
    const { topic, subscribed } = await ntfyTopicOf(database, session.user_id);
    return { url: `${adapters.ntfy.url}/${topic}`, subscribed: subscribed === 1, app_push: appPush };
  }),

  route(confirmNtfyTopic, ({ session, body, write }) =>
    write(async ({ db }) => {
      const subscribed = toFlag(body.subscribed);
      await db.updateTable('ntfy_topics').set({ subscribed }).where('user_id', '=', session.user_id).execute();
    }),
  ),

  route(replaceNtfyTopic, ({ session, write }) =>
    write(async ({ db }) => {
      await db.deleteFrom('ntfy_topics').where('user_id', '=', session.user_id).execute();
    }),
  ),
];
