import { groupBy, mapValues, pick, uniq } from 'es-toolkit';

import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { sendersIn } from '@/api/platform/senders';
import type { Services } from '@/api/platform/services';
import type { Preferences } from '@/domain/accounts/schemas';
import { SENDERS, type Reach, type Recipient, type Sender } from '@/domain/alerts/schemas';
import type { UnitSystem } from '@/domain/measures/units';

export interface Person extends Recipient {
  addresses: Record<Sender, string[]>;
  units: UnitSystem;
  mayRespond: boolean;
}

/** The organisation's members as they are now, with all that is needed to reach them. */
export async function loadPeople(db: Db, { adapters }: Services, orgId: string, userIds?: string[]): Promise<Person[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .leftJoin('sessions', (join) => join.onRef('sessions.user_id', '=', 'users.id').on('push_token', 'is not', null))
    .leftJoin('ntfy_topics', 'ntfy_topics.user_id', 'users.id')
    .select('ntfy_topics.subscribed')
    .select(['users.id', 'display_name', 'email', 'phone', 'preferences', 'role', 'site_ids', 'push_token'])
    .where('org_id', '=', orgId)
    .where(among('memberships.user_id', userIds))
    .orderBy('display_name')
    .orderBy('email')
    .execute();
  return Object.values(groupBy(rows, ({ id }) => id)).map((signIns) => {
    const [user] = signIns;
    const preferences = JSON.parse(user.preferences) as Preferences;
    const phones = user.phone ? [user.phone] : [];
    const push = uniq(signIns.flatMap((signIn) => signIn.push_token ?? []));
    const addresses = { push, email: [user.email], sms: phones, voice: phones };
    const hasPhoneApp = push.length > 0 && Boolean(adapters.push);
    const hasNtfy = Boolean(adapters.ntfy && user.subscribed);
    return {
      id: user.id,
      name: user.display_name || user.email.split('@')[0],
      site_ids: user.role === 'viewer' && user.site_ids ? (JSON.parse(user.site_ids) as string[]) : null,
      has_address: { ...mapValues(addresses, (list) => list.length > 0), push: hasPhoneApp || hasNtfy },
      accepts: pick(preferences, SENDERS),
      addresses,
      units: preferences.units,
      mayRespond: user.role !== 'viewer',
    };
  });
}

export async function loadReach(db: Db, services: Services, orgId: string): Promise<Reach> {
  return {
    recipients: (await loadPeople(db, services, orgId)).map(
      ({ addresses, units, mayRespond, ...recipient }) => recipient,
    ),
    senders: mapValues(sendersIn(services), Boolean),
  };
}
