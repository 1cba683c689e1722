import { createSelector } from '@reduxjs/toolkit';

import type { OwnMembership } from '@/domain/accounts/schemas';

import type { RootState } from './index';
import type { Owner } from './storage/cache';

export function selectUserId({ session, credentials }: RootState): string | undefined {
  return credentials.token ? session.me?.user.id : undefined;
}

export function selectMembership({ session }: RootState): OwnMembership | undefined {
  return session.me?.memberships.find((membership) => membership.org_id === session.orgId);
}

export const selectOwner = createSelector(
  [selectUserId, (state: RootState) => state.session.orgId],
  (userId, orgId): Owner | null => (userId && orgId ? { userId, orgId } : null),
);

/** The signed-in user's writes in every organisation, refused ones too. */
export const selectOwnWrites = createSelector(
  [selectUserId, (state: RootState) => state.queue.writes],
  (userId, writes) => writes.filter((write) => write.userId === userId),
);

export const selectPendingWrites = createSelector([selectOwnWrites], (writes) =>
  writes.filter((write) => !write.refusal),
);
