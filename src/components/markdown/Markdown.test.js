import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Markdown } from './Markdown';

test('a heading has the heading role', () => {
  render(<Markdown text="## By *Friday*" />);

  expect(screen.getByRole('heading', { name: 'By Friday' })).toBeOnTheScreen();
});

test('an ordered list counts from its first number', () => {
  render(<Markdown text={'3. Plan\n4. Build'} />);

  expect(screen.root).toHaveTextContent('3.Plan4.Build');
});

test('HTML and special characters stay text', () => {
  render(<Markdown text={'Use <b>R&D</b> "as is"'} />);

  expect(screen.root).toHaveTextContent('Use <b>R&D</b> "as is"');
});

test('a web link opens its address', () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  render(<Markdown text="[Handbook](https://example.com/handbook)" />);

  fireEvent.press(screen.getByRole('link', { name: 'Handbook' }));

  expect(openURL).toHaveBeenCalledWith('https://example.com/handbook');
});

test('a link with another scheme is plain text', () => {
  render(<Markdown text="[Settings](crewday://settings)" />);

  expect(screen.queryByRole('link')).toBeNull();
});

test('thousands of nested quotes still show their text', () => {
  render(<Markdown text={`${'>'.repeat(19_000)} Deep`} />);

  expect(screen.getByText(/Deep/)).toBeOnTheScreen();
});
