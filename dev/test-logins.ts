import type { Role } from '@/shared/enums';

export interface TestLogin {
  email: string;
  role: Role;
  description: string;
}

export const TEST_LOGINS = {
  torontoCandidate: {
    email: 'maya@cuspday.test',
    role: 'candidate',
    description: 'Hygienist, Toronto',
  },
  unverifiedCandidate: {
    email: 'priya@cuspday.test',
    role: 'candidate',
    description: 'Hygienist, license pending',
  },
  torontoOffice: {
    email: 'harbourfront@cuspday.test',
    role: 'office',
    description: 'Office, Toronto',
  },
  austinCandidate: {
    email: 'elena@cuspday.test',
    role: 'candidate',
    description: 'Hygienist, Austin',
  },
  austinOffice: { email: 'congress@cuspday.test', role: 'office', description: 'Office, Austin' },
  coordinator: {
    email: 'coordinator@cuspday.test',
    role: 'coordinator',
    description: 'Coordinator',
  },
} satisfies Record<string, TestLogin>;
