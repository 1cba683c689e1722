import { Platform } from 'react-native';

import type { TokenLink } from '@/domain/accounts/links';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/store';
import { selectOwner, selectUserId } from '@/store/selectors';

import { deferred } from '../navigation/deferred';
import type { ScreenList } from '../navigation/screenList';
import { useServerUrl, useTokenLink } from './hooks';
import { InvitationScreen } from './links/InvitationScreen';
import { ConfirmEmailScreen, OtherServerScreen, RedeemLinkScreen } from './links/LinkScreens';
import { joinScreens } from './screens';
import { EmailCodeScreen } from './welcome/EmailCodeScreen';
import { ServerScreen } from './welcome/ServerScreen';
import { SignInScreen } from './welcome/SignInScreen';
import { SignUpScreen } from './welcome/SignUpScreen';

const server: ScreenList = Platform.OS === 'web' ? {} : { Server: { component: ServerScreen, path: 'server' } };
const invite: ScreenList = { Invitation: { component: InvitationScreen, path: 'invite' } };
const signIn: ScreenList = {
  SignIn: { component: SignInScreen, path: 'sign-in' },
  SignUp: { component: SignUpScreen, path: 'sign-up' },
  EmailCode: { component: EmailCodeScreen, path: 'email-code' },
  ...joinScreens,
  ...server,
};

/** What can stand between the user and the tabs. Each opens on its first screen. */
const GATES = {
  server,
  signIn,
  invite,
  invitedGuest: { ...invite, ...signIn },
  otherServer: { OtherServer: { component: OtherServerScreen, path: 'other-server' } },
  magic: { RedeemLink: { component: RedeemLinkScreen, path: 'magic' } },
  confirm: { ConfirmEmail: { component: ConfirmEmailScreen, path: 'confirm' } },
  setup: { SignUp: { component: SignUpScreen, path: 'setup' } },
  password: { SetPassword: { component: deferred('SetPasswordScreen'), path: 'set-password' } },
  firstOrg: { CreateOrg: { component: deferred('FirstOrgScreen'), path: 'new-organisation' }, ...joinScreens },
} satisfies Record<string, ScreenList>;

function gateName(state: RootState, serverUrl: string, link?: TokenLink): keyof typeof GATES | undefined {
  // No screen that sends a link's token is shown until the user has chosen the server that issued it.
  if (link && link.server !== serverUrl) return 'otherServer';
  if (!serverUrl) return 'server';
  if (link?.kind === 'magic' || link?.kind === 'setup') return link.kind;
  if (!selectUserId(state)) return link?.kind === 'invite' ? 'invitedGuest' : 'signIn';
  if (state.session.me?.user.must_set_password) return 'password';
  return link?.kind ?? (selectOwner(state) ? undefined : 'firstOrg');
}

export function useGate(): { key: string; screens: ScreenList } | undefined {
  const link = useTokenLink();
  const serverUrl = useServerUrl();
  const name = useAppSelector((state) => gateName(state, serverUrl, link));
  return name && { key: `${name} ${serverUrl} ${link?.token}`, screens: GATES[name] };
}
