import type { ScreenList } from '../navigation/screenList';
import { InviteScreen } from './InviteScreen';
import { MemberScreen } from './MemberScreen';
import { MembersScreen } from './MembersScreen';

declare module '@/constants/screens' {
  interface ScreenParams {
    InviteMember: undefined;
    Member: { id: string };
  }
}

export const memberScreens: ScreenList = {
  Members: { component: MembersScreen, path: 'members', role: 'admin' },
  InviteMember: { component: InviteScreen, path: 'invite-member', role: 'admin' },
  Member: { component: MemberScreen, path: 'member/:id', role: 'admin' },
};
