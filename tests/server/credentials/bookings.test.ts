import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { AUSTIN } from '@/dev/factories/accounts';
import { shifts } from '@/drizzle/schema/shifts';
import { acceptShift } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
let candidate, office, coordinator;

beforeEach(async () => {
  ({ candidate, office, coordinator } = await server.createAccounts());
});

function revokeCredential({ id }) {
  return coordinator.api.post(`/credentials/${id}/revoke`).send({ reason: 'Suspended' });
}

function removeLicense() {
  return candidate.api.delete(`/credentials/${candidate.license.id}`);
}

async function getShiftStatus({ id }) {
  const [shift] = await server.db.select().from(shifts).where(eq(shifts.id, id));
  return shift.status;
}

describe('accept', () => {
  it('compares the expiry date with the start date in the zone of the office', async () => {
    const texasCandidate = await server.createCandidate(AUSTIN);
    await server.createCredential(texasCandidate, { expiresOn: '2027-06-30' });
    await server.createCredential(texasCandidate, { type: 'cpr' });
    const times = { date: '2027-06-30', startTime: '19:30', endTime: '22:30' };
    const shift = await server.createShift(await server.createOffice(AUSTIN), times);

    await acceptShift(texasCandidate, shift).expect(200);
  });

  it('names the missing license of the office’s region', async () => {
    const shift = await server.createShift(await server.createOffice({ region: 'QC' }));

    const { body } = await acceptShift(candidate, shift).expect(409);

    expect(body.error).toMatchObject({
      code: 'credentials_needed',
      params: { license: 'missing' },
    });
  });
});

describe('revoke', () => {
  it('reopens a booked shift that is left uncovered', async () => {
    const { shift } = await server.createBookedShift(office, candidate);

    await revokeCredential(candidate.license).expect(200);

    expect(await getShiftStatus(shift)).toBe('open');
  });

  it('notifies both sides once when it is repeated', async () => {
    await server.createBookedShift(office, candidate);

    await revokeCredential(candidate.cpr).expect(200);
    await revokeCredential(candidate.cpr).expect(200);

    const candidateTypes = (await server.listNotifications(candidate)).map(({ type }) => type);
    expect(candidateTypes.sort()).toEqual(['booking_released', 'credential_revoked']);
    expect(await server.listNotifications(office)).toHaveLength(1);
  });

  it('keeps only the bookings that another license covers', async () => {
    await server.createCredential(candidate, { expiresOn: '2027-01-15' });
    const covered = await server.createBookedShift(office, candidate, { date: '2027-01-15' });
    const uncovered = await server.createBookedShift(office, candidate, { date: '2027-01-16' });

    await revokeCredential(candidate.license);

    expect(await getShiftStatus(covered.shift)).toBe('filled');
    expect(await getShiftStatus(uncovered.shift)).toBe('open');
  });

  it('keeps a shift that is in progress', async () => {
    const values = { date: '2027-01-11', startTime: '07:00', status: 'in_progress' };
    const { shift } = await server.createBookedShift(office, candidate, values);

    await revokeCredential(candidate.license);

    expect(await getShiftStatus(shift)).toBe('in_progress');
  });

  it('leaves no booking when it races with Accept', async () => {
    const shift = await server.createShift(office);

    await Promise.all([acceptShift(candidate, shift), revokeCredential(candidate.license)]);

    expect(await getShiftStatus(shift)).toBe('open');
  });

  it('returns 409 for a pending credential', async () => {
    const credential = await server.createCredential(candidate, { status: 'pending' });

    const { body } = await revokeCredential(credential).expect(409);

    expect(body.error.code).toBe('credential_not_verified');
  });
});

describe('remove', () => {
  it('succeeds twice and removes one credential', async () => {
    await removeLicense().expect(200);
    await removeLicense().expect(200);

    const { body } = await candidate.api.get('/credentials');
    expect(body.items).toMatchObject([{ type: 'cpr' }]);
  });

  it('names the booking that depends on the credential', async () => {
    await server.createBookedShift(office, candidate, { date: '2027-01-15' });

    const { body } = await removeLicense().expect(409);

    expect(body.error).toMatchObject({
      code: 'credential_in_use',
      params: { officeName: office.name, date: '2027-01-15' },
    });
  });

  it('succeeds when a renewal covers the booking', async () => {
    await server.createBookedShift(office, candidate);
    await server.createCredential(candidate);

    await removeLicense().expect(200);
  });

  it('returns 404 for another candidate’s credential', async () => {
    const otherCandidate = await server.createCandidate();

    await otherCandidate.api.delete(`/credentials/${candidate.license.id}`).expect(404);
  });

  it('lets one of a concurrent removal and Accept succeed', async () => {
    const shift = await server.createShift(office);

    const responses = await Promise.all([acceptShift(candidate, shift), removeLicense()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
