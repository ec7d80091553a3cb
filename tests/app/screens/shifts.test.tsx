import { fireEvent, screen } from '@testing-library/react-native';
import { createLink } from '@/shared/links';
import { fillField, pressButton, pressText } from '../support/actions';
import { candidateSummary, createPage, office, officeUser, shift } from '../support/fixtures';
import { renderApp } from '../support/render-app';

const openShift = {
  ...shift,
  offeredTo: null,
  declinedBy: null,
  privateUntil: null,
  alertedCount: 38,
  availableCount: 4,
  isAlertPending: false,
  booking: null,
  candidateDetails: null,
};

const filledShift = {
  ...openShift,
  status: 'filled',
  booking: {
    id: 'booking-id',
    endReason: null,
    candidate: candidateSummary,
    hasCancellationRequest: false,
    timeEntry: null,
  },
  candidateDetails: {
    contact: { email: 'maya@example.com', phone: null },
    credentials: [],
    reliability: { isNew: true, workedShiftCount: 0, lateCancellationCount: 0, noShowCount: 0 },
  },
};

const summary = {
  openCount: 1,
  filledCount: 0,
  weekShifts: [openShift],
  lastPostedShift: shift,
  offsetTransitions: [],
};
const shiftLink = createLink('OfficeShift', shift.id);

function renderOfficeApp({ routes = {}, ...options } = {}) {
  return renderApp({
    user: officeUser,
    routes: {
      'GET /shifts': createPage([openShift]),
      'GET /shifts/summary': summary,
      [`GET /shifts/${shift.id}`]: openShift,
      ...routes,
    },
    ...options,
  });
}

async function openPostShift() {
  renderOfficeApp();
  await screen.findByText('Open · 1');
  await pressButton('Post shift');
  await screen.findByText('$450.00');
}

it('shows the alerted and available counts of an open shift on the dashboard', async () => {
  renderOfficeApp();

  expect(await screen.findByText('38 alerted · 4 available')).toBeOnTheScreen();
});

it('asks an office with unconfirmed coordinates to confirm them', async () => {
  renderOfficeApp({ user: { ...officeUser, office: { ...office, coordinatesConfirmed: false } } });

  expect(await screen.findByText('Confirm your map pin.')).toBeOnTheScreen();
});

it('updates the estimated total as dates are selected', async () => {
  await openPostShift();

  fireEvent.press(screen.getByLabelText('Tuesday, Jan 12'));
  fireEvent.press(screen.getByLabelText('Wednesday, Jan 13'));

  expect(await screen.findByText('$900.00')).toBeOnTheScreen();
});

it('clears the prefilled rate when another profession is selected', async () => {
  await openPostShift();

  await pressButton('Assistant');

  expect(screen.getByLabelText('Hourly rate')).toHaveDisplayValue('');
});

it('prefills the rate with a decimal comma in French', async () => {
  renderOfficeApp({ user: { ...officeUser, language: 'fr' } });

  await pressButton('Publier un quart');

  expect(await screen.findByLabelText('Taux horaire')).toHaveDisplayValue('60,00');
});

it('keeps a typed rate when another profession is selected', async () => {
  await openPostShift();
  await fillField('Hourly rate', '30');

  await pressButton('Assistant');

  expect(await screen.findByText('$225.00')).toBeOnTheScreen();
});

it('sends an edit with the version that the form was opened on', async () => {
  const editRoute = jest.fn(() => openShift);
  renderOfficeApp({ link: shiftLink, routes: { [`PUT /shifts/${shift.id}`]: editRoute } });
  await pressButton('Edit shift');

  await fillField('Hourly rate', '65');
  await pressButton('Save');

  await screen.findByText('38 candidates alerted.');
  expect(editRoute.mock.calls).toMatchObject([
    [{ body: { hourlyRate: '65', expectedVersion: 1 } }],
  ]);
});

it('opens an e-mail to the booked candidate', async () => {
  const { services } = renderOfficeApp({
    link: shiftLink,
    routes: { [`GET /shifts/${shift.id}`]: filledShift },
  });

  await pressText('maya@example.com');

  expect(services.openUrl).toHaveBeenCalledWith('mailto:maya@example.com');
});

it('shows the pay of the timesheet on a completed shift', async () => {
  const timeEntry = {
    id: 'time-entry-id',
    status: 'submitted',
    clockInAt: shift.startsAt,
    clockOutAt: '2027-01-15T17:30:00-05:00',
    pay: '480.00',
  };
  const booking = { ...filledShift.booking, timeEntry };

  renderOfficeApp({
    link: shiftLink,
    routes: { [`GET /shifts/${shift.id}`]: { ...filledShift, status: 'completed', booking } },
  });

  expect(await screen.findByText(/5:30\sPM · \$480\.00/)).toBeOnTheScreen();
});

it('shows an empty state for an office without cancelled shifts', async () => {
  renderOfficeApp({ routes: { 'GET /shifts': createPage() } });
  await pressText('Completed');

  await pressText('Cancelled shifts');

  expect(await screen.findByText('No cancelled shifts')).toBeOnTheScreen();
});
