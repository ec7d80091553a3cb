import { act, fireEvent, screen } from '@testing-library/react-native';
import { systemClock } from '@/shared/clock';
import { createLink } from '@/shared/links';
import { fillField, pressButton, pressText, signOut } from '../support/actions';
import { NOW, candidateSummary, createPage, office, officeUser, shift } from '../support/fixtures';
import { createFakeNetwork, renderApp } from '../support/render-app';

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

describe('stored dashboard', () => {
  async function readStoredCache(storage) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
    return storage.getItem('query-cache');
  }

  /** Loads the Open and Filled segments at NOW, and returns the storage. */
  async function storeDashboard(storedShift = filledShift) {
    jest.setSystemTime(new Date(NOW));
    const { services } = renderOfficeApp({
      routes: {
        'GET /shifts': ({ params }) =>
          createPage([params.status === 'open' ? openShift : storedShift]),
        'GET /shifts/summary': { ...summary, weekShifts: [storedShift] },
        [`GET /shifts/${shift.id}`]: filledShift,
        'GET /me/badges': { submittedTimeEntries: 3 },
        'GET /jobs': createPage([{ id: 'job-id', title: 'Lead hygienist', applicantCount: 2 }]),
        'GET /conversations/unread': createPage([
          { id: 'other-booking-id', otherPartyName: 'Daniel Osei', unreadCount: 1 },
        ]),
      },
    });
    await screen.findByText('38 alerted · 4 available');
    await pressText('Filled');
    await screen.findByText('Maya Tremblay');
    await readStoredCache(services.storage);
    return services.storage;
  }

  async function restartOffline(storage, time = NOW) {
    screen.unmount();
    jest.setSystemTime(new Date(time));
    const network = createFakeNetwork({ isOnline: false });
    renderApp({ user: officeUser, services: { storage, network, clock: systemClock } });
    await screen.findByText(/You’re offline/);
  }

  it.each([/38 alerted/, /Open · 1/, /3 timesheets/, /Lead hygienist/, /Daniel Osei/])(
    'shows %s after an offline restart',
    async (text) => {
      await restartOffline(await storeDashboard());

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('does not report a late clock-in from a response before the start', async () => {
    await restartOffline(await storeDashboard(), '2027-01-15T10:00:00-05:00');

    await pressText(/^Filled$/);

    expect(await screen.findAllByText('Maya Tremblay')).toHaveLength(2);
    expect(screen.queryAllByText(/hasn’t clocked in|Late/)).toEqual([]);
  });

  it('does not offer a no-show report from a stored shift', async () => {
    await restartOffline(await storeDashboard(), '2027-01-15T10:00:00-05:00');

    await pressText('Maya Tremblay');

    await screen.findByText('Cancel shift');
    expect(screen.queryByText('Report no-show')).toBeNull();
  });

  it('does not list a shift of an earlier day as today’s', async () => {
    await restartOffline(await storeDashboard(), '2027-01-16T08:00:00-05:00');

    expect(screen.queryByText('Maya Tremblay')).toBeNull();
  });

  it('stores no free text by or about a candidate', async () => {
    const text = 'Private text';
    const candidate = { ...candidateSummary, introduction: text };
    const timeEntry = {
      id: 'entry-id',
      reason: text,
      clockOutReason: text,
      editReason: text,
      disputeReason: text,
      disputeReply: text,
      resolutionNote: text,
    };
    const booking = { ...filledShift.booking, candidate, timeEntry };

    const cache = await readStoredCache(await storeDashboard({ ...filledShift, booking }));

    expect(cache).toContain('entry-id');
    expect(cache).not.toContain(text);
  });

  it('stores no contact details of a candidate', async () => {
    const storage = await storeDashboard();
    await pressText('Maya Tremblay');
    await screen.findByText('maya@example.com');

    expect(await readStoredCache(storage)).not.toContain('maya@example.com');
  });

  it('is deleted at sign-out', async () => {
    const storage = await storeDashboard();

    await signOut('Office');

    expect(await readStoredCache(storage)).toContain('"queries":[]');
  });
});
