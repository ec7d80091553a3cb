import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createRouters } from '@/server/routers';
import { setUpTestServer } from '@/tests/support/test-server';
import { ROUTE_TABLE } from './table';

const server = setUpTestServer();

function listServerRoutes() {
  const routes = createRouters(server.context)
    .flatMap((router) => router.stack)
    .flatMap(
      ({ route }) =>
        route?.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`) ?? [],
    );
  return [...new Set(routes)].sort();
}

it('has exactly one row in the route table for each route', () => {
  const tableRoutes = ROUTE_TABLE.map(({ route }) => route);

  expect(tableRoutes.sort()).toEqual(listServerRoutes());
});

it('has exactly one row in docs/api.md for each route', async () => {
  const page = await readFile('docs/api.md', 'utf8');

  const documentedRoutes = [...page.matchAll(/^\| `([A-Z]+ \/[^`]*)`/gm)].map(([, route]) => route);

  expect(documentedRoutes.sort()).toEqual(listServerRoutes());
});
