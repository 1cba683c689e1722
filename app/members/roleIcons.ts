import type { IconName } from '@/components/ui/Icon';
import type { Role } from '@/domain/accounts/roles';

export const ROLE_ICONS: Record<Role, IconName> = {
  viewer: 'eye',
  operator: 'account-hard-hat',
  admin: 'shield-account',
};
