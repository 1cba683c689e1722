import { deferred } from '../navigation/deferred';
import type { ScreenList } from '../navigation/screenList';
import { PasteInvitationScreen } from './links/PasteInvitationScreen';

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
  Settings: { component: deferred('SettingsScreen'), path: 'settings' },
  Profile: { component: deferred('ProfileScreen'), path: 'profile' },
  ChangePassword: { component: deferred('ChangePasswordScreen'), path: 'password' },
  ChangeEmail: { component: deferred('ChangeEmailScreen'), path: 'email' },
  SignIns: { component: deferred('SignInsScreen'), path: 'sign-ins' },
  CreateOrg: { component: deferred('CreateOrgScreen'), path: 'new-organisation' },
  EditOrg: { component: deferred('EditOrgScreen'), path: 'organisation', role: 'admin' },
  DeleteOrg: { component: deferred('DeleteOrgScreen'), path: 'delete-organisation', role: 'admin' },
};
