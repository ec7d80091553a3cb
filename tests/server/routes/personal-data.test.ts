import { expect, it } from 'vitest';
import { CANDIDATE_VALUES, LICENSE_NUMBER } from '@/tests/support/personal-values';
import { setUpTestServer } from '@/tests/support/test-server';
import { CLOCK_POSITION } from './support/create-fixture';
import { sendRequest } from './support/send-request';
import { setUpFixture } from './support/set-up-fixture';
import { ROUTE_CASES } from './table';

const server = setUpTestServer();
const { fixture, restoreFixture } = setUpFixture(server);
const { firstName, lastName, email, phone, postalCode, lat, lng } = CANDIDATE_VALUES;
const HOME_LOCATION = [postalCode, lat, lng];
const POSITION = Object.values(CLOCK_POSITION);
const IDENTITY = [lastName, email, phone, LICENSE_NUMBER];
const PERSONAL_VALUES = [firstName, ...IDENTITY, ...POSITION, ...HOME_LOCATION];

/** Calls every route of `role` as `client`, and returns the personal values that it finds. */
async function findPersonalValues(role: string, client) {
  let responseText = '';
  let logText = '';
  for (const { route, createInput } of ROUTE_CASES.filter((row) => row.role === role)) {
    await restoreFixture();
    responseText += (await sendRequest(client, route, await createInput(fixture))).text;
    logText += server.logLines.join('');
  }
  const findValues = (text: string) => PERSONAL_VALUES.filter((value) => text.includes(`${value}`));
  return { inResponses: findValues(responseText), inLog: findValues(logText) };
}

it('gives another candidate none of a candidate’s values', async () => {
  const { inResponses } = await findPersonalValues('candidate', fixture.otherUsers.candidate);

  expect(inResponses).toEqual([]);
});

it('gives a browsing office only the first name', async () => {
  const { inResponses } = await findPersonalValues('office', fixture.otherUsers.office);

  expect(inResponses).toEqual([firstName]);
});

it('gives a booked office neither the home location nor the clock position', async () => {
  const { inResponses } = await findPersonalValues('office', fixture.office);

  expect(inResponses).toEqual([firstName, ...IDENTITY]);
});

it('gives a coordinator everything except the home location', async () => {
  const { inResponses } = await findPersonalValues('coordinator', fixture.coordinator);

  expect(inResponses).toEqual([firstName, ...IDENTITY, ...POSITION]);
});

it.each(['anonymous', 'candidate'])('logs no personal value for the role %s', async (role) => {
  const { inLog } = await findPersonalValues(role, fixture[role] ?? server);

  expect(inLog).toEqual([]);
});
