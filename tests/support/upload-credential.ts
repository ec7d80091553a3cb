import { randomUUID } from 'node:crypto';
import { createPhoto } from './sample-files';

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
