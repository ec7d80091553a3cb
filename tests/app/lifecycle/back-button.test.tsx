import { act, fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/actions';
import { pressBackButton } from '../support/device-events';
import { candidateUser } from '../support/fixtures';
import { renderApp } from '../support/render-app';

const DISCARD_TITLE = 'Discard your changes?';

function renderProfile() {
  renderApp({ user: candidateUser, link: 'cuspday://profile' });
}

async function editFirstName() {
  renderProfile();
  await pressButton(/Maya Tremblay/);
  await fillField('First name', 'Mia');
}

it('closes a sheet and stays on its screen', async () => {
  renderProfile();
  await pressButton(/Language/);
  await screen.findByText('Français');

  await pressBackButton();

  expect(screen.queryByText('Français')).toBeNull();
  expect(screen.getByLabelText('Profile')).toBeSelected();
});

it('leaves an unchanged form without asking', async () => {
  renderProfile();
  await pressButton(/Maya Tremblay/);
  await screen.findByLabelText('First name');

  await pressBackButton();

  expect(screen.queryByLabelText('First name')).toBeNull();
});

it('leaves a changed form after Discard', async () => {
  await editFirstName();

  await pressBackButton();
  await pressButton('Discard');

  expect(screen.getByLabelText('Profile')).toBeSelected();
});

it('closes the discard dialog and keeps the input', async () => {
  await editFirstName();
  await pressBackButton();
  await screen.findByText(DISCARD_TITLE);

  await pressBackButton();

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Mia');
});

it('asks before the iOS back swipe leaves a changed form', async () => {
  await editFirstName();

  await act(async () =>
    fireEvent(screen.getByLabelText('First name'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    }),
  );

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

it('returns to the previous onboarding step with its input', async () => {
  renderApp({ user: { ...candidateUser, candidateProfile: null } });
  await fillField('First name', 'Maya');
  await fillField('Last name', 'Tremblay');
  await pressButton(/hygienist/i);
  await pressButton('Continue');
  await screen.findByText('Step 2 of 3');

  await pressBackButton();

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maya');
});
