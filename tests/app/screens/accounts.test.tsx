import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressText } from '../support/actions';
import { NOW, candidateUser, coordinatorUser, createPage, shift } from '../support/fixtures';
import { createErrorResponse, renderApp } from '../support/render-app';

const userSummary = {
  id: candidateUser.id,
  role: 'candidate',
  name: 'Maya Tremblay',
  email: 'maya@example.com',
  profession: 'hygienist',
  region: 'ON',
  suspendedAt: null,
  deletionDueAt: null,
};

const deletionRequest = {
  id: userSummary.id,
  user: userSummary,
  requestedAt: NOW,
  dueAt: NOW,
  disputedTimeEntryIds: [],
};

const ticket = {
  id: '00000000-0000-4000-8000-000000000010',
  type: 'contact',
  status: 'open',
  message: 'Can I work in Quebec?',
  subjectType: null,
  answer: null,
  createdAt: NOW,
  closedAt: null,
};

describe('a candidate', () => {
  function renderProfile(routes) {
    return renderApp({ user: candidateUser, link: 'cuspday://profile', routes });
  }

  it('sees a message to the coordinator after sending it', async () => {
    renderProfile({ 'POST /support-tickets': ({ body }) => ({ ...ticket, ...body }) });
    await pressText('Contact the coordinator');
    await fillField('Message', ticket.message);

    await pressText('Send');

    expect(await screen.findByText(/A coordinator will read this soon/)).toBeOnTheScreen();
  });

  it('opens an answer from the list of requests', async () => {
    const answeredTicket = { ...ticket, status: 'answered', answer: 'Yes.', closedAt: NOW };
    renderProfile({ 'GET /support-tickets': createPage([answeredTicket]) });
    await pressText('Contact the coordinator');
    await pressText('Your requests');

    await pressText(ticket.message);

    expect(await screen.findByText('Yes.')).toBeOnTheScreen();
  });

  it('sends a report with its subject', async () => {
    const shiftDetail = { ...shift, workedCount: 0, bookingId: null, otherDates: [] };
    const { requests } = renderApp({
      user: candidateUser,
      link: `cuspday://shifts/${shift.id}`,
      routes: { [`GET /shifts/${shift.id}`]: shiftDetail, 'POST /support-tickets': ticket },
    });
    fireEvent.press(await screen.findByLabelText('More options'));
    await pressText(/Report.*shift/);
    await fillField('What happened?', 'Unpaid work');

    await pressText('Send report');

    await screen.findByText('Sent to the coordinator');
    const { body } = requests.find(({ route }) => route === 'POST /support-tickets');
    expect(body.subject).toEqual({ type: 'shift', id: shift.id });
  });

  it('sees the due date before requesting deletion', async () => {
    renderProfile({});

    await pressText('Delete my data');

    expect(await screen.findByText('Deleted by Feb 8, 2027')).toBeOnTheScreen();
  });

  it('sees that a deletion request pauses shift alerts', async () => {
    renderApp({ user: { ...candidateUser, deletionRequestedAt: NOW }, link: 'cuspday://profile' });

    expect(await screen.findByText('Paused by your deletion request')).toBeOnTheScreen();
  });

  it('sees the alerts switch change before the save returns', async () => {
    renderProfile({});

    await pressText('Shift alerts');

    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });

  it('shares the export as a JSON file', async () => {
    const { services } = renderProfile({ 'GET /me/export': {} });

    await pressText('Download my data');

    await waitFor(() =>
      expect(services.share.shareTextFile).toHaveBeenCalledWith({
        name: 'cuspday-data-2027-01-11.json',
        mimeType: 'application/json',
        content: '{}',
      }),
    );
  });
});

describe('a coordinator', () => {
  function renderTab(name, routes) {
    renderApp({ user: coordinatorUser, link: `cuspday://coordinator/${name}`, routes });
  }

  it('opens a late cancellation from the queue before its detail loads', async () => {
    const cancellation = {
      ...ticket,
      type: 'late_cancellation',
      author: userSummary,
      reportedUser: null,
      shift,
    };
    renderTab('requests', { 'GET /support-tickets': createPage([cancellation]) });

    await pressText('Maya Tremblay');

    expect(await screen.findByText(userSummary.email)).toBeOnTheScreen();
  });

  it('sees one error when a reported job fails to load', async () => {
    const report = { ...ticket, type: 'report', subjectType: 'job', author: userSummary };
    renderTab('requests', {
      'GET /support-tickets': createPage([report]),
      [`GET /support-tickets/${ticket.id}`]: createErrorResponse(403, 'forbidden'),
    });

    await pressText('Maya Tremblay');

    expect(await screen.findByText('We couldn’t load this')).toBeOnTheScreen();
    expect(screen.queryByText('Couldn’t refresh.')).toBeNull();
  });

  it('gets no Complete button for a deletion with an open dispute', async () => {
    const request = { ...deletionRequest, disputedTimeEntryIds: [shift.id] };

    renderTab('deletions', { 'GET /deletion-requests': createPage([request]) });

    expect(await screen.findByText(/1 open dispute/)).toBeOnTheScreen();
    expect(screen.queryByText('Complete')).toBeNull();
  });

  it('sees the user of a deletion request before their detail loads', async () => {
    renderTab('deletions', { 'GET /deletion-requests': createPage([deletionRequest]) });

    await pressText('Maya Tremblay');

    await screen.findByText('User');
    expect(screen.getByText('Maya Tremblay')).toBeOnTheScreen();
  });

  it('opens a user from the search', async () => {
    const detail = {
      ...userSummary,
      phone: '+14165550117',
      address: null,
      language: 'fr',
      createdAt: NOW,
      suspensionReason: null,
      upcomingShiftCount: 0,
      reportCount: 0,
      credentials: [],
    };
    renderTab('account', {
      'GET /users': createPage([userSummary]),
      [`GET /users/${userSummary.id}`]: detail,
    });
    await pressText('Find a user');

    await pressText('Maya Tremblay');

    expect(await screen.findByText('Prefers French')).toBeOnTheScreen();
  });

  it('sees a deletion by the task as automatic in the audit log', async () => {
    const event = {
      id: ticket.id,
      action: 'deletion_completed',
      actor: null,
      subject: null,
      note: null,
      createdAt: NOW,
    };
    renderTab('account', { 'GET /audit-events': createPage([event]) });

    await pressText('Audit log');

    expect(await screen.findByText(/Automatic/)).toBeOnTheScreen();
  });
});
