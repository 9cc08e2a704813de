import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { startSignedInRuntime, stopRuntime } from './startRuntime';

/** Renders the whole app from whatever `phone` has stored. Unmount it and call this again for a restart. */
export function renderApp(phone) {
  return render(<App services={phone.services} />);
}

/** Renders the whole app, signed in and on My Day. */
export async function renderSignedInApp(phone) {
  await stopRuntime(await startSignedInRuntime(phone));
  const view = renderApp(phone);
  // A sheet that opens at the start hides My Day from screen readers.
  await screen.findAllByText('My Day', { includeHiddenElements: true });
  return view;
}

export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function openSection(name) {
  await pressButton('Open menu');
  // The drawer reveals itself to assistive technology through animated props, which Jest does not run.
  fireEvent.press((await screen.findAllByText(name, { includeHiddenElements: true })).at(-1));
}
