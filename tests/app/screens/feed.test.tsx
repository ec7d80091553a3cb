import { act, screen } from '@testing-library/react-native';
import { pressButton, pressText } from '../support/actions';
import { NOW, candidateUser, createPage, feedShift, shift } from '../support/fixtures';
import { createMockPush } from '../support/mock-push';
import { createErrorResponse, renderApp } from '../support/render-app';

const shiftDetail = { ...feedShift, bookingId: null, isSkipped: false, otherDates: [] };
const bookedShift = { ...shiftDetail, status: 'filled', bookingId: 'booking-1' };
const shiftLink = `cuspday://shifts/${shift.id}`;

function renderFeed({ routes = {}, ...options } = {}) {
  return renderApp({
    user: candidateUser,
    routes: {
      'GET /shifts/feed': createPage([feedShift]),
      [`GET /shifts/${shift.id}`]: shiftDetail,
      ...routes,
    },
    ...options,
  });
}

it('confirms Accept on screen and with a haptic', async () => {
  const { services } = renderFeed({ routes: { [`POST /shifts/${shift.id}/accept`]: bookedShift } });

  await pressButton('Accept');

  expect(await screen.findByText('You’re booked')).toBeOnTheScreen();
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it('removes a skipped card before the request returns', async () => {
  renderFeed();

  await pressButton('Skip');

  expect(await screen.findByText('No shifts in your area yet')).toBeOnTheScreen();
});

it('restores the card when both the skip and the refetch fail', async () => {
  const errorResponse = createErrorResponse(503, 'unavailable');
  const getFeed = jest.fn(() => errorResponse).mockReturnValueOnce(createPage([feedShift]));
  renderFeed({
    routes: { 'GET /shifts/feed': getFeed, [`PUT /shifts/${shift.id}/skip`]: errorResponse },
  });

  await pressButton('Skip');

  await screen.findByText('Cuspday is briefly unavailable.');
  expect(await screen.findByText('Harbourfront Dental')).toBeOnTheScreen();
});

it('opens the skipped shifts from the filter sheet', async () => {
  renderFeed({ routes: { 'GET /shifts/skipped': createPage([feedShift]) } });
  await pressButton('Filters');

  await pressText('Skipped shifts');

  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

it('shows a skipped shift from the cached list when its request fails', async () => {
  renderFeed({
    routes: {
      'GET /shifts/feed': createPage(),
      'GET /shifts/skipped': createPage([feedShift]),
      [`GET /shifts/${shift.id}`]: createErrorResponse(503, 'unavailable'),
    },
  });
  await pressButton('Filters');
  await pressButton(/Skipped shifts/);

  await pressButton(/Harbourfront Dental/);

  expect(await screen.findByRole('button', { name: 'Accept shift' })).toBeOnTheScreen();
});

it('adds a booked shift to the calendar', async () => {
  const addEvent = jest.fn(async () => 'saved');
  renderFeed({
    link: shiftLink,
    routes: { [`GET /shifts/${shift.id}`]: bookedShift },
    services: { calendar: { addEvent } },
  });

  await pressButton('Add to calendar');

  expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
  expect(addEvent).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Shift at Harbourfront Dental',
      startDate: new Date('2027-01-15T14:00:00Z'),
    }),
  );
});

it('opens the subject of an inbox row', async () => {
  const notification = {
    id: 'notification-1',
    title: 'New shift',
    body: '',
    link: shiftLink,
    createdAt: NOW,
    isRead: false,
  };
  renderFeed({
    link: 'cuspday://inbox',
    routes: { 'GET /notifications': createPage([notification]) },
  });

  await pressText('New shift');

  expect(await screen.findByRole('button', { name: 'Accept shift' })).toBeOnTheScreen();
});

it('opens the link of the notification that launched the app', async () => {
  const push = createMockPush();
  push.consumeLaunchLink.mockReturnValueOnce(shiftLink);

  renderFeed({ services: { push } });

  expect(await screen.findByRole('button', { name: 'Accept shift' })).toBeOnTheScreen();
});

it('refetches the feed when a notification arrives', async () => {
  const getFeed = jest.fn(() => createPage([feedShift])).mockReturnValueOnce(createPage());
  const { services } = renderFeed({ routes: { 'GET /shifts/feed': getFeed } });
  await screen.findByText('No shifts in your area yet');
  const [{ onReceived }] = services.push.subscribe.mock.lastCall;

  act(() => onReceived());

  expect(await screen.findByText('Harbourfront Dental')).toBeOnTheScreen();
});
