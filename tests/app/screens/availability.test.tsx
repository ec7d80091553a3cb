import { fireEvent, screen } from '@testing-library/react-native';
import { createLink } from '@/shared/links';
import { pressText } from '../support/actions';
import {
  NOW,
  candidateSummary,
  candidateUser,
  createPage,
  office,
  officeUser,
  shift,
} from '../support/fixtures';
import { renderApp } from '../support/render-app';

const interval = { startsAt: '2027-01-11T09:00:00-05:00', endsAt: '2027-01-11T16:00:00-05:00' };
const block = {
  id: '00000000-0000-4000-8000-000000000010',
  ...interval,
  note: 'Near a subway',
  broadcast: true,
};
const candidate = {
  ...candidateSummary,
  isVerified: true,
  isFavorite: true,
  reliability: { isNew: true, workedShiftCount: 1, lateCancellationCount: 0, noShowCount: 0 },
};

function renderCandidates(freeIntervals = [interval]) {
  renderApp({
    user: officeUser,
    link: createLink('Candidates'),
    routes: {
      'GET /availability/search': createPage([{ ...block, candidate, freeIntervals }]),
      'GET /favorites': createPage([{ ...candidate, lastShift: shift }]),
      'GET /shifts': createPage([shift]),
    },
  });
}

it('opens the form of a block from the timeline', async () => {
  renderApp({
    user: candidateUser,
    link: createLink('Availability'),
    routes: { 'GET /availability/calendar': { blocks: [block], bookings: [] } },
  });

  await pressText(block.note);

  expect(await screen.findByDisplayValue(block.note)).toBeOnTheScreen();
});

it('says that an overnight block began the day before the selected date', async () => {
  renderCandidates([
    { startsAt: '2027-01-11T22:00:00-05:00', endsAt: '2027-01-12T06:00:00-05:00' },
  ]);

  expect(await screen.findByText(/10:00\sPM the day before – 6:00\sAM/)).toBeOnTheScreen();
});

it('lists the open shifts in the offer sheet', async () => {
  renderCandidates();

  await pressText('Offer');

  expect(await screen.findByText('Fri, Jan 15')).toBeOnTheScreen();
});

it('shows a candidate from the search results before the detail request returns', async () => {
  renderCandidates();

  await pressText(candidate.name);

  expect(await screen.findByText('Offer a shift')).toBeOnTheScreen();
});

it('shows Book again for a favorite with a worked shift', async () => {
  renderCandidates();

  fireEvent.press(await screen.findByLabelText('Favorites'));

  expect(await screen.findByText('Book again')).toBeOnTheScreen();
});

it('lists the blocked offices', async () => {
  renderApp({
    user: candidateUser,
    link: createLink('Profile'),
    routes: { 'GET /blocks': createPage([{ id: office.id, name: office.name, createdAt: NOW }]) },
  });

  await pressText('Blocked offices');

  expect(await screen.findByText(office.name)).toBeOnTheScreen();
});
