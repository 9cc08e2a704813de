import { render, screen } from '@testing-library/react-native';

import { ErrorState } from './EmptyState';

test('a failure that may pass offers Retry', () => {
  render(<ErrorState error={{ code: 'unavailable', status: 503 }} onRetry={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test.each([
  { code: 'forbidden', status: 403 },
  { code: 'not_found', status: 404 },
])('$code offers no Retry', (error) => {
  render(<ErrorState error={error} onRetry={jest.fn()} />);

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
