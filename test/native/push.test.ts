import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushService } from '@/adapters/push';
import { store } from '@/store';
import { afterRuleSaved, installPushService, PUSH_DENIED, registerPushToken } from '@/store/platform/push';
import { request } from '@/store/server/request';
import { signedIn, signedOut } from '@/store/session/slice';

jest.mock('@/store/server/request', () => ({ request: jest.fn(async () => {}) }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const system = jest.mocked(Notifications);
const tapOn = (data) => ({ notification: { request: { content: { data } } } });

function userAnswers(granted: boolean) {
  for (const call of [system.getPermissionsAsync, system.requestPermissionsAsync])
    call.mockResolvedValue({ granted, canAskAgain: granted });
}

beforeAll(() => installPushService(pushService));
beforeEach(() => jest.clearAllMocks());

test("the phone's own token is registered, with its platform", async () => {
  userAnswers(true);
  system.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc123' });
  await registerPushToken();
  expect(request).toHaveBeenCalledWith(expect.objectContaining({ path: '/me/push-token' }), {
    body: { token: `${Platform.OS}:abc123` },
  });
});

test('Android has a channel of its own for critical alerts, which sounds as an alarm', async () => {
  userAnswers(true);
  await pushService.requestPermission();
  const channels = [
    ['alerts', { importance: 6 }],
    ['critical', { importance: 7, audioAttributes: { usage: 4 } }],
  ];
  expect(system.setNotificationChannelAsync.mock.calls).toMatchObject(Platform.OS === 'android' ? channels : []);
});

test('a build without push credentials carries on with no token', async () => {
  userAnswers(true);
  system.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));
  await registerPushToken();
  expect(request).not.toHaveBeenCalled();
});

test('saving a rule asks for the permission, on Android with a channel in place, and a refusal shows the notice', async () => {
  userAnswers(false);
  await afterRuleSaved({ notify: ['push'] });
  const [asked] = system.requestPermissionsAsync.mock.invocationCallOrder;
  expect(system.setNotificationChannelAsync.mock.invocationCallOrder.some((made) => made < asked)).toBe(
    Platform.OS === 'android',
  );
  expect(store.getState().toasts).toMatchObject([{ text: PUSH_DENIED }]);
  expect(system.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('the tap that started the app is followed once, and later taps as they come', () => {
  system.getLastNotificationResponse.mockReturnValue(tapOn({ link: '/app/first' }));
  system.clearLastNotificationResponse.mockImplementation(() =>
    system.getLastNotificationResponse.mockReturnValue(null),
  );
  const follow = jest.fn();
  pushService.onNotification(follow)();
  pushService.onNotification(follow);
  const [tapped] = system.addNotificationResponseReceivedListener.mock.lastCall;
  for (const data of [{ link: '/app/second' }, null, { link: 4 }]) tapped(tapOn(data));
  expect(follow.mock.calls).toEqual([['/app/first'], ['/app/second']]);
});

test('signing out gives the token up, even with no server to tell', () => {
  store.dispatch(signedIn({ token: 'token', me: { user: { id: 'ana' }, memberships: [] } }));
  expect(system.unregisterForNotificationsAsync).not.toHaveBeenCalled();
  store.dispatch(signedOut());
  expect(system.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});
