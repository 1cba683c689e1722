import type { ScreenList } from '../navigation/screenList';
import { SignInScreen } from './SignInScreen';

declare module '@/constants/screens' {
  interface ScreenParams {
    SignIn: undefined;
  }
}

export const signedOutScreens: ScreenList = { SignIn: { component: SignInScreen, path: 'sign-in' } };

/** For a user who has no membership yet. */
export const firstOrgScreens: ScreenList = signedOutScreens;

export const accountScreens: ScreenList = {};
