import { sql } from 'drizzle-orm';
import { createSession } from '@/server/auth/sessions';
import type { TestHarness } from '@/tests/support/test-harness';
import { ACCOUNT_COMMANDS } from '../commands/accounts';
import { BOOKING_COMMANDS } from '../commands/bookings';
import { SHIFT_COMMANDS } from '../commands/shifts';
import { listUserIds, type Command, type Random } from './command';
import { addHours, getLocalParts, isActiveUser, loadModel, type Model } from './model';

const MIN_OFFICE_COUNT = 2;
const MIN_CANDIDATE_COUNT = 3;
const FACTORIES = [...SHIFT_COMMANDS, ...BOOKING_COMMANDS, ...ACCOUNT_COMMANDS].flatMap(
  ([weight, factory]) => Array.from({ length: weight }, () => factory),
);

function canAcceptShifts(model: Model, userId: string) {
  const credentials = model.credentials.filter(({ candidateId }) => candidateId === userId);
  return isActiveUser(model, userId) && credentials.every(({ status }) => status === 'verified');
}

/**
 * Returns the model for the next step, after replacing the users who can no longer take part.
 * Each step and each sign-up takes a second, which gives every row its own creation time.
 */
export async function startStep(server: TestHarness, model: Model, random: Random): Promise<Model> {
  server.clock.advance(1000);
  const officeIds = listUserIds(model, 'office').filter((id) => isActiveUser(model, id));
  const candidateIds = listUserIds(model, 'candidate').filter((id) => canAcceptShifts(model, id));

  if (officeIds.length < MIN_OFFICE_COUNT) {
    await server.createOffice();
  } else if (candidateIds.length < MIN_CANDIDATE_COUNT) {
    const candidate = await server.createCandidate();
    const expiresOn = getLocalParts(addHours(model.now, random.pickItem([24, 2400, 2400]))).date;
    await server.createCredential(candidate, { type: 'license', expiresOn });
    await server.createCredential(candidate, { type: 'cpr' });
  } else {
    return { ...model, now: server.clock.now() };
  }
  // An office can offer a shift to any of its favorites.
  await server.db.execute(sql`
    INSERT INTO favorites (office_id, candidate_id, created_at)
    SELECT id, user_id, ${model.now} FROM offices, candidate_profiles
    WHERE owner_user_id IS NOT NULL
    ON CONFLICT DO NOTHING`);
  return startStep(server, await loadModel(server), random);
}

/** Picks a command whose sender can sign in, and prepares its request. */
export async function pickCommand(server: TestHarness, model: Model, random: Random) {
  for (;;) {
    const command: Command | undefined = random.pickItem(FACTORIES)(model, random);
    const user = model.users.find(({ id }) => id === command?.userId);
    if (!command || !user || user.suspendedAt) continue;

    const token = await createSession(server.context, server.db, user);
    const sendRequest = () =>
      server.api.post(command.path).auth(token, { type: 'bearer' }).send(command.body);
    return { ...command, sendRequest };
  }
}

/** Moves the clock to one of the next deadlines of a shift, or a second to either side of it. */
export function advanceToDeadline(server: TestHarness, { now, shifts }: Model, random: Random) {
  const deadlines = shifts
    .flatMap(({ startsAt, endsAt }) => [
      ...[-24, -0.5, 0, 0.25].map((hours) => addHours(startsAt, hours)),
      ...[0, 2, 4].map((hours) => addHours(endsAt, hours)),
    ])
    .filter((deadline) => deadline > addHours(now, 0.1))
    .sort((first, second) => first.getTime() - second.getTime());
  server.clock.set(random.pickItem([...deadlines.slice(0, 12), addHours(now, 12)]));
  // The next step adds a second.
  server.clock.advance(random.pickItem([-2000, -1000, 0]));
}
