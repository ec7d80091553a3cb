import { createPdf } from '@/tests/support/sample-files';
import type { Fixture } from '../support/create-fixture';
import { CANDIDATE, COORDINATOR, type RouteRow } from '../support/route-row';

function writeLicenseFile({ server, license }: Fixture) {
  return server.context.fileStore.write(license.fileKey, Buffer.from('photo'));
}

export const CREDENTIAL_ROWS: RouteRow[] = [
  {
    route: 'GET /credentials',
    roles: ['candidate', 'coordinator'],
    createInput: () => ({ query: { status: 'pending' } }),
    getOwnRecordId: ({ pendingCredential }) => pendingCredential.id,
    isPaginated: { candidate: false, coordinator: true },
  },
  {
    route: 'POST /credentials/:id/file',
    roles: CANDIDATE,
    createInput: ({ pendingCredential }) => ({
      params: [pendingCredential.id],
      form: { type: 'license', region: 'ON', number: '018452', expiresOn: '2027-12-31' },
      file: createPdf(),
    }),
  },
  {
    route: 'DELETE /credentials/:id',
    roles: CANDIDATE,
    createInput: ({ pendingCredential }) => ({ params: [pendingCredential.id] }),
  },
  {
    route: 'GET /me/credential-readers',
    roles: CANDIDATE,
    async arrangeRecords(fixture) {
      await writeLicenseFile(fixture);
      await fixture.office.api.get(`/credentials/${fixture.license.id}/file`).expect(200);
    },
    getOwnRecordId: ({ office }) => office.id,
    isPaginated: true,
  },
  {
    route: 'GET /credentials/:id/file',
    roles: ['office', 'coordinator'],
    arrangeRecords: writeLicenseFile,
    createInput: ({ license }) => ({ params: [license.id] }),
  },
  {
    route: 'GET /credentials/:id/pages/:pageNumber',
    roles: ['office', 'coordinator'],
    arrangeRecords: writeLicenseFile,
    createInput: ({ license }) => ({ params: [license.id, 1] }),
  },
  {
    route: 'GET /credentials/:id',
    roles: COORDINATOR,
    createInput: ({ license }) => ({ params: [license.id] }),
  },
  {
    route: 'POST /credentials/:id/verify',
    roles: COORDINATOR,
    createInput: ({ pendingCredential: { id, fileKey } }) => ({
      params: [id],
      body: { expectedFileKey: fileKey },
    }),
    hasOptionalBody: true,
  },
  {
    route: 'POST /credentials/:id/reject',
    roles: COORDINATOR,
    createInput: ({ pendingCredential: { id, fileKey } }) => ({
      params: [id],
      body: { reason: 'The photo is blurry', expectedFileKey: fileKey },
    }),
  },
  {
    route: 'POST /credentials/:id/revoke',
    roles: COORDINATOR,
    createInput: ({ license }) => ({ params: [license.id], body: { reason: 'License suspended' } }),
  },
];
