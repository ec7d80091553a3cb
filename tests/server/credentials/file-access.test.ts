import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertCredentialWithFile } from '@/dev/factories/credentials';
import { insertApplication, insertJob } from '@/dev/factories/jobs';
import { auditEvents } from '@/drizzle/schema/audit';
import { DAY_MS, MINUTE_MS, addMilliseconds } from '@/shared/rules/time';
import { uploadCredential } from '@/tests/support/requests';
import { createPdf } from '@/tests/support/sample-files';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
let candidate, office, coordinator, license;

beforeEach(async () => {
  candidate = await server.createCandidate();
  office = await server.createOffice();
  coordinator = await server.createCoordinator();
  license = await insertCredentialWithFile(server.context, candidate);
});

describe.each(['file', 'pages/1'])('GET /credentials/:id/%s', (suffix) => {
  function readFile({ api }, { id } = license) {
    return api.get(`/credentials/${id}/${suffix}`);
  }

  it('gives the photo to a coordinator', async () => {
    await readFile(coordinator).expect(200).expect('Content-Type', 'image/jpeg');
  });

  it('records each read', async () => {
    await readFile(coordinator);
    await readFile(coordinator);

    const expectedEvent = { action: 'credential_file_read', recordId: license.id };
    expect(await server.db.select().from(auditEvents)).toMatchObject([
      expectedEvent,
      expectedEvent,
    ]);
  });

  it('returns 403 to a candidate', async () => {
    await readFile(candidate).expect(403);
  });

  it('returns 404 to an office when only another office has a booking', async () => {
    await server.createBookedShift(await server.createOffice(), candidate);

    await readFile(office).expect(404);
  });

  it('returns 404 to an office that the candidate applied to', async () => {
    await insertApplication(server.context, await insertJob(server.context, office), candidate);

    await readFile(office).expect(404);
  });

  it.each([
    [0, 200],
    [1, 404],
  ])('30 days and %i ms after the shift returns %i to its office', async (extraMs, status) => {
    const { shift } = await server.createWorkedShift(office, candidate, { date: '2026-12-20' });

    server.clock.set(addMilliseconds(shift.endsAt, 30 * DAY_MS + extraMs));

    await readFile(office).expect(status);
  });

  it('returns 404 to the office after a cancellation', async () => {
    const { shift } = await server.createBookedShift(office, candidate);

    await candidate.api.post(`/shifts/${shift.id}/cancel`).expect(200);

    await readFile(office).expect(404);
  });

  it('returns 404 to a booked office for a credential that is not verified', async () => {
    await server.createBookedShift(office, candidate);
    const { body: pendingCredential } = await uploadCredential(candidate);

    await readFile(office, pendingCredential).expect(404);
  });
});

describe('a PDF', () => {
  const content = createPdf({ pageCount: 2 });

  async function readPdf(suffix) {
    const { id } = (await uploadCredential(candidate, { content })).body;
    return coordinator.api.get(`/credentials/${id}/${suffix}`);
  }

  it('is returned unchanged', async () => {
    const { type, body } = await readPdf('file');

    expect([type, body]).toEqual(['application/pdf', content]);
  });

  it('renders a page as a JPEG of 1600 px', async () => {
    const { body } = await readPdf('pages/2');

    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 1600 });
  });

  it('renders the color channels in order', async () => {
    const { body } = await readPdf('pages/1');

    const [red, , blue] = await sharp(body).raw().toBuffer();
    expect(red).toBeGreaterThan(blue);
  });

  it('returns 404 for a page after the last', async () => {
    expect((await readPdf('pages/3')).status).toBe(404);
  });
});

describe('GET /me/credential-readers', () => {
  it('lists each office once, with its latest read', async () => {
    await server.createBookedShift(office, candidate);
    await coordinator.api.get(`/credentials/${license.id}/file`);
    await office.api.get(`/credentials/${license.id}/file`);
    server.clock.advance(MINUTE_MS);
    await office.api.get(`/credentials/${license.id}/file`);

    const { body } = await candidate.api.get('/me/credential-readers');

    expect(body.items).toMatchObject([
      { name: office.name, lastReadAt: '2027-01-11T08:01:00-05:00' },
    ]);
  });

  it('omits an office whose read was refused', async () => {
    await office.api.get(`/credentials/${license.id}/file`);

    const { body } = await candidate.api.get('/me/credential-readers');

    expect(body.items).toEqual([]);
  });
});
