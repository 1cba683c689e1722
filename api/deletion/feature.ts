import { limitWrongPasswords } from '@/api/accounts/limits';
import { requirePassword } from '@/api/accounts/passwords';
import { notFound } from '@/api/platform/http/errors';
import { route, type Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';
import { deleteAccount, deleteOrg } from '@/domain/accounts/calls';

import { eraseAccount } from './account';
import { closeOrg } from './closeOrg';
import { eraseOrgJob } from './eraseOrg';

export function deletionFeature(services: Services): Feature {
  return {
    routes: [
      route(
        deleteAccount,
        async ({ session, body, db, write }) => {
          await requirePassword(db, session, 'password', body.password);
          return write((tx) => eraseAccount(tx, session));
        },
        { before: [limitWrongPasswords()] },
      ),

      route(deleteOrg, async ({ scope, params, query, write }) => {
        // The role was checked for the organisation in the header, and holds for no other.
        if (params.id !== scope.org_id) throw notFound('organisation');
        return write((tx) => closeOrg(tx, scope, query.name));
      }),
    ],
    jobs: [eraseOrgJob(services)],
  };
}
