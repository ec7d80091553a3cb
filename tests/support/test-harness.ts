import { asc, eq } from 'drizzle-orm';
import supertest from 'supertest';
import {
  insertCandidate,
  insertOffice,
  insertUser,
  type CandidateValues,
  type OfficeValues,
  type UserValues,
} from '@/dev/factories/accounts';
import { insertBookedShift, insertWorkedShift } from '@/dev/factories/bookings';
import { insertCredential } from '@/dev/factories/credentials';
import { insertShift } from '@/dev/factories/shifts';
import { notifications } from '@/drizzle/schema/notifications';
import type { UserRow } from '@/drizzle/schema/users';
import { createSession } from '@/server/auth/sessions';
import type { Context } from '@/server/core/context';
import { runAllTasks } from '@/server/tasks';
import type { Role } from '@/shared/enums';
import type { TestEnvironment } from './test-environment';

/** What server and browser tests use to arrange data and to observe the server at `url`. */
export function createTestHarness(environment: TestEnvironment, context: Context, url: string) {
  /** Adds `token`, and `api`: an HTTP client that sends it. */
  async function addSession<Account extends { user: UserRow }>(account: Account) {
    const token = await createSession(context, context.db, account.user);
    return { ...account, token, api: supertest.agent(url).auth(token, { type: 'bearer' }) };
  }

  async function createCandidate(values?: CandidateValues) {
    return addSession(await insertCandidate(context, values));
  }

  async function createVerifiedCandidate(values?: CandidateValues) {
    const candidate = await createCandidate(values);
    const license = await insertCredential(context, candidate, { type: 'license' });
    const cpr = await insertCredential(context, candidate, { type: 'cpr' });
    return { ...candidate, license, cpr };
  }

  async function createOffice(values?: OfficeValues) {
    return addSession(await insertOffice(context, values));
  }

  /** A user without a profile. */
  async function createUser(role: Role, values?: UserValues) {
    return addSession({ user: await insertUser(context, role, values) });
  }

  return {
    url,
    context,
    db: context.db,
    clock: environment.dependencies.clock,
    push: environment.dependencies.pushGateway,
    emails: environment.emails,
    logLines: environment.logLines,
    /** An HTTP client without a session. */
    api: supertest.agent(url),
    runTasks: () => runAllTasks(context),

    createUser,
    createCandidate,
    createVerifiedCandidate,
    createOffice,
    createCoordinator: (values?: UserValues) => createUser('coordinator', values),
    /** One account of each role. The candidate is verified. */
    createAccounts: async () => ({
      candidate: await createVerifiedCandidate(),
      office: await createOffice(),
      coordinator: await createUser('coordinator'),
    }),
    createCredential: insertCredential.bind(null, context),
    createShift: insertShift.bind(null, context),
    createBookedShift: insertBookedShift.bind(null, context),
    createWorkedShift: insertWorkedShift.bind(null, context),

    listNotifications: (account: { user: UserRow }) =>
      context.db
        .select()
        .from(notifications)
        .where(eq(notifications.userId, account.user.id))
        .orderBy(asc(notifications.createdAt)),
    readSignInCode: (email: string) =>
      environment.emails.findLast(({ to }) => to === email)!.subject.slice(0, 6),
  };
}

export type TestHarness = ReturnType<typeof createTestHarness>;
