import { expect, it } from 'vitest';
import { AUSTIN } from '@/dev/factories/accounts';
import { listDates } from '@/shared/rules/calendar';
import { setUpTestServer } from '@/tests/support/test-server';
import { createTimesheet } from '@/tests/support/timesheets';

const server = setUpTestServer();

async function loadEarnings(candidate, unit) {
  const response = await candidate.api.get(`/earnings?unit=${unit}&date=2027-01-11`).expect(200);
  return response.body;
}

it('adds the rounded pay of ten entries of 450 minutes at 33.33 to 2499.80', async () => {
  const office = await server.createOffice();
  const candidate = await server.createCandidate();
  for (const date of listDates('2027-01-01', 10)) {
    await server.createWorkedShift(office, candidate, { date, hourlyRateCents: 3333 });
  }

  const { periods } = await loadEarnings(candidate, 'month');

  expect(periods.at(-1).totals).toMatchObject([
    { pay: '2499.80', workedMinutes: 4500, shiftCount: 10 },
  ]);
});

it('keeps a separate total for each currency', async () => {
  const { candidate } = await createTimesheet(server);
  const usOffice = await server.createOffice(AUSTIN);
  await server.createWorkedShift(usOffice, candidate, {
    date: '2027-01-05',
    hourlyRateCents: 4000,
  });

  const { periods } = await loadEarnings(candidate, 'year');

  expect(periods.at(-1).totals).toMatchObject([
    { currency: 'CAD', pay: '450.00' },
    { currency: 'USD', pay: '300.00' },
  ]);
});

it('reports the part of the pay that is not approved', async () => {
  const { office, candidate } = await createTimesheet(server);
  await server.createWorkedShift(office, candidate, { date: '2027-01-05' }, { status: 'approved' });

  const { periods } = await loadEarnings(candidate, 'month');

  expect(periods.at(-1).totals).toMatchObject([{ pay: '900.00', pendingPay: '450.00' }]);
});

it('counts a Sunday night shift in the week in which it starts', async () => {
  const { candidate } = await createTimesheet(server, {
    shift: { date: '2027-01-10', startTime: '22:00', endTime: '06:00' },
  });

  const { periods } = await loadEarnings(candidate, 'week');

  expect(periods.filter(({ totals }) => totals.length > 0)).toMatchObject([
    { startDate: '2027-01-04' },
  ]);
});

it('leaves out an entry without a clock-out', async () => {
  const { candidate } = await createTimesheet(server, {
    entry: { status: 'open', clockOutAt: null, workedMinutes: null, payCents: null },
  });

  const { periods } = await loadEarnings(candidate, 'month');

  expect(periods.at(-1).totals).toEqual([]);
});

it('leaves out the entries of other candidates', async () => {
  await createTimesheet(server);

  const { periods } = await loadEarnings(await server.createCandidate(), 'month');

  expect(periods.at(-1).totals).toEqual([]);
});

it.each([
  ['2026-12-06', true],
  ['2026-12-07', false],
])('with an entry on %s reports hasEarlierEntries as %s', async (date, expected) => {
  const { candidate } = await createTimesheet(server, { shift: { date } });

  const { hasEarlierEntries } = await loadEarnings(candidate, 'week');

  expect(hasEarlierEntries).toBe(expected);
});
