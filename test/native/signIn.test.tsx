import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { Navigation } from '@/app/navigation/Navigation';
import { phoneLink } from '@/domain/accounts/links';
import { persistor, store } from '@/store';
import { signOut } from '@/store/session/account';
import { serverChosen, signedIn, signedOut } from '@/store/session/slice';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: (key) => Promise.resolve().then(() => mockKeychain.get(key) ?? null),
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
}));
jest.mock('expo-linking', () => {
  const linking = {
    getLinkingURL: () => null,
    addEventListener: (_type, listener) => {
      linking.arrive = listener;
    },
  };
  return linking;
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/app/navigation/screens', () => {
  const { Text } = jest.requireActual('react-native');
  const Named = ({ route }) => <Text>{`${route.name} screen ${route.params?.id ?? ''}`}</Text>;
  return {
    TABS: ['Map', 'Alerts'].map((name) => ({ name, icon: 'map' })),
    screensOf: (tab) => ({
      [tab]: { component: Named, path: '' },
      DeviceDetail: { component: Named, path: 'device/:id' },
    }),
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@/app/navigation/deferredScreens', () => ({
  ...jest.requireActual('@/app/accounts/OrgScreens'),
  ...jest.requireActual('@/app/accounts/welcome/SetPasswordScreen'),
}));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

const FARM = 'https://farm.example.test';
const OTHER = 'https://other.example.test';
const TOKEN = 'lws_of_the_farm';
const ME = {
  user: { id: 'mara', email: 'mara@example.test' },
  memberships: [{ org_id: 'orchard' }, { org_id: 'water' }],
};
const ANSWERS = {
  '/server': { product: 'lapwing', senders: {} },
  '/auth/login': { token: TOKEN },
  '/auth/magic-link/redeem': { token: 'lws_of_the_other', user: ME.user },
  '/me': ME,
};

let sent, reachable;
axios.defaults.adapter = async (config) => {
  const { origin, pathname } = new URL(axios.getUri(config));
  if (!reachable) throw new AxiosError('Network Error');
  sent.push(`${origin}${pathname} ${config.headers.Authorization ?? ''} ${config.data ?? ''}`.trim());
  if (![FARM, OTHER].includes(origin)) return { status: 200, data: '<html>A router</html>' };
  return { status: ANSWERS[pathname] ? 200 : 204, data: ANSWERS[pathname] };
};

beforeEach(() => {
  jest.useFakeTimers();
  [sent, reachable] = [[], true];
});

async function start({ withSignIn }) {
  store.dispatch(serverChosen(withSignIn ? FARM : ''));
  store.dispatch(withSignIn ? signedIn({ token: TOKEN, me: ME }) : signedOut());
  render(
    <Provider store={store}>
      <SafeAreaProvider>
        <Navigation />
      </SafeAreaProvider>
    </Provider>,
  );
  await screen.findByText(withSignIn ? 'Map screen' : 'Connect to your server');
}

async function fire(element, ...event) {
  await act(async () => {
    fireEvent(element, ...event);
    await jest.advanceTimersByTimeAsync(100);
  });
}

const type = async (label, text) => fire(await screen.findByLabelText(label), 'changeText', text);
const press = async (name) => fire(await screen.findByRole('button', { name }), 'press');
const open = (url) => act(async () => jest.requireMock('expo-linking').arrive({ url }));
const keychain = () => [...mockKeychain.values()].join();

test('the address is checked, and the token is kept only in secure storage', async () => {
  await start({ withSignIn: false });
  await type('Server address', 'router.example.test');
  await press('Connect');
  await screen.findByText(/is not a Lapwing server/);
  await type('Server address', ' Farm.example.test/app/map ');
  await press('Connect');
  await type('Email', ME.user.email);
  await type('Password', 'whatever she chose');
  await press('Sign in');
  await screen.findByText('Map screen');

  await persistor.flush();
  const plain = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(plain).toContain(FARM);
  expect(plain).not.toContain(TOKEN);
  expect(keychain()).toContain(TOKEN);
});

test("a link for another server sends nothing until it is chosen, and no server gets the other's token", async () => {
  await start({ withSignIn: true });
  await open(phoneLink({ kind: 'magic', token: 'lwl_link', server: OTHER }));
  await screen.findByText(OTHER);
  expect(sent).toEqual([]);

  await press('Use this server');
  await press('Sign in here');
  await screen.findByText('Map screen');
  expect(sent.filter((line) => line.includes(FARM) || line.includes(TOKEN))).toEqual([
    `${FARM}/auth/logout Bearer ${TOKEN}`,
  ]);
});

test('a link opens its screen, in its organisation', async () => {
  await start({ withSignIn: true });
  await open('lapwing://app/alerts/device/pump?org=orchard');
  await screen.findByText('DeviceDetail screen pump');
  await open('lapwing://app/alerts/device/weir?org=water');
  await screen.findByText('DeviceDetail screen weir');
  expect(store.getState().session.orgId).toBe('water');
  expect(screen.queryByText(/pump/, { includeHiddenElements: true })).toBeNull();
});

test('a sign-out without a signal reaches the server when it returns', async () => {
  await start({ withSignIn: true });
  reachable = false;
  await act(signOut);
  await screen.findByLabelText('Password');
  reachable = true;
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(sent).toContain(`${FARM}/auth/logout Bearer ${TOKEN}`);
  await waitFor(() => expect(keychain()).not.toContain(TOKEN));
});
