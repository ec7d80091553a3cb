import type { Language, TimeEntryStatus } from '@/shared/enums';

export const TIME_ENTRY_STATUS_NAMES: Record<Language, Record<TimeEntryStatus, string>> = {
  en: {
    open: 'Clocked in',
    submitted: 'Submitted',
    approved: 'Approved',
    disputed: 'Disputed',
    resolved: 'Resolved',
  },
  fr: {
    open: 'En cours',
    submitted: 'Soumise',
    approved: 'Approuvée',
    disputed: 'Contestée',
    resolved: 'Résolue',
  },
};
