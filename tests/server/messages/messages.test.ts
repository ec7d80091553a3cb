import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS, addMilliseconds } from '@/shared/rules/time';
import { acceptShift, listItems } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
let office, candidate, shift, booking;

beforeEach(async () => {
  office = await server.createOffice();
  candidate = await server.createCandidate();
  ({ shift, booking } = await server.createBookedShift(office, candidate));
});

function postMessage(sender, text = 'Running 10 minutes late', id = randomUUID()) {
  return sender.api.post(`/conversations/${booking.id}/messages`).send({ id, text });
}

function listMessages(reader) {
  return listItems(reader, `/conversations/${booking.id}/messages`);
}

function listUnread(reader) {
  return listItems(reader, '/conversations/unread');
}

it('lists the messages of both sides, newest first', async () => {
  await postMessage(candidate, 'On my way');
  server.clock.advance(MINUTE_MS);
  await postMessage(office, 'No problem');

  expect(await listMessages(office)).toMatchObject([
    { text: 'No problem', isOwn: true },
    { text: 'On my way', isOwn: false },
  ]);
});

it('stores one message from a repeated request', async () => {
  const id = randomUUID();

  await Promise.all([
    postMessage(candidate, 'Hello', id).expect(200),
    postMessage(candidate, 'Hello', id).expect(200),
  ]);

  expect(await listMessages(office)).toHaveLength(1);
});

it('notifies the recipient with a link to the conversation', async () => {
  await postMessage(candidate, 'Hello');

  await server.runTasks();

  expect(server.push.sent).toEqual([
    {
      userId: office.user.id,
      title: 'Message from Maya Tremblay',
      body: 'Hello',
      link: `cuspday://messages/${booking.id}`,
    },
  ]);
});

it('counts unread messages for the recipient only', async () => {
  await postMessage(candidate);
  await postMessage(candidate);

  expect(await listUnread(office)).toEqual([
    { id: booking.id, otherPartyName: 'Maya Tremblay', unreadCount: 2 },
  ]);
  expect(await listUnread(candidate)).toEqual([]);
});

it('clears the unread counts when the recipient reads the conversation', async () => {
  await postMessage(candidate);

  await office.api.post(`/conversations/${booking.id}/read`).expect(200);

  expect((await office.api.get('/me/badges')).body).toMatchObject({
    unreadMessages: 0,
    unreadNotifications: 0,
  });
});

it.each([
  [7 * DAY_MS, 200],
  [7 * DAY_MS + 1, 409],
])('answers a message %i ms after the shift with %i', async (elapsedMs, expectedStatus) => {
  server.clock.set(addMilliseconds(shift.endsAt, elapsedMs));

  expect((await postMessage(candidate)).status).toBe(expectedStatus);
});

it('hides the conversation from the next holder of the shift', async () => {
  await postMessage(candidate);
  await candidate.api.post(`/shifts/${shift.id}/cancel`).expect(200);
  const nextCandidate = await server.createVerifiedCandidate();
  await acceptShift(nextCandidate, shift).expect(200);

  const response = await nextCandidate.api.get(`/conversations/${booking.id}/messages`);

  expect(response.status).toBe(404);
});

it.each([
  ['required', ' '],
  ['too_long', 'a'.repeat(1001)],
])('refuses a text with %s', async (code, text) => {
  const response = await postMessage(candidate, text).expect(400);

  expect(response.body.error.fields.text.code).toBe(code);
});
