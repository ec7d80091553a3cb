import { describe, expect, it } from 'vitest';
import { listCities } from '@/server/geo/geo-tables';
import { REGIONS } from '@/shared/regions';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

describe('GET /geo/postal', () => {
  it.each([
    ['CA', 'm5v-2t6', 'Toronto', 'ON', 'America/Toronto'],
    ['CA', 'J7Z 1A1', 'Saint-Jérôme', 'QC', 'America/Toronto'],
    ['CA', 'V6B 1A1', 'Vancouver', 'BC', 'America/Vancouver'],
    ['CA', 'T2P 1J9', 'Calgary', 'AB', 'America/Edmonton'],
    ['US', '02134-1234', 'Allston', 'MA', 'America/New_York'],
    ['US', '79901', 'El Paso', 'TX', 'America/Denver'],
    ['US', '00901', 'San Juan', 'PR', 'America/Puerto_Rico'],
  ])('geocodes %s %s to %s', async (country, code, city, region, timezone) => {
    const { body } = await server.api.get('/geo/postal').query({ country, code });

    expect(body).toEqual({
      city,
      region,
      timezone,
      lat: expect.any(Number),
      lng: expect.any(Number),
    });
  });

  it.each([
    ['US', '00000', 'does not exist'],
    ['US', '09001', 'has no state'],
    ['CA', 'V3Z 1A1', 'is newer than the table'],
    ['CA', 'E2E 1A1', 'has no coordinates'],
    ['CA', 'T4L 1A1', 'has incorrect coordinates'],
    ['CA', 'H0H 0H0', 'is the North Pole'],
    ['CA', '78701', 'belongs to the other country'],
  ])('returns 404 for %s %s, which %s', async (country, code) => {
    const { body } = await server.api.get('/geo/postal').query({ country, code }).expect(404);

    expect(body.error.code).toBe('postal_code_not_found');
  });
});

describe('GET /geo/cities', () => {
  async function searchCityNames(country, region, query) {
    const { body } = await server.api.get('/geo/cities').query({ country, region, query });
    return body.items.map(({ name }) => name);
  }

  it('matches an abbreviated name without accents', async () => {
    expect(await searchCityNames('CA', 'QC', 'st jerome')).toContain('Saint-Jérôme');
  });

  it('lists names that start with the query first', async () => {
    const [firstName] = await searchCityNames('CA', 'BC', 'vancouver');

    expect(firstName).toBe('Vancouver');
  });

  it('omits the cities of other regions', async () => {
    expect(await searchCityNames('CA', 'ON', 'calgary')).toEqual([]);
  });

  it('distinguishes cities with one name by county', async () => {
    expect(await searchCityNames('CA', 'NS', 'middleton')).toEqual([
      'Middleton (Annapolis County)',
      'Middleton (Colchester)',
    ]);
  });

  it('returns 400 for a NUL byte in the query', async () => {
    await server.api
      .get('/geo/cities')
      .query({ country: 'CA', region: 'ON', query: '\0' })
      .expect(400);
  });

  it('has a city in every region', () => {
    const regions = [...REGIONS.CA, ...REGIONS.US];

    expect(regions.filter(({ code }) => listCities(code).length === 0)).toEqual([]);
  });
});

describe('GET /geo/location', () => {
  function getLocation(fields) {
    return server.api.get('/geo/location').query({ country: 'CA', region: 'ON', ...fields });
  }

  it.each(['V6B 1A1', 'V3Z 1A1'])(
    'names both regions when %s is outside the chosen one',
    async (postalCode) => {
      const { body } = await getLocation({ postalCode, city: 'Toronto' }).expect(400);

      expect(body.error.fields.postalCode).toMatchObject({
        code: 'postal_code_outside_region',
        params: { postalRegion: 'BC', region: 'ON' },
      });
    },
  );

  it('refuses a region of the other country', async () => {
    const { body } = await getLocation({ region: 'TX', postalCode: 'M5V 2T6' }).expect(400);

    expect(body.error.fields).toHaveProperty('region');
  });

  it.each(['N0H 2T0', 'L9E 1A1'])(
    'requires a listed city for the rural or unknown code %s',
    async (postalCode) => {
      const { body } = await getLocation({ postalCode, city: 'Unlisted' }).expect(400);

      expect(body.error.fields.city.code).toBe('city_required');
    },
  );

  it.each([
    ['N0H 2T0', 'Wiarton', 44.74],
    ['L9E 1A1', 'Milton', 43.52],
  ])('geocodes %s by its city, %s', async (postalCode, city, expectedLat) => {
    const { body } = await getLocation({ postalCode, city }).expect(200);

    expect(body.lat).toBeCloseTo(expectedLat, 1);
  });

  it('ignores the city for a known urban code', async () => {
    const { body } = await getLocation({ postalCode: 'M5V 2T6', city: 'Ottawa' });

    expect(body.city).toBe('Toronto');
  });
});
