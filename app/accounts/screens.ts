import type { ScreenList } from '../navigation/screenList';
import { PasteInvitationScreen } from './links/PasteInvitationScreen';
import { CreateOrgScreen, EditOrgScreen } from './OrgScreens';
import { ChangePasswordScreen } from './settings/ChangePasswordScreen';
import { ProfileScreen } from './settings/ProfileScreen';
import { SettingsScreen } from './settings/SettingsScreen';

declare module '@/constants/screens' {
  interface ScreenParams {
    Server: undefined;
    SignIn: undefined;
    SignUp: { email?: string } | undefined;
    EmailCode: { email?: string; to?: 'reset-password' } | undefined;
    SetPassword: undefined;
    RedeemLink: undefined;
    ConfirmEmail: undefined;
    OtherServer: undefined;
    Invitation: undefined;
    PasteInvitation: undefined;
    Profile: undefined;
    ChangePassword: undefined;
    EditOrg: undefined;
  }
}

export const joinScreens: ScreenList = { PasteInvitation: { component: PasteInvitationScreen, path: 'join' } };

export const accountScreens: ScreenList = {
  ...joinScreens,
  Settings: { component: SettingsScreen, path: 'settings' },
  Profile: { component: ProfileScreen, path: 'profile' },
  ChangePassword: { component: ChangePasswordScreen, path: 'password' },
  CreateOrg: { component: CreateOrgScreen, path: 'new-organisation' },
  EditOrg: { component: EditOrgScreen, path: 'organisation', role: 'admin' },
};
