import { expect, it } from 'vitest';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

it('cancels a shift that is still open at its start', async () => {
  const office = await server.createOffice();
  const shift = await server.createShift(office);
  server.clock.set(shift.startsAt);

  await server.runTasks();

  const { body } = await office.api.get(`/shifts/${shift.id}`);
  expect(body).toMatchObject({ status: 'cancelled', cancelReason: 'unfilled' });
});

it('notifies the office of an unfilled shift once when two instances run', async () => {
  const office = await server.createOffice();
  const shift = await server.createShift(office);
  server.clock.set(shift.startsAt);

  await Promise.all([server.runTasks(), server.runTasks()]);

  expect(await server.listNotifications(office)).toMatchObject([{ type: 'shift_unfilled' }]);
});

it.each([
  ['2027-01-15', '2027-01-14T11:59:59-05:00', 0],
  ['2027-01-15', '2027-01-14T12:00:00-05:00', 1],
  ['2027-01-11', '2027-01-11T09:59:59-05:00', 0],
  ['2027-01-11', '2027-01-11T10:00:00-05:00', 1],
])('for a noon shift on %s, has by %s sent %i warnings', async (date, now, expectedCount) => {
  const office = await server.createOffice();
  await server.createShift(office, { date, startTime: '12:00' });
  server.clock.set(now);

  await server.runTasks();

  expect(await server.listNotifications(office)).toHaveLength(expectedCount);
});

it('does not repeat the warning', async () => {
  const office = await server.createOffice();
  await server.createShift(office);
  server.clock.set('2027-01-14T12:00:00-05:00');
  await server.runTasks();

  await server.runTasks();

  expect(await server.listNotifications(office)).toMatchObject([{ type: 'shift_still_open' }]);
});
