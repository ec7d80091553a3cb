import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { addDays } from '@/shared/rules/calendar';

export function acceptShift(client, shift) {
  return client.post(`/shifts/${shift.id}/accept`).send({ expectedVersion: 1 });
}

export function requestCode(client) {
  return client.post('/auth/code').send({ email: 'maya@example.com' });
}

export async function uploadCredential(client) {
  const photo = await sharp({ create: { width: 80, height: 50, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  return client
    .post(`/credentials/${randomUUID()}/file`)
    .field({
      type: 'cpr',
      region: 'ON',
      number: '1',
      expiresOn: `${new Date().getFullYear() + 1}-12-31`,
    })
    .attach('file', photo, 'card.jpg');
}

export function createPostingBody() {
  const date = addDays(new Date().toISOString().slice(0, 10), 5);
  return {
    postingId: randomUUID(),
    profession: 'hygienist',
    dates: [date],
    startTime: '09:00',
    endTime: '17:00',
    breakMinutes: 30,
    hourlyRate: '60.00',
    notes: '',
  };
}
