import { ALL_ROLES, CANDIDATE, OFFICE, PARTICIPANTS, type RouteRow } from '../support/route-row';

const LOCATION = { country: 'CA', region: 'ON', city: 'Toronto', postalCode: 'M5V 2T6' };

const CANDIDATE_PROFILE = {
  ...LOCATION,
  firstName: 'Maya',
  lastName: 'Tremblay',
  profession: 'hygienist',
  radius: 40,
  alertsOn: true,
  phone: '416 555 0199',
  yearsOfExperience: 6,
  software: ['Dentrix'],
  introduction: 'Good with children',
};

const OFFICE_PROFILE = {
  ...LOCATION,
  name: 'Harbourfront Dental Care',
  address: '218 Queens Quay W',
  contactPhone: '416 555 0142',
  coordinates: { lat: 43.64, lng: -79.38 },
  software: 'Dentrix',
  parking: 'free',
  dressCode: 'Scrubs',
  minutesPerPatient: 60,
  paymentMethod: 'check',
  paymentTiming: 'same_day',
};

export const ACCOUNT_ROWS: RouteRow[] = [
  { route: 'POST /auth/signout', roles: ALL_ROLES, otherUserStatus: 200, isSingleUse: true },
  { route: 'GET /me', roles: ALL_ROLES, otherUserStatus: 200 },
  { route: 'GET /me/badges', roles: ALL_ROLES, otherUserStatus: 200 },
  {
    route: 'PUT /me/language',
    roles: ALL_ROLES,
    createInput: () => ({ body: { language: 'fr' } }),
    otherUserStatus: 200,
  },
  {
    route: 'PUT /me/push-token',
    roles: ALL_ROLES,
    createInput: () => ({ body: { token: 'device-token' } }),
    otherUserStatus: 200,
  },
  {
    route: 'PUT /me/candidate-profile',
    roles: CANDIDATE,
    createInput: () => ({ body: CANDIDATE_PROFILE }),
    otherUserStatus: 200,
  },
  {
    route: 'PUT /me/office',
    roles: OFFICE,
    createInput: () => ({ body: OFFICE_PROFILE }),
    otherUserStatus: 200,
  },
  { route: 'GET /me/reliability', roles: CANDIDATE, otherUserStatus: 200 },
  {
    route: 'GET /offices/:id/reliability',
    roles: ALL_ROLES,
    createInput: ({ office }) => ({ params: [office.id] }),
    otherUserStatus: { candidate: 200, office: 404 },
  },
  {
    route: 'GET /notifications',
    roles: ALL_ROLES,
    getOwnRecordId: ({ notifications }, role) => notifications[role].id,
    isPaginated: true,
  },
  { route: 'POST /notifications/read-all', roles: ALL_ROLES, otherUserStatus: 200 },
  {
    route: 'POST /notifications/:id/read',
    roles: ALL_ROLES,
    createInput: ({ notifications }, role) => ({ params: [notifications[role].id] }),
    otherUserStatus: 404,
  },
  {
    route: 'GET /me/export',
    roles: PARTICIPANTS,
    getOwnRecordId: ({ submitted }) => submitted.entry.id,
  },
  { route: 'POST /me/deletion-request', roles: PARTICIPANTS, otherUserStatus: 200 },
  {
    route: 'DELETE /me/deletion-request',
    roles: PARTICIPANTS,
    arrangeRecords: (fixture, role) => fixture[role].api.post('/me/deletion-request').expect(200),
    otherUserStatus: 200,
  },
];
