import { describe, expect, it } from 'vitest';
import { moveNorth } from '@/dev/factories/coordinates';
import { insertJob } from '@/dev/factories/jobs';
import { jobs } from '@/drizzle/schema/jobs';
import { offices } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { acceptShift, listItems } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const coordinates = { lat: 43.6395, lng: -79.3823 };
const OTTAWA = { address: '90 Sparks St', city: 'Ottawa', postalCode: 'K1P 1J1' };
const HALIFAX = { city: 'Halifax', region: 'NS', postalCode: 'B3H 1A1' };
const AUSTIN = { country: 'US', city: 'Austin', region: 'TX', postalCode: '78701' };

function saveOffice(account, changes = {}) {
  return account.api.put('/me/office').send({
    name: 'Harbourfront Dental',
    address: '218 Queens Quay W',
    city: 'Toronto',
    region: 'ON',
    country: 'CA',
    postalCode: 'M5V 2T6',
    contactPhone: '416-555-0142',
    ...changes,
  });
}

async function readShift() {
  const [shift] = await server.db.select().from(shifts);
  return shift;
}

async function createOfficeWithBooking(values = {}) {
  const office = await server.createOffice({ coordinatesConfirmed: false, ...values });
  await server.createBookedShift(office, await server.createCandidate());
  return office;
}

describe('creation', () => {
  it('leaves the coordinates unconfirmed when the caller omits them', async () => {
    const { body } = await saveOffice(await server.createUser('office')).expect(200);

    expect(body).toMatchObject({ coordinatesConfirmed: false, timezone: 'America/Toronto' });
  });

  it('stores the confirmed coordinates', async () => {
    const { body } = await saveOffice(await server.createUser('office'), { coordinates });

    expect(body).toMatchObject({ ...coordinates, coordinatesConfirmed: true });
  });

  it.each([moveNorth(coordinates, 150_000), { lat: 0, lng: 0 }])(
    'refuses the distant coordinates %j',
    async (distantCoordinates) => {
      const account = await server.createUser('office');

      const { body } = await saveOffice(account, { coordinates: distantCoordinates }).expect(400);

      expect(body.error.fields.coordinates.code).toBe('coordinates_too_far');
    },
  );

  it('is inactive for an account that awaits deletion', async () => {
    const account = await server.createUser('office');
    await account.api.post('/me/deletion-request').expect(200);

    await saveOffice(account).expect(200);

    expect(await server.db.select().from(offices)).toMatchObject([{ isActive: false }]);
  });

  it('creates one office when sent twice concurrently', async () => {
    const account = await server.createUser('office');

    const [first, second] = await Promise.all([
      saveOffice(account).expect(200),
      saveOffice(account).expect(200),
    ]);

    expect(second.body.id).toBe(first.body.id);
  });
});

describe('update without an address change', () => {
  it('keeps the coordinates and practice details that the caller omits', async () => {
    const storedValues = { ...coordinates, coordinatesConfirmed: true, software: 'Dentrix' };
    const office = await server.createOffice(storedValues);

    const { body } = await saveOffice(office, { name: 'Quayside Dental' });

    expect(body).toMatchObject({ ...storedValues, name: 'Quayside Dental' });
  });

  it('clears the practice details that the caller empties', async () => {
    const office = await server.createOffice({ software: 'Dentrix', parking: 'free' });

    const { body } = await saveOffice(office, { software: '', parking: null });

    expect(body).toMatchObject({ software: null, parking: null });
  });

  it('allows a punctuation correction while a booking is upcoming', async () => {
    await saveOffice(await createOfficeWithBooking(), { address: '218 Queens Quay W.' }).expect(
      200,
    );
  });

  it('copies confirmed coordinates to a booked shift without changing its version', async () => {
    await saveOffice(await createOfficeWithBooking(), { coordinates }).expect(200);

    expect(await readShift()).toMatchObject({ ...coordinates, version: 1 });
  });

  it('returns 409 for coordinates that change the zone of a booked shift', async () => {
    const easternAddress = {
      country: 'US',
      city: 'Chattanooga',
      region: 'TN',
      postalCode: '37419',
    };
    const centralCoordinates = { lat: 35.07, lng: -85.62 };
    const office = await createOfficeWithBooking({
      ...easternAddress,
      timezone: 'America/New_York',
    });

    const { body } = await saveOffice(office, {
      ...easternAddress,
      coordinates: centralCoordinates,
    }).expect(409);

    expect(body.error.code).toBe('timezone_has_bookings');
  });
});

describe('history after a move to another zone', () => {
  const WORKED_HOURS = { date: '2027-01-08', startTime: '09:00', endTime: '17:00' };

  async function moveAfterWorkedShift(overrides = {}) {
    const { office, candidate } = await server.createAccounts();
    const worked = await server.createWorkedShift(office, candidate, {
      ...WORKED_HOURS,
      ...overrides,
    });
    await saveOffice(office, HALIFAX).expect(200);
    return { ...worked, office, candidate };
  }

  it('keeps the local times of a worked shift', async () => {
    const { office, shift } = await moveAfterWorkedShift();

    const { body } = await office.api.get(`/shifts/${shift.id}`).expect(200);

    expect(body.startsAt).toBe('2027-01-08T09:00:00-05:00');
  });

  it('keeps the local times of a timesheet', async () => {
    const { candidate } = await moveAfterWorkedShift();

    expect(await listItems(candidate, '/time-entries')).toMatchObject([
      { clockInAt: '2027-01-08T09:00:00-05:00', shift: { endsAt: '2027-01-08T17:00:00-05:00' } },
    ]);
  });

  it('keeps the local times of a worked shift in the candidate’s calendar', async () => {
    const { candidate } = await moveAfterWorkedShift({ date: '2027-01-10' });

    const { body } = await candidate.api.get('/availability/calendar').expect(200);

    expect(body.bookings).toMatchObject([
      { officeInterval: { startsAt: '2027-01-10T09:00:00-05:00' } },
    ]);
  });

  it('keeps the local times of the payroll export', async () => {
    const { office } = await moveAfterWorkedShift();

    const { text } = await office.api
      .get('/time-entries/export?startDate=2027-01-08&endDate=2027-01-08')
      .expect(200);

    expect(text).toContain('09:00,17:00,09:00,17:00');
  });

  it('reads a correction in the zone where the shift was worked', async () => {
    const { candidate, booking } = await moveAfterWorkedShift();

    const { body } = await candidate.api
      .post(`/bookings/${booking.id}/correction`)
      .send({ startTime: '09:00', endTime: '17:30', breakMinutes: 30, reason: 'Late patient' })
      .expect(200);

    expect(body.clockOutAt).toBe('2027-01-08T17:30:00-05:00');
  });

  it('keeps the local times of a cancelled booking whose shift is open again', async () => {
    const { office, candidate } = await server.createAccounts();
    const { shift } = await server.createBookedShift(office, candidate, { date: '2027-01-15' });
    await candidate.api.post(`/shifts/${shift.id}/cancel`).expect(200);

    await saveOffice(office, HALIFAX).expect(200);

    expect(await listItems(candidate, '/bookings?period=past')).toMatchObject([
      { shift: { startsAt: '2027-01-15T09:00:00-05:00' } },
    ]);
  });
});

describe('address change', () => {
  it('resets the confirmation of the coordinates', async () => {
    const { body } = await saveOffice(await server.createOffice(), OTTAWA);

    expect(body.coordinatesConfirmed).toBe(false);
  });

  it('returns 409 while a booking is upcoming', async () => {
    const { body } = await saveOffice(await createOfficeWithBooking(), OTTAWA).expect(409);

    expect(body.error.code).toBe('address_has_bookings');
  });

  it('moves an open shift and increments its version once when sent twice', async () => {
    const office = await server.createOffice();
    await server.createShift(office);

    await saveOffice(office, OTTAWA).expect(200);
    const { body } = await saveOffice(office, OTTAWA).expect(200);

    expect(await readShift()).toMatchObject({ lat: body.lat, lng: body.lng, version: 2 });
  });

  it('leaves a worked shift unchanged', async () => {
    const office = await server.createOffice();
    const { shift } = await server.createWorkedShift(office, await server.createCandidate());

    await saveOffice(office, HALIFAX).expect(200);

    expect(await readShift()).toEqual(shift);
  });

  it('moves the jobs', async () => {
    const office = await server.createOffice();
    await insertJob(server.context, office);

    const { body } = await saveOffice(office, OTTAWA).expect(200);

    expect(await server.db.select().from(jobs)).toMatchObject([{ lat: body.lat, lng: body.lng }]);
  });

  it('keeps the local times of an open shift in the new zone', async () => {
    const office = await server.createOffice();
    await server.createShift(office, { date: '2027-01-15', startTime: '22:00', endTime: '06:00' });

    await saveOffice(office, HALIFAX).expect(200);

    expect(await readShift()).toMatchObject({
      startsAt: new Date('2027-01-15T22:00:00-04:00'),
      endsAt: new Date('2027-01-16T06:00:00-04:00'),
      timezone: 'America/Halifax',
      version: 2,
    });
  });

  it.each([
    ['shift', (office) => server.createShift(office)],
    ['job', (office) => insertJob(server.context, office)],
  ])('returns 409 for another country while a %s is open', async (_type, createPosting) => {
    const office = await server.createOffice();
    await createPosting(office);

    const { body } = await saveOffice(office, AUSTIN).expect(409);

    expect(body.error.code).toBe('country_has_postings');
  });

  it('changes the currency with the country', async () => {
    const { body } = await saveOffice(await server.createOffice(), AUSTIN);

    expect(body.currency).toBe('USD');
  });

  it('excludes a concurrent Accept', async () => {
    const office = await server.createOffice();
    const candidate = await server.createVerifiedCandidate();
    const shift = await server.createShift(office);

    const responses = await Promise.all([
      saveOffice(office, { address: '1 King St W' }),
      acceptShift(candidate, shift),
    ]);

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });
});
