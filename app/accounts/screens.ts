import type { ScreenList } from '../navigation/screenList';
import { PasteInvitationScreen } from './links/PasteInvitationScreen';
import { CreateOrgScreen, EditOrgScreen } from './OrgScreens';
import { ChangeEmailScreen } from './settings/ChangeEmailScreen';
import { ChangePasswordScreen } from './settings/ChangePasswordScreen';
import { DeleteOrgScreen } from './settings/DeleteOrgScreen';
import { ProfileScreen } from './settings/ProfileScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { SignInsScreen } from './settings/SignInsScreen';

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
    ChangeEmail: undefined;
    SignIns: undefined;
    EditOrg: undefined;
    DeleteOrg: undefined;
  }
}

export const joinScreens: ScreenList = { PasteInvitation: { component: PasteInvitationScreen, path: 'join' } };

export const accountScreens: ScreenList = {
  ...joinScreens,
  Settings: { component: SettingsScreen, path: 'settings' },
  Profile: { component: ProfileScreen, path: 'profile' },
  ChangePassword: { component: ChangePasswordScreen, path: 'password' },
  ChangeEmail: { component: ChangeEmailScreen, path: 'email' },
  SignIns: { component: SignInsScreen, path: 'sign-ins' },
  CreateOrg: { component: CreateOrgScreen, path: 'new-organisation' },
  EditOrg: { component: EditOrgScreen, path: 'organisation', role: 'admin' },
  DeleteOrg: { component: DeleteOrgScreen, path: 'delete-organisation', role: 'admin' },
};
