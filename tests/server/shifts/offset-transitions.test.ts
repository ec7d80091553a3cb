import { expect, it } from 'vitest';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

it('lists the offset transitions of the next year in the shift summary', async () => {
  const office = await server.createOffice();

  const { body } = await office.api.get('/shifts/summary');

  expect(body.offsetTransitions).toEqual([
    { localDateTime: '2027-03-14T02:00', offsetChangeMinutes: 60 },
    { localDateTime: '2027-11-07T02:00', offsetChangeMinutes: -60 },
  ]);
});

it('lists no offset transition for an office in Vancouver', async () => {
  const office = await server.createOffice({ timezone: 'America/Vancouver' });

  const { body } = await office.api.get('/shifts/summary');

  expect(body.offsetTransitions).toEqual([]);
});
