import { dehydrate } from '@tanstack/react-query';
import { createQueryKey } from '@/hooks/api-cache';
import { createPersistOptions, createQueryClient } from '@/lib/api/query-cache';

function getStoredData(path, data, params?) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(createQueryKey(path, params), data);
  const { queries } = dehydrate(queryClient, createPersistOptions(null).dehydrateOptions);
  return queries[0]?.state.data;
}

it('stores the response of a listed path', () => {
  expect(getStoredData('/me', { id: 'user' })).toEqual({ id: 'user' });
});

it('does not store the response of another path', () => {
  expect(getStoredData('/time-entries', { items: [] })).toBeUndefined();
});

it('stores only the first page of a list', () => {
  const list = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };

  expect(getStoredData('/shifts/feed', list)).toEqual({ pages: ['first'], pageParams: [null] });
});

it.each(['open', 'filled,in_progress'])('stores the shifts with status %s', (status) => {
  expect(getStoredData('/shifts', { items: [] }, { status })).toEqual({ items: [] });
});

it.each(['completed', 'cancelled'])('does not store the shifts with status %s', (status) => {
  expect(getStoredData('/shifts', { items: [] }, { status })).toBeUndefined();
});
