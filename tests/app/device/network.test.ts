import { addEventListener } from '@react-native-community/netinfo';
import { deviceNetwork } from '@/lib/device/network';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected of %s as isOnline of %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);
  const [emitState] = addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('removes the listener on unsubscribe', () => {
  const removeListener = jest.fn();
  addEventListener.mockReturnValue(removeListener);
  const unsubscribe = deviceNetwork.subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});
