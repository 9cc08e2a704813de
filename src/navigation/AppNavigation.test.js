import { act, fireEvent, screen } from '@testing-library/react-native';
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
let backListeners;

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
}

/** Like Android, offers the press to the newest listener first. Resolves to false if the app would close. */
function pressHardwareBack() {
  return act(async () => backListeners.toReversed().some((listener) => listener()));
}

async function fillPasswordForm() {
  await openSection('Settings');
  await pressButton(/Change password/);
  const input = await screen.findByLabelText('Current password');
  await act(async () => fireEvent.changeText(input, 'typed'));
}

async function openThemeSheet() {
  await openSection('Settings');
  await pressButton(/Theme/);
  await screen.findByRole('radio', { name: 'Dark' });
}

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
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

test('a link leaves a sheet with typed text open', async () => {
  await openSection('Settings');
  await pressButton(/Delete my account/);
  const input = await screen.findByLabelText('Current password');
  await act(async () => fireEvent.changeText(input, 'typed'));

  openLink('crewday://people');

  expect(screen.getByLabelText('Current password')).toHaveDisplayValue('typed');
});

test("Android's back button closes a sheet and keeps its screen", async () => {
  await openThemeSheet();

  const isHandled = await pressHardwareBack();

  expect(isHandled).toBe(true);
  expect(screen.queryByRole('radio', { name: 'Dark' })).not.toBeOnTheScreen();
});

test("Android's back button leaves the app from My Day", async () => {
  expect(await pressHardwareBack()).toBe(false);
});

test("Android's back button stays in the app while the drawer is open", async () => {
  await pressButton('Open menu');

  expect(await pressHardwareBack()).toBe(true);
});

test("Android's back button leaves a form's input to a member who keeps editing", async () => {
  await fillPasswordForm();

  await pressHardwareBack();
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Current password')).toHaveDisplayValue('typed');
});

test('a form closes once its input is discarded', async () => {
  await fillPasswordForm();

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a dropped socket reconnects as soon as the app resumes', async () => {
  phone.socket.connect.mockClear();

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(phone.socket.connect).toHaveBeenCalledTimes(1);
});
