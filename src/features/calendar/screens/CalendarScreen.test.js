import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { pressButton, pressByRole, renderSignedInApp } from '../../../../test/support/renderApp';
import { convertToCalendarDate } from '../../../domain/dates';
import { EMPTY_CALENDAR } from '../lib/dayEvents';

const TODAY = convertToCalendarDate(Date.now());

let server;

beforeEach(async () => {
  server = await createFakeServer();
});

const scriptMeetings = (meetings) =>
  server.scriptResponse('GET /calendar$', { body: { ...EMPTY_CALENDAR, meetings } });

function buildMeeting(title, startTime, endTime) {
  return {
    eventId: title,
    occurrenceDate: TODAY,
    title,
    start: new Date(`${TODAY}T${startTime}`).toISOString(),
    end: new Date(`${TODAY}T${endTime}`).toISOString(),
    repeat: 'never',
    attendeeIds: [server.memberId],
  };
}

async function openForm(actionName) {
  await scriptMeetings([]);
  await renderSignedInApp(createPhone(server));
  await pressByRole('tab', 'Calendar');
  await pressByRole('tab', 'Month');
  await pressButton('New');
  fireEvent.press((await screen.findAllByText(actionName)).at(-1));
}

test('an overlapping request is refused with the dates of the approved absence', async () => {
  await server.scriptResponse('POST /calendar-events', {
    status: 409,
    body: {
      code: 'absence_overlap',
      message: 'Scripted',
      serverRecord: { startDate: '2047-05-03', endDate: '2047-05-05' },
    },
  });
  await openForm('Request absence');

  await pressButton('Send request');

  expect(
    await screen.findByText('These dates overlap an approved absence: 3 May 2047 – 5 May 2047'),
  ).toBeOnTheScreen();
});

test('a last day before the first day is refused under its field', async () => {
  await openForm('Request absence');
  await pressButton(/^Last day/);
  fireEvent.changeText(await screen.findByLabelText('YYYY-MM-DD'), '2020-01-01');
  await pressButton('Done');

  await pressButton('Send request');

  expect(await screen.findByText('The end can’t be before the start.')).toBeOnTheScreen();
});

test('My Day counts the overlap of two meetings once', async () => {
  await scriptMeetings([buildMeeting('Review', '10:00', '11:30'), buildMeeting('Triage', '11:00', '12:00')]);

  await renderSignedInApp(createPhone(server));

  expect(await screen.findByText('Meetings · 2 h')).toBeOnTheScreen();
});
