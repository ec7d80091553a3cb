import { randomUUID } from 'node:crypto';

/** Posts a hygienist shift through the API: by default on Jan 15, 09:00 to 17:00, break 30, at 60.00. */
export function postShift(office, overrides = {}) {
  return office.api.post('/shifts').send({
    postingId: randomUUID(),
    profession: 'hygienist',
    dates: ['2027-01-15'],
    startTime: '09:00',
    endTime: '17:00',
    breakMinutes: 30,
    hourlyRate: '60.00',
    ...overrides,
  });
}
