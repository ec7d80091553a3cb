export function createMockPush() {
  return {
    configure: jest.fn(async () => {}),
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => {}),
    getToken: jest.fn(async () => null),
    consumeLaunchLink: jest.fn(),
    subscribe: jest.fn(() => () => {}),
  };
}
