import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, pressButton, renderSignedInApp } from '../../../../test/support/renderApp';

const INVITATION = {
  id: '0b6f0f0e-6f43-4c5c-8f0a-3f1f0a9d7c21',
  email: 'daryna@example.com',
  role: 'member',
  departmentId: null,
  expiresAt: '2025-05-03T12:00:00Z',
  isExpired: true,
};

let server;

beforeEach(async () => {
  server = await createFakeServer({ role: 'admin' });
  await server.scriptResponse('GET /invitations$', { body: { items: [INVITATION], nextCursor: null } });
  await renderSignedInApp(createPhone(server));
  await openSection('Administration');
  await pressButton(/^Invitations/);
  await screen.findByText('Expired on 3 May 2025');
});

test('an expired invitation can be sent again', async () => {
  await server.scriptResponse(`POST /invitations/${INVITATION.id}/resend`, { body: INVITATION });

  await pressButton('Resend');

  expect(await screen.findByText('Invitation sent to daryna@example.com')).toBeOnTheScreen();
});

test('a revoked invitation leaves the list', async () => {
  await server.clearScripts();
  await server.scriptResponse(`DELETE /invitations/${INVITATION.id}`, {});
  await server.scriptResponse('GET /invitations$', { body: { items: [], nextCursor: null } });

  await pressButton('Revoke');
  await pressButton('Revoke invitation');

  expect(await screen.findByText('No pending invitations')).toBeOnTheScreen();
});

test('a refused address stays in the form with the reason', async () => {
  const error = { code: 'already_member', message: 'Scripted', fields: { email: 'already_member' } };
  await server.scriptResponse('GET /workspace$', { body: { defaultLocale: 'en' } });
  await server.scriptResponse('POST /invitations$', { status: 409, body: error });
  await pressButton('Invite');

  fireEvent.changeText(await screen.findByLabelText('Email'), 'anna@example.com');
  await pressButton('Send invitation');

  expect(await screen.findByText('This person is already in the workspace.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('anna@example.com')).toBeOnTheScreen();
});

test('the only department is preselected for a new colleague', async () => {
  await server.scriptResponse('GET /workspace$', { body: { defaultLocale: 'en' } });
  const [department] = server.directory.departments;

  await pressButton('Invite');

  expect(await screen.findByRole('button', { name: `Department: ${department.name}` })).toBeOnTheScreen();
});
