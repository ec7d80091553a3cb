import { describe, expect, it } from 'vitest';
import { auditEvents } from '@/drizzle/schema/audit';
import { bookings } from '@/drizzle/schema/bookings';
import { shifts } from '@/drizzle/schema/shifts';
import { resolveDisputeAsSubmitted } from '@/server/timesheets/resolve-dispute';
import { setUpTestServer } from '@/tests/support/test-server';
import { DISPUTED_ENTRY, createTimesheet } from '@/tests/support/timesheets';

const server = setUpTestServer();

const RESOLUTION = { startTime: '09:00', endTime: '16:30', breakMinutes: 30, note: 'Both agree.' };
const WITHOUT_CLOCK_OUT = {
  shift: { status: 'in_progress' },
  entry: { clockOutAt: null, workedMinutes: null, payCents: null },
};

async function createDispute({ shift = {}, entry = {} } = {}) {
  const timesheet = await createTimesheet(server, {
    shift,
    entry: { ...DISPUTED_ENTRY, ...entry },
  });
  return { ...timesheet, coordinator: await server.createCoordinator() };
}

function resolveDispute({ coordinator, path }, values = {}) {
  return coordinator.api.post(`${path}/resolve`).send({ ...RESOLUTION, ...values });
}

describe('POST /time-entries/:id/resolve', () => {
  it('sets the final times and keeps the original ones', async () => {
    const dispute = await createDispute();

    const { body } = await resolveDispute(dispute);

    expect(body).toMatchObject({
      status: 'resolved',
      clockOutAt: '2027-01-10T16:30:00-05:00',
      pay: '420.00',
      resolutionNote: 'Both agree.',
      original: { clockOutAt: '2027-01-10T17:00:00-05:00' },
    });
  });

  it.each([
    [{ breakMinutes: '45' }, 405],
    [{ breakMinutes: undefined }, 420],
    [{ endTime: '09:00' }, 0],
  ])('counts %o as %i minutes', async (values, expectedMinutes) => {
    const dispute = await createDispute();

    const { body } = await resolveDispute(dispute, values);

    expect(body.workedMinutes).toBe(expectedMinutes);
  });

  it.each([
    ['2027-01-31', 450],
    ['2027-03-13', 390],
    ['2027-11-06', 510],
  ])('counts 22:00 to 06:00 from %s as %i minutes', async (date, expectedMinutes) => {
    const times = { startTime: '22:00', endTime: '06:00' };
    const dispute = await createDispute({ shift: { date, ...times } });

    const { body } = await resolveDispute(dispute, times);

    expect(body.workedMinutes).toBe(expectedMinutes);
  });

  it.each([{ note: '' }, { endTime: '05:00' }, { breakMinutes: 1e12 }, { startTime: '25:00' }])(
    'returns a field error for %o',
    async (values) => {
      const dispute = await createDispute();

      const { body } = await resolveDispute(dispute, values).expect(400);

      expect(Object.keys(body.error.fields)).toEqual(Object.keys(values));
    },
  );

  it('writes one audit event for concurrent identical requests', async () => {
    const dispute = await createDispute();

    await Promise.all(
      [1, 2].map(() => resolveDispute(dispute, { expectedVersion: 1 }).expect(200)),
    );

    expect(await server.db.select().from(auditEvents)).toMatchObject([
      { action: 'dispute_resolved', actorUserId: dispute.coordinator.user.id },
    ]);
  });

  it.each(['candidate', 'office'])('notifies the %s', async (role) => {
    const dispute = await createDispute();

    await resolveDispute(dispute);

    expect(await server.listNotifications(dispute[role])).toMatchObject([
      { type: 'dispute_resolved' },
    ]);
  });

  it('returns 409 for a stale version', async () => {
    const dispute = await createDispute({ entry: { version: 2 } });

    const { body } = await resolveDispute(dispute, { expectedVersion: 1 }).expect(409);

    expect(body.error.code).toBe('time_entry_changed');
  });

  it('returns 409 for a second, different resolution', async () => {
    const dispute = await createDispute();
    await resolveDispute(dispute);

    const { body } = await resolveDispute(dispute, { endTime: '15:00' }).expect(409);

    expect(body.error.code).toBe('dispute_already_resolved');
  });

  it('completes a shift that had no clock-out', async () => {
    const dispute = await createDispute(WITHOUT_CLOCK_OUT);

    await resolveDispute(dispute);

    expect(await server.db.select().from(shifts)).toMatchObject([{ status: 'completed' }]);
  });

  it('leaves the shift unchanged when the booking had ended', async () => {
    const dispute = await createDispute(WITHOUT_CLOCK_OUT);
    await server.db.update(bookings).set({ endedAt: server.clock.now(), endReason: 'released' });

    await resolveDispute(dispute).expect(200);

    expect(await server.db.select().from(shifts)).toMatchObject([{ status: 'in_progress' }]);
  });
});

describe('resolveDisputeAsSubmitted', () => {
  it('uses the end of the shift for a missing clock-out', async () => {
    const { office, entry, path } = await createDispute(WITHOUT_CLOCK_OUT);

    await server.db.transaction((tx) =>
      resolveDisputeAsSubmitted(tx, entry.id, server.clock.now()),
    );

    expect((await office.api.get(path)).body).toMatchObject({ status: 'resolved', pay: '450.00' });
  });
});
