import { insertAvailabilityBlock } from '@/dev/factories/availability';
import { expect, test } from '@/tests/support/browser-test';

test('acceptance: a broadcast block is listed with an Offer button for a nearby office', async ({
  server,
  openApp,
}) => {
  const candidateApp = await openApp(await server.createCandidate(), '/availability');
  await candidateApp.tapButton('Add availability');
  await candidateApp.pickValue('Date', '2027-01-12');
  await candidateApp.pickValue('End', '16:00');
  await candidateApp.tapButton('Save');
  await candidateApp.page.getByRole('switch', { name: /^Broadcast/ }).click();
  await candidateApp.getText('Offices can now see your availability').waitFor();

  const officeApp = await openApp(await server.createOffice(), '/office/candidates');

  await expect(officeApp.getButton(/Maya T\..*8:00\sAM – 4:00\sPM/)).toBeVisible();
  await expect(officeApp.getButton('Offer')).toBeVisible();
});

test('says that a block saved with Broadcast off is hidden', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate(), '/availability');
  await app.tapButton('Add availability');

  await app.tapButton('Save');

  await expect(app.getButton(/8\sAM – 5\sPM.*Hidden from offices/)).toBeVisible();
});

test('names the last date when the date is out of range', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate(), '/availability');
  await app.tapButton('Add availability');
  await app.pickValue('Date', '2027-03-13');

  await app.tapButton('Save');

  await expect(app.getText('Choose a date from today to Mar 12, 2027')).toBeVisible();
});

test('names the conflicting block and keeps the input', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  await insertAvailabilityBlock(server.context, candidate, { date: '2027-01-25' });
  const app = await openApp(candidate, '/availability');
  await app.tapButton('Add availability');
  await app.fillField('Note', 'Near a subway');
  await app.page.getByRole('switch', { name: /^Repeat weekly/ }).click();

  await app.tapButton('Save');

  await expect(
    app.getText('This overlaps your hours on Jan 25, 2027, 8:00 AM – 4:00 PM'),
  ).toBeVisible();
  await expect(app.getField('Note')).toHaveValue('Near a subway');
});

test('clears an overlap error when the date is corrected', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  await insertAvailabilityBlock(server.context, candidate, { date: '2027-01-11' });
  const app = await openApp(candidate, '/availability');
  await app.tapButton('Add availability');
  await app.tapButton('Save');
  await app.getText('This overlaps').waitFor();

  await app.pickValue('Date', '2027-01-12');

  await expect(app.getText('This overlaps')).toHaveCount(0);
});

test('shows Broadcast as on while offices see any block', async ({ server, openApp }) => {
  const candidate = await server.createCandidate({ broadcastOn: false });
  await insertAvailabilityBlock(server.context, candidate, { broadcast: true });

  const app = await openApp(candidate, '/availability');

  await expect(app.page.getByRole('switch', { name: /^Broadcast/ })).toBeChecked();
});

test('shows an edited block on its new date', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  await insertAvailabilityBlock(server.context, candidate, { date: '2027-01-11' });
  const app = await openApp(candidate, '/availability');
  await app.tapButton(/8\sAM – 4\sPM/);
  await app.pickValue('Date', '2027-01-20');
  await app.pickValue('Start', '10:00');

  await app.tapButton('Save');

  await expect(app.getText('Wednesday, Jan 20')).toBeVisible();
  await expect(app.getButton(/10\sAM – 4\sPM/)).toBeVisible();
});

test('deletes a block after confirmation', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  await insertAvailabilityBlock(server.context, candidate, { date: '2027-01-11' });
  const app = await openApp(candidate, '/availability');
  await app.tapButton(/8\sAM – 4\sPM/);

  await app.tapButton('Delete these hours');
  await app.tapButton('Delete');

  await expect(app.getText('No hours on this day')).toBeVisible();
});
