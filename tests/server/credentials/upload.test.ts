import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_FILE_BYTES } from '@/shared/rules/documents';
import { listItems, uploadCredential } from '@/tests/support/requests';
import { createPdf, createPhoto } from '@/tests/support/sample-files';
import { setUpTestServer } from '@/tests/support/test-server';
import { runWithoutUploadDirectory } from '@/tests/support/upload-directory';

const server = setUpTestServer();
let candidate;

beforeEach(async () => {
  candidate = await server.createCandidate();
});

function listCredentials() {
  return listItems(candidate, '/credentials');
}

async function readStoredMetadata({ fileKey }) {
  return sharp(await server.context.fileStore.read(fileKey)).metadata();
}

describe('fields', () => {
  it('creates a pending credential with a fileKey', async () => {
    const { body } = await uploadCredential(candidate);

    expect(body).toMatchObject({ status: 'pending', number: '018452' });
    expect(await server.context.fileStore.listKeys()).toEqual([body.fileKey]);
  });

  it.each([
    ['type', 'passport', 'invalid_value'],
    ['region', 'ZZ', 'invalid_value'],
    ['number', '', 'required'],
    ['number', 'a\0b', 'invalid_value'],
    ['expiresOn', '2027-02-30', 'invalid_value'],
    ['expiresOn', '2027-01-10', 'expiry_in_past'],
  ])('refuses %s %j with %s', async (field, value, code) => {
    const { body } = await uploadCredential(candidate, { [field]: value });

    expect(body.error.fields).toMatchObject({ [field]: { code } });
  });

  it('accepts a front office qualification without a number', async () => {
    const receptionist = await server.createCandidate({ profession: 'front_office' });

    const { status } = await uploadCredential(receptionist, { number: '' });

    expect(status).toBe(200);
  });

  it('returns 400 without a file', async () => {
    const { body } = await candidate.api.post(`/credentials/${randomUUID()}/file`).expect(400);

    expect(body.error.fields.file.code).toBe('file_required');
  });

  it('returns 400 for a truncated multipart body', async () => {
    await candidate.api
      .post(`/credentials/${randomUUID()}/file`)
      .type('multipart/form-data; boundary=x')
      .send('--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc')
      .expect(400);
  });
});

describe('files', () => {
  it.each(['png', 'webp'])('accepts a %s that is named as a PDF', async (format) => {
    const content = await createPhoto().toFormat(format).toBuffer();

    const { body } = await uploadCredential(candidate, { content, filename: 'card.pdf' });

    expect(await readStoredMetadata(body)).toMatchObject({ format: 'jpeg' });
  });

  it('stores a rotated photo upright', async () => {
    const content = await createPhoto(400, 250).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { body } = await uploadCredential(candidate, { content });

    expect(await readStoredMetadata(body)).toMatchObject({ width: 250, height: 400 });
  });

  it('stores a photo without its metadata', async () => {
    const exif = { IFD3: { GPSLatitude: '43/1 38/1 33/1' } };
    const content = await createPhoto().withExif(exif).jpeg().toBuffer();

    const { body } = await uploadCredential(candidate, { content });

    expect((await readStoredMetadata(body)).exif).toBeUndefined();
  });

  it('accepts a PDF of 10 pages', async () => {
    const { body } = await uploadCredential(candidate, { content: createPdf({ pageCount: 10 }) });

    expect(body.pageCount).toBe(10);
  });

  it('accepts a file of exactly 15 MB', async () => {
    const content = Buffer.concat([await createPhoto().jpeg().toBuffer()], MAX_FILE_BYTES);

    const { status } = await uploadCredential(candidate, { content });

    expect(status).toBe(200);
  });

  const createTruncatedJpeg = async () =>
    (await createPhoto(1600, 1000).jpeg().toBuffer()).subarray(0, 2000);
  const createOversizedPng = () => createPhoto(10_000, 5001).png().toBuffer();

  it.each([
    ['truncated.jpg', 400, 'file_corrupt', createTruncatedJpeg],
    ['truncated.pdf', 400, 'file_corrupt', () => createPdf().subarray(0, 100)],
    ['no-pages.pdf', 400, 'file_corrupt', () => createPdf({ pageCount: 0 })],
    ['encrypted.pdf', 400, 'file_password_protected', () => createPdf({ isEncrypted: true })],
    ['11-pages.pdf', 413, 'file_too_many_pages', () => createPdf({ pageCount: 11 })],
    ['51-megapixels.png', 413, 'file_too_many_pixels', createOversizedPng],
    ['oversized.pdf', 413, 'file_too_large', () => Buffer.alloc(MAX_FILE_BYTES + 1)],
    ['text.jpg', 415, 'file_mislabelled', () => Buffer.from('License 018452')],
    ['empty.jpg', 415, 'file_mislabelled', () => Buffer.alloc(0)],
    ['card.gif', 415, 'file_type_unsupported', () => createPhoto().gif().toBuffer()],
  ])('refuses %s with %i %s and saves nothing', async (filename, status, code, createContent) => {
    const content = await createContent();

    const response = await uploadCredential(candidate, { content, filename });

    expect([response.status, response.body.error?.code]).toEqual([status, code]);
    expect(await listCredentials()).toEqual([]);
    expect(await server.context.fileStore.listKeys()).toEqual([]);
  });
});

describe('an existing id', () => {
  it('returns the same credential for concurrent repeats', async () => {
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => uploadCredential(candidate, { id })));

    const [saved] = await listCredentials();
    expect(responses.map(({ body }) => body)).toEqual([saved, saved, saved]);
  });

  it('keeps the verification when the upload is repeated after it', async () => {
    const { id } = (await uploadCredential(candidate)).body;
    await (await server.createCoordinator()).api.post(`/credentials/${id}/verify`);

    const { body } = await uploadCredential(candidate, { id });

    expect(body.status).toBe('verified');
  });

  it('refuses a change to a verified credential', async () => {
    const { id } = await server.createCredential(candidate);

    const { body } = await uploadCredential(candidate, { id });

    expect(body.error.code).toBe('credential_not_editable');
  });

  it('returns a rejected credential to pending', async () => {
    const values = { status: 'rejected', rejectReason: 'Blurry' };
    const { id } = await server.createCredential(candidate, values);

    const { body } = await uploadCredential(candidate, { id });

    expect(body).toMatchObject({ id, status: 'pending', rejectReason: null });
  });

  it('returns 404 for the id of another candidate’s credential', async () => {
    const { id } = (await uploadCredential(await server.createCandidate())).body;

    const { status } = await uploadCredential(candidate, { id });

    expect(status).toBe(404);
  });
});

describe('limits and faults', () => {
  function uploadWithoutDirectory(id) {
    return runWithoutUploadDirectory(server, () => uploadCredential(candidate, { id }));
  }

  it('returns 503 and saves nothing while the upload directory is unwritable', async () => {
    const { status, body } = await uploadWithoutDirectory(randomUUID());

    expect([status, body.error.code]).toEqual([503, 'file_store_unavailable']);
    expect(await listCredentials()).toEqual([]);
  });

  it('accepts the retry once the upload directory is back', async () => {
    const id = randomUUID();
    await uploadWithoutDirectory(id);

    const { status } = await uploadCredential(candidate, { id });

    expect(status).toBe(200);
  });

  it('returns 429 for the 31st upload request in an hour', async () => {
    const postEmptyUpload = () => candidate.api.post(`/credentials/${randomUUID()}/file`);
    await Promise.all(Array.from({ length: 30 }, () => postEmptyUpload().expect(400)));

    await postEmptyUpload().expect(429);
  });

  it('refuses a 51st credential', async () => {
    await Promise.all(Array.from({ length: 50 }, () => server.createCredential(candidate)));

    const { body } = await uploadCredential(candidate);

    expect(body.error.code).toBe('credential_limit_reached');
  });
});
