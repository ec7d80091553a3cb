import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressText } from '../support/actions';
import { NOW, candidateUser, office, officeUser } from '../support/fixtures';
import { createMockPush } from '../support/mock-push';
import { createMemoryStorage, renderApp } from '../support/render-app';

const location = {
  city: 'Austin',
  region: 'TX',
  lat: 30.27,
  lng: -97.74,
  timezone: 'America/Chicago',
};

async function completeIdentityStep() {
  await fillField('First name', 'Maya');
  await fillField('Last name', 'Tremblay');
  await pressText('Dental hygienist');
  await pressText('Continue');
  await screen.findByText('Step 2 of 3');
}

async function fillPostalLocation() {
  await pressText('United States');
  await pressText('Choose');
  await fillField('Search', 'tex');
  await pressText('Texas');
  await fillField('ZIP code', '78701');
}

it('creates a candidate profile with the radius of the slider, then opens Credentials', async () => {
  const user = { ...candidateUser, candidateProfile: null };
  const routes = {
    'GET /me': () => ({ ...user }),
    'GET /geo/location': location,
    'PUT /me/candidate-profile': ({ body }) => {
      user.candidateProfile = { ...candidateUser.candidateProfile, ...body };
      return user.candidateProfile;
    },
  };
  renderApp({ user, routes });
  await completeIdentityStep();
  await fillPostalLocation();
  await pressText('Continue');

  fireEvent(await screen.findByLabelText('Travel radius'), 'valueChange', 40);
  await pressText('Create profile');

  expect(await screen.findByRole('heading', { name: 'Credentials' })).toBeOnTheScreen();
  expect(user.candidateProfile.radius).toBe(40);
});

it('sends the position of the phone for a new office in a build without a map', async () => {
  const coordinates = { lat: 30.26, lng: -97.75 };
  const { requests } = renderApp({
    user: { ...officeUser, office: null },
    routes: { 'GET /geo/location': location },
    services: { location: { getCurrentLocation: async () => ({ status: 'found', coordinates }) } },
  });
  await fillField('Practice name', 'Congress Dental');
  await fillField('Phone', '512 555 0142');
  await pressText('Continue');
  await fillPostalLocation();
  await fillField('City or town', 'Austin');
  await fillField('Street address', '600 Congress Ave');
  await pressText('Continue');

  await pressText('I’m at the office now');
  await screen.findByText(/^Pin placed/);
  await pressText('Confirm pin');

  await waitFor(() =>
    expect(requests.find(({ route }) => route === 'PUT /me/office').body).toMatchObject({
      coordinates,
    }),
  );
});

it.each([
  ['Maya Tremblay', 'First name'],
  ['Travel radius', 'Increase radius'],
  ['Home location', 'Postal code'],
  ['Experience', 'Years of experience'],
])('opens the form of "%s" from the Profile tab', async (rowTitle, expectedLabel) => {
  renderApp({ user: candidateUser, link: 'cuspday://profile' });

  await pressText(rowTitle);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  [office.name, 'Practice name'],
  ['Address', 'Street address'],
  ['Map pin', 'Confirm pin'],
  ['Practice details', 'Dress code'],
])('opens the form of "%s" from the Office tab', async (rowTitle, expectedLabel) => {
  renderApp({ user: officeUser, link: 'cuspday://office/settings' });

  await pressText(rowTitle);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('saves alertsOn from the switch', async () => {
  const { requests } = renderApp({ user: candidateUser, link: 'cuspday://profile' });

  await pressText('Shift alerts');

  await waitFor(() =>
    expect(requests.find(({ route }) => route === 'PUT /me/candidate-profile').body.alertsOn).toBe(
      false,
    ),
  );
});

it('opens the system settings when the notification permission is denied', async () => {
  const push = { ...createMockPush(), getPermission: async () => 'denied' };
  const { services } = renderApp({
    user: candidateUser,
    link: 'cuspday://profile',
    services: { push },
  });

  await pressText('Notifications are off on this phone.');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

it('warns of an unsent clock event before sign-out', async () => {
  const storage = createMemoryStorage();
  const event = { eventId: 'event-1', type: 'clock_in', occurredAt: NOW, status: 'queued' };
  await storage.setItem(`clock-events:${candidateUser.id}`, JSON.stringify([event]));
  const { requests } = renderApp({
    user: candidateUser,
    link: 'cuspday://profile',
    services: { storage },
  });
  await waitFor(() => expect(requests.map(({ route }) => route)).toContain('POST /time-entries'));

  await pressText('Sign out');

  expect(await screen.findByText(/^1 clock time hasn’t been sent/)).toBeOnTheScreen();
});
