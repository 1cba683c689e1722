import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { findMyLocation as findInBrowser } from '@/app/sites/editor/myLocation.web';
import { SitePositionField } from '@/app/sites/editor/SitePositionField';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('@/components/map/PositionPicker', () => ({ PositionPicker: () => null }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@/hooks/useStore', () => ({ useAppDispatch: () => jest.fn() }));

const { requestForegroundPermissionsAsync: askPermission, getCurrentPositionAsync: getPosition } =
  jest.mocked(Location);
const onChange = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  askPermission.mockResolvedValue({ granted: true });
  render(<SitePositionField value="" onChange={onChange} />);
});

const pressUseMyLocation = () => fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
const standingAt = (accuracy: number) => ({ coords: { latitude: -34.21512345, longitude: 142.02, accuracy } });

test('asks for the permission only when the button is pressed, and then fills in the position', async () => {
  getPosition.mockResolvedValue(standingAt(8));
  expect(askPermission).not.toHaveBeenCalled();
  pressUseMyLocation();
  await waitFor(() => expect(onChange).toHaveBeenCalledWith('-34.215123, 142.02'));
  expect(screen.queryByText(/rough/)).toBeNull();
});

test('warns when the phone gives only an approximate location', async () => {
  getPosition.mockResolvedValue(standingAt(3000));
  pressUseMyLocation();
  expect(await screen.findByText(/only a rough location/)).toBeOnTheScreen();
});

test('says what to do instead when the permission is denied', async () => {
  askPermission.mockResolvedValue({ granted: false });
  pressUseMyLocation();
  expect(await screen.findByText(/may not use your location.*type the coordinates/)).toBeOnTheScreen();
  expect(getPosition).not.toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});

test('says so when location is switched off', async () => {
  getPosition.mockRejectedValue(new Error('Location services are disabled'));
  pressUseMyLocation();
  expect(await screen.findByText(/Check that location is on/)).toBeOnTheScreen();
});

test('the web app explains that it needs HTTPS', async () => {
  window.isSecureContext = false;
  await expect(findInBrowser()).rejects.toThrow('only to an HTTPS address');
});
