import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createLink } from '@/shared/links';
import { candidateUser, createPage, office, shift } from '../support/fixtures';
import { createErrorResponse, renderApp } from '../support/render-app';

const booking = {
  id: '00000000-0000-4000-8000-000000000010',
  shift: { ...shift, status: 'filled' },
  endReason: null,
  timeEntry: null,
  cancellationTicket: null,
  correctionDeadlineAt: '2027-01-22T17:00:00-05:00',
};
const OFF_SITE_LOCATION = {
  status: 'found',
  coordinates: { lat: office.lat + 0.02, lng: office.lng },
};

function renderBookings({
  now = shift.startsAt,
  item = booking,
  location = { status: 'unavailable' },
  link = createLink('MyShifts'),
  routes = {},
} = {}) {
  const period = item.endReason ? 'past' : 'current';
  return renderApp({
    user: candidateUser,
    link,
    routes: {
      'GET /bookings': ({ params }) => createPage(params.period === period ? [item] : []),
      [`GET /bookings/${booking.id}`]: item,
      ...routes,
    },
    services: {
      clock: { now: () => new Date(now) },
      location: { getCurrentLocation: async () => location },
    },
  });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

async function readStoredEvents({ storage }) {
  return JSON.parse((await storage.getItem(`clock-events:${candidateUser.id}`)) ?? '[]');
}

it('stores the tap while the position is pending', async () => {
  const { services } = renderBookings({ location: new Promise(() => {}) });

  await pressButton('Clock in');

  await screen.findByText('Checking your location…');
  expect(await readStoredEvents(services)).toMatchObject([
    { status: 'draft', occurredAt: shift.startsAt },
  ]);
});

it('starts the timer without a position and before the server answers', async () => {
  renderBookings();

  await pressButton('Clock in');

  expect(await screen.findByText('0:00:00')).toBeOnTheScreen();
  expect(screen.getByText('No location')).toBeOnTheScreen();
});

it('offers "I’m at the office" when the office’s coordinates are unconfirmed', async () => {
  const unconfirmedShift = { ...booking.shift, office: { ...office, coordinatesConfirmed: false } };
  renderBookings({ item: { ...booking, shift: unconfirmedShift }, location: OFF_SITE_LOCATION });

  await pressButton('Clock in');

  expect(await screen.findByText('I’m at the office')).toBeOnTheScreen();
});

it('discards an off-site draft on Cancel', async () => {
  const link = createLink('BookingDetail', booking.id);
  const { services } = renderBookings({ link, location: OFF_SITE_LOCATION });
  await pressButton('Clock in');

  await pressButton('Cancel');

  await waitFor(async () => expect(await readStoredEvents(services)).toEqual([]));
});

it('offers Clock out for a clocked-in booking that the office has ended', async () => {
  const timeEntry = { status: 'disputed', clockInAt: shift.startsAt, clockOutAt: null, flags: [] };

  renderBookings({ item: { ...booking, endReason: 'no_show', timeEntry } });

  expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
});

it('stores no early clock-out before it is confirmed', async () => {
  const { services } = renderBookings();
  await pressButton('Clock in');

  await pressButton('Clock out');

  await screen.findByText('Clock out early?');
  expect(await readStoredEvents(services)).toMatchObject([{ type: 'clock_in' }]);
});

it('opens the request when the server says that the cancellation deadline has passed', async () => {
  const response = createErrorResponse(409, 'cancel_deadline_passed');
  renderBookings({
    now: shift.cancelDeadlineAt,
    routes: { [`POST /shifts/${shift.id}/cancel`]: response },
  });

  await pressButton('Cancel');
  await pressButton('Cancel shift');

  expect(await screen.findByRole('button', { name: 'Ask to cancel' })).toBeOnTheScreen();
});

it('prefills missed hours with the scheduled times', async () => {
  renderBookings({ now: '2027-01-15T19:30:00-05:00' });

  await pressButton('Enter missed hours');

  expect(await screen.findByText(/7\sh 30\smin · \$450\.00/)).toBeOnTheScreen();
});
