import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '@/tests/support/test-server';
import { DISPUTED_ENTRY, createTimesheet } from '@/tests/support/timesheets';

const server = setUpTestServer();
const reason = 'Left earlier';
const reply = 'I stayed to sterilize instruments.';

describe('POST /time-entries/:id/dispute', () => {
  it('records the reason and clears the auto-approval time', async () => {
    const { office, path } = await createTimesheet(server);

    const { body } = await office.api.post(`${path}/dispute`).send({ reason });

    expect(body).toMatchObject({ status: 'disputed', disputeReason: reason, autoApprovesAt: null });
  });

  it('notifies the candidate once for a repeated request', async () => {
    const { office, candidate, path } = await createTimesheet(server);
    await office.api.post(`${path}/dispute`).send({ reason });

    await office.api.post(`${path}/dispute`).send({ reason }).expect(200);

    expect(await server.listNotifications(candidate)).toMatchObject([
      { type: 'time_entry_disputed', subjectUserId: office.user.id },
    ]);
  });

  it('returns 400 for a blank reason', async () => {
    const { office, path } = await createTimesheet(server);

    await office.api.post(`${path}/dispute`).send({ reason: ' ' }).expect(400);
  });

  it('returns 409 for an approved entry', async () => {
    const { office, path } = await createTimesheet(server, { entry: { status: 'approved' } });

    const { body } = await office.api.post(`${path}/dispute`).send({ reason }).expect(409);

    expect(body.error.code).toBe('time_entry_already_approved');
  });

  it('returns 404 to another office', async () => {
    const { path } = await createTimesheet(server);
    const otherOffice = await server.createOffice();

    await otherOffice.api.post(`${path}/dispute`).send({ reason }).expect(404);
  });
});

describe('POST /time-entries/:id/reply', () => {
  it('shows the reply to the office', async () => {
    const { office, candidate, path } = await createTimesheet(server, { entry: DISPUTED_ENTRY });

    await candidate.api.post(`${path}/reply`).send({ reply });

    expect((await office.api.get(path)).body.disputeReply).toBe(reply);
  });

  it('does not notify the office again for an edited reply', async () => {
    const { office, candidate, path } = await createTimesheet(server, { entry: DISPUTED_ENTRY });
    await candidate.api.post(`${path}/reply`).send({ reply: 'I stayed.' });

    await candidate.api.post(`${path}/reply`).send({ reply }).expect(200);

    expect(await server.listNotifications(office)).toMatchObject([
      { type: 'dispute_replied', subjectUserId: candidate.userId },
    ]);
  });

  it('returns 409 for an entry that is not disputed', async () => {
    const { candidate, path } = await createTimesheet(server);

    await candidate.api.post(`${path}/reply`).send({ reply }).expect(409);
  });

  it('returns 404 to another candidate', async () => {
    const { path } = await createTimesheet(server, { entry: DISPUTED_ENTRY });
    const otherCandidate = await server.createCandidate();

    await otherCandidate.api.post(`${path}/reply`).send({ reply }).expect(404);
  });
});
