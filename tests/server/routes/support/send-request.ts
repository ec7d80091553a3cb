import type { TestHarness } from '@/tests/support/test-harness';
import type { RouteInput } from './route-row';

/** `client` is an account, or the server for a request without a session. */
export function sendRequest(
  client: Pick<TestHarness, 'api'>,
  route: string,
  { params = [], query = {}, body, form, file }: RouteInput,
) {
  const [method, pathPattern] = route.split(' ');
  const remainingParams = [...params];
  const path = pathPattern.replace(/:\w+/g, () => String(remainingParams.shift()));
  const request = client.api[method.toLowerCase()](path).query(query);

  if (file) return request.field(form).attach('file', file, 'card.pdf');
  if (form) return request.type('form').send(form);
  return body ? request.send(body) : request;
}
