import { describe, expect, it } from 'vitest';
import { insertAvailabilityBlock } from '@/dev/factories/availability';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import { candidateProfiles } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { acceptShift } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

function saveProfile(account, changes = {}) {
  return account.api.put('/me/candidate-profile').send({
    firstName: 'Maya',
    lastName: 'Tremblay',
    profession: 'hygienist',
    country: 'CA',
    region: 'ON',
    postalCode: 'm5v2t6',
    radius: 25,
    ...changes,
  });
}

describe('creation', () => {
  it('geocodes and normalizes the postal code', async () => {
    const account = await server.createUser('candidate');

    const { body } = await saveProfile(account).expect(200);

    expect(body).toMatchObject({
      postalCode: 'M5V 2T6',
      city: 'Toronto',
      timezone: 'America/Toronto',
    });
  });

  it('measures the radius in miles in the US', async () => {
    const account = await server.createUser('candidate');

    const { body } = await saveProfile(account, {
      country: 'US',
      region: 'TX',
      postalCode: '78701',
    });

    expect(body.radiusUnit).toBe('mi');
  });

  it('succeeds twice when sent concurrently', async () => {
    const account = await server.createUser('candidate');

    const responses = await Promise.all([saveProfile(account), saveProfile(account)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it('is inactive for an account that awaits deletion', async () => {
    const account = await server.createUser('candidate');
    await account.api.post('/me/deletion-request').expect(200);

    await saveProfile(account).expect(200);

    expect(await server.db.select().from(candidateProfiles)).toMatchObject([{ isActive: false }]);
  });

  it('returns 403 for an office', async () => {
    await saveProfile(await server.createUser('office')).expect(403);
  });

  it.each([
    ['radius', 4],
    ['radius', 151],
    ['firstName', ' '],
    ['lastName', 'a\0b'],
    ['postalCode', 'M5V'],
    ['yearsOfExperience', 1e30],
    ['yearsOfExperience', 'six'],
  ])('refuses %s of %j', async (field, value) => {
    const account = await server.createUser('candidate');

    const { body } = await saveProfile(account, { [field]: value }).expect(400);

    expect(Object.keys(body.error.fields)).toEqual([field]);
  });
});

describe('update', () => {
  const optionalValues = {
    alertsOn: false,
    phone: '+14165550199',
    yearsOfExperience: 6,
    software: ['Dentrix'],
    introduction: 'Bilingual.',
  };

  it('keeps the optional fields that the caller omits', async () => {
    const candidate = await server.createCandidate(optionalValues);

    const { body } = await saveProfile(candidate, { radius: 40 });

    expect(body).toMatchObject({ ...optionalValues, radius: 40 });
  });

  it('clears the optional fields that the caller empties', async () => {
    const candidate = await server.createCandidate(optionalValues);

    const { body } = await saveProfile(candidate, {
      phone: '',
      yearsOfExperience: '',
      software: [],
    });

    expect(body).toMatchObject({ phone: null, yearsOfExperience: null, software: [] });
  });

  it('keeps the city of an unchanged rural code', async () => {
    const candidate = await server.createCandidate({ postalCode: 'N0H 2T0', city: 'Wiarton' });

    const { body } = await saveProfile(candidate, { postalCode: 'N0H 2T0' });

    expect(body).toMatchObject({ city: 'Wiarton', lat: candidate.lat });
  });

  it.each([{ postalCode: 'K1P 1J1' }, { profession: 'assistant' }])(
    'updates the availability blocks after the change %j',
    async (changes) => {
      const candidate = await server.createCandidate();
      await insertAvailabilityBlock(server.context, candidate);

      const { body } = await saveProfile(candidate, changes).expect(200);

      const [block] = await server.db.select().from(availabilityBlocks);
      expect(block).toMatchObject({ profession: body.profession, lat: body.lat, lng: body.lng });
    },
  );

  it('keeps the local times of adjacent availability blocks in a new zone', async () => {
    const candidate = await server.createCandidate();
    const date = '2027-01-15';
    await insertAvailabilityBlock(server.context, candidate, {
      date,
      startTime: '08:00',
      endTime: '12:00',
    });
    await insertAvailabilityBlock(server.context, candidate, {
      date,
      startTime: '12:00',
      endTime: '16:00',
    });

    await saveProfile(candidate, { region: 'BC', postalCode: 'V6B 1A1' }).expect(200);

    const blocks = await server.db
      .select()
      .from(availabilityBlocks)
      .orderBy(availabilityBlocks.startsAt);
    expect(blocks.map(({ startsAt }) => startsAt)).toEqual([
      new Date('2027-01-15T08:00:00-07:00'),
      new Date('2027-01-15T12:00:00-07:00'),
    ]);
  });

  it('allows a move while a booking is upcoming', async () => {
    const candidate = await server.createCandidate();
    await server.createBookedShift(await server.createOffice(), candidate);

    await saveProfile(candidate, { postalCode: 'K1P 1J1' }).expect(200);
  });
});

describe('profession change', () => {
  it('returns 409 while a booking is upcoming', async () => {
    const candidate = await server.createCandidate();
    await server.createBookedShift(await server.createOffice(), candidate);

    const { body } = await saveProfile(candidate, { profession: 'assistant' }).expect(409);

    expect(body.error.code).toBe('profession_has_bookings');
  });

  it('succeeds after the booking is worked', async () => {
    const candidate = await server.createCandidate();
    await server.createWorkedShift(await server.createOffice(), candidate, { date: '2027-01-08' });

    await saveProfile(candidate, { profession: 'assistant' }).expect(200);
  });

  it('ends the offers for the previous profession', async () => {
    const candidate = await server.createCandidate();
    await server.createShift(await server.createOffice(), { offeredToId: candidate.userId });

    await saveProfile(candidate, { profession: 'assistant' }).expect(200);

    const [shift] = await server.db.select().from(shifts);
    expect(shift.offeredToId).toBeNull();
  });

  it('excludes a concurrent Accept', async () => {
    const candidate = await server.createVerifiedCandidate();
    const shift = await server.createShift(await server.createOffice());

    const responses = await Promise.all([
      saveProfile(candidate, { profession: 'assistant' }),
      acceptShift(candidate, shift),
    ]);

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });
});
