import { screen, waitFor } from '@testing-library/react-native';
import { createLink } from '@/shared/links';
import { pressButton } from '../support/actions';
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
const runningBooking = {
  ...booking,
  timeEntry: {
    status: 'open',
    clockInAt: shift.startsAt,
    clockOutAt: null,
    breakMinutes: 30,
    hourlyRate: '60.00',
    flags: [],
  },
};
const NOON = '2027-01-15T12:00:00-05:00';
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
      calendar: { addEvent: jest.fn(async () => 'saved') },
      location: { getCurrentLocation: async () => location },
    },
  });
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

it('offers Clock out under the reason when the office has ended a running booking', async () => {
  renderBookings({ item: { ...runningBooking, endReason: 'office_cancelled' } });

  expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
  expect(screen.getByText('The office cancelled this shift.')).toBeOnTheScreen();
});

it('stores an early clock-out as a draft before it is confirmed', async () => {
  const { services } = renderBookings({ item: runningBooking, now: NOON });

  await pressButton('Clock out');

  await screen.findByText('Clock out early?');
  expect(await readStoredEvents(services)).toMatchObject([{ status: 'draft', occurredAt: NOON }]);
});

it('discards an early clock-out on Cancel', async () => {
  const { services } = renderBookings({ item: runningBooking, now: NOON });
  await pressButton('Clock out');

  await pressButton('Cancel');

  await waitFor(async () => expect(await readStoredEvents(services)).toEqual([]));
});

it('adds a booked shift to the calendar', async () => {
  const { services } = renderBookings({ link: createLink('BookingDetail', booking.id) });

  await pressButton(/Add to calendar/);

  expect(services.calendar.addEvent).toHaveBeenCalledWith(
    expect.objectContaining({
      startDate: new Date(shift.startsAt),
      endDate: new Date(shift.endsAt),
    }),
  );
});

it('opens the request when the server says that the cancellation deadline has passed', async () => {
  const response = createErrorResponse(409, 'cancel_deadline_passed');
  renderBookings({
    now: shift.cancelDeadlineAt,
    routes: { [`POST /shifts/${shift.id}/cancel`]: response },
  });

  await pressButton('Cancel');
  await pressButton('Cancel shift');

  expect(await screen.findByRole('button', { name: 'Send request' })).toBeOnTheScreen();
});

it('prefills missed hours with the scheduled times from the shift’s end', async () => {
  renderBookings({ now: shift.endsAt });

  await pressButton('Enter missed hours');

  expect(await screen.findByText(/7\sh 30\smin · \$450\.00/)).toBeOnTheScreen();
});
