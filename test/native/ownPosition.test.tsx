import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { useDistanceTo } from '@/hooks/useOwnPosition';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('@/hooks/useSession', () => ({ useUnits: () => 'metric' }));

const { getForegroundPermissionsAsync: permission, watchPositionAsync: watch } = jest.mocked(Location);
const useTwoDistances = () => [useDistanceTo({ lat: 0.1, lon: 0 }), useDistanceTo({ lat: 0, lon: -0.02 })];

beforeEach(() => jest.clearAllMocks());

test('without the permission nothing is asked, and no distance is shown', async () => {
  permission.mockResolvedValue({ granted: false });
  const { result } = renderHook(useTwoDistances);
  await act(async () => {});
  expect(result.current).toEqual([undefined, undefined]);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(watch).not.toHaveBeenCalled();
});

test('with it, one watch gives every distance, and ends with the screen', async () => {
  const remove = jest.fn();
  permission.mockResolvedValue({ granted: true });
  watch.mockResolvedValue({ remove });
  const { result, unmount } = renderHook(useTwoDistances);
  await waitFor(() => expect(watch).toHaveBeenCalledTimes(1));
  const [[options, onFix]] = watch.mock.calls;
  expect(options.mayShowUserSettingsDialog).toBe(false);
  act(() => onFix({ coords: { latitude: 0, longitude: 0, accuracy: 5 } }));
  expect(result.current).toEqual(['11 km N', '2.2 km W']);
  unmount();
  await waitFor(() => expect(remove).toHaveBeenCalledTimes(1));
});
