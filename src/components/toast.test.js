import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import { sessionSlice, workspaceSelected } from '../store/sessionSlice';
import { showToast, ToastHost } from './toast';

const SESSION = { workspaceId: 'first', memberships: [{ id: 'first' }, { id: 'second' }] };

let store;

function renderToast(options) {
  store = configureStore({
    reducer: { session: sessionSlice.reducer },
    preloadedState: { session: SESSION },
  });
  render(
    <StoreProvider store={store}>
      <ToastHost />
    </StoreProvider>,
  );
  act(() => showToast('Task deleted', options));
}

const switchWorkspace = () => act(() => void store.dispatch(workspaceSelected('second')));

beforeEach(() => jest.useFakeTimers());

test('Undo runs its action', () => {
  const onPress = jest.fn();
  renderToast({ action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByText('Undo'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('Undo does not outlive its workspace', () => {
  renderToast({ action: { label: 'Undo', onPress: jest.fn() } });

  switchWorkspace();

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('a message without an action stays when the workspace changes', () => {
  renderToast();

  switchWorkspace();

  expect(screen.getByText('Task deleted')).toBeOnTheScreen();
});
