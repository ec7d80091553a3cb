import { expect, it } from 'vitest';
import {
  BOOKING_END_REASONS,
  CANCEL_REASONS,
  DISPUTE_CAUSES,
  SHIFT_STATUSES,
  TIME_ENTRY_STATUSES,
} from '@/shared/enums';
import { DAY_MS } from '@/shared/rules/time';
import { setUpBuiltServer } from '@/tests/support/built-server/set-up-built-server';
import { resetServer } from '@/tests/support/test-server';
import { createRandom } from './support/command';
import {
  hasCredentials,
  hasOverlappingShift,
  isActiveUser,
  isHeld,
  loadModel,
  selectPredictedFields,
  type Model,
} from './support/model';
import { advanceToDeadline, pickCommand, startStep } from './support/simulation';
import { applyScheduledTasks } from './support/transitions';

const server = setUpBuiltServer();
const SEEDS = [1, 2, 3, 4];
const STEP_COUNT = 400;
const CONCURRENT_STEP_COUNT = 60;
const CONCURRENT_COMMAND_COUNT = 8;
const TIMEOUT_MS = 240_000;
const STEP_TYPES = [...Array(21).fill('command'), 'tasks', 'tasks', 'downtime'];

const EXPECTED_STATES = [
  ...[...SHIFT_STATUSES, ...CANCEL_REASONS].map((value) => `shift ${value}`),
  ...BOOKING_END_REASONS.map((value) => `booking ${value}`),
  ...[...TIME_ENTRY_STATUSES, ...DISPUTE_CAUSES, 'auto', 'edited'].map((value) => `entry ${value}`),
  ...['open', 'released', 'declined', 'expired'].map((value) => `ticket ${value}`),
  ...['shift_overlap', 'credentials_needed', 'shift_already_filled'].map((code) => `error ${code}`),
  'deleted office',
  'deleted candidate',
];

function listStates({ shifts, bookings }: Model) {
  return [
    ...shifts.flatMap(({ status, cancelReason }) => [`shift ${status}`, `shift ${cancelReason}`]),
    ...bookings.flatMap(({ shift, candidateId, endReason, entry, ticket }) => [
      `booking ${endReason}`,
      `ticket ${ticket?.status}`,
      ...[entry?.status, entry?.disputeCause, ...(entry?.flags ?? [])].map(
        (value) => `entry ${value}`,
      ),
      ...(shift.ownerUserId ? [] : ['deleted office']),
      ...(candidateId ? [] : ['deleted candidate']),
    ]),
  ];
}

function expectInvariants(model: Model) {
  for (const shift of model.shifts) {
    const { status, candidateId, ownerUserId, startsAt, endsAt } = shift;
    const holderIds = model.bookings
      .filter((booking) => booking.shift === shift && !booking.endReason)
      .map((booking) => booking.candidateId);
    const isBooked = isHeld(shift) || status === 'completed';
    expect(holderIds, 'active bookings').toEqual(isBooked ? [candidateId] : []);

    if (isHeld(shift)) {
      expect(hasOverlappingShift(model, candidateId, shift), 'double booking').toBe(false);
    }
    if (status === 'filled' && endsAt > model.now) {
      expect(hasCredentials(model, candidateId, shift), 'credentials').toBe(true);
    }
    if (['open', 'filled'].includes(status) && startsAt > model.now) {
      const userIds = [ownerUserId, ...holderIds];
      expect(
        userIds.filter((id) => !isActiveUser(model, id)),
        'inactive users',
      ).toEqual([]);
    }
  }
}

/** Without any further request, only a dispute may still wait for a coordinator. */
async function expectFinalStates() {
  for (const dayCount of [3, 28]) {
    server.clock.advance(dayCount * DAY_MS);
    await server.runTasks();
  }

  const { users, shifts, bookings } = await loadModel(server);
  expect(shifts.filter((shift) => shift.status === 'open' || isHeld(shift))).toEqual([]);
  expect(bookings.filter(({ ticket }) => ticket?.status === 'open')).toEqual([]);
  expect(bookings.filter(({ entry }) => entry?.status === 'submitted')).toEqual([]);
  expect(bookings.filter(({ entry }) => entry?.payCents === null)).toEqual([]);
  expect(users.filter(({ deletionRequestedAt }) => deletionRequestedAt)).toEqual([]);
}

/** Compares the server with the model after each step, and returns the states that it reached. */
async function runSequence(seed: number) {
  const random = createRandom(seed);
  const reachedStates = new Set<string>();
  await server.createCoordinator();
  let model = await loadModel(server);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const expectedModel = await startStep(server, model, random);
    const stepType = random.pickItem(STEP_TYPES);
    let description = `seed ${seed}, step ${stepIndex}: ${stepType}`;

    if (stepType === 'command') {
      const command = await pickCommand(server, expectedModel, random);
      const { status, statusType, body } = await command.sendRequest();
      description += ` ${command.path} ${JSON.stringify(command.body)}: ${status} ${body.error?.code}`;
      expect(statusType, description).toBe(command.isAllowed ? 2 : 4);
      if (command.isAllowed) command.applyEffect?.();
      else reachedStates.add(`error ${body.error.code}`);
    } else {
      advanceToDeadline(server, expectedModel, random);
    }
    if (stepType === 'tasks') {
      await server.runTasks();
      applyScheduledTasks({ ...expectedModel, now: server.clock.now() });
    }

    model = await loadModel(server);
    expect(selectPredictedFields(model), description).toEqual(selectPredictedFields(expectedModel));
    expectInvariants(model);
    for (const state of listStates(model)) reachedStates.add(state);
  }

  await expectFinalStates();
  return [...reachedStates];
}

it(
  'agrees with the model on sequences that reach every state',
  { timeout: TIMEOUT_MS },
  async () => {
    const reachedStates: string[] = [];

    for (const seed of SEEDS) {
      await resetServer(server);
      reachedStates.push(...(await runSequence(seed)));
    }

    expect(EXPECTED_STATES.filter((state) => !reachedStates.includes(state))).toEqual([]);
  },
);

it(
  'keeps the invariants when commands and tasks run concurrently',
  { timeout: TIMEOUT_MS },
  async () => {
    const random = createRandom(SEEDS[0]);
    await server.createCoordinator();

    for (let stepIndex = 0; stepIndex < CONCURRENT_STEP_COUNT; stepIndex += 1) {
      const model = await startStep(server, await loadModel(server), random);
      const commands = [];
      while (commands.length < CONCURRENT_COMMAND_COUNT) {
        commands.push(await pickCommand(server, model, random));
      }

      const [responses] = await Promise.all([
        Promise.all(commands.map((command) => command.sendRequest())),
        server.runTasks(),
      ]);

      expect(commands.filter((_, index) => responses[index].status >= 500)).toEqual([]);
      expectInvariants(await loadModel(server));
      if (random.pickItem([true, false])) advanceToDeadline(server, model, random);
    }

    await expectFinalStates();
  },
);
