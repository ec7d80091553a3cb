import { randomUUID } from 'node:crypto';
import { applications } from '@/drizzle/schema/jobs';
import type { Fixture } from '../support/create-fixture';
import { CANDIDATE, OFFICE, PARTICIPANTS, type RouteRow } from '../support/route-row';

const TERMS = {
  title: 'Hygienist',
  profession: 'hygienist',
  salaryMin: '85,000',
  salaryMax: '98000.00',
  salaryPeriod: 'year',
  schedule: 'full_time',
  description: 'Monday to Thursday',
};

function selectJob({ job }: Fixture) {
  return { params: [job.id] };
}

export const JOB_ROWS: RouteRow[] = [
  {
    route: 'POST /jobs',
    roles: OFFICE,
    createInput: () => ({ body: { ...TERMS, id: randomUUID() } }),
    otherUserStatus: 200,
  },
  {
    route: 'GET /jobs',
    roles: OFFICE,
    createInput: () => ({ query: { status: 'open' } }),
    getOwnRecordId: ({ job }) => job.id,
    isPaginated: true,
  },
  {
    route: 'GET /jobs/feed',
    roles: CANDIDATE,
    createInput: () => ({ query: { profession: 'hygienist', radius: 50, schedule: 'full_time' } }),
    getOwnRecordId: ({ application }) => application.id,
    isPaginated: true,
  },
  {
    route: 'GET /jobs/:id',
    roles: PARTICIPANTS,
    createInput: selectJob,
    otherUserStatus: { candidate: 200, office: 404 },
  },
  {
    route: 'PUT /jobs/:id',
    roles: OFFICE,
    createInput: ({ job }) => ({ params: [job.id], body: TERMS }),
  },
  { route: 'POST /jobs/:id/close', roles: OFFICE, createInput: selectJob },
  {
    route: 'POST /jobs/:id/applications',
    roles: CANDIDATE,
    arrangeRecords: ({ server }) => server.db.delete(applications),
    createInput: ({ job }) => ({ params: [job.id], body: { id: randomUUID() } }),
    otherUserStatus: 200,
  },
  { route: 'GET /jobs/:id/applications', roles: OFFICE, createInput: selectJob, isPaginated: true },
  {
    route: 'GET /applications',
    roles: CANDIDATE,
    getOwnRecordId: ({ application }) => application.id,
    isPaginated: true,
  },
  {
    route: 'PATCH /applications/:id',
    roles: PARTICIPANTS,
    createInput: ({ application }, role) => ({
      params: [application.id],
      body: { status: role === 'office' ? 'shortlisted' : 'withdrawn' },
    }),
  },
];
