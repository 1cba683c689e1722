import { randomInt, randomUUID } from 'node:crypto';

import { containsText, locked, paginate } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { found, inScope, owned, type Scope } from '@/api/platform/scope';
import { hashSecret } from '@/api/platform/secrets';
import { OFFER_DAYS, type Share } from '@/domain/members/schemas';
import { acceptShare, endShare, getShare, listShares, offerShare } from '@/domain/members/shareCalls';
import { DAY, toIso } from '@/domain/time';

import { lockAsAdmin, withdrawFromViewers } from './access';

/** Without look-alikes, so that a code can be read out. Sixteen of these hold 78 bits. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

function newCode(): string {
  return 'xxxx-xxxx-xxxx-xxxx'.replace(/x/g, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]);
}

function hashCode(code: string): string {
  return hashSecret(code.toUpperCase().replace(/[\s-]/g, ''));
}

function sharesOf(db: Db, { org_id: orgId }: Scope) {
  return db
    .selectFrom('shares')
    .innerJoin('sites', 'sites.id', 'site_id')
    .innerJoin('orgs as giver', 'giver.id', 'from_org_id')
    .leftJoin('orgs as receiver', 'receiver.id', 'to_org_id')
    .select(['shares.id', 'site_id', 'from_org_id', 'to_org_id', 'code_expires_at', 'shares.created_at'])
    .select(['sites.name as site_name', 'giver.name as from_org_name', 'receiver.name as to_org_name'])
    .where((where) => where.or({ from_org_id: orgId, to_org_id: orgId }));
}

type ShareRow = Awaited<ReturnType<ReturnType<typeof sharesOf>['execute']>>[number];

function toShare({ created_at, ...row }: ShareRow): Share {
  return { ...row, access: 'read', code_expires_at: toIso(row.code_expires_at) };
}

async function loadShare(db: Db, scope: Scope, id: string): Promise<Share> {
  return toShare(found(await sharesOf(db, scope).where('shares.id', '=', id).executeTakeFirst(), 'share'));
}

export function tellBothSides(tx: Tx, share: Pick<Share, 'from_org_id' | 'to_org_id'>): void {
  tx.announce({ topic: 'shares', org_id: share.from_org_id });
  if (share.to_org_id) for (const topic of ['shares', 'access']) tx.announce({ topic, org_id: share.to_org_id });
}

export const shareRoutes = [
  route(listShares, ({ db, scope, query }) =>
    paginate(
      sharesOf(db, scope).where(containsText('sites.name', query.q)),
      query,
      { newestFirst: 'shares.created_at' },
      toShare,
    ),
  ),

  route(getShare, ({ db, scope, params }) => loadShare(db, scope, params.id)),

  route(offerShare, ({ scope, body: { id = randomUUID(), site_id }, write }) =>
    write(async (tx) => {
      await lockAsAdmin(tx, scope);
      const site = tx.db.selectFrom('sites').select('org_id').where('id', '=', site_id).where(inScope(scope, 'sites'));
      owned(scope, await site.executeTakeFirst(), 'site', 'site_id');
      const code = newCode();
      const offer = {
        code_hash: hashCode(code),
        code_expires_at: tx.now + OFFER_DAYS * DAY,
        offered_by: scope.user_id,
      };
      await tx.db
        .insertInto('shares')
        .values({ id, site_id, from_org_id: scope.org_id, ...offer, created_at: tx.now })
        .execute();
      return { ...(await loadShare(tx.db, scope, id)), code };
    }),
  ),

  route(acceptShare, ({ scope, body, write }) =>
    write(async (tx) => {
      const offers = tx.db.selectFrom('shares').selectAll().where('code_expires_at', '>', tx.now);
      const offer = await locked(tx, offers.where('code_hash', '=', hashCode(body.code))).executeTakeFirst();
      if (!offer) throw invalid('code', 'This code is mistyped, used, withdrawn or expired');
      if (offer.from_org_id === scope.org_id)
        throw invalid('code', 'This site is your own. Give the code to the other organisation');
      if (scope.shared_site_ids.includes(offer.site_id)) throw invalid('code', 'This site is already shared with you');
      await tx.db
        .updateTable('shares')
        .set({ to_org_id: scope.org_id, code_hash: null, code_expires_at: null })
        .where('id', '=', offer.id)
        .execute();
      // A share that ended under an earlier release may still be on a viewer's list.
      await withdrawFromViewers(tx, scope.org_id, offer.site_id);
      const share = await loadShare(tx.db, scope, offer.id);
      tellBothSides(tx, share);
      return share;
    }),
  ),

  route(endShare, ({ scope, params, write }) =>
    write(async (tx) => {
      const { id } = await loadShare(tx.db, scope, params.id);
      // The deleted row names the receiver even if the code was accepted a moment ago.
      const ended = await tx.db.deleteFrom('shares').where('id', '=', id).returningAll().executeTakeFirst();
      if (ended?.to_org_id) await withdrawFromViewers(tx, ended.to_org_id, ended.site_id);
      tellBothSides(tx, found(ended, 'share'));
    }),
  ),
];
