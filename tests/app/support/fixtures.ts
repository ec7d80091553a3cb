import type { User } from '@/shared/schemas/auth';
import type { CandidateSummary, Office } from '@/shared/schemas/profiles';
import type { CandidateShift } from '@/shared/schemas/shifts';

export const NOW = '2027-01-11T08:00:00-05:00';

const location = {
  country: 'CA',
  region: 'ON',
  city: 'Toronto',
  postalCode: 'M5V 2T6',
  lat: 43.6426,
  lng: -79.3871,
  timezone: 'America/Toronto',
} as const;

export const office: Office = {
  ...location,
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Harbourfront Dental',
  address: '218 Queens Quay W',
  contactPhone: '+14165550142',
  coordinatesConfirmed: true,
  currency: 'CAD',
  software: null,
  parking: null,
  dressCode: null,
  minutesPerPatient: null,
  paymentMethod: null,
  paymentTiming: null,
  isDeleted: false,
};

export const coordinatorUser: User = {
  id: '00000000-0000-4000-8000-000000000002',
  email: 'user@example.com',
  role: 'coordinator',
  language: 'en',
  createdAt: NOW,
  deletionRequestedAt: null,
  localTime: NOW,
  candidateProfile: null,
  office: null,
};

export const officeUser: User = { ...coordinatorUser, role: 'office', office };

export const candidateSummary: CandidateSummary = {
  id: '00000000-0000-4000-8000-000000000003',
  name: 'Maya Tremblay',
  profession: 'hygienist',
  approximateDistance: 5,
  distanceUnit: 'km',
  yearsOfExperience: null,
  software: [],
  introduction: '',
};

export const candidateUser: User = {
  ...coordinatorUser,
  id: candidateSummary.id,
  role: 'candidate',
  candidateProfile: {
    ...location,
    userId: candidateSummary.id,
    firstName: 'Maya',
    lastName: 'Tremblay',
    profession: 'hygienist',
    radius: 25,
    radiusUnit: 'km',
    alertsOn: true,
    broadcastOn: false,
    phone: null,
    yearsOfExperience: null,
    software: [],
    introduction: '',
  },
};

export const shift: CandidateShift = {
  id: '00000000-0000-4000-8000-000000000004',
  postingId: '00000000-0000-4000-8000-000000000005',
  officeId: office.id,
  office,
  profession: 'hygienist',
  startsAt: '2027-01-15T09:00:00-05:00',
  endsAt: '2027-01-15T17:00:00-05:00',
  breakMinutes: 30,
  paidMinutes: 450,
  hourlyRate: '60.00',
  estimatedTotal: '450.00',
  currency: 'CAD',
  notes: '',
  status: 'open',
  cancelReason: null,
  candidateId: null,
  offeredToId: null,
  version: 1,
  cancelDeadlineAt: '2027-01-14T09:00:00-05:00',
  clockInOpensAt: '2027-01-15T08:30:00-05:00',
  clockInClosesAt: '2027-01-15T19:00:00-05:00',
  createdAt: NOW,
  distanceMeters: 3100,
};

export const feedShift = { ...shift, hasConflict: false, workedCount: 0, otherDateCount: 0 };

export function createPage(items = []) {
  return { items, nextCursor: null };
}
