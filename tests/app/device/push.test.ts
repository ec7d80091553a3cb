import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePush } from '@/lib/device/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = jest.mocked(Notifications);

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => jest.clearAllMocks());

it('creates a channel on Android only', async () => {
  await devicePush.configure('Shifts');

  const expectedCalls =
    Platform.OS === 'android' ? [['default', { name: 'Shifts', importance: 6 }]] : [];
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

it('shows a banner for a notification in the foreground', async () => {
  await devicePush.configure('Shifts');

  const [handler] = library.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it.each([
  ['a granted permission', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['a final denial', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  [
    'iOS before a request',
    'undetermined',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'Android 13 before a request',
    'undetermined',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
  ['disabled notifications', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reports %s as %s', async (_description, expectedPermission, response) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await devicePush.getPermission()).toBe(expectedPermission);
});

it('returns the native token', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-1' });

  expect(await devicePush.getToken()).toBe('device-1');
});

it('returns no token in a build without push configuration', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

  expect(await devicePush.getToken()).toBeNull();
});

it('returns the launch link and clears its response', () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse({ link: 'cuspday://jobs' }));

  expect(devicePush.consumeLaunchLink()).toBe('cuspday://jobs');
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

it('opens the inbox for a tapped notification without a link', () => {
  const onOpened = jest.fn();
  devicePush.subscribe({ onReceived: jest.fn(), onOpened });
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(createResponse(null));

  expect(onOpened).toHaveBeenCalledWith('cuspday://inbox');
});
