import { act, render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Linking } from 'react-native';
import { App } from '@/app/App';
import { NOW } from './fixtures';
import { createMockPush } from './mock-push';

/** A route's answer that the app receives as an API error. */
export function createErrorResponse(status: number, code: string, details = {}) {
  return { errorStatus: status, error: { code, message: code, ...details } };
}

export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createMemoryTokenStore({ token = null, signedOutTokens = [] }) {
  return {
    readToken: jest.fn(async () => token),
    writeToken: jest.fn(async (value) => void (token = value)),
    deleteToken: jest.fn(async () => void (token = null)),
    readSignedOutTokens: jest.fn(async () => signedOutTokens),
    writeSignedOutTokens: jest.fn(async (values) => void (signedOutTokens = values)),
  };
}

export function createFakeNetwork({ isOnline }) {
  let notifyListener;
  return {
    subscribe(listener) {
      notifyListener = listener;
      listener(isOnline);
      return () => {};
    },
    setOnline: (value) => act(async () => notifyListener(value)),
  };
}

/** A request without a route stays pending, as on a slow network. */
function createApiAdapter(routes, requests) {
  return async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route,
      body,
      params: config.params,
      authorization: config.headers.Authorization,
    };
    requests.push(request);
    if (!(route in routes)) return new Promise(() => {});

    const data = typeof routes[route] === 'function' ? await routes[route](request) : routes[route];
    const response = { data, status: data.errorStatus ?? 200, statusText: '', headers: {}, config };
    if (data.errorStatus) throw new AxiosError(route, undefined, config, undefined, response);
    return response;
  };
}

/**
 * Renders the whole app, signed in as `user`, and launched by `link` if given.
 * `routes` maps "GET /shifts/feed" to a response body, or to a function of the request.
 */
export function renderApp({
  user = null,
  routes = {},
  services: overrides = {},
  link = null,
} = {}) {
  const requests = [];
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  const services = {
    apiConfig: {
      baseURL: 'https://api.example.com',
      adapter: createApiAdapter({ 'GET /me': user, ...routes }, requests),
    },
    clock: { now: () => new Date(NOW) },
    tokenStore: createMemoryTokenStore({ token: user ? 'session-token' : null }),
    storage: createMemoryStorage(),
    network: createFakeNetwork({ isOnline: true }),
    haptics: { playSuccess: jest.fn(), playError: jest.fn() },
    location: { getCurrentLocation: jest.fn(async () => ({ status: 'denied' })) },
    documents: {},
    push: createMockPush(),
    share: { shareTextFile: jest.fn(async () => {}) },
    calendar: {},
    openUrl: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(),
    DateTimePicker: () => null,
    Map: null,
    ...overrides,
  };
  render(<App services={services} />);
  return { services, requests };
}
