import { AUSTIN } from '@/dev/factories/accounts';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';
import { createTimesheet } from '@/tests/support/timesheets';

const APPROVED_DATES = [
  '2026-12-08',
  '2026-12-10',
  '2026-12-14',
  '2026-12-15',
  '2026-12-17',
  '2026-12-22',
  '2026-12-29',
  '2027-01-04',
  '2027-01-05',
  '2027-01-06',
  '2027-01-08',
  '2027-01-12',
  '2027-01-13',
];

test('earnings', async ({ server, openApp }) => {
  server.clock.set('2027-01-15T09:41:00-05:00');
  const { candidate } = await createTimesheet(server, {
    office: { name: 'Lakeshore Smiles' },
    shift: { date: '2027-01-14', startTime: '08:00', endTime: '14:00', hourlyRateCents: 6200 },
  });
  const office = await server.createOffice();
  for (const date of APPROVED_DATES) {
    await server.createWorkedShift(office, candidate, { date }, { status: 'approved' });
  }
  const app = await openApp(candidate, '/profile');
  await app.tapButton(/Hours and earnings/);
  await app.getText('Lakeshore Smiles').waitFor();
  await captureContent(app, 'candidate/earnings');

  await app.tapButton(/How it’s counted/);
  await captureState(app, 'candidate/earnings-reliability');
  await app.tapButton('Done');
  await app.tapTab('Week');
  await captureRequestStates(app, 'candidate/earnings', '/earnings', async () => {
    await app.page.goto(`${process.env.PREVIEW_URL}/profile`);
    await app.tapButton(/Hours and earnings/);
  });
});

test('earnings in two currencies', async ({ server, openApp }) => {
  const { office, candidate } = await createTimesheet(server);
  const usOffice = await server.createOffice({
    ...AUSTIN,
    name: 'South Congress Family and Cosmetic Dentistry',
  });
  await server.createWorkedShift(
    usOffice,
    candidate,
    { date: '2027-01-05' },
    { status: 'resolved' },
  );
  await server.createWorkedShift(office, candidate, { date: '2026-11-17' }, { status: 'approved' });
  await server.createWorkedShift(office, candidate, { date: '2026-06-09' }, { status: 'approved' });
  const app = await openApp(candidate, '/profile');
  await app.tapButton(/Hours and earnings/);
  await app.tapTab('Month');
  await app.getText('South Congress').waitFor();
  await captureState(app, 'candidate/earnings-two-currencies');
});

test('empty earnings', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate(), '/profile');
  await app.tapButton(/Hours and earnings/);
  await app.getText('No hours in this week').waitFor();
  await captureState(app, 'candidate/earnings-empty');
});
