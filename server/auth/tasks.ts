import { lt } from 'drizzle-orm';
import { sessions, signInCodes } from '@/drizzle/schema/users';
import type { Context } from '@/server/core/context';
import type { TaskMap } from '@/server/core/task-queue';

async function deleteExpiredSessions({ db, clock }: Context): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
}

async function deleteExpiredSignInCodes({ db, clock }: Context): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.now()));
}

export const authTasks: TaskMap = { deleteExpiredSessions, deleteExpiredSignInCodes };
