import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { deviceLocation } from '@/lib/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function createPosition({ ageMs = 0, accuracy = 15 } = {}) {
  return { coords: { latitude: 30, longitude: -97, accuracy }, timestamp: Date.now() - ageMs };
}

beforeEach(() => {
  jest.useFakeTimers();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => jest.useRealTimers());

it('returns the coordinates of a new position', async () => {
  getCurrentPositionAsync.mockResolvedValue(createPosition());

  expect(await deviceLocation.getCurrentLocation()).toEqual({
    status: 'found',
    coordinates: { lat: 30, lng: -97 },
  });
});

it('reports a denied permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceLocation.getCurrentLocation()).toEqual({ status: 'denied' });
});

it('reports unavailable when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceLocation.getCurrentLocation()).toEqual({ status: 'unavailable' });
});

it('discards a cached position', async () => {
  getCurrentPositionAsync.mockResolvedValue(createPosition({ ageMs: 60_000 }));

  expect(await deviceLocation.getCurrentLocation()).toEqual({ status: 'unavailable' });
});

it('discards the position of an approximate-only permission', async () => {
  getCurrentPositionAsync.mockResolvedValue(createPosition({ accuracy: 2000 }));

  expect(await deviceLocation.getCurrentLocation()).toEqual({ status: 'unavailable' });
});

it('reports unavailable when no position arrives in 10 s', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = deviceLocation.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
