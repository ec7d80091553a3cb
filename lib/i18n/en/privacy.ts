import { DELETION_TEXTS } from '@/shared/deletion-texts';
import type { PrivacyErrorCode } from '@/shared/error-codes/privacy';

export const privacy = {
  download: { title: 'Download my data', subtitle: 'Your account’s records, in one file' },
  pendingTitle: 'Your account will be deleted by {{dueAt, date}}.',
  pendingBody: 'You can still withdraw the request.',
  dueOverline: 'If you ask today',
  requestedOverline: 'Requested on {{requestedAt, date}}',
  dueTitle: 'Deleted by {{dueAt, date}}',
  dueBody:
    'It may happen sooner. Until it does, you can change your mind, but cancelled shifts don’t come back.',
  ...DELETION_TEXTS.en,
  request: 'Request deletion',
  confirmTitle: 'Delete your account?',
  confirm: 'Delete my account',
  keepAccount: 'Keep my account',
  requested: 'Deletion requested',
  withdraw: 'Withdraw the request',
  withdrawn: 'Request withdrawn. Your account stays.',
  queue: {
    dueOn: 'Due {{dueAt, date}}',
    disputes_one: '{{count}} open dispute.',
    disputes_other: '{{count}} open disputes.',
    resolveFirst: 'Resolve before completing.',
    complete: 'Complete',
    confirmTitle: 'Delete {{name}}?',
    confirmBody:
      'Their profile, files and messages are removed for good. The times and pay of worked shifts are kept. This can’t be undone.',
    confirm: 'Delete for good',
    completed: 'Account deleted',
    automaticHint: 'A request still here on its due date is completed automatically.',
    emptyTitle: 'No deletions waiting',
    emptyBody: 'When someone asks to delete their data, the request shows here with its due date.',
  },
};

export const privacyErrors: Record<PrivacyErrorCode, string> = {
  deletion_not_requested: 'This request was withdrawn.',
  deletion_has_disputes: 'Resolve this account’s open disputes first.',
  deletion_has_running_shift: 'This account has a shift under way. Try again once it’s over.',
};
