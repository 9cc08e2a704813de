import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

import { RuntimeContext } from '../../runtime/RuntimeContext';
import { Button } from '../Button';
import { SheetInput } from './SheetInput';
import { SheetProvider } from './SheetProvider';
import { TextPromptSheet } from './TextPromptSheet';

const RUNTIME = { services: { SheetTextInput: TextInput } };

function RenameScreen() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Rename" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TextPromptSheet
          title="Rename folder"
          name="name"
          label="Name"
          onSubmit={async () => {}}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function Providers({ children }) {
  return (
    <RuntimeContext value={RUNTIME}>
      <SheetProvider>{children}</SheetProvider>
    </RuntimeContext>
  );
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openSheet({ typedText } = {}) {
  render(<RenameScreen />, { wrapper: Providers });
  await pressButton('Rename');
  const input = await screen.findByLabelText('Name');
  if (typedText) {
    await act(async () => fireEvent.changeText(input, typedText));
  }
}

test('screen readers cannot reach the screen behind a sheet', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Rename' })).not.toBeOnTheScreen();
});

test('screen readers reach the screen again once the sheet closes', async () => {
  await openSheet();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

test('screen readers hear the title of a sheet that opens', async () => {
  await openSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Rename folder');
});

test("screen readers meet none of the library's English labels", async () => {
  await openSheet();

  expect(screen.queryAllByLabelText(/bottom sheet/i)).toEqual([]);
});

test('screen readers cannot reach a sheet behind another', async () => {
  await openSheet({ typedText: 'Contracts' });

  await pressButton('Close');

  await screen.findByRole('button', { name: 'Keep editing' });
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});

test('"Keep editing" returns to the typed text', async () => {
  await openSheet({ typedText: 'Contracts' });
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Contracts');
});

test('"Discard" closes the sheet', async () => {
  await openSheet({ typedText: 'Contracts' });
  await pressButton('Close');

  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

test("Android's back button asks before it discards typed text", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet({ typedText: 'Contracts' });
  const [, handleBack] = addBackListener.mock.lastCall;

  await act(async () => handleBack());

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('saving closes the sheet without a question', async () => {
  await openSheet({ typedText: 'Contracts' });

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

test('an input shows typed text before its `value` catches up', () => {
  render(<SheetInput aria-label="Search" value="" onChangeText={() => {}} />, { wrapper: Providers });

  fireEvent.changeText(screen.getByLabelText('Search'), 'Ol');

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('Ol');
});

test('an input follows a new `value`', () => {
  render(<SheetInput aria-label="Search" value="Ol" />, { wrapper: Providers });

  screen.rerender(<SheetInput aria-label="Search" value="" />);

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});
