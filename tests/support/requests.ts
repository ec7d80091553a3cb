import { randomUUID } from 'node:crypto';
import { createPhoto } from './sample-files';

/** Posts a hygienist shift through the API: by default on Jan 15, 09:00 to 17:00, break 30, at 60.00. */
export function postShift(office, overrides = {}) {
  return office.api.post('/shifts').send({
    postingId: randomUUID(),
    profession: 'hygienist',
    dates: ['2027-01-15'],
    startTime: '09:00',
    endTime: '17:00',
    breakMinutes: 30,
    hourlyRate: '60.00',
    ...overrides,
  });
}

/** Uploads a valid license as `candidate`, with `options` replacing its fields or file. */
export async function uploadCredential(candidate, options = {}) {
  const {
    id = randomUUID(),
    content = await createPhoto().jpeg().toBuffer(),
    filename = 'card.jpg',
    ...fields
  } = options;
  return candidate.api
    .post(`/credentials/${id}/file`)
    .field({ type: 'license', region: 'ON', number: '018452', expiresOn: '2027-12-31', ...fields })
    .attach('file', content, filename);
}

export function acceptShift(candidate, shift) {
  return candidate.api.post(`/shifts/${shift.id}/accept`).send({ expectedVersion: 1 });
}

export async function listItems(account, path: string, query = {}) {
  return (await account.api.get(path).query(query).expect(200)).body.items;
}

export async function listIds(account, path: string, query = {}) {
  return getIds(await listItems(account, path, query));
}

export function getIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}
