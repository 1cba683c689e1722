import { roleAllows, type Role } from '@/domain/accounts/roles';
import type { OwnMembership, User } from '@/domain/accounts/schemas';
import type { UnitSystem } from '@/domain/measures/units';
import { selectMembership } from '@/store/selectors';

import { useAppSelector } from './useStore';

export function useUser(): User | undefined {
  return useAppSelector((state) => state.session.me?.user);
}

export function useMembership(): OwnMembership | undefined {
  return useAppSelector(selectMembership);
}

/** Whether the user has at least this role. Controls that they may not use are hidden. */
export function useHasRole(needed: Role): boolean {
  return useAppSelector((state) => roleAllows(selectMembership(state)?.role ?? 'viewer', needed));
}

export function useMayCreateOrgs(): boolean {
  // A session that release 0.1 stored does not say.
  return useAppSelector((state) => state.session.me?.may_create_orgs ?? true);
}

export function useUnits(): UnitSystem {
  return useAppSelector((state) => state.session.me?.user.preferences.units ?? 'metric');
}

/** False while what is shown is a stored copy, which must never pass for live. */
export function useIsLive(): boolean {
  return useAppSelector((state) => state.connection.status === 'live');
}

/** False while the server may have newer values than those shown, which must then show their age. */
export function useValuesAreCurrent(): boolean {
  return useAppSelector((state) => state.connection.valuesCurrent);
}
