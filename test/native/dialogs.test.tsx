import '../support/phone';

import { act, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { Provider } from 'react-redux';

import { Dialog } from '@/components/ui/Dialog';
import { store } from '@/store';
import { toastShown } from '@/store/toasts/slice';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
const pass = () => act(() => jest.advanceTimersByTimeAsync(500));
const modals = () => screen.UNSAFE_queryAllByType(Modal).length;
const onIos = Platform.OS === 'ios';

beforeEach(() => jest.useFakeTimers());

test('iOS is given one modal at a time, whether a second dialog is inside the first or beside it', async () => {
  render(
    <>
      <Dialog title="Export">
        <Dialog title="Format" />
      </Dialog>
      <Dialog title="Leave this screen?" />
    </>,
    { wrapper },
  );
  await pass();
  await pass();
  expect(screen.getAllByRole('heading', { includeHiddenElements: true })).toHaveLength(3);
  expect(modals()).toBe(onIos ? 1 : 3);
});

test('on iOS a dialog that takes the place of another waits for it to go, and is then a modal', async () => {
  render(<Dialog key="menu" title="More actions" />, { wrapper });
  await pass();
  screen.rerender(<Dialog key="confirm" title="Delete site?" />);
  expect(modals()).toBe(onIos ? 0 : 1);
  await pass();
  expect([modals(), screen.getByRole('heading').props.children]).toEqual([1, 'Delete site?']);
});

test('a toast is drawn over an open dialog', async () => {
  render(<Dialog title="Your export" />, { wrapper });
  await pass();
  act(() => void store.dispatch(toastShown('This needs a connection', 'alarm')));
  expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
});
