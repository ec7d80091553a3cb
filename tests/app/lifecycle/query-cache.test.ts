import { dehydrate } from '@tanstack/react-query';
import { createPersistOptions, createQueryClient } from '@/lib/api/query-cache';

function getStoredData(path, data) {
  const queryClient = createQueryClient();
  queryClient.setQueryData([path], data);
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
