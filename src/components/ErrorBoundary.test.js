import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

test('a crashed screen offers a way back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getText = jest.fn(() => {
    throw new Error('Scripted render failure');
  });
  const Content = () => <AppText>{getText()}</AppText>;
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  getText.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Back to My Day' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
