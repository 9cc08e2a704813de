import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import cases from '../../../../test/cases/wikiContent.json';
import { PageContent } from './PageContent';

beforeEach(() => {
  render(<PageContent content={cases.editorOutput} />);
});

test.each(['Release', 'Bullet', '1.', 'Step', 'Check', 'Quote'])('shows "%s"', (text) => {
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('applies a mark to its text', () => {
  expect(screen.getByText('italic')).toHaveStyle({ fontStyle: 'italic' });
});

test('announces a checked item', () => {
  expect(screen.getByLabelText('Checked')).toBeOnTheScreen();
});

test('opens a link', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  fireEvent.press(screen.getByRole('link', { name: 'site' }));

  expect(openUrl).toHaveBeenCalledWith('https://example.com');
});
