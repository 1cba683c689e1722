import { randomBytes } from 'node:crypto';

import { acknowledge } from '@/api/alerts/responses';
import type { MessageRow } from '@/api/alerts/tables';
import { loadPeople } from '@/api/members/people';
import type { Tx } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { ownScope } from '@/api/platform/scope';
import { hashSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import type { Wording } from '@/domain/alerts/schemas';
import { fillPath } from '@/domain/call';
import { acknowledgeByLink, showAcknowledgeLink } from '@/domain/notifications/calls';
import { allOver, wordingOf } from '@/domain/notifications/wording';
import { DAY } from '@/domain/time';

import { sendAlertPage, sendExpiredPage } from './acknowledgePage';
import { loadSubjects } from './subjects';

const LINK_LIFETIME = 7 * DAY;
/** 96 bits cannot be guessed over HTTP, and every character of an SMS counts. */
const TOKEN_BYTES = 12;

/** Each try has a link of its own, because only hashes are stored and an earlier try may have arrived after all. */
export async function issueAcknowledgeLink(
  tx: Tx,
  publicUrl: string,
  message: MessageRow,
): Promise<string | undefined> {
  if (message.kind === 'blind' || message.kind === 'cleared') return undefined;
  // Phones leave a closing "-" or "_" out of a link.
  const token = randomBytes(TOKEN_BYTES).toString('base64url').replace(/[-_]$/, '0');
  await tx.db
    .insertInto('acknowledge_links')
    .values({ token_hash: hashSecret(token), message_id: message.id, expires_at: tx.now + LINK_LIFETIME })
    .execute();
  return publicUrl + fillPath(acknowledgeByLink.path, { token });
}

interface LinkedAlerts {
  message: Pick<MessageRow, 'org_id' | 'user_id'>;
  wording: Wording;
  unansweredIds: string[];
  isOver: boolean;
}

/** Undefined unless the link is current, and the person to whom it was sent may still respond to alerts. */
async function linkedAlerts(services: Services, token: string): Promise<LinkedAlerts | undefined> {
  const db = services.database.read;
  const message = await db
    .selectFrom('acknowledge_links')
    .innerJoin('messages', 'messages.id', 'message_id')
    .select(['id', 'org_id', 'user_id', 'created_at'])
    .where('token_hash', '=', hashSecret(token))
    .where('expires_at', '>', services.now())
    .executeTakeFirst();
  if (!message) return undefined;
  const [person] = await loadPeople(db, services, message.org_id, [message.user_id]);
  const subjects = person?.mayRespond ? await loadSubjects(db, message) : [];
  if (subjects.length === 0) return undefined;
  const unanswered = subjects.filter(({ state }) => state === 'active' || state === 'snoozed');
  return {
    message,
    wording: wordingOf({ kind: 'opened', subjects, units: person.units, publicUrl: services.publicUrl }, 'email'),
    unansweredIds: unanswered.flatMap((subject) => subject.alert_id ?? []),
    isOver: allOver(subjects),
  };
}

export const acknowledgeLinkRoutes = [
  route(showAcknowledgeLink, async ({ params, services, response }) => {
    const linked = await linkedAlerts(services, params.token);
    if (!linked) return sendExpiredPage(response, services.publicUrl);
    sendAlertPage(response, { ...linked, unanswered: linked.unansweredIds.length });
  }),

  route(acknowledgeByLink, async ({ params, services, response, write }) => {
    // ntfy's web app makes this call from its own address. The token is the only credential.
    response.setHeader('Access-Control-Allow-Origin', '*');
    const linked = await linkedAlerts(services, params.token);
    if (!linked) return sendExpiredPage(response, services.publicUrl);
    const { org_id: orgId, user_id: userId } = linked.message;
    await write((tx) => acknowledge(tx, { ...ownScope(orgId), user_id: userId }, linked.unansweredIds));
    sendAlertPage(response, { ...linked, unanswered: 0 });
  }),
];
