import { users } from '@/drizzle/schema/users';
import { requireUser } from '@/server/auth/require-user';
import { createSession } from '@/server/auth/sessions';
import type { Context } from '@/server/core/context';
import { runAllTasks } from '@/server/tasks';
import { ROLES } from '@/shared/enums';
import { eq } from 'drizzle-orm';
import { Router, json } from 'express';
import { z } from 'zod';
import { insertUser } from '../factories/accounts';
import type { SentPush } from '../fakePush';
import type { DevEnvironment } from './dev-environment';
import { findWorkCoordinates } from './find-work-coordinates';
import type { ReceivedEmail } from './mail-sink';

const RECENT_ITEM_COUNT = 30;

const loginSchema = z.object({ email: z.email(), role: z.enum(ROLES) });
const controlsSchema = z.object({
  clockOffsetMs: z.number(),
  pushShouldFail: z.boolean(),
  pushDelayMs: z.number().min(0),
});

export type DevControls = z.output<typeof controlsSchema>;

export interface DevServerState extends DevControls {
  emails: ReceivedEmail[];
  pushes: SentPush[];
}

/** The routes behind the dev panel. */
export function createControlRouter(
  context: Context,
  { dependencies, mailSink }: DevEnvironment,
): Router {
  const { clock, pushGateway } = dependencies;
  const router = Router().use('/dev', json());

  router.get('/dev/state', (_request, response) => {
    response.json({
      clockOffsetMs: clock.offsetMs,
      pushShouldFail: pushGateway.shouldFail,
      pushDelayMs: pushGateway.delayMs,
      emails: mailSink.emails.slice(-RECENT_ITEM_COUNT).reverse(),
      pushes: pushGateway.sent.slice(-RECENT_ITEM_COUNT).reverse(),
    } satisfies DevServerState);
  });

  router.put('/dev/controls', (request, response) => {
    const controls = controlsSchema.parse(request.body);
    clock.offsetMs = controls.clockOffsetMs;
    pushGateway.shouldFail = controls.pushShouldFail;
    pushGateway.delayMs = controls.pushDelayMs;
    response.json(controls);
  });

  // Creates the account if the database is empty, so that onboarding can be tried.
  router.post('/dev/sign-in', async (request, response) => {
    const { email, role } = loginSchema.parse(request.body);
    const [existingUser] = await context.db.select().from(users).where(eq(users.email, email));
    const user = existingUser ?? (await insertUser(context, role, { email }));
    response.json({ token: await createSession(context, context.db, user) });
  });

  router.get('/dev/work-coordinates', async (request, response) => {
    response.json(await findWorkCoordinates(context, await requireUser(context, request)));
  });

  router.put('/dev/task-run', async (_request, response) => {
    await runAllTasks(context);
    response.json({});
  });

  return router;
}
