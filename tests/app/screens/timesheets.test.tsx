import { screen, waitFor } from '@testing-library/react-native';
import { createLink } from '@/shared/links';
import { listChartPeriods } from '@/shared/rules/earnings-periods';
import type { CoordinatorTimesheet, Timesheet } from '@/shared/schemas/time-entries';
import { pressButton, pressText } from '../support/actions';
import { changeAppState } from '../support/device-events';
import {
  NOW,
  candidateUser,
  coordinatorUser,
  createPage,
  officeUser,
  shift,
} from '../support/fixtures';
import { createErrorResponse, renderApp } from '../support/render-app';

const timesheet: Timesheet = {
  id: '00000000-0000-4000-8000-000000000010',
  shiftId: shift.id,
  bookingId: '00000000-0000-4000-8000-000000000011',
  candidateId: candidateUser.id,
  candidateName: 'Maya Tremblay',
  officeName: shift.office.name,
  shift,
  status: 'submitted',
  version: 2,
  clockInAt: shift.startsAt,
  clockOutAt: shift.endsAt,
  breakMinutes: 30,
  workedMinutes: 450,
  hourlyRate: '60.00',
  pay: '450.00',
  currency: 'CAD',
  flags: ['off_site'],
  offSiteClockIn: { type: 'over', meters: 5000 },
  offSiteClockOut: null,
  reason: null,
  clockOutReason: null,
  original: null,
  editReason: null,
  autoApprovesAt: '2027-01-18T17:00:00-05:00',
  isAutoApproved: false,
  bookingEndReason: null,
  disputedAt: null,
  disputeCause: null,
  disputeReason: null,
  disputeReply: null,
  resolutionNote: null,
};

const disputeWithoutClockOut: CoordinatorTimesheet = {
  ...timesheet,
  status: 'disputed',
  clockOutAt: null,
  workedMinutes: null,
  pay: null,
  disputedAt: NOW,
  disputeCause: 'booking_ended',
  bookingEndReason: 'no_show',
  officeUserId: officeUser.id,
  inLat: 43.7,
  inLng: -79.4,
  inDistanceMeters: 6400,
  outLat: null,
  outLng: null,
  outDistanceMeters: null,
};

it('describes a capped distance in the list of the office', async () => {
  renderApp({
    user: officeUser,
    link: createLink('Timesheets'),
    routes: { 'GET /time-entries': createPage([timesheet]) },
  });

  expect(await screen.findByText(/Clocked in over 5\skm away/)).toBeOnTheScreen();
});

it('shows a corrected break in the list of the office', async () => {
  renderApp({
    user: officeUser,
    link: createLink('Timesheets'),
    routes: { 'GET /time-entries': createPage([{ ...timesheet, breakMinutes: 0 }]) },
  });

  expect(await screen.findByText('Changed: no break')).toBeOnTheScreen();
});

it('approves the version that the timesheet screen shows', async () => {
  const approve = jest.fn(() => ({ ...timesheet, status: 'approved' }));
  renderApp({
    user: officeUser,
    link: createLink('Timesheet', timesheet.id),
    routes: {
      [`GET /time-entries/${timesheet.id}`]: timesheet,
      [`POST /time-entries/${timesheet.id}/approve`]: approve,
    },
  });

  await pressButton('Approve');

  await screen.findByText('Timesheet approved');
  expect(approve).toHaveBeenCalledWith(expect.objectContaining({ body: { expectedVersion: 2 } }));
});

describe('bulk approval', () => {
  const PAGE_SIZE = 20;

  function createUnflaggedEntries(count) {
    return Array.from({ length: count }, (_, index) => ({
      ...timesheet,
      id: `entry-${index}`,
      version: index + 1,
      flags: [],
    }));
  }

  function getPage(entries, { params }) {
    const startIndex = Number(params.cursor);
    const endIndex = startIndex + PAGE_SIZE;
    const nextCursor = endIndex < entries.length ? String(endIndex) : null;
    return { items: entries.slice(startIndex, endIndex), nextCursor };
  }

  /** Returns the mock of the bulk approval route. */
  function renderTimesheets(listEntries) {
    const approve = jest.fn(({ body }) => ({
      approvedIds: body.entries.map(({ id }) => id),
      skippedIds: [],
    }));
    renderApp({
      user: officeUser,
      link: createLink('Timesheets'),
      routes: { 'GET /time-entries': listEntries, 'POST /time-entries/approve': approve },
    });
    return approve;
  }

  async function expectApproval(approve, expectedEntries) {
    await screen.findByText(`${expectedEntries.length} timesheets approved`);
    expect(approve.mock.calls[0][0].body.entries).toEqual(
      expectedEntries.map(({ id, version }) => ({ id, expectedVersion: version })),
    );
  }

  it('confirms the totals of every page', async () => {
    renderTimesheets((request) => getPage(createUnflaggedEntries(45), request));

    await pressButton('Approve all unflagged (45)');

    expect(await screen.findByText('Approve 45 timesheets?')).toBeOnTheScreen();
    expect(screen.getByText(/\$20,250\.00/)).toBeOnTheScreen();
  });

  it('approves the entries of every page at their versions', async () => {
    const entries = createUnflaggedEntries(45);
    const approve = renderTimesheets((request) => getPage(entries, request));

    await pressButton('Approve all unflagged (45)');
    await pressButton('Approve all');

    await expectApproval(approve, entries);
  });

  it('approves the confirmed versions when a refetch changes the list', async () => {
    const entries = createUnflaggedEntries(2);
    const listEntries = jest.fn(() => createPage(entries));
    const approve = renderTimesheets(listEntries);
    await pressButton('Approve all unflagged (2)');
    listEntries.mockReturnValue(
      createPage(createUnflaggedEntries(3).map((entry) => ({ ...entry, version: 9 }))),
    );
    await changeAppState('background');
    await changeAppState('active');
    await screen.findByText('Approve all unflagged (3)', { includeHiddenElements: true });

    await pressButton('Approve all');

    await expectApproval(approve, entries);
  });

  it('offers only the loaded entries when a later page fails', async () => {
    const entries = createUnflaggedEntries(45);
    const approve = renderTimesheets((request) =>
      request.params.cursor ? createErrorResponse(503, 'unavailable') : getPage(entries, request),
    );
    await screen.findByText(/Couldn’t refresh/);

    await pressButton('Approve the first 20 unflagged');
    await pressButton('Approve these 20');

    await expectApproval(approve, entries.slice(0, 20));
  });

  it('offers only the first 200 of 201 entries', async () => {
    const entries = createUnflaggedEntries(201);
    const approve = renderTimesheets(createPage(entries));

    await pressButton('Approve the first 200 unflagged');
    await pressButton('Approve these 200');

    await expectApproval(approve, entries.slice(0, 200));
  });
});

it.each([
  ['kept', '\ufeffDate'],
  ['dropped', 'Date'],
])('shares one byte order mark when the response %s it', async (_description, csv) => {
  const { services } = renderApp({
    user: officeUser,
    link: createLink('Timesheets'),
    routes: { 'GET /time-entries/export': csv },
  });
  await pressButton('Export payroll');

  await pressButton('Export CSV');

  await waitFor(() =>
    expect(services.share.shareTextFile).toHaveBeenCalledWith({
      name: 'cuspday-2027-01-01-2027-01-31.csv',
      mimeType: 'text/csv',
      content: '\ufeffDate',
    }),
  );
});

it('proposes the scheduled end for a dispute without a clock-out', async () => {
  renderApp({
    user: coordinatorUser,
    link: createLink('DisputeQueue'),
    routes: { 'GET /time-entries': createPage([disputeWithoutClockOut]) },
  });
  await pressText('Maya Tremblay');

  await pressButton('Resolve');

  expect(await screen.findByLabelText(/^Out, 5:00\sPM/)).toBeOnTheScreen();
});

it('shows the earnings of the current week', async () => {
  const totals = [
    { currency: 'CAD', pay: '1230.00', pendingPay: '0.00', workedMinutes: 1234, shiftCount: 3 },
  ];
  const periods = listChartPeriods('week', '2027-01-11').map((period) => ({ ...period, totals }));
  renderApp({
    user: candidateUser,
    link: createLink('Profile'),
    routes: {
      'GET /earnings': { periods, hasEarlierEntries: false },
      'GET /time-entries': createPage([timesheet]),
    },
  });

  await pressText('Hours and earnings');

  expect(await screen.findByText('$1,230.00')).toBeOnTheScreen();
});
