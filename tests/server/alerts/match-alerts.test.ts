import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { AUSTIN, TORONTO } from '@/dev/factories/accounts';
import { insertUserBlock } from '@/dev/factories/availability';
import { moveNorth } from '@/dev/factories/coordinates';
import { listDates } from '@/shared/rules/calendar';
import { HOUR_MS, addMilliseconds } from '@/shared/rules/time';
import { acceptShift, postShift } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

async function listAlerts(candidate) {
  const notifications = await server.listNotifications(candidate);
  return notifications.filter(({ type }) => type === 'match_alert');
}

async function postAndRunTasks(office, overrides = {}) {
  const { body } = await postShift(office, overrides).expect(200);
  await server.runTasks();
  return body.items[0];
}

function createPrivateOffer(office, candidate, overrides = {}) {
  return server.createShift(office, {
    offeredToId: candidate.userId,
    privateUntil: addMilliseconds(server.clock.now(), 4 * HOUR_MS),
    alertedAt: null,
    ...overrides,
  });
}

describe('a posting', () => {
  it('alerts a matching candidate with the office, the time and the rate', async () => {
    const candidate = await server.createCandidate(moveNorth(TORONTO, 10_000));

    const shift = await postAndRunTasks(await server.createOffice());

    expect(await listAlerts(candidate)).toMatchObject([
      {
        link: `cuspday://shifts/${shift.id}`,
        text: {
          en: {
            title: 'New shift at Harbourfront Dental',
            body: expect.stringMatching(/^Fri, Jan 15, 9\sAM – 5\sPM · \$60\.00\/h/),
          },
        },
      },
    ]);
  });

  it('sends one alert for several dates', async () => {
    const candidate = await server.createCandidate();

    await postAndRunTasks(await server.createOffice(), { dates: listDates('2027-01-13', 12) });

    expect(await listAlerts(candidate)).toMatchObject([
      { text: { en: { title: '12 new shifts at Harbourfront Dental' } } },
    ]);
  });

  it.each([
    ['lives beyond their radius', moveNorth(TORONTO, 25_010)],
    [
      'has the office in a corner of their travel area',
      { lat: TORONTO.lat + 0.2, lng: TORONTO.lng + 0.28 },
    ],
    ['has another profession', { profession: 'assistant' }],
    ['has alerts off', { alertsOn: false }],
    ['is inactive', { isActive: false }],
  ])('does not alert a candidate who %s', async (_title, values) => {
    const candidate = await server.createCandidate(values);

    await postAndRunTasks(await server.createOffice());

    expect(await listAlerts(candidate)).toEqual([]);
  });

  it.each([
    [30.3618, 1],
    [30.3619, 0],
  ])(
    'from latitude %f sends %i alerts to a candidate at latitude 30 with 25 mi',
    async (lat, expectedCount) => {
      const candidate = await server.createCandidate({ ...AUSTIN, lat: 30, lng: -97 });

      await postAndRunTasks(await server.createOffice({ ...AUSTIN, lat, lng: -97 }));

      expect(await listAlerts(candidate)).toHaveLength(expectedCount);
    },
  );

  it.each(['candidate', 'office'] as const)(
    'sends no alert across a block by the %s',
    async (blockedBy) => {
      const office = await server.createOffice();
      const candidate = await server.createCandidate();
      await insertUserBlock(server.context, office, candidate, blockedBy);

      await postAndRunTasks(office);

      expect(await listAlerts(candidate)).toEqual([]);
    },
  );

  it('tells the office how many candidates were alerted', async () => {
    const office = await server.createOffice();
    await server.createCandidate();
    await server.createCandidate({ timezone: 'America/New_York' });
    await server.createCandidate({ alertsOn: false });

    const shift = await postAndRunTasks(office);

    const { body } = await office.api.get(`/shifts/${shift.id}`);
    expect(body).toMatchObject({ alertedCount: 2, isAlertPending: false });
  });
});

describe('a reopening', () => {
  it('alerts the others, and not the candidate who cancelled', async () => {
    const holder = await server.createCandidate();
    const other = await server.createCandidate();
    const { shift } = await server.createBookedShift(await server.createOffice(), holder);

    await holder.api.post(`/shifts/${shift.id}/cancel`).expect(200);
    await server.runTasks();

    expect(await listAlerts(other)).toHaveLength(1);
    expect(await listAlerts(holder)).toEqual([]);
  });

  it('does not alert a candidate who skipped the shift', async () => {
    const holder = await server.createVerifiedCandidate();
    const other = await server.createCandidate();
    const shift = await server.createShift(await server.createOffice());
    await other.api.put(`/shifts/${shift.id}/skip`).expect(200);
    await acceptShift(holder, shift).expect(200);

    await holder.api.post(`/shifts/${shift.id}/cancel`).expect(200);
    await server.runTasks();

    expect(await listAlerts(other)).toEqual([]);
  });
});

describe('a private offer', () => {
  it('alerts nobody', async () => {
    const other = await server.createCandidate();
    await createPrivateOffer(await server.createOffice(), await server.createCandidate());

    await server.runTasks();

    expect(await listAlerts(other)).toEqual([]);
  });

  it('alerts only the others after a decline', async () => {
    const recipient = await server.createCandidate();
    const other = await server.createCandidate();
    const shift = await createPrivateOffer(await server.createOffice(), recipient);

    await recipient.api.post(`/shifts/${shift.id}/decline`).expect(200);
    await server.runTasks();

    expect(await listAlerts(other)).toHaveLength(1);
    expect(await listAlerts(recipient)).toEqual([]);
  });

  it('sends one alert when its dates become public at different times', async () => {
    const office = await server.createOffice();
    const recipient = await server.createCandidate();
    const other = await server.createCandidate();
    const fanOutId = randomUUID();
    const first = await createPrivateOffer(office, recipient, { fanOutId });
    await createPrivateOffer(office, recipient, { fanOutId, date: '2027-01-18' });
    await recipient.api.post(`/shifts/${first.id}/decline`).expect(200);
    await server.runTasks();

    server.clock.advance(4 * HOUR_MS);
    await server.runTasks();

    expect(await listAlerts(other)).toHaveLength(1);
  });
});
