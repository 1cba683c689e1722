import '../support/phone';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Provider } from 'react-redux';

import { NightWatch } from '@/app/alerts/nightWatch/NightWatch';
import { MINUTE, SECOND } from '@/domain/time';
import { store } from '@/store';
import { settingsChanged } from '@/store/settings';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const { useAudioPlayer: thePlayer } = jest.requireMock('expo-audio');
const pass = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('on a phone, night watch keeps the screen on, sounds on silent, and sounds again after an interruption', async () => {
  jest.useFakeTimers();
  store.dispatch(settingsChanged({ nightWatch: true }));
  render(
    <Provider store={store}>
      <NightWatch />
    </Provider>,
  );
  for (const name of ['Test the sound', 'Yes, start watching']) press(name);
  await pass(3 * MINUTE - SECOND);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(thePlayer().playing).toBe(false);

  await pass(SECOND);
  expect(thePlayer().playing).toBe(true);
  thePlayer().pause();
  await pass(3 * SECOND);
  expect(thePlayer().playing).toBe(true);
  press('Silence');
  await pass(MINUTE);
  expect(thePlayer().playing).toBe(false);

  press('End night watch');
  expect(deactivateKeepAwake).toHaveBeenCalled();
});
