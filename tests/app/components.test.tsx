import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { fillField, pressButton } from './support/actions';
import { changeAppState } from './support/device-events';
import { candidateUser, createPage, feedShift, shift } from './support/fixtures';
import { createErrorResponse, renderApp } from './support/render-app';

describe('PagedList', () => {
  async function emptyFeedDuringTouch() {
    const getFeed = jest.fn(() => createPage([feedShift]));
    renderApp({ user: candidateUser, routes: { 'GET /shifts/feed': getFeed } });
    fireEvent(await screen.findByText(shift.office.name), 'touchStart');
    getFeed.mockReturnValue(createPage());
    await changeAppState('background');
    await changeAppState('active');
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  it('keeps its items until the touch ends', async () => {
    await emptyFeedDuringTouch();

    fireEvent(screen.getByText(shift.office.name), 'touchEnd');

    expect(screen.queryByText(shift.office.name)).toBeNull();
  });

  it('updates after a timeout when the touch has no end event', async () => {
    await emptyFeedDuringTouch();

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.queryByText(shift.office.name)).toBeNull();
  });

  it('ignores the second tap of a double tap that removed a card', async () => {
    const { requests } = renderApp({
      user: candidateUser,
      routes: { 'GET /shifts/feed': createPage([feedShift, { ...feedShift, id: 'next-shift' }]) },
    });
    const [firstButton, nextButton] = await screen.findAllByRole('button', { name: /^Skip/ });
    fireEvent.press(firstButton);
    await act(() => jest.advanceTimersByTimeAsync(200));

    fireEvent.press(nextButton);

    await act(() => jest.advanceTimersByTimeAsync(200));
    const writes = requests.map(({ route }) => route).filter((route) => route.endsWith('/skip'));
    expect(writes).toEqual([expect.stringContaining(shift.id)]);
  });
});

describe('Field', () => {
  it('scrolls into the viewport that the keyboard leaves', async () => {
    renderApp();
    await pressButton(/I’m a candidate/);
    fireEvent(await screen.findByLabelText('E-mail'), 'focus');
    const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
    const [fieldTop, fieldHeight, viewportHeight, margin] = [400, 80, 300, 16];
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementationOnce((_parent, onSuccess) => onSuccess(0, fieldTop, 358, fieldHeight));

    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });

    expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({
      y: fieldTop + fieldHeight + margin - viewportHeight,
    });
  });

  it('announces its error to screen readers', async () => {
    renderApp();
    await pressButton(/I’m a candidate/);
    await fillField('E-mail', 'maya@');

    await pressButton('Send code');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'E-mail, Enter an e-mail address like name@example.com',
    );
  });
});

describe('Sheet', () => {
  async function openLanguageSheet() {
    renderApp({ user: candidateUser, link: 'cuspday://profile' });
    await pressButton(/Language/);
  }

  it('limits the height of the view that Paper does not shrink on iOS', async () => {
    await openLanguageSheet();

    expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: '100%' });
  });

  it('hides the screen behind it from screen readers', async () => {
    await openLanguageSheet();

    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  it('tells screen readers which option is selected', async () => {
    await openLanguageSheet();

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(/English/);
  });
});

it('shows a toast above the footer', async () => {
  const footerHeight = 120;
  renderApp({ routes: { 'POST /auth/code': createErrorResponse(503, 'unavailable') } });
  await pressButton(/I’m a candidate/);
  await fillField('E-mail', 'maya@example.com');
  fireEvent(screen.getByText('Send code'), 'layout', {
    nativeEvent: { layout: { height: footerHeight } },
  });

  await pressButton('Send code');

  expect(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle).toEqual({ bottom: footerHeight });
});

it('gives a tab a role that the platform announces', async () => {
  renderApp({ user: candidateUser });

  const expectedRole = Platform.OS === 'ios' ? 'button' : 'tab';
  expect(await screen.findByRole(expectedRole, { name: 'Shifts' })).toBeSelected();
});
