import { randomUUID } from 'node:crypto';
import { insertAvailabilityBlock, insertUserBlock } from '@/dev/factories/availability';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';

function selectDay(app, name) {
  return app.page.getByRole('checkbox', { name }).click();
}

test('calendar', async ({ server, openApp }) => {
  const candidate = await server.createCandidate({ broadcastOn: true });
  const office = await server.createOffice();
  await server.createBookedShift(office, candidate, { date: '2027-01-12', endTime: '13:00' });
  for (const values of [
    {
      date: '2027-01-12',
      startTime: '07:30',
      note: 'Anywhere on the subway, and happy to see children',
    },
    { date: '2027-01-12', startTime: '17:00', endTime: '18:30' },
    { date: '2027-01-13' },
    { date: '2027-01-14' },
    { date: '2027-01-15', endTime: '12:00', note: 'Downtown preferred' },
    { date: '2027-01-15', startTime: '14:00', endTime: '17:00', seriesId: randomUUID() },
  ]) {
    await insertAvailabilityBlock(server.context, candidate, values);
  }
  const app = await openApp(candidate, '/availability');
  await selectDay(app, 'Tuesday, Jan 12, Booked');
  await captureState(app, 'candidate/availability-booked');
  await selectDay(app, 'Friday');
  await captureContent(app, 'candidate/availability');

  await app.tapButton(/Repeats every Friday/);
  await captureState(app, 'candidate/availability-edit');
  await app.tapButton('Delete this and later weeks');
  await captureState(app, 'candidate/availability-delete');
});

test('empty calendar and form', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  await insertAvailabilityBlock(server.context, candidate, {
    date: '2027-01-18',
    broadcast: false,
  });
  const app = await openApp(candidate, '/availability');
  await app.getText('No hours on this day').waitFor();
  await captureState(app, 'candidate/availability-empty');

  await app.tapButton('Add availability');
  await captureContent(app, 'candidate/availability-add');
  await app.pickValue('Date', '2027-01-18');
  await app.tapButton('Save');
  await app.getText('This overlaps').waitFor();
  await captureState(app, 'candidate/availability-overlap');

  await app.tapButton('Cancel');
  await app.tapButton('Discard');
  await captureRequestStates(app, 'candidate/availability', '/availability/calendar');
});

test('blocked offices', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  const app = await openApp(candidate, '/profile');
  async function openBlockList() {
    await app.tapTab('Profile');
    await app.tapButton(/Blocked offices/);
  }
  await openBlockList();
  await app.getText('No blocked offices').waitFor();
  await captureState(app, 'candidate/blocks-empty');

  for (const name of ['Lakeshore Smiles', 'Bloor West Village Family and Cosmetic Dentistry']) {
    await insertUserBlock(
      server.context,
      await server.createOffice({ name }),
      candidate,
      'candidate',
    );
  }
  await app.tapButton('Back');
  await openBlockList();
  await app.getText('Lakeshore Smiles').waitFor();
  await captureContent(app, 'candidate/blocks');
  await captureRequestStates(app, 'candidate/blocks', '/blocks', openBlockList);
});
