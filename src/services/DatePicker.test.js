import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateDialog, IosDateSheet } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('../components/sheets/Sheet', () => ({ Sheet: ({ children }) => children }));

const INITIAL_DATE = new Date('2027-05-03T10:00:00Z');
const PICKED_DATE = new Date('2027-05-07T10:00:00Z');

const changeValue = (date) => fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);

beforeEach(() => DateTimePicker.mockClear());

test('on Android, a confirmed date is picked at once', () => {
  const onPick = jest.fn();
  render(<AndroidDateDialog mode="date" value={INITIAL_DATE} onPick={onPick} />);

  changeValue(PICKED_DATE);

  expect(onPick).toHaveBeenCalledWith(PICKED_DATE);
});

test('on Android, a render of the form does not reopen the dialog', () => {
  render(<AndroidDateDialog mode="date" value={INITIAL_DATE} onPick={jest.fn()} />);

  screen.rerender(<AndroidDateDialog mode="date" value={new Date()} onPick={jest.fn()} />);

  expect(DateTimePicker).toHaveBeenCalledTimes(1);
});

test('on iOS, only Done picks the date', () => {
  const onPick = jest.fn();
  render(<IosDateSheet mode="date" value={INITIAL_DATE} onPick={onPick} />);
  changeValue(PICKED_DATE);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onPick.mock.calls).toEqual([[PICKED_DATE]]);
});
