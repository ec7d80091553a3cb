import { addDays, getLocalDate } from '@/shared/rules/calendar';
import { postShift, uploadCredential } from '@/tests/support/requests';

// The built server runs in real time, so these requests use dates relative to today.

export function getFutureDate(dayCount: number) {
  return addDays(getLocalDate(new Date().toISOString()), dayCount);
}

export function postFutureShift(office, overrides = {}) {
  return postShift(office, { dates: [getFutureDate(5)], ...overrides });
}

export function uploadUnexpiredCredential(candidate) {
  return uploadCredential(candidate, { expiresOn: getFutureDate(365) });
}

export function requestCode({ api }) {
  return api.post('/auth/code').send({ email: 'maya@example.com' });
}
