import { fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { BackHandler, Platform } from 'react-native';

import { DirectionsButton } from '@/app/map/sheets/DirectionsButton';
import { useBackToClose } from '@/app/map/useBackToClose';
import { store } from '@/store';
import { recallMap, rememberMap } from '@/store/map/memory';
import { orgChosen, signedIn, signedOut } from '@/store/session/slice';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('@/hooks/useStore', () => ({ useAppDispatch: () => jest.fn() }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useFocusEffect: jest.requireActual('react').useEffect,
}));

async function askForDirections() {
  render(<DirectionsButton position={{ lat: -34.1785, lon: 142.156 }} />);
  fireEvent.press(screen.getByLabelText('Directions'));
  await waitFor(() => expect(openURL).toHaveBeenCalled());
}

beforeEach(() => jest.clearAllMocks());

test("Directions hands the place to the phone's own maps app", async () => {
  jest.mocked(openURL).mockResolvedValue(true);
  await askForDirections();
  const urls = {
    ios: 'https://maps.apple.com/?daddr=-34.1785,142.156',
    android: 'geo:-34.1785,142.156?q=-34.1785,142.156',
  };
  expect(openURL).toHaveBeenCalledWith(urls[Platform.OS]);
  expect(setStringAsync).not.toHaveBeenCalled();
});

test('without a maps app, Directions copies the coordinates', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No app handles this'));
  await askForDirections();
  expect(setStringAsync).toHaveBeenCalledWith('-34.1785, 142.156');
});

test("Android's Back is taken only while something is open", () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const close = jest.fn();
  const { rerender } = renderHook(useBackToClose);
  expect(listen).not.toHaveBeenCalled();
  rerender(close);
  const handled = listen.mock.calls.map(([, onBack]) => onBack());
  expect([handled, close.mock.calls.length]).toEqual(Platform.OS === 'android' ? [[true], 1] : [[], 0]);
});

test('the last view is kept for each organisation, until signing out', () => {
  const session = {
    token: 'token',
    me: { user: { id: 'ana' }, memberships: [{ org_id: 'farm' }, { org_id: 'plant' }] },
  };
  store.dispatch(signedIn(session));
  rememberMap({ quantity: 'soil_moisture' });
  store.dispatch(orgChosen('plant'));
  expect(recallMap().quantity).toBeNull();
  store.dispatch(orgChosen('farm'));
  expect(recallMap().quantity).toBe('soil_moisture');

  store.dispatch(signedOut());
  rememberMap({ quantity: 'pressure' });
  expect(store.getState().map.byOwner).toEqual({});
});
