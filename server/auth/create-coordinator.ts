import { eq } from 'drizzle-orm';
import { users } from '@/drizzle/schema/users';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';

export async function createCoordinator({ db, clock }: Context, email: string): Promise<void> {
  await db
    .insert(users)
    .values({ email, role: 'coordinator', createdAt: clock.now() })
    .onConflictDoNothing();
  const { role } = await db.select().from(users).where(eq(users.email, email)).then(getSingleRow);
  if (role !== 'coordinator')
    throw new Error(`EMAIL (${email}) already has an account with role ${role}`);
}
