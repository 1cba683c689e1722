import { deferred } from '../navigation/deferred';
import type { ScreenList } from '../navigation/screenList';

declare module '@/constants/screens' {
  interface ScreenParams {
    InviteMember: undefined;
    Member: { id: string };
  }
}

export const memberScreens: ScreenList = {
  Members: { component: deferred('MembersScreen'), path: 'members', role: 'admin' },
  InviteMember: { component: deferred('InviteScreen'), path: 'invite-member', role: 'admin' },
  Member: { component: deferred('MemberScreen'), path: 'member/:id', role: 'admin' },
};
