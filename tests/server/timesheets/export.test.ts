import { expect, it } from 'vitest';
import { setUpTestServer } from '@/tests/support/test-server';
import { createTimesheet } from '@/tests/support/timesheets';

const server = setUpTestServer();

function requestExport(account, startDate = '2027-01-01', endDate = '2027-01-31') {
  return account.api.get('/time-entries/export').query({ startDate, endDate });
}

function getDataRows(csv) {
  return csv.trim().split('\r\n').slice(1);
}

it('writes each entry with local times, pay, status and flags', async () => {
  const { office, entry } = await createTimesheet(server, {
    candidate: { firstName: 'Zoé', lastName: 'Côté' },
    shift: { hourlyRateCents: 3205 },
    entry: { flags: ['off_site', 'edited'] },
  });

  const { text } = await requestExport(office);

  expect(getDataRows(text)).toEqual([
    `2027-01-10,Zoé Côté,Harbourfront Dental,Dental hygienist,09:00,17:00,09:00,17:00,30,450,7.50,32.05,240.38,CAD,Submitted,off site / edited,${entry.id}`,
  ]);
});

it('starts with a byte order mark and the header, also without entries', async () => {
  const office = await server.createOffice();

  const { text } = await requestExport(office).expect('Content-Type', 'text/csv; charset=utf-8');

  expect(text).toMatch(/^\ufeffDate,Candidate,Office,/);
});

it('uses semicolons and decimal commas in French', async () => {
  const { office } = await createTimesheet(server, { office: { language: 'fr' } });

  const { text } = await requestExport(office);

  expect(text).toContain(';7,50;60,00;450,00;CAD;Soumise;');
});

it.each(['=1+1', '+1', '-1', '@SUM(1)'])('writes the name %s as text', async (firstName) => {
  const { office } = await createTimesheet(server, { candidate: { firstName } });

  const { text } = await requestExport(office);

  expect(text).toContain(`,'${firstName} Tremblay,`);
});

it.each([',', ';', '\n'])('quotes a name that contains %j', async (separator) => {
  const name = `Smile${separator}Dental`;
  const { candidate } = await createTimesheet(server, { office: { name } });

  const { text } = await requestExport(candidate);

  expect(text).toContain(`,"${name}",`);
});

it.each([
  ['2027-01-08', 1],
  ['2027-01-09', 0],
])('for %s has %i rows of a late Vancouver shift on Jan 8', async (date, expectedRowCount) => {
  const { office } = await createTimesheet(server, {
    office: { timezone: 'America/Vancouver' },
    shift: { date: '2027-01-08', startTime: '23:30', endTime: '04:00' },
  });

  const { text } = await requestExport(office, date, date);

  expect(getDataRows(text)).toHaveLength(expectedRowCount);
});

it.each(['office', 'candidate'])('holds only the entries of the calling %s', async (role) => {
  const timesheet = await createTimesheet(server);
  await createTimesheet(server);

  const { text } = await requestExport(timesheet[role]);

  expect(getDataRows(text)).toEqual([expect.stringContaining(timesheet.entry.id)]);
});

it('keeps the entry of a deleted candidate', async () => {
  const { office } = await createTimesheet(server, { entry: { candidateId: null } });

  const { text } = await requestExport(office);

  expect(text).toMatch(/Former candidate.*450\.00/);
});

it('returns 400 when endDate precedes startDate', async () => {
  const office = await server.createOffice();

  const { body } = await requestExport(office, '2027-01-31', '2027-01-01').expect(400);

  expect(body.error.fields.endDate.code).toBe('export_range_reversed');
});
