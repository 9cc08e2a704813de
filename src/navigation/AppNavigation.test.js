import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { AppState, BackHandler } from 'react-native';

import { createFakeServer } from '../../test/support/fakeServer';
import { createPhone } from '../../test/support/phone';
import { openSection, pressButton, renderSignedInApp } from '../../test/support/renderApp';

jest.mock('expo-linking', () => ({
  getLinkingURL: () => null,
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

let phone;

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
}

async function openThemeSheet() {
  await openSection('Settings');
  await pressButton(/Theme/);
  await screen.findByRole('radio', { name: 'Dark' });
}

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  phone = createPhone(await createFakeServer());
  await renderSignedInApp(phone);
});

test('a link without its parameter leaves the screen as it is', () => {
  openLink('crewday://task');

  expect(screen.getByRole('heading', { name: 'My Day' })).toBeOnTheScreen();
});

test('a link closes the sheet of the screen that it covers', async () => {
  await openThemeSheet();

  openLink('crewday://people');

  expect(await screen.findByRole('heading', { name: 'People' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Dark' })).not.toBeOnTheScreen();
});

test("Android's back button closes a sheet and keeps its screen", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await openThemeSheet();
  const [, handleBack] = addBackListener.mock.lastCall;

  const isHandled = await act(async () => handleBack());

  expect(isHandled).toBe(true);
  expect(screen.queryByRole('radio', { name: 'Dark' })).not.toBeOnTheScreen();
});

test('a dropped socket reconnects as soon as the app resumes', async () => {
  phone.socket.connect.mockClear();

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(phone.socket.connect).toHaveBeenCalledTimes(1);
});
