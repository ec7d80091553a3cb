import type { ApplicationStatus } from '@/shared/enums';

/** The statuses that each role can give an application, by its current status. */
const NEXT_STATUSES: Record<
  'candidate' | 'office',
  Record<ApplicationStatus, ApplicationStatus[]>
> = {
  candidate: {
    applied: ['withdrawn'],
    shortlisted: ['withdrawn'],
    rejected: [],
    hired: [],
    withdrawn: [],
  },
  office: {
    applied: ['shortlisted', 'rejected', 'hired'],
    shortlisted: ['rejected', 'hired'],
    rejected: [],
    hired: [],
    withdrawn: [],
  },
};

export function canChangeApplicationStatus(
  role: 'candidate' | 'office',
  currentStatus: ApplicationStatus,
  newStatus: ApplicationStatus,
): boolean {
  return NEXT_STATUSES[role][currentStatus].includes(newStatus);
}
